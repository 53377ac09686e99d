export * from './distribution';
export * from './equipment';
export * from './inspection';
export * from './installation';
export * from './law';
export * from './theory';
