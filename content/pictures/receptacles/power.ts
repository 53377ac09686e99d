import { boss, BRASS, slab, withDetails } from '../deviceParts';
import {
  disc,
  extrude,
  matte,
  metal,
  move,
  oblong,
  print,
  quartered,
  rounded,
  screwHead,
  shifted,
} from '../solids';
import { holes, POLES } from './slots';

const PHENOLIC = matte(['#0C0D0F', '#4B4F56', '#8E949C']);
const CHROMATE = metal(['#5C5220', '#A99B52', '#ECE4A8']);

const STRAP = extrude(
  rounded(
    quartered([
      [7, 35],
      [10, 38],
      [10, 46],
      [15, 46],
      [15, 52],
      [4, 52],
      [3, 54.5],
    ]),
    1.2,
  ),
  1.5,
  CHROMATE,
  {
    bevel: 0.4,
    holes: [-1, 1].flatMap(end => [
      shifted(oblong(11, 5.4, 2.6), 0, end * 41.5),
      disc(1.5, [0, end * 50.5]),
      disc(1.7, [0, end * 33]),
    ]),
  },
);

const powerReceptacle = (poles: string) =>
  withDetails(
    [
      slab([0, 0, -20], [36, 42, 19], PHENOLIC, 2),
      move([0, 0, -1.5], STRAP),
      [26, -26].map(y => move([0, y, 0], screwHead(2.4, BRASS))),
      slab([0, 0, -1], [38, 43, 3], PHENOLIC, 2.5),
      boss([0, 0, 2], 17.3, 6, PHENOLIC, holes(poles)),
    ],
    [{ y: 0, part: print([0, 0, 0], holes(poles)) }],
    PHENOLIC,
  );

export const powerReceptacles = {
  pic_receptacle_three_phase_e: powerReceptacle(POLES.threePhase),
  pic_receptacle_twist: powerReceptacle(POLES.twist),
};
