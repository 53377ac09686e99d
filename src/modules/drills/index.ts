export * from './draft';
export * from './generate';
export { figureOf } from './items';
export { makersOf } from './makers';
export * from './template';
export { TEMPLATES } from './templates';
