import { gloss } from './finish';

export const VINYL_GREY = gloss(['#44494F', '#8C9299', '#D2D6DA']);
export const PF_IVORY = gloss(['#7F7763', '#D3CBB4', '#FFFBEE']);
export const RESIN_BLACK = gloss(['#08090B', '#363A41', '#A3AAB4']);
