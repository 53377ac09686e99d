export * from './sleeves';
export * from './types';
