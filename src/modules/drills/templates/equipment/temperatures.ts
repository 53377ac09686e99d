import * as v from 'valibot';
import {
  INSULATING_MATERIALS,
  insulatingMaterialOf,
  isOverheadWire,
  WIRE_CODES,
} from '../../../electrical';
import type { WireCode } from '../../../electrical';
import { keysOf, unique } from '../../../lists';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { crossedBlanks, FILL_THE_BLANKS } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { pickedBy } from '../shared/pickedBy';
import { barChart } from './figures';
import { fullName } from './wires';

const SKILL = 'insulation-temperature';

const limitOf = (code: WireCode): number => insulatingMaterialOf(code).mostC;
const indoorWires = () => keysOf(WIRE_CODES).filter(code => !isOverheadWire(code));

/** Each limit, lowest first, with the materials and the wires that have it. */
export function temperatureClasses() {
  const materials = Object.values(INSULATING_MATERIALS);
  return unique(materials.map(({ mostC }) => mostC)).map(mostC => ({
    mostC,
    materials: materials.flatMap(one => (one.mostC === mostC ? one.name : [])).join('，'),
    wires: indoorWires()
      .filter(code => limitOf(code) === mostC)
      .join('，'),
  }));
}

const verdict = (code: WireCode) =>
  `${code} の絶縁物は${insulatingMaterialOf(code).name}で，${limitOf(code)} ℃ まで使える。`;

const teaching = (...asked: WireCode[]) => ({
  working: [
    '最高許容温度は，絶縁物の材料で決まる。シース（外装）の材料は関係しない。',
    '材料は，名称の「絶縁」の直前に書いてある。「二種ビニル」は耐熱ビニルのことである。',
  ],
  remember: `${temperatureClasses()
    .map(({ materials, mostC }) => `${materials.replace('，', 'と')}は ${mostC} ℃`)
    .join('，')}。`,
  explanationFigure: barChart(
    '絶縁物の最高許容温度',
    temperatureClasses().map(({ mostC, wires }) => ({
      name: `${mostC} ℃`,
      text: wires,
      value: mostC,
      stressed: asked.map(limitOf).includes(mostC),
    })),
  ),
  source: '電技解釈 第146条（146-3表）',
});

const limit = defineTemplate({
  id: 'temperature-limit',
  skill: SKILL,
  givens: v.object({ code: rowOf(WIRE_CODES) }),
  roll: random => ({ code: random.pick(indoorWires()) }),
  ask: ({ code }) => ({
    stem: `${fullName(code)}に電流を流し続ける。絶縁物の最高許容温度［℃］は。`,
    ...numericOptions(
      [limitOf(code), `${insulatingMaterialOf(code).name}の最高許容温度である。`],
      [
        ...temperatureClasses().map(
          ({ mostC, wires }) => [mostC, `${wires} の値である。`] as const,
        ),
        [30, '許容電流を決めるときの，基準の周囲温度である。'],
        [105, '熱に強い架橋ポリエチレンでも，この温度で使い続けることはできない。'],
      ],
    ),
    point: verdict(code),
    ...teaching(code),
  }),
});

const ENDS = { highest: { word: '高い', of: Math.max }, lowest: { word: '低い', of: Math.min } };

const extreme = defineTemplate({
  id: 'temperature-extreme',
  skill: SKILL,
  givens: v.object({ end: rowOf(ENDS), codes: v.pipe(v.array(rowOf(WIRE_CODES)), v.length(4)) }),
  roll(random) {
    const end = random.pick(keysOf(ENDS));
    const key = random.pick(indoorWires());
    const beaten = indoorWires().filter(
      code => ENDS[end].of(limitOf(code), limitOf(key)) !== limitOf(code),
    );
    return beaten.length ? { end, codes: [key, ...random.sample(beaten, 3)] } : undefined;
  },
  ask({ end, codes }) {
    const { word, of } = ENDS[end];
    const wanted = of(...codes.map(limitOf));
    const { odd, options } = pickedBy(
      codes,
      code => limitOf(code) === wanted,
      code => ({ text: fullName(code), reason: verdict(code) }),
    );
    return {
      stem: `屋内配線に使う次の電線を，熱への強さで比べる。絶縁物の最高許容温度が**最も${word}**ものは。`,
      ...options,
      point: `この中では，${insulatingMaterialOf(odd).name}で絶縁した ${odd} の ${wanted} ℃ が最も${word}。`,
      ...teaching(odd),
    };
  },
});

const guess = v.pipe(
  v.object({ code: rowOf(WIRE_CODES), mistakenC: v.number() }),
  v.check(({ code, mistakenC }) => mistakenC !== limitOf(code), 'The mistaken value is right'),
);

const blankOf = ({ code, mistakenC }: v.InferOutput<typeof guess>) => ({
  right: limitOf(code),
  wrong: mistakenC,
  slip: `${code} は ${mistakenC} ℃ ではなく ${limitOf(code)} ℃ である。`,
});

const blanks = defineTemplate({
  id: 'temperature-blanks',
  skill: SKILL,
  givens: v.object({ first: guess, second: guess }),
  roll(random) {
    const unlike = (code: WireCode) =>
      random.pick(indoorWires().filter(other => limitOf(other) !== limitOf(code)));
    const guessAt = (code: WireCode) => ({ code, mistakenC: limitOf(unlike(code)) });
    const code = random.pick(indoorWires());
    return { first: guessAt(code), second: guessAt(unlike(code)) };
  },
  ask: ({ first, second }) => ({
    stem: `${FILL_THE_BLANKS}\n絶縁物の最高許容温度は，${first.code} が（A）℃，${second.code} が（B）℃ である。`,
    ...crossedBlanks(
      blankOf(first),
      blankOf(second),
      `${verdict(first.code)}${verdict(second.code)}`,
    ),
    point: `${first.code} は ${limitOf(first.code)} ℃，${second.code} は ${limitOf(second.code)} ℃ である。`,
    ...teaching(first.code, second.code),
    working: [first, second].map(({ code }) => `${code} は，${WIRE_CODES[code].name}。`),
  }),
});

export const temperatureTemplates = [limit, extreme, blanks];
