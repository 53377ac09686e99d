import {
  corrugation,
  curvedPortrait,
  gloss,
  lathe,
  lyingPortrait,
  PF_IVORY,
  pipe,
  RESIN_BLACK,
  spiralled,
  VINYL_GREY,
} from '../solids';
import type { Finish } from '../solids';

export const veConduit = lyingPortrait(lathe(pipe(11, 2.2, 0, 135), VINYL_GREY));

const pliableConduit = (finish: Finish) =>
  curvedPortrait(
    105,
    lathe(
      [...corrugation(11.5, 1.6, -112, 0, 4), [10.2, 0], ...corrugation(8.8, -1.4, 0, -20, 4)],
      finish,
      24,
    ),
  );

export const pfConduit = pliableConduit(PF_IVORY);
export const cdConduit = pliableConduit(gloss('orange'));

export const fepConduit = lyingPortrait(
  spiralled(
    lathe(
      [...corrugation(20, 3.8, -154, 0, 11), [18, 0], ...corrugation(15, -3, 0, -44, 11)],
      RESIN_BLACK,
      32,
    ),
  ),
);
