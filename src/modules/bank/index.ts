export * from './identity';
export * from './question';
export * from './region';
export { questionShape } from './shapes';
export * from './source';
export * from './types';
export * from './validate';
