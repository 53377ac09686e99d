import * as v from 'valibot';
import { BY_HAND, roundWire } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import { roundTo } from '../../../../text';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { about, say } from '../../shared/wording';
import { misfits, numberChoices } from '../choices';
import { wiresFigure } from './figure';
import { measure, MEASURES, sizeDigits, sizeText, solveWire, WIRE_LAW, wireText } from './sizes';
import type { Measure, SizedWire } from './sizes';

const THIN_AND_THICK = {
  diameter: [
    [1.6, 3.2],
    [1, 2],
    [2, 4],
    [0.8, 1.6],
    [2.6, 5.2],
    [0.8, 3.2],
    [1.2, 3.6],
  ],
  area: [
    [2, 8],
    [3.5, 14],
    [5.5, 22],
    [0.5, 2],
    [2, 14],
  ],
} as const;

function rollSizes(random: Random) {
  const by: Measure = random.chance(0.7) ? 'diameter' : 'area';
  const [sizeA, sizeB] = random.pick<readonly [number, number]>(THIN_AND_THICK[by]);
  return { by, sizeA, sizeB, lengthA: random.pick([10, 12, 20, 30, 40, 50, 60, 100]) };
}

/** How B's size compares with A's, with the step that says so and a picture of the two. */
function compare(a: SizedWire, b: SizedWire) {
  const sizes = b.size / a.size;
  const areas = solveWire(b)('areaMm2') / solveWire(a)('areaMm2');
  const quotient = say`{${sizeDigits(b.by, b.size)}}/{${sizeDigits(a.by, a.size)}} = ${sizes} 倍`;
  const drawn = (name: string, wire: SizedWire) => ({
    label: `${name}：${wireText(wire)}`,
    diameter: solveWire(wire)('diameterMm'),
    length: wire.length,
  });
  return {
    sizes,
    areas,
    areaStep:
      a.by === 'diameter'
        ? say`B の直径は A の ${quotient}なので，断面積は ${sizes}² = ${areas} 倍。`
        : `B の断面積は A の ${quotient}。`,
    /** The ratio of areas as a candidate who mixes up diameter and area takes it. */
    mixedUp: a.by === 'diameter' ? sizes : sizes ** 2,
    mixUp:
      a.by === 'diameter'
        ? '直径の比を 2 乗していない。'
        : '断面積の比を，直径の比のように 2 乗している。',
    taught: { ...WIRE_LAW, explanationFigure: wiresFigure([drawn('A', a), drawn('B', b)]) },
  };
}

const skill = 'wire-resistance-ratio';
const wireA = { by: measure, sizeA: positive, lengthA: positive };
const SAME_METAL = '\nただし，A と B の材質及び温度は同じとする。';

const ratio = defineTemplate({
  id: 'wire-ratio',
  skill,
  givens: v.object({ ...wireA, sizeB: positive, lengthB: positive }),
  roll(random) {
    const sizes = rollSizes(random);
    return { ...sizes, lengthB: sizes.lengthA * random.pick([0.5, 0.5, 2, 2, 5]) };
  },
  ask({ by, sizeA, sizeB, lengthA, lengthB }) {
    const [a, b] = [
      { by, size: sizeA, length: lengthA },
      { by, size: sizeB, length: lengthB },
    ];
    const { areas, areaStep, mixedUp, mixUp, taught } = compare(a, b);
    const lengths = lengthA / lengthB;
    const times = solveWire(a)('ohms') / solveWire(b)('ohms');
    return {
      stem: `${wireText(a)} の銅線 A と，${wireText(b)} の銅線 B がある。B の電気抵抗を 1 としたとき，A の電気抵抗は。${SAME_METAL}`,
      ...numberChoices(
        [times, say`太さの違いで ${areas} 倍，長さの違いで ${lengths} 倍になる。`],
        [
          [mixedUp * lengths, mixUp],
          [areas, '太さの違いだけで，長さの違いを入れていない。'],
          [areas / lengths, '長さの比を逆にしている。'],
          [lengths, '長さの違いだけで，太さの違いを入れていない。'],
          [areas * lengths ** 2, '長さの比まで 2 乗している。'],
          [1 / times, 'B の抵抗が A の何倍かを求めている。'],
          [areas + lengths, '太さによる倍率と長さによる倍率を，掛けずに足している。'],
          ...misfits(
            times,
            (_, more) => say`A の長さが ${lengthA * more} m のときの値である。`,
            [2, 1.5],
          ),
        ],
      ),
      point: '太さによる倍率と長さによる倍率を別々に求めて，掛け合わせる。',
      working: [
        say`${areaStep}細い A の抵抗は ${areas} 倍になる。`,
        say`A の長さは B の {${lengthA}}/{${lengthB}} = ${lengths} 倍で，抵抗も ${lengths} 倍になる。`,
        say`合わせて ${areas}×${lengths} = ${times} 倍。`,
      ],
      ...taught,
    };
  },
});

const EQUAL_WHEN = '長さと断面積が同じ倍率なら，抵抗は変わらない。';

const equalLength = defineTemplate({
  id: 'wire-equal-length',
  skill,
  givens: v.object({ ...wireA, sizeB: positive }),
  roll: rollSizes,
  ask({ by, sizeA, sizeB, lengthA }) {
    const a = { by, size: sizeA, length: lengthA };
    const length = solveWire(a)('ohms') / solveWire({ ...a, size: sizeB })('ohmsPerM');
    const { sizes, areas, areaStep, mixedUp, mixUp, taught } = compare(a, {
      by,
      size: sizeB,
      length,
    });
    return {
      stem: `${wireText(a)} の銅線 A を，電気抵抗を変えずに${sizeText(by, sizeB)} の銅線 B に置き換える。B の長さ［m］は。${SAME_METAL}`,
      ...numberChoices(
        [length, say`断面積が ${areas} 倍なので，長さも ${areas} 倍で同じ抵抗になる。`],
        [
          [lengthA * mixedUp, mixUp],
          [lengthA, '同じ長さでは，太い B のほうが抵抗は小さい。'],
          [length - lengthA, 'A より長くなる分だけの値である。'],
          [length * sizes, '太さの比を 1 回多く掛けている。'],
          [length + lengthA, '求めた長さに，A の長さまで足している。'],
          [length * areas, '断面積の比を，さらに 2 乗している。'],
          [length / 2, '往復 2 本分と考えて，長さを半分にしている。'],
        ],
      ),
      point: EQUAL_WHEN,
      working: [areaStep, say`B の長さ：${lengthA}×${areas} = ${length} m`],
      ...taught,
    };
  },
});

function askEqualSize(a: SizedWire, lengthB: number): Draft {
  const { by, size: sizeA } = a;
  const { name, unit, quantity } = MEASURES[by];
  const known = { resistivity: 1, lengthM: lengthB, ohms: solveWire(a)('ohms') };
  const size = roundTo(roundWire(known, BY_HAND.pi)(quantity), 6);
  const { sizes, areas, taught } = compare(a, { by, size, length: lengthB });
  const equalAt = (other: number) =>
    `この太さで A と抵抗が等しくなるのは，長さが${about(known.ohms / solveWire({ ...a, size: other })('ohmsPerM'))} m のときである。`;
  const { key, wrong } = numberChoices(
    [size, say`長さと同じく，断面積も A の ${areas} 倍になる太さである。`],
    [
      by === 'diameter'
        ? [sizeA * areas, say`断面積でなく，直径を ${areas} 倍にしている。`]
        : [sizeA * Math.sqrt(areas), '直径の倍率を，断面積に掛けている。'],
      [sizeA / sizes, '長いほど細くしている。これでは抵抗がさらに増える。'],
      [sizeA + size, `求めた${name}に，A の${name}まで足している。`],
      [sizeA, '同じ太さでは，長い B のほうが抵抗は大きい。'],
      by === 'diameter' && [size * 2, '求めた直径を半径と取り違えて，さらに 2 倍している。'],
      [sizeA * areas ** 2, '長さの比を 2 乗している。'],
      ...misfits(size, equalAt, [0.5, 1.5, 2]),
    ],
    value => roundTo(value, by === 'diameter' ? 1 : 2),
  );
  const printed = (option: typeof key) => ({ ...option, text: sizeDigits(by, option.rank) });
  return {
    stem: say`${wireText(a)} の銅線 A と，長さ ${lengthB} m の銅線 B の電気抵抗が等しい。B の${name}［${unit}］は。${SAME_METAL}`,
    key: printed(key),
    wrong: wrong.map(printed),
    point: EQUAL_WHEN,
    working: [
      say`B の長さは A の {${lengthB}}/{${a.length}} = ${areas} 倍なので，断面積も ${areas} 倍にする。`,
      ...(by === 'diameter'
        ? [say`断面積は直径の 2 乗に比例するので，直径は √{${areas}} = ${sizes} 倍。`]
        : []),
      say`B の${name}：${sizeDigits(by, sizeA)}×${sizes} = ${sizeDigits(by, size)} ${unit}`,
    ],
    ...taught,
  };
}

const equalSize = defineTemplate({
  id: 'wire-equal-size',
  skill,
  givens: v.object({ ...wireA, lengthB: positive }),
  roll(random) {
    const { by, sizeA, sizeB, lengthA } = rollSizes(random);
    const lengthB = Math.round(lengthA * (sizeB / sizeA) ** (by === 'diameter' ? 2 : 1));
    return lengthB <= 400 ? { by, sizeA, lengthA, lengthB } : undefined;
  },
  ask: ({ by, sizeA, lengthA, lengthB }) =>
    askEqualSize({ by, size: sizeA, length: lengthA }, lengthB),
});

export const wireComparisons = [ratio, equalLength, equalSize];
