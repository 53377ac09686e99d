export * from './layOut';
export { WALL_THICKNESS } from './marks';
export type { Mark } from './marks';
export { boxOf, cornersOf, grown, holds, moved } from './regions';
export * from './rooms';
export { drawPlan, marksOf } from './sheet';
export { covers, obstaclesOf } from './space';
export * from './view';
