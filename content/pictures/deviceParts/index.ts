export * from './finishes';
export * from './fittings';
export * from './flush';
export * from './markings';
export * from './views';
