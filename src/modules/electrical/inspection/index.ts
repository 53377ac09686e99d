export * from './clamp';
export * from './insulation';
export * from './meters';
export * from './setups';
export * from './threeWire';
