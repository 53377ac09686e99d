export type { Spot } from './board';
export * from './exercise';
export * from './levels';
export * from './questions';
export * from './steps';
export * from './view';
export { singleLineFigure } from '../drawing/wiring';
