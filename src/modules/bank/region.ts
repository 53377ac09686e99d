import type { Region } from './types';

export const wholeOf = ({ width, height }: Pick<Region, 'width' | 'height'>): Region => ({
  x: 0,
  y: 0,
  width,
  height,
});
