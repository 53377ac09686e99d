export * from './arrows';
export { caption, captionBeside } from './caption';
export type { Marking, Side } from './caption';
export * from './marks';
export * from './parts';
