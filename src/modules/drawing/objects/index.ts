export * from './cableEnd';
export * from './pushInConnector';
export * from './sets';
