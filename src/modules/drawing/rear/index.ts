export * from './schematic';
export * from './singleLine';
export * from './types';
export * from './view';
