import { INK, path, place, rect, STRESS } from '../../../drawing';
import type { Point } from '../../../drawing';
import { voltageArrow } from '../../../drawing/circuit';
import { sketch, TINTS, words } from '../../../drawing/sketch';
import { drawSymbol, wireLine } from '../../../drawing/symbols';
import type { Kind, LineStyle, Outlet } from '../../../drawing/symbols';
import { bladeFace } from '../../../drawing/symbols/blades';
import {
  BELL_CIRCUIT,
  EARTHING_CLASSES,
  ENTRANCE_SWITCH_FREE_M,
  QUICK_TRIP_EARTHING,
  SERVICE_DROP_HEIGHTS,
} from '../../../electrical';

const BUILDING = { fill: TINTS.soil, strokeWidth: 1.2 };
const ASKED = { stroke: STRESS, strokeWidth: 2.6 };

const symbol = (kind: Kind, at: Point, scale = 1.3) => place(at, drawSymbol({ kind }), { scale });

export const mountingsFigure = () =>
  sketch('天井付は塗りがなく，壁付は壁側が黒く，床付は下に黒い三角が付く', 96, [
    symbol('receptacle_ceiling', [60, 32], 2),
    place([170, 32], drawSymbol({ kind: 'receptacle', wall: 'w' }), { scale: 2 }),
    symbol('receptacle_floor', [280, 32], 2),
    ['天井面', '壁面', '床面'].map((name, at) => words([60 + at * 110, 82], name)),
  ]);

const SINGLE_PHASE_FACES: (Outlet & { rated: string })[] = [
  { rated: '15 A\n125 V' },
  { rated: '20 A\n125 V', amps: 20 },
  { rated: '15 A\n250 V', volts: 250 },
  { rated: '20 A\n250 V', amps: 20, volts: 250 },
];

export const singlePhaseFacesFigure = ({ amps, volts, earthing }: Outlet) =>
  sketch(
    '単相の四つの極配置。125 V は縦の穴，250 V は横の穴で，20 A は片方の穴に枝や曲がりがある',
    118,
    SINGLE_PHASE_FACES.map((face, at) => {
      const x = 44 + at * 84;
      return [
        place([x, 40], bladeFace({ ...face, earthing }), { scale: 0.76 }),
        words(
          [x, 96],
          face.rated,
          'centre',
          face.amps === amps && face.volts === volts ? STRESS : INK,
        ),
      ];
    }),
  );

/** The two-dot chain is left out, since no source for it was found. */
export const COMPARED_LINES: LineStyle[] = ['ceiling', 'floor', 'exposed', 'buried'];

export const lineStylesFigure = (stressed: LineStyle, nameOf: (style: LineStyle) => string) =>
  sketch(
    `${COMPARED_LINES.map(nameOf).join('，')}の線を並べて比べる`,
    104,
    COMPARED_LINES.map((style, at) => {
      const [x, y] = [at % 2 ? 186 : 15, at < 2 ? 16 : 68];
      return [
        wireLine(
          [
            [x, y],
            [x + 139, y],
          ],
          style,
        ),
        words([x + 70, y + 20], nameOf(style), 'centre', style === stressed ? STRESS : INK),
      ];
    }),
  );

const EARTH_LIMITS = [
  { breaker: 'leakage_breaker', when: '電源側に BE がある', ohms: QUICK_TRIP_EARTHING.mostOhms },
  { breaker: 'breaker', when: '電源側に BE がない', ohms: EARTHING_CLASSES.D.mostOhms },
] as const;

export const earthLimitsFigure = (stressedOhms?: number) =>
  sketch(
    EARTH_LIMITS.map(({ when, ohms }) => `${when}ときは ${ohms} Ω 以下`).join('。'),
    140,
    EARTH_LIMITS.map(({ breaker, when, ohms }, row) =>
      place(
        [0, 24 + row * 68],
        [
          words([4, 0], '電源', 'right'),
          path('M38 0H112'),
          symbol(breaker, [72, 0]),
          rect(112, -14, 78, 28, BUILDING),
          words([151, 0], '金属の外箱'),
          symbol('earth', [151, 14]),
          words([200, 9], `${when}\n${ohms} Ω 以下`, 'right', ohms === stressedOhms ? STRESS : INK),
        ],
      ),
    ),
  );

export function bellCircuitFigure() {
  const limits = `${BELL_CIRCUIT.mostV} V 以下，直径 ${BELL_CIRCUIT.leastWireMm} mm 以上`;
  return sketch(`変圧器から先のチャイムと押しボタンの配線が小勢力回路で，${limits}`, 112, [
    path('M10 44H90'),
    path('M90 44H300', ASKED),
    symbol('transformer', [90, 44]),
    symbol('chime', [195, 44]),
    symbol('push_button', [300, 44]),
    ['変圧器', 'チャイム', '押しボタン'].map((name, at) => words([90 + at * 105, 16], name)),
    words([40, 84], '屋内配線\n100 V'),
    words([205, 84], `小勢力回路\n${limits}`, 'centre', STRESS),
  ]);
}

export function outbuildingFigure() {
  const limit = `${ENTRANCE_SWITCH_FREE_M} m 以下`;
  return sketch(
    `母屋の 20 A の配線用遮断器から別棟へ至る電路が ${limit}なら，開閉器を省ける`,
    122,
    [
      path('M8 114V36L64 8l56 28v78zM220 114V36l56-28 56 28v78z', BUILDING),
      path('M64 58H320'),
      path('M120 58H220', ASKED),
      [64, 246].map(x => symbol('breaker', [x, 58])),
      words([64, 30], '母屋'),
      words([276, 30], '別棟'),
      words([64, 93], '配線用遮断器\n20 A 以下'),
      words([276, 93], '引込口開閉器を\n省略できる', 'centre', STRESS),
      words([170, 36], `電路の長さ\n${limit}`, 'centre', STRESS),
    ],
  );
}

export function serviceHeightsFigure() {
  const limits = ({ leastM, easedM }: { leastM: number; easedM: number }) =>
    `${leastM} m 以上\n(${easedM} m 以上)`;
  const { road, elsewhere } = SERVICE_DROP_HEIGHTS;
  const alt = `引込線の高さは，道路の上で ${limits(road)}，その他で ${limits(elsewhere)}`;
  return sketch(alt.replaceAll('\n', ''), 186, [
    path('M280 136V40l26-20 26 20v96z', BUILDING),
    rect(10, 8, 7, 128, BUILDING),
    rect(26, 136, 118, 20, { fill: '#E9EBED', stroke: 'none' }),
    path('M4 136H336M17 16Q130 52 280 56'),
    voltageArrow([40, 136], [40, 24], { colour: STRESS }),
    voltageArrow([270, 136], [270, 57], { colour: STRESS }),
    words([44, 92], limits(road), 'right', STRESS),
    words([266, 98], limits(elsewhere), 'left', STRESS),
    words([140, 28], '引込線'),
    words([278, 42], '取付点', 'left'),
    words([85, 147], '道路'),
    words([212, 147], '敷地'),
    words([170, 173], '( ) は，技術上やむを得ず，交通に支障がないとき'),
  ]);
}

export const serviceRunFigure = () =>
  sketch(
    '引込線の取付点から外壁に沿って電力量計を通り，引込口に至る部分。分電盤より電源側にある',
    140,
    [
      path('M160 132V28l86-22 86 22v104z', BUILDING),
      path('M8 14Q70 36 144 36M160 114H262'),
      path('M144 36V114H160', ASKED),
      symbol('junction', [144, 36], 1.6),
      symbol('meter', [144, 82]),
      symbol('leakage_breaker', [262, 114]),
      words([36, 40], '引込線'),
      words([128, 20], '取付点'),
      words([162, 102], '引込口', 'right'),
      words([272, 78], '漏電遮断器が\n守るのはこの先'),
      words([126, 88], '木造では\n金属の管を使えない', 'left', STRESS),
    ],
  );
