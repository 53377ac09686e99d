export * from './actions';
export * from './learner';
export * from './progress';
export * from './repository';
export * from './store';
export * from './types';
