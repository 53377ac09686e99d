import { label, place } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import {
  bar,
  disc,
  domed,
  eased,
  knurledBar,
  moulded,
  oblong,
  plate,
  recess,
  scribed,
  studio,
  turned,
} from '../toolParts';
import type { Outline } from '../toolParts';

const beamWindow = (outline: Outline, slit: Outline) => [
  recess(outline, 'black', 2),
  scribed(slit, 'red', 0, 6),
  scribed(slit, 'red', 1, 2),
];

const leg = (foot: Point, turn: number) =>
  place(
    foot,
    [bar(0, 12, 4, 'black', 6), bar(12, 52, 4.5, 'chrome'), knurledBar(22, 34, 8, 'darkSteel')],
    { turn },
  );

export const laserMarker = studio(
  place(
    [158, -4],
    [
      leg([-66, 260], -58),
      leg([66, 260], -122),
      place(
        [0, 222],
        [
          bar(0, 12, 50, 'blued'),
          knurledBar(12, 24, 46, 'steel'),
          bar(24, 104, 47, 'red'),
          turned(
            'M104,-50 L160,-50 C186,-48 200,-34 202,-20 Q206,0 202,20 C200,34 186,48 160,50 L104,50 Q89,0 104,-50Z',
            'blued',
          ),
        ],
        { turn: -90 },
      ),
      leg([0, 272], -90),
      beamWindow(oblong(-9, 26, 18, 50, 5), 'M0,34 L0,68'),
      [-1, 1].map(side =>
        beamWindow(
          eased(`${side * 26},28 ${side * 36},32 ${side * 48},70 ${side * 36},72`, 4),
          `M${side * 33},38 L${side * 41},64`,
        ),
      ),
      beamWindow(oblong(-34, 90, 68, 18, 5), 'M-26,98 Q0,101 26,98'),
      plate(oblong(-22, 138, 44, 50, 6), 'blued', 1),
      domed(disc(0, 154, 10), 'green'),
      scribed(disc(0, 154, 4), 'white', 1, 1),
      ['V', 'H'].map((mark, at) => [
        moulded(disc(at * 20 - 10, 176, 7), 'grey', 1.5),
        label(at * 20 - 10, 176, mark, { size: 8, bold: true }),
      ]),
    ],
  ),
);
