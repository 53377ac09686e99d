export * from './cableEnd';
export * from './pushInConnector';
export { ringSleeve } from './ringSleeve';
export * from './sets';
