export * from './note';
export * from './slots';
export * from './types';
