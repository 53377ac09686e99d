export * from './forecast';
export { todaysGoal } from './goal';
export type { Learner } from './learner';
export { rankedBy, sumOf } from '../lists';
export * from './mastery';
export * from './memory';
export * from './run';
