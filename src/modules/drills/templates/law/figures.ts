import type { Figure } from '../../../course';
import { join, line, lineArt, rect, STRESS } from '../../../drawing';
import { STEM_WIDTH, tag } from '../../../drawing/meters';
import {
  CURRENT_KINDS,
  FACILITY_CLASSES,
  HIGH_VOLTAGE_MOST_V,
  LOW_VOLTAGE_MOST_V,
  POWER_PLANTS,
  VOLTAGE_CLASSES,
} from '../../../electrical';
import { keysOf } from '../../../lists';
import { num } from '../../../text';

const TINTS = ['#DDF3E2', '#FFF3CC', '#FBE1DE'];
const [RIGHT, BAR_HEIGHT] = [336, 24];

/** A bar of three named bands, parted at two labelled places. A band of no width is left out. */
function ladder(left: number, y: number, names: string[], bounds: [x: number, label: string][]) {
  const edges = [left, ...bounds.map(([x]) => x), RIGHT];
  return join(
    names.map((name, at) => {
      const [from = left, to = RIGHT] = edges.slice(at);
      return (
        to > from && [
          rect(from, y, to - from, BAR_HEIGHT, { fill: TINTS[at], strokeWidth: 1 }),
          tag([(from + to) / 2, y + BAR_HEIGHT / 2], name),
        ]
      );
    }),
    bounds
      .filter(([x], at) => x !== edges[at])
      .map(([x, label]) => [
        line(
          [
            [x, y - 3],
            [x, y + BAR_HEIGHT],
          ],
          { stroke: STRESS, strokeWidth: 2 },
        ),
        tag([x, y - 12], label, { colour: STRESS }),
      ]),
  );
}

export const voltageLadder = (): Figure => ({
  image: lineArt(
    STEM_WIDTH,
    138,
    keysOf(CURRENT_KINDS).map((current, row) => {
      const [y, most] = [26 + 54 * row, LOW_VOLTAGE_MOST_V[current]];
      return [
        tag([20, y + BAR_HEIGHT / 2], CURRENT_KINDS[current]),
        ladder(40, y, Object.values(VOLTAGE_CLASSES), [
          [40 + most / 6.5, `${most} V`],
          [256, `${num(HIGH_VOLTAGE_MOST_V)} V`],
        ]),
      ];
    }),
    tag([188, 124], '境目の値ちょうどは，左側の区分に入る'),
  ),
  alt: '電圧の区分。交流は 600 V まで，直流は 750 V までが低圧。どちらも 7 000 V までが高圧で，その上が特別高圧',
});

const LADDER_ROWS = { solar: '太陽電池', wind: '風力', hydro: '水力', engine: '内燃力\n燃料電池' };

export function plantLadder(): Figure {
  const left = 62;
  const bound = (kw: number): [number, string] => [left + 9.8 * kw ** 0.78, `${kw} kW`];
  return {
    image: lineArt(
      STEM_WIDTH,
      232,
      keysOf(LADDER_ROWS).map((plant, row) => {
        const [y, { generalKw, smallKw }] = [24 + 50 * row, POWER_PLANTS[plant]];
        return [
          tag([30, y + BAR_HEIGHT / 2], LADDER_ROWS[plant]),
          ladder(left, y, Object.values(FACILITY_CLASSES), [generalKw, smallKw].map(bound)),
        ];
      }),
      tag([199, 218], '境目の値ちょうどは，右側の区分に入る'),
    ),
    alt: '発電設備の区分。一般用は，太陽電池，内燃力，燃料電池が 10 kW 未満，水力が 20 kW 未満。小規模事業用は，太陽電池が 10 kW 以上 50 kW 未満，風力が 20 kW 未満',
  };
}
