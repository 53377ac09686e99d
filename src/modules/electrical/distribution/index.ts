export * from './ampacity';
export * from './branchCircuit';
export * from './feeder';
export * from './lines';
export * from './tap';
