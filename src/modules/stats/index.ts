export * from './accuracy';
export * from './plot';
