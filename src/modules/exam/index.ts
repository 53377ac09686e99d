export * from './answering';
export * from './countdown';
export { TRY_AGAIN } from './grading';
export * from './lists';
export * from './presentation';
export * from './runs';
export * from './score';
export * from './timed';
