import * as v from 'valibot';
import { LEAST_INSULATION_MEGOHMS, MOST_LEAKAGE_MA } from '../../../electrical';
import { keysOf } from '../../../lists';
import { roundTo } from '../../../text';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { crossed, lettered, letterOf } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { bothForms, NO_SETUP, oddOneOut } from '../shared/judged';
import { INTERPRETATION, ORDINANCE } from '../shared/sources';
import { BAND_WORDS, bandWordsOf, CIRCUITS, leastMegohmsOf, mistakenMegohmsOf } from './circuits';
import { threeWireFigure } from './figures';

const SKILL = 'insulation-limits';
const circuit = rowOf(CIRCUITS);

const teaching = () => ({
  point: '絶縁抵抗の下限は，使用電圧と対地電圧の両方で決まる。',
  working: keysOf(BAND_WORDS).map(
    band => `${BAND_WORDS[band]}なら，${LEAST_INSULATION_MEGOHMS[band]} MΩ 以上。`,
  ),
  remember: '単相3線式は 200 V 回路でも対地電圧 100 V なので，0.1 MΩ でよい。',
  explanationFigure: threeWireFigure(),
  source: '電技省令 第58条',
});

const readings = oddOneOut({
  id: 'insulation-readings',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ circuit, megohms: v.number() }),
  candidates: () =>
    keysOf(CIRCUITS).flatMap(id =>
      [0.5, 0.8, 0.9, 1, 1.3, 1.5].map(share => ({
        circuit: id,
        megohms: roundTo(leastMegohmsOf(id) * share, 2),
      })),
    ),
  judge({ circuit: id, megohms }) {
    const least = leastMegohmsOf(id);
    const holds = megohms >= least;
    return {
      holds,
      about: id,
      text: `${CIRCUITS[id].name}で，${megohms} MΩ`,
      reason: `${bandWordsOf(id)}なので，下限は ${least} MΩ である。${megohms} MΩ ${holds ? 'なら適合する' : 'では足りない'}。`,
    };
  },
  frame: () => ({
    lead: `分岐回路ごとに，電路と大地との間の絶縁抵抗を調べた。得られた値が${ORDINANCE}に`,
    words: ['**適合する**', '適合しない'],
    ...teaching(),
  }),
});

const leastValue = defineTemplate({
  id: 'insulation-least',
  skill: SKILL,
  givens: v.object({ circuit, between: v.picklist(['電線相互間', '電路と大地との間']) }),
  roll: random => ({
    circuit: random.pick(keysOf(CIRCUITS)),
    between: random.pick(['電線相互間', '電路と大地との間'] as const),
  }),
  ask: ({ circuit: id, between }) => ({
    stem: `${CIRCUITS[id].name}で，${between}に最低限必要な絶縁抵抗値［MΩ］は。`,
    ...numericOptions(
      [leastMegohmsOf(id), `${bandWordsOf(id)}に当たる。`],
      [
        ...keysOf(BAND_WORDS).map((band): Outcome => [
          LEAST_INSULATION_MEGOHMS[band],
          `${BAND_WORDS[band]}の電路の値である。`,
        ]),
        [MOST_LEAKAGE_MA, `漏えい電流の上限 ${MOST_LEAKAGE_MA} mA と取り違えた値である。`],
      ],
    ),
    ...teaching(),
  }),
});

const leastValues = defineTemplate({
  id: 'insulation-least-of-three',
  skill: SKILL,
  givens: v.object({ circuits: v.pipe(v.array(circuit), v.length(3)) }),
  roll: random => ({ circuits: random.sample(keysOf(CIRCUITS), 3) }),
  ask: ({ circuits }) => ({
    stem: [
      '次の回路 A～C に最低限必要な絶縁抵抗値［MΩ］の組合せとして，正しいものは。',
      lettered(
        circuits.map(id => CIRCUITS[id].name),
        '\n',
      ),
    ].join('\n'),
    ...crossed(
      circuits.map((id, at) => ({
        right: `${leastMegohmsOf(id)}`,
        wrong: `${mistakenMegohmsOf(id)}`,
        slip: `${letterOf(at)} は${bandWordsOf(id)}なので ${leastMegohmsOf(id)} MΩ である。`,
      })),
      lettered,
      '三つとも，電圧の区分に合った値である。',
    ),
    ...teaching(),
  }),
});

const leakage = bothForms({
  id: 'leakage-readings',
  skill: 'leakage-current-limit',
  ...NO_SETUP,
  work: v.object({ circuit: v.string(), milliamps: v.number() }),
  candidates: () =>
    [
      '単相 100 V の照明回路',
      '単相 100 V のコンセント回路',
      '単相 200 V の温水器回路',
      '三相 200 V のポンプ回路',
      '三相 400 V の送風機回路',
    ].flatMap(name =>
      [0.3, 0.5, 0.8, 1, 1.2, 1.6, 2, 4].map(milliamps => ({ circuit: name, milliamps })),
    ),
  judge({ circuit: name, milliamps }) {
    const holds = milliamps <= MOST_LEAKAGE_MA;
    return {
      holds,
      about: name,
      text: `${name}で，${milliamps.toFixed(1)} mA`,
      reason: `${milliamps.toFixed(1)} mA は ${MOST_LEAKAGE_MA} mA ${holds ? '以下である' : 'を超えている'}。`,
    };
  },
  frame: () => ({
    lead: `停電させられず絶縁抵抗を測れない施設で，通電したまま回路ごとの漏えい電流を測った。${INTERPRETATION}により，この値から絶縁性能があると`,
    words: ['**判断できる**', '**判断できない**'],
    point: `漏えい電流で判断するときの上限は，電圧に関係なく ${MOST_LEAKAGE_MA} mA である。`,
    working: [
      '絶縁抵抗の測定が困難なら，使用電圧が加わった状態の漏えい電流で判断してよい。',
      `開閉器などで区切れる電路ごとに，${MOST_LEAKAGE_MA} mA 以下かどうかを見る。`,
    ],
    remember: '100 V ÷ 0.1 MΩ = 1 mA。「以下」なので，ちょうど 1 mA も適合する。',
    source: '電技解釈 第14条',
  }),
});

export const insulationLimitTemplates = [readings, leastValue, leastValues, ...leakage];
