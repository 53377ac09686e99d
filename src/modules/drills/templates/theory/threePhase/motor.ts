import * as v from 'valibot';
import { BY_HAND, threePhasePower } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import type { Draft } from '../../../draft';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { comesTo, rounded, say } from '../../shared/wording';
import { numberChoices, percentChoices } from '../choices';
import { firstSlip } from '../givens';
import { rearrangements, solvedFor } from '../rearrange';
import { THREE_PHASE_SOURCE } from './balanced';

const skill = 'three-phase-power-factor';
const { root3 } = BY_HAND;
const [ROOT, COSINE] = ['√{3}', ' cosθ'];
const ASKED = ['factor', 'current', 'consumption'] as const;

const TAUGHT = {
  remember:
    '三相の電力は P = √{3}VI cosθ［W］。V は線間電圧，I は線電流で，Y でも Δ でも同じ式になる。',
  source: THREE_PHASE_SOURCE,
};
const SINGLE_PHASE = '√3 のない，単相の式で計算している。';
const TRIPLED = '√3 でなく 3 を使っている。3 を使うのは，相電圧と相電流で表すときである。';

/** `overTime` gives the energy W used in t hours, in place of the power P. */
const formula = defineTemplate({
  id: 'motor-power-formula',
  skill,
  givens: v.object({ asked: v.picklist(ASKED), overTime: v.boolean(), firstSlip }),
  roll: random => ({
    asked: random.pick(['factor' as const, ...ASKED]),
    overTime: random.chance(0.5),
    firstSlip: random.int(0, 5),
  }),
  ask({ asked, overTime, firstSlip: first }) {
    const [used, usedName] = overTime ? ['W', '消費電力量 W［kW・h］'] : ['P', '消費電力 P［kW］'];
    const inWatts = {
      left: [used],
      right: [ROOT, 'V', 'I', ...(overTime ? ['t'] : []), COSINE],
      tens: -3,
    };
    const isFactor = asked === 'factor';
    const equation = { ...inWatts, tens: isFactor ? -5 : -3 };
    const unknown = { factor: COSINE, current: 'I', consumption: used }[asked];
    const names = {
      current: '線電流 I［A］',
      consumption: usedName,
      factor: isFactor ? '力率［%］' : '力率 cosθ（小数）',
    };
    const known = ASKED.filter(one => one !== asked).map(one => names[one]);
    const flaws = [
      { written: { [ROOT]: '3' }, reason: TRIPLED },
      isFactor && { crossed: [used, ROOT, 'V', 'I', 't'], reason: '分母と分子が逆である。' },
      { crossed: [ROOT], reason: '√3 を掛ける側が逆である。√3 は電圧×電流の側に付く。' },
      { tens: equation.tens + 3, reason: 'kW と W の換算（10³）が抜けている。' },
      { written: { [ROOT]: '' }, reason: SINGLE_PHASE },
      overTime && {
        crossed: ['t'],
        reason: '時間 t を掛ける側が逆である。電力×時間が電力量になる。',
      },
    ];
    const reason = `三相の電力の式を，${isFactor ? 'kW の 10³ と % の 10² ' : 'kW の 10³ '}を含めて正しく変形している。`;
    const solved = `${isFactor ? 'cosθ について解き，100 倍して % にする' : 'I について解く'}：${solvedFor(unknown, equation)}`;
    return {
      stem: `三相誘導電動機を線間電圧 V［V］の電源につなぎ，一定の負荷で${overTime ? ' t［h］の間' : ''}運転した。${known.join('と')}を用いて，${names[asked]}を表す式は。`,
      ...rearrangements(unknown, { ...equation, reason }, flaws, first),
      point: '三相の電力の式を書いて単位をそろえ，求める量について解く。',
      working: [
        `電力は √{3}VI cosθ［W］。kW に直し${overTime ? '，t 時間を掛けると' : 'て書くと'} ${used} = ${solvedFor(used, inWatts)}`,
        ...(asked === 'consumption' ? [] : [solved]),
      ],
      ...TAUGHT,
    };
  },
});

const motor = v.object({
  lineVolts: positive,
  lineAmps: positive,
  percent: v.pipe(positive, v.ltValue(100)),
  hours: positive,
});
type Motor = v.InferOutput<typeof motor>;

const rollMotor = (random: Random) => ({
  lineVolts: 200,
  lineAmps: random.pick([5, 10, 15, 20, 25, 50]),
  percent: random.pick([60, 70, 75, 80, 85, 90]),
  hours: random.pick([2, 4, 5, 10]),
});

const sineOf = (powerFactor: number) => Math.sin(Math.acos(powerFactor));

function running({ lineVolts, lineAmps, percent }: Motor) {
  const powerFactor = percent / 100;
  const find = threePhasePower({ lineVolts, lineAmps, powerFactor }, root3);
  const watts = find('totalWatts');
  return { powerFactor, watts, kilowatts: rounded(watts / 1000) };
}

function askFactor(givens: Motor): Draft {
  const { lineVolts, lineAmps } = givens;
  const { kilowatts } = running(givens);
  const totalWatts = 1000 * kilowatts;
  const find = threePhasePower({ lineVolts, lineAmps, totalWatts }, root3);
  const factor = find('powerFactor');
  const apparent = totalWatts / factor;
  return {
    stem: say`線間電圧 ${lineVolts} V で運転中の三相誘導電動機を測定すると，線電流は ${lineAmps} A，消費電力は ${kilowatts} kW であった。力率［%］は。`,
    ...percentChoices(
      [factor, '消費電力を，皮相電力 √{3}VI で割った値である。'],
      [
        [(factor * root3) / 3, TRIPLED],
        [sineOf(factor), 'cosθ でなく，sinθ の値である。'],
        [(factor * root3) / BY_HAND.root2, '√3 でなく，√2 を使っている。'],
        [(factor * root3) / 2, '√3 でなく，2 を使っている。'],
        [1, '消費電力が皮相電力に等しいときの力率である。'],
        [Math.sqrt(factor), '比の平方根をとっている。'],
      ],
    ),
    point: '力率は，皮相電力 √{3}VI のうち消費電力が占める割合である。',
    working: [
      say`皮相電力：${root3}×${lineVolts}×${lineAmps} = ${apparent} V・A`,
      say`力率：{${totalWatts}}/{${apparent}}×100 ${comesTo(100 * factor, Math.round(100 * factor))} %`,
    ],
    ...TAUGHT,
  };
}

function askEnergy(givens: Motor): Draft {
  const { lineVolts, lineAmps, percent, hours } = givens;
  const { powerFactor, watts } = running(givens);
  const energy = (watts * hours) / 1000;
  return {
    stem: say`三相誘導電動機を，線間電圧 ${lineVolts} V，線電流 ${lineAmps} A，力率 ${percent} % で ${hours} 時間運転したときの消費電力量［kW・h］は。`,
    ...numberChoices(
      [energy, '三相の電力 √{3}VI cosθ に，時間を掛けた値である。'],
      [
        [energy / root3, SINGLE_PHASE],
        [(energy * 3) / root3, TRIPLED],
        [energy / powerFactor, '力率を掛けていない。'],
        [energy / hours, '電力［kW］の値で，時間を掛けていない。'],
        [(energy * sineOf(powerFactor)) / powerFactor, 'cosθ でなく，sinθ を掛けている。'],
        [energy / powerFactor ** 2, '力率を掛けるところで，割っている。'],
      ],
    ),
    point: '三相の電力を求めて kW に直し，運転した時間を掛ける。',
    working: [
      say`P = ${root3}×${lineVolts}×${lineAmps}×${powerFactor} = ${watts} W`,
      say`W = Pt = {${watts}}/{${1000}}×${hours} ${comesTo(energy)} kW・h`,
    ],
    ...TAUGHT,
  };
}

export const motors = [
  formula,
  ...[
    { id: 'motor-power-factor', ask: askFactor },
    { id: 'motor-energy', ask: askEnergy },
  ].map(template => defineTemplate({ ...template, skill, givens: motor, roll: rollMotor })),
];
