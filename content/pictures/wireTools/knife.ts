import { place } from '../../../src/modules/drawing';
import { disc, facet, groove, moulded, plate, recess, rivet, studio, wooden } from '../toolParts';

const blade = [
  plate('M-8,-12 L112,-15 C128,-14 138,-2 144,15 L20,16 L17,11 L-8,11Z', 'steel', 1.5),
  facet('M22,1 L137,-1 Q141,6 144,15 L20,16Z', 'iron', 0.1),
  facet('M20.4,13 L143,12 L144,15 L20,16Z', 'steel', 1),
  groove('M17,-11 L17,10', 'steel', 0.6),
  recess('M70,-9 L100,-10 Q86,-1 70,-9Z', 'steel'),
];

export const electricianKnife = studio(
  place(
    [150, 96],
    [
      place([-6, 0], blade, { turn: 32 }),
      plate(`M-140,-11 C-172,-16 -172,16 -140,11Z ${disc(-155, 0, 4.5)}`, 'steel', 1.5),
      plate('M-20,-12 L-136,-15 Q-148,2 -136,22 L-20,19Z', 'iron', 3),
      wooden(
        'M-18,-16 C-60,-14 -100,-21 -136,-19 Q-150,0 -136,19 C-100,21 -60,14 -18,16Z',
        'rosewood',
      ),
      moulded('M-20,-16.5 L2,-17 Q14,0 2,18 L-20,17Z', 'steel', 3, 4),
      rivet(-6, 0, 4),
      rivet(-72, 6, 2.8, 'brass'),
      rivet(-128, 0, 2.8, 'brass'),
    ],
    { turn: -49, scale: 1.12 },
  ),
);
