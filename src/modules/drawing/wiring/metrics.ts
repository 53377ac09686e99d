/** Wires leave a box's side on rows this far apart. The right side is half a row lower. */
export const ROW = 26;

/** How far a device's near and far terminals stand from the side of the box: a thumb apart. */
export const NEAR = 26;
export const FAR = 72;

/** The room for devices on each side of the boxes. */
export const COLUMN = 92;
export const WIDTH = 340;

export type Side = 'left' | 'right';
