import { concreteBit, tap } from './bits';
import { holeSaw, woodBit } from './borers';
import { electricDrill, hammer } from './handTools';
import { knockoutPunch } from './knockoutPunch';
import { laserMarker } from './laserMarker';

export const drawings = {
  pic_concrete_bit: concreteBit,
  pic_electric_drill: electricDrill,
  pic_hammer: hammer,
  pic_hole_saw: holeSaw,
  pic_knockout_punch: knockoutPunch,
  pic_laser_marker: laserMarker,
  pic_tap: tap,
  pic_wood_bit: woodBit,
};
