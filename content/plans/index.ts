export * from './assemblies';
export * from './boards';
export * from './building';
export * from './define';
export * from './devices';
export { chain, fromBoard, home, run } from './runs';
