export * from './identity';
export * from './question';
export * from './types';
export * from './validate';
