export * from './cableEnd';
export * from './pushInConnector';
export { ringSleeve } from './ringSleeve';
export type { CrimpMark, SleeveSize } from './ringSleeve';
export * from './sets';
