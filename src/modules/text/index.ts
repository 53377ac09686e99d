export * from './markup';
export * from './numbers';
export * from './polarity';
