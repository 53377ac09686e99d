export * from './conduits';
export * from './cords';
export * from './motors';
export * from './tripTimes';
export * from './wires';
