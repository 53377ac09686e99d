import { gloss, matte, metal } from '../solids';

export const IVORY = matte(['#958D76', '#ECE7D6', '#FFFFF8']);
export const BEIGE = matte(['#7F7357', '#D3C7A8', '#F6EFDA']);
export const WHITE = matte(['#969CA2', '#EEF0F0', '#FFFFFF']);
export const MILKY = gloss(['#AEBAC4', '#F1F5F8', '#FFFFFF']);
export const PALE_GREY = matte(['#6F757B', '#C6CACC', '#F4F6F6']);
export const GREY = matte(['#3C424A', '#858C96', '#C4CAD2']);
export const BLACK = matte(['#050607', '#282B30', '#70767F']);
export const SHINY_BLACK = gloss('black');
export const BODY_GREEN = matte(['#0B2A1B', '#27623F', '#63A57C']);
export const RED = gloss('red');
export const ZINC = metal(['#434C55', '#8B959E', '#DCE2E6']);
export const BRASS = metal('brass');

/** The dark of a slot or a gap, and the two inks of a marking. */
export const VOID = '#141210';
export const DARK_INK = '#23262A';
export const LIGHT_INK = '#F2F4F5';
