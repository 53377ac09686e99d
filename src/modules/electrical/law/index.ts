export * from './facilities';
export * from './products';
export * from './voltageClasses';
export * from './works';
