export { AC_ELEMENTS, acCircuit, sineWave } from './ac';
export type { AcElement } from './ac';
export * from './constants';
export * from './dc';
export * from './network';
export * from './threePhase';
