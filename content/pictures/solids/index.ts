// Build an object from `shapes`, arrange it with `solid`, and hand it to `portrait`:
//   portrait({ yaw: -30, pitch: 40 }, block([40, 30, 8], gloss('white'), 3), move([0, 0, 8], screwHead(4)))
export * from './conduit';
export * from './finish';
export * from './hardware';
export * from './inset';
export * from './outline';
export * from './resins';
export * from './scene';
export * from './shapes';
export * from './solid';
export { curve, steps } from './vector';
export type { Vector } from './vector';
