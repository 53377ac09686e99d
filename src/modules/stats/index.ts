export * from './accuracy';
export * from './learner';
export * from './plot';
