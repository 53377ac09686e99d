import * as v from 'valibot';
import type { Option } from '../../../course';
import { dialFace, dialSymbolChoice, dialSymbolPair } from '../../../drawing/meters';
import type { DialSymbol } from '../../../drawing/meters';
import { CURRENT_KINDS, METER_MOVEMENTS, METER_POSTURES, PANEL_METERS } from '../../../electrical';
import type { MeterMovement, MeterPosture } from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Random } from '../../../random';
import { defineTemplate } from '../../template';
import { crossed } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { oddOneOut } from '../shared/judged';
import { publishedPaper } from '../shared/sources';
import { dialLegendFigure } from './figures';

const SKILL = 'meter-dial-symbols';

const LOOKS: Record<DialSymbol, string> = {
  movingCoil: '下向きのU字形の先に小さな横棒がある形',
  movingIron: '縦の棒にぎざぎざの線が巻き付いた形',
  rectifier: '三角形の先に縦線がある形',
  induction: '円の中心に小さな丸がある形',
  upright: 'T の字を逆さにした形',
  flat: '両端に脚のある横長の台の形',
  inclined: '斜めの線に角度を添えた形',
};

const CURRENT_LOOKS = { ac: '波形', dc: '直線と破線' };

const PLACINGS: Record<MeterPosture, string> = {
  upright: '目盛板を鉛直に立てて使う',
  flat: '目盛板を水平に寝かせて使う',
  inclined: '目盛板を斜めに傾けて使う',
};

const movement = rowOf(METER_MOVEMENTS);
const posture = rowOf(METER_POSTURES);
const marks = v.object({ movement, posture });
type Marks = v.InferOutput<typeof marks>;

const rollMarks = (random: Random): Marks => ({
  // The paper asks the first two far more often than the rest.
  movement: random.pick([...keysOf(METER_MOVEMENTS), 'movingCoil', 'movingIron'] as const),
  posture: random.pick([...keysOf(METER_POSTURES), 'upright', 'flat'] as const),
});

const currentOf = (one: MeterMovement) => CURRENT_KINDS[METER_MOVEMENTS[one].current];
const movementClue = (one: MeterMovement) =>
  `${METER_MOVEMENTS[one].name}の記号は，${LOOKS[one]}である。`;
const postureClue = (one: MeterPosture) => `${METER_POSTURES[one]}の記号は，${LOOKS[one]}である。`;

const teaching = (shown: MeterMovement, placed?: MeterPosture) => ({
  point: '目盛板の記号は，計器の動作原理と置き方を示す。直流用か交流用かは，動作原理で決まる。',
  working: [
    `${LOOKS[shown]}は${METER_MOVEMENTS[shown].name}で，${currentOf(shown)}の測定に使う。`,
    ...(placed ? [`${LOOKS[placed]}は，${PLACINGS[placed]}ことを示す。`] : []),
  ],
  remember: 'U字の磁石は可動コイル形で直流用。コイルに鉄の棒は可動鉄片形で，主に交流用。',
  explanationFigure: dialLegendFigure(placed ? [shown, placed] : [shown]),
  source: shown.startsWith('moving')
    ? publishedPaper('2022年上期，2024年上期，2025年上期')
    : '愛知県総合教育センター「動作原理の区別」',
});

const readPair = defineTemplate({
  id: 'dial-symbol-pair',
  skill: SKILL,
  givens: v.object({ shown: marks, mistaken: marks }),
  roll(random) {
    const [shown, mistaken] = [rollMarks(random), rollMarks(random)];
    const fair = shown.movement !== mistaken.movement || METER_MOVEMENTS[shown.movement].exclusive;
    return fair && shown.posture !== mistaken.posture ? { shown, mistaken } : undefined;
  },
  ask({ shown, mistaken }) {
    const { name, current } = METER_MOVEMENTS[shown.movement];
    const kind = (one: MeterMovement) => `${currentOf(one)}用の${METER_MOVEMENTS[one].name}`;
    const confusion =
      shown.movement === mistaken.movement
        ? {
            wrong: `${CURRENT_KINDS[current === 'ac' ? 'dc' : 'ac']}用の${name}`,
            slip: `${name}は${CURRENT_KINDS[current]}専用である。`,
          }
        : { wrong: kind(mistaken.movement), slip: movementClue(mistaken.movement) };
    return {
      stem: '指針形の計器の目盛板に，図の二つの記号が並んでいた。この計器の説明として，正しいものは。',
      figure: {
        image: dialSymbolPair(shown.movement, shown.posture),
        alt: `${LOOKS[shown.movement]}と，${LOOKS[shown.posture]}`,
      },
      ...crossed(
        [
          { right: kind(shown.movement), ...confusion },
          {
            right: PLACINGS[shown.posture],
            wrong: PLACINGS[mistaken.posture],
            slip: postureClue(mistaken.posture),
          },
        ],
        ([meter, placing]) => `${meter}で，${placing}。`,
        '左が動作原理の記号，右が置き方の記号で，どちらにも合う。',
      ),
      ...teaching(shown.movement, shown.posture),
    };
  },
});

const unit = v.picklist(['V', 'A']);
const dial = v.object({ ...marks.entries, unit, fullScale: v.number() });
const claim = v.union([movement, posture, unit, rowOf(CURRENT_KINDS)]);

function judgeClaim(claimed: v.InferOutput<typeof claim>, shown: v.InferOutput<typeof dial>) {
  if (v.is(movement, claimed)) {
    const text = `動作原理は${METER_MOVEMENTS[claimed].name}である。`;
    return {
      about: 'movement',
      holds: claimed === shown.movement,
      text,
      reason: movementClue(claimed),
    };
  }
  if (v.is(posture, claimed)) {
    const text = `${PLACINGS[claimed]}。`;
    return {
      about: 'posture',
      holds: claimed === shown.posture,
      text,
      reason: postureClue(claimed),
    };
  }
  if (v.is(unit, claimed)) {
    const reason = `中央の文字が ${shown.unit} なので，${PANEL_METERS[shown.unit].name}である。`;
    return {
      about: 'unit',
      holds: claimed === shown.unit,
      text: `${PANEL_METERS[claimed].name}として使う計器である。`,
      reason,
    };
  }
  const { current } = METER_MOVEMENTS[shown.movement];
  return {
    about: 'current',
    holds: claimed === current,
    text: `${CURRENT_KINDS[claimed]}の回路で使う計器である。`,
    reason: `単位の下の${CURRENT_LOOKS[current]}は，${CURRENT_KINDS[current]}用であることを示す。`,
  };
}

const readFace = oddOneOut({
  id: 'dial-face',
  skill: SKILL,
  setup: dial,
  work: claim,
  rollSetup: random => ({
    ...rollMarks(random),
    unit: random.pick(unit.options),
    fullScale: random.pick([15, 30, 75, 300]),
  }),
  // A rectifier instrument has a moving coil inside, so that claim would be half true.
  candidates: (_, shown) =>
    claim.options
      .flatMap(({ options }) => [...options])
      .filter(one => one !== 'movingCoil' || shown.movement !== 'rectifier'),
  judge: judgeClaim,
  frame: shown => ({
    lead: 'ある計器の目盛板は，図のようになっていた。表示から読み取れることとして，',
    words: ['正しい', '誤っている'],
    figure: {
      image: dialFace(shown),
      alt: `目盛板。中央に ${shown.unit} の文字，その下に${CURRENT_LOOKS[METER_MOVEMENTS[shown.movement].current]}があり，左下に${LOOKS[shown.movement]}と，${LOOKS[shown.posture]}がある`,
    },
    ...teaching(shown.movement, shown.posture),
  }),
});

const pickSymbol = defineTemplate({
  id: 'dial-pick-symbol',
  skill: SKILL,
  givens: v.object({ movement }),
  roll: random => ({ movement: random.pick(keysOf(METER_MOVEMENTS)) }),
  ask({ movement: wanted }) {
    const option = (one: MeterMovement): Option => ({
      figure: { image: dialSymbolChoice(one), alt: LOOKS[one] },
      name: METER_MOVEMENTS[one].name,
      reason: movementClue(one),
    });
    return {
      stem: `${METER_MOVEMENTS[wanted].name}の計器であることを示す，目盛板の記号は。`,
      key: option(wanted),
      wrong: keysOf(METER_MOVEMENTS).map(option),
      ...teaching(wanted),
    };
  },
});

export const dialTemplates = [readPair, readFace, pickSymbol];
