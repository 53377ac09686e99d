export * from './geometry';
export * from './label';
export * from './picture';
export * from './svg';
