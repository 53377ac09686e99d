import { place } from '../../../src/modules/drawing';
import { steps } from '../solids';
import {
  bar,
  both,
  diagonally,
  disc,
  eased,
  facet,
  groove,
  hexBolt,
  mirrored,
  moulded,
  oblong,
  plate,
  recess,
  rivet,
  studio,
  teeth,
} from '../toolParts';

const HOOKED_BLADE =
  'M48,30 L42,12 C62,8 74,-4 84,-18 C98,-40 140,-42 158,-10 L153,-7 C142,-20 118,-20 114,-2 C112,12 100,16 90,18 C76,24 62,30 48,30Z';
const HOOK_BEVEL = 'M153,-7 C142,-20 118,-20 114,-2 L108,-9 C114,-30 146,-29 156,-9Z';

export const cableCutter = studio(
  diagonally(
    [
      plate(mirrored(HOOKED_BLADE), 'iron', 3),
      facet(mirrored(HOOK_BEVEL), 'steel', 0.6),
      plate(HOOKED_BLADE, 'iron', 3),
      facet(HOOK_BEVEL, 'steel', 0.9),
      hexBolt(98, 0, 8.5, 'blued'),
      both(oblong(14, -16, 7, 15.6)).map(stop => plate(stop, 'teal')),
      both(eased('74,-9 80,-24 46,-33 -70,-39 -70,-24 10,-14 44,-12', 5)).map(arm =>
        moulded(arm, 'teal', 2.5, 2.5),
      ),
      both(eased('28,-27 -56,-34 -56,-29 28,-19', 4)).map(web => recess(web, 'teal')),
      [-1, 1].map(side => [
        hexBolt(66, side * 19, 4.4, 'blued'),
        hexBolt(45, side * 23, 4.4, 'blued'),
      ]),
      both(eased('-62,-42 -154,-47 -156,-25 -63,-20', 6)).map(grip =>
        moulded(grip, 'orange', 5, 1.5),
      ),
      steps(-36.5, -25.5, 3)
        .flatMap(y => both(`M-68,${y} L-149,${y - 4.6}`))
        .map(rib => groove(rib, 'orange', 0.8)),
    ],
    0.97,
    [165, 130],
  ),
);

const BOLT_JAW = eased('66,-23 104,-20 134,-18 162,-7 163,-3.5 128,-0.5 100,-0.5 92,-5 66,-9', 4);
const BOLT_ARM = 'M80,-21 Q72,-28 56,-24 L14,-19 L12,-8 L40,-5 L48,5 Q60,7 61,-4 L78,-10Z';

const boltHandle = (side: number) =>
  place(
    [20, side * 13],
    [
      moulded(
        eased('-186,-8 -122,-8.5 -120,-11 -116,-11 -116,11 -120,11 -122,8.5 -186,8', 4),
        'black',
      ),
      bar(-116, 0, 6, 'red'),
    ],
    { turn: -side * 7.5 },
  );

export const boltCutter = studio(
  diagonally(
    [
      [-1, 1].map(boltHandle),
      both(BOLT_JAW).map(jaw => plate(jaw, 'blued', 3)),
      both('M162,-3.6 L129,-0.7 L134,-8 L158,-8Z').map(edge => facet(edge, 'steel', 0.6)),
      plate(oblong(103, -21, 19, 42, 9), 'darkSteel', 2),
      both(BOLT_ARM).map(arm => moulded(arm, 'red', 2.5, 2.5)),
      [-1, 1].map(side => [
        hexBolt(112.5, side * 11, 6),
        hexBolt(71, side * 17, 5),
        rivet(32, side * 14, 2.6),
      ]),
      hexBolt(53, 0, 5),
    ],
    1,
    [163, 131],
  ),
);

const PLIER_SHANK = 'M62,-20 C44,-18 36,-16 10,-25 L4,-14 C24,-8 34,-2 46,8Z';
const PLIER_JAW = `M48,-18 Q62,-27 84,-25 L136,-12 Q140,-11 140,-7 ${teeth([140, -2], [108, -2], 9, 1.5)} L104,-0.5 L62,4Z`;
const PLIER_GRIP =
  'M22,-29 Q18,-35 12,-30 C-30,-44 -90,-44 -138,-33 Q-148,-25 -136,-19 C-90,-27 -30,-27 8,-12 Q14,-7 17,-12Z';

export const pliers = studio(
  diagonally(
    [
      both(PLIER_SHANK).map(shank => plate(shank, 'blued', 5)),
      both(PLIER_JAW).map(jaw => plate(jaw, 'iron', 5)),
      plate('M48,-18 C60,-24 80,-18 82,0 C82,16 66,25 48,18 C38,10 38,-10 48,-18Z', 'iron', 0.5),
      groove(disc(61, 0, 9), 'iron', 0.8),
      both('M84,-0.6 L85,-11 Q96,-17 106,-10 L107,-0.6Z').map(hollow =>
        recess(hollow, 'darkSteel', 2, 0),
      ),
      both('M84,-0.4 L85,-4 L106,-4 L107,-0.4Z').map(edge => facet(edge, 'steel', 0.8)),
      both(PLIER_GRIP).map(grip => moulded(grip, 'blue', 5, 2)),
    ],
    1.1,
    [163, 133],
  ),
);
