export * from './slots';
export * from './types';
