export { bladePatternOf } from './blades';
export * from './cards';
export * from './catalogue';
export { frame, lettering, letteringWidth, OPEN, SOLID } from './glyph';
export type { Side } from './glyph';
export * from './lines';
export { PLAIN_OUTLET_AMPS } from './receptacles';
export type { Outlet } from './receptacles';
