import * as v from 'valibot';
import { lineCard } from '../../../drawing/symbols';
import { CONDUIT_NAMES } from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Random } from '../../../random';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';

const SKILL = 'line-symbol-to-method';

export const LAYINGS = {
  ceiling: { name: '天井隠ぺい配線', line: '実線' },
  floor: { name: '床隠ぺい配線', line: '長い破線' },
  exposed: { name: '露出配線', line: '短い破線' },
};

export const PIPE_CODES = {
  threadless: { name: CONDUIT_NAMES.E, code: 'E25', clue: 'E' },
  thinSteel: { name: CONDUIT_NAMES.thin, code: '25', clue: '文字のない奇数' },
  thickSteel: { name: CONDUIT_NAMES.thick, code: '22', clue: '文字のない偶数' },
  flexibleSteel: { name: CONDUIT_NAMES.F2, code: 'F2 24', clue: 'F2' },
  flexibleResin: { name: CONDUIT_NAMES.PF, code: 'PF22', clue: 'PF' },
  rigidResin: { name: CONDUIT_NAMES.VE, code: 'VE22', clue: 'VE' },
};

const runGiven = v.object({ laying: rowOf(LAYINGS), pipe: rowOf(PIPE_CODES) });
type Run = v.InferOutput<typeof runGiven>;

const inWords = ({ laying, pipe }: Run) => `${PIPE_CODES[pipe].name}による${LAYINGS[laying].name}`;

function drawn({ laying, pipe }: Run) {
  const label = `IV2.0(${PIPE_CODES[pipe].code})`;
  return {
    image: lineCard(laying, label),
    alt: `${LAYINGS[laying].line}に ${label} と添えた図記号`,
  };
}

const reading = ({ laying, pipe }: Run) =>
  `${LAYINGS[laying].line}は${LAYINGS[laying].name}，(${PIPE_CODES[pipe].code}) は${PIPE_CODES[pipe].name}を表す。`;

/** A run that differs from this one in both its line and its pipe. */
const rivalOf = (run: Run, random: Random): Run => ({
  laying: random.pick(keysOf(LAYINGS).filter(laying => laying !== run.laying)),
  pipe: random.pick(keysOf(PIPE_CODES).filter(pipe => pipe !== run.pipe)),
});

const halfRight = (run: Run, rival: Run) => [
  { ...run, pipe: rival.pipe },
  { ...run, laying: rival.laying },
];

const runs = () =>
  keysOf(LAYINGS).flatMap(laying => keysOf(PIPE_CODES).map(pipe => ({ laying, pipe })));

const TEACHING = {
  point: '線の種類が配線の場所を，（ ）の中が管の種類を表す。',
  working: [
    '実線は天井隠ぺい配線，長い破線は床隠ぺい配線，短い破線は露出配線である。',
    'E はねじなし，F2 は2種金属製可とう，PF は合成樹脂製可とう，VE は硬質ポリ塩化ビニルの管である。',
  ],
  remember: '数字だけの管は，奇数なら薄鋼，偶数なら厚鋼。',
  source: 'JIS C 0303',
};

const pairs = oddOneOut({
  id: 'line-symbol-and-words',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ shown: runGiven, said: runGiven }),
  candidates: random =>
    runs().flatMap(shown => [
      { shown, said: shown },
      { shown, said: random.pick(halfRight(shown, rivalOf(shown, random))) },
    ]),
  judge: ({ shown, said }) => ({
    holds: inWords(shown) === inWords(said),
    about: shown.pipe,
    figure: drawn(shown),
    text: inWords(said),
    name: `${LAYINGS[shown.laying].line}と「${PIPE_CODES[shown.pipe].code}」`,
    reason: reading(shown),
  }),
  frame: () => ({ lead: '配線図の図記号に，その工事の説明を添えた。説明が', ...TEACHING }),
});

const pickSymbol = defineTemplate({
  id: 'line-symbol-for-words',
  skill: SKILL,
  givens: v.object({ run: runGiven, rival: runGiven }),
  roll(random) {
    const run = random.pick(runs());
    return { run, rival: rivalOf(run, random) };
  },
  ask({ run, rival }) {
    const option = (one: Run) => ({ figure: drawn(one), name: inWords(one), reason: reading(one) });
    return {
      stem: `${inWords(run)}を表す図記号は。`,
      key: option(run),
      wrong: [...halfRight(run, rival), rival].map(option),
      ...TEACHING,
    };
  },
});

export const lineSymbolTemplates = [pairs, pickSymbol];
