export * from './finishes';
export * from './outlines';
export * from './relief';
export * from './studio';
export * from './turnings';
