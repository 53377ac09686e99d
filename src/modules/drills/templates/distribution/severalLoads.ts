import * as v from 'valibot';
import { sectionedLine, twoWireDrop, twoWireLoss } from '../../../electrical/distribution';
import { sumOf } from '../../../lists';
import type { Random } from '../../../random';
import { num } from '../../../text';
import type { Draft } from '../../draft';
import { numericOptions } from '../../numeric';
import type { Outcome } from '../../numeric';
import { defineTemplate } from '../../template';
import { believable } from '../shared/believable';
import { positive } from '../shared/givens';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { crossingName, sectionName, twoWireSketch } from './figures/twoWire';
import { amps, isMultiple, ohms, volts, watts } from './quantities';
import { ohmOf, resistanceSteps, runCondition, runLabels, wireRun } from './wireRun';
import type { WireRun } from './wireRun';

const skill = 'drop-several-loads';

const section = v.intersect([wireRun, v.object({ loadA: positive })]);
const sections = v.pipe(v.tupleWithRest([section, section], section), v.maxLength(3));
type Sections = v.InferOutput<typeof sections>;

const DROP = { name: '降下', of: twoWireDrop, power: '', unit: volts };
const LOSS = { name: '損失', of: twoWireLoss, power: '²', unit: watts };

/** All that follows from adding a drop or a loss section by section. */
function summed(given: Sections, { name, of, power, unit }: typeof DROP) {
  const { flows } = sectionedLine(given.map(one => ({ loadA: one.loadA, wireOhm: ohmOf(one) })));
  const sumAt = (current: (flow: (typeof flows)[number]) => number) =>
    sumOf(flows, flow => of(flow.wireOhm, current(flow)));
  const shares = flows.map(flow => ({ ...flow, share: of(flow.wireOhm, flow.amps) }));
  const total = sumAt(flow => flow.amps);
  const allA = Math.max(...flows.map(flow => flow.amps));
  const slips: Outcome[] = [
    [
      sumAt(flow => flow.loadA),
      '電源に近い区間に，先の負荷の電流も流れることを見落とした値である。',
    ],
    [sumAt(() => allA), `どの区間にも全電流 ${amps(allA)} が流れるとした値である。`],
    [total / 2, '帰りの電線の分を忘れ，2 倍しなかった値である。'],
    [total * 2, '往復の 2 倍を，重ねて 2 回掛けた値である。'],
    ...shares.map(({ share }, at): Outcome => [
      share,
      `${sectionName(at)}の${name}しか数えていない。`,
    ]),
    [total * 1.5, '電線 3 本分として，2 倍でなく 3 倍した値である。'],
  ];
  const steps = shares.map((flow, at) => {
    const beyond = given.slice(at).map(one => num(one.loadA));
    const current = `${beyond.length > 1 ? `${beyond.join(' + ')} = ` : ''}${amps(flow.amps)}`;
    return `${sectionName(at)}の電流は ${current}。${name}は 2 × ${num(flow.wireOhm)} × ${num(flow.amps)}${power} = ${unit(flow.share)}`;
  });
  const stretches = shares.map(flow => ({
    load: amps(flow.loadA),
    ohms: ohms(flow.wireOhm),
    flow: amps(flow.amps),
    effect: `${name} ${unit(flow.share)}`,
  }));
  return {
    total,
    slips,
    terms: shares.map(({ share }) => num(share)),
    steps: [...given.flatMap((one, at) => resistanceSteps(one, `${sectionName(at)}の`)), ...steps],
    teaching: {
      point: `区間ごとに電流を求め，往復 2 本分の${name} 2rI${power} を足し合わせる。`,
      remember:
        '電源に近い区間には，その先にある全部の負荷の電流が流れる。電流は末端の側から足していく。',
      explanationFigure: framed(twoWireSketch(stretches)),
      source: SOURCES.kirchhoff,
    },
  };
}

const stemFigure = (given: Sections, ends?: Parameters<typeof twoWireSketch>[1]) =>
  framed(
    twoWireSketch(
      given.map(one => ({ ...runLabels(one), load: amps(one.loadA) })),
      ends,
    ),
  );

const setUp = (given: Sections) =>
  `図の単相 2 線式の配線で，${given.length} 台の抵抗負荷に電気を送っている。`;

function askTotal(given: Sections, quantity: typeof DROP, wanted: string): Draft {
  const { total, slips, terms, steps, teaching } = summed(given, quantity);
  return {
    stem: `${setUp(given)}${wanted}は。\n${runCondition(given[0])}`,
    figure: stemFigure(given),
    ...numericOptions(
      [total, `各区間の電流で求めた往復分の${quantity.name}の合計である。`],
      believable(total, slips),
    ),
    working: [...steps, `合計は ${terms.join(' + ')} = ${quantity.unit(total)}`],
    ...teaching,
  };
}

function askOtherEnd(given: Sections, known: 'supply' | 'farEnd', knownV: number): Draft {
  const { total, slips, terms, steps, teaching } = summed(given, DROP);
  const [near, far] = [crossingName(0), crossingName(given.length)];
  const { from, to, sign, operator, comparison } = {
    supply: { from: near, to: far, sign: -1, operator: ' − ', comparison: '低い' },
    farEnd: { from: far, to: near, sign: 1, operator: ' + ', comparison: '高い' },
  }[known];
  const after = (drop: number) => knownV + sign * drop;
  return {
    stem: `${setUp(given)}${from}の電圧が ${volts(knownV)} であるとき，${to}の電圧［V］は。\n${runCondition(given[0])}`,
    figure: stemFigure(given, { [known]: volts(knownV) }),
    ...numericOptions(
      [after(total), `電圧降下の合計 ${volts(total)} の分だけ，${from}より${comparison}。`],
      [
        ...slips.map(([drop, reason]): Outcome => [after(drop), reason]),
        [knownV, `${from}の電圧そのもので，電線での電圧降下を考えていない。`],
      ],
    ),
    working: [
      ...steps,
      `${to}は ${[num(knownV), ...terms].join(operator)} = ${volts(after(total))}`,
    ],
    ...teaching,
  };
}

/** Each section drops a whole number of volts, five at most. */
function rollSections(random: Random, byLength = random.chance(0.3)): Sections {
  const ohmPerKm = random.pick([2.5, 5]);
  const runFor = (flowA: number): WireRun => {
    const wireOhm = random.pick(
      [0.05, 0.1, 0.15, 0.2].filter(one => {
        const drop = twoWireDrop(one, flowA);
        return isMultiple(drop, 1) && drop <= 5;
      }),
    );
    return byLength ? { ohmPerKm, lengthM: Math.round((1000 * wireOhm) / ohmPerKm) } : { wireOhm };
  };
  const before = (beyondA: number, sizes: number[]) => {
    const loadA = random.pick(sizes);
    return { loadA, ...runFor(loadA + beyondA) };
  };
  const last = before(0, [5, 10]);
  if (random.chance(0.7)) return [before(last.loadA, [5, 10, 15, 20]), last];
  const middle = before(last.loadA, [5, 10]);
  return [before(middle.loadA + last.loadA, [5, 10]), middle, last];
}

/** A large drop belongs on a 200 V line. */
function rollEnd(random: Random, above: readonly number[]) {
  const given = rollSections(random);
  const { drop } = sectionedLine(given.map(one => ({ ...one, wireOhm: ohmOf(one) })));
  return { sections: given, knownV: (drop > 7 ? 200 : 100) + random.pick(above) };
}

export const severalLoadsTemplates = [
  defineTemplate({
    id: 'sections-supply-voltage',
    skill,
    givens: v.object({ sections, knownV: positive }),
    roll: random => rollEnd(random, [-2, -1, 0, 0, 1]),
    ask: givens => askOtherEnd(givens.sections, 'farEnd', givens.knownV),
  }),
  defineTemplate({
    id: 'sections-far-voltage',
    skill,
    givens: v.object({ sections, knownV: positive }),
    roll: random => rollEnd(random, [3, 4, 5, 6, 7]),
    ask: givens => askOtherEnd(givens.sections, 'supply', givens.knownV),
  }),
  defineTemplate({
    id: 'sections-drop',
    skill,
    givens: v.object({ sections }),
    roll: random => ({ sections: rollSections(random, random.chance(0.7)) }),
    ask: givens => askTotal(givens.sections, DROP, '電源から末端の負荷までの電圧降下［V］'),
  }),
  defineTemplate({
    id: 'sections-loss',
    skill,
    givens: v.object({ sections }),
    roll: random => ({ sections: rollSections(random, false) }),
    ask: givens => askTotal(givens.sections, LOSS, '配線全体の電力損失［W］'),
  }),
];
