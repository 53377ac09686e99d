export * from './forecast';
export { RUN_LENGTH, todaysGoal } from './goal';
export type { Learner } from './learner';
export * from './mastery';
export * from './memory';
export * from './run';
