import * as v from 'valibot';
import type { Option } from '../../../course';
import { CHOICE_WIDTH, meterCircuit, STEM_WIDTH } from '../../../drawing/meters';
import { multiplierOhms, PANEL_METERS, shuntOhms } from '../../../electrical';
import type { MeterHookup, PanelMeter } from '../../../electrical';
import { keysOf } from '../../../lists';
import { num } from '../../../text';
import { defineTemplate } from '../../template';
import { crossed } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { publishedPaper } from '../shared/sources';
import { HOOKUP_WORDS, meterHookupFigure } from './figures';

const SKILL = 'meter-connection';

interface Wiring {
  changes: Partial<Record<PanelMeter, MeterHookup>>;
  reason: string;
}

const MISWIRINGS = {
  swapped: {
    changes: { A: 'parallel', V: 'series' },
    reason: '電流計と電圧計のつなぎ方が逆である。',
  },
  ammeterAcross: {
    changes: { A: 'parallel' },
    reason: '抵抗のごく小さい電流計を並列につないでおり，回路を短絡してしまう。',
  },
  voltmeterInLine: {
    changes: { V: 'series' },
    reason: '抵抗の大きい電圧計を直列に入れており，負荷に電流がほとんど流れない。',
  },
  wattmeterLooped: {
    changes: { W: 'looped' },
    reason: '電力計の電圧コイルの両端が同じ電線につながり，負荷の電圧が加わらない。',
  },
} satisfies Record<string, Wiring>;

const WORDS = { ...HOOKUP_WORDS, looped: '片側の電線だけに接続' };
const order = v.pipe(v.array(rowOf(PANEL_METERS)), v.length(3));

const teaching = (meters: PanelMeter[]) => ({
  point: '電流計は負荷と直列に，電圧計は負荷と並列につなぐ。',
  working: [
    '電流計 A は，負荷の電流がそのまま通るよう，電線の途中に入れる。',
    '電圧計 V は，負荷と同じ電圧が加わるよう，2本の電線の間に渡す。',
    '電力計 W は，電流コイルを電線の途中に入れ，電圧コイルをもう一方の電線へ渡す。',
  ],
  remember: 'A は直列，V は並列，W はその両方。',
  explanationFigure: meterHookupFigure(meters),
  source: publishedPaper('2023年上期'),
});

function drawn(meters: PanelMeter[], { changes, reason }: Wiring): Option {
  const placed = meters.map(letter => ({
    letter,
    hookup: changes[letter] ?? PANEL_METERS[letter].hookup,
  }));
  const name = placed.map(({ letter, hookup }) => `${letter} は${WORDS[hookup]}`).join('，');
  return { figure: { image: meterCircuit(placed, CHOICE_WIDTH), alt: name }, name, reason };
}

const pickCircuit = defineTemplate({
  id: 'meter-hookup-drawn',
  skill: SKILL,
  givens: v.object({ order, decoys: v.array(v.object({ order, slip: rowOf(MISWIRINGS) })) }),
  roll(random) {
    const anyOrder = () => random.shuffle(keysOf(PANEL_METERS));
    const decoys = random.sample(keysOf(MISWIRINGS), 3).map(slip => ({ order: anyOrder(), slip }));
    return { order: anyOrder(), decoys };
  },
  ask: ({ order: meters, decoys }) => ({
    stem: '単相負荷の力率を求めるため，電流計 A，電圧計 V 及び電力計 W で，負荷の電流，電圧，電力を同時に測る。計器のつなぎ方として，正しいものは。',
    key: drawn(meters, {
      changes: {},
      reason: '三つの計器に，それぞれ負荷の電流や電圧が正しく加わる。',
    }),
    wrong: decoys.map(decoy => drawn(decoy.order, MISWIRINGS[decoy.slip])),
    ...teaching(meters),
  }),
});

const nameMeters = defineTemplate({
  id: 'meter-hookup-names',
  skill: SKILL,
  givens: v.object({ order }),
  roll: random => ({ order: random.shuffle(keysOf(PANEL_METERS)) }),
  ask({ order: meters }) {
    const places = meters.map((meter, at) => ({
      letter: 'abc'.charAt(at),
      ...PANEL_METERS[meter],
    }));
    const option = (picks: number[]): Option => {
      const misplaced = places.filter((_, at) => picks[at] !== at);
      return {
        text: places
          .map(({ letter }, at) => `${letter}：${places[picks[at] ?? at]?.name}`)
          .join('　'),
        reason:
          misplaced
            .map(({ letter, hookup, name }) => `${letter} は${WORDS[hookup]}なので${name}である。`)
            .join('') || '三つとも，つなぎ方に合った計器である。',
      };
    };
    return {
      stem: '単相負荷の電流，電圧及び電力を測るため，計器 a，b，c を図のようにつないだ。それぞれの計器の組合せとして，正しいものは。',
      figure: {
        image: meterCircuit(places, STEM_WIDTH),
        alt: `負荷に対して，${places.map(({ letter, hookup }) => `${letter} は${WORDS[hookup]}`).join('，')}`,
      },
      key: option([0, 1, 2]),
      wrong: [
        [1, 0, 2],
        [0, 2, 1],
        [1, 2, 0],
      ].map(option),
      ...teaching(meters),
    };
  },
});

const EXTENDERS = {
  A: {
    name: '分流器',
    quantity: '電流',
    unit: 'mA',
    ohmUnit: 'Ω',
    joined: '並列',
    notJoined: '直列',
    sign: '÷',
    size: shuntOhms,
  },
  V: {
    name: '倍率器',
    quantity: '電圧',
    unit: 'V',
    ohmUnit: 'kΩ',
    joined: '直列',
    notJoined: '並列',
    sign: '×',
    size: multiplierOhms,
  },
};

const extendRange = defineTemplate({
  id: 'meter-range-extension',
  skill: SKILL,
  givens: v.object({
    meter: rowOf(EXTENDERS),
    fullScale: v.number(),
    ohms: v.number(),
    times: v.number(),
  }),
  roll(random) {
    const times = random.int(3, 5);
    return {
      meter: random.pick(keysOf(EXTENDERS)),
      fullScale: random.pick([10, 30, 50, 100]),
      ohms: times * (times - 1) * random.int(1, 2),
      times,
    };
  },
  ask({ meter, fullScale, ohms, times }) {
    const { name, quantity, unit, ohmUnit, joined, notJoined, sign, size } = EXTENDERS[meter];
    const instrument = PANEL_METERS[meter].name;
    const value = (factor: number) => `${num(size(ohms, factor))} ${ohmUnit}`;
    return {
      stem: `最大目盛 ${fullScale} ${unit}，内部抵抗 ${ohms} ${ohmUnit} の直流${instrument}に抵抗を一つ加え，最大目盛がちょうど ${fullScale * times} ${unit} に当たるようにしたい。その方法として，正しいものは。`,
      ...crossed(
        [
          {
            right: value(times),
            wrong: value(times + 1),
            slip: '計器自身が受け持つ分を引いていない。',
          },
          { right: joined, wrong: notJoined, slip: `${name}は${instrument}と${joined}につなぐ。` },
        ],
        ([resistor, way]) => `${resistor} を計器と${way}につなぐ。`,
        `${name}が，計器の ${times - 1} 倍の${quantity}を受け持つ。`,
      ),
      point: `${instrument}の範囲は，${joined}につなぐ${name}で広げる。`,
      working: [
        `倍率は ${fullScale * times} ÷ ${fullScale} = ${times} で，${name}が計器の ${times} − 1 = ${times - 1} 倍の${quantity}を受け持つ。`,
        `${name}の抵抗は ${ohms} ${sign} ${times - 1} = ${value(times)}`,
      ],
      remember: '分流器は電流計と並列，倍率器は電圧計と直列。',
      source: 'オームの法則',
    };
  },
});

export const meterHookupTemplates = [pickCircuit, nameMeters, extendRange];
