export * from './colours';
export * from './layouts';
export * from './measures';
export * from './ThemeContext';
export * from './type';
