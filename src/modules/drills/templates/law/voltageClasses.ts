import * as v from 'valibot';
import {
  CURRENT_KINDS,
  HIGH_VOLTAGE_MOST_V,
  LOW_VOLTAGE_MOST_V,
  VOLTAGE_CLASSES,
  voltageClassOf,
} from '../../../electrical';
import type { CurrentKind, VoltageClass } from '../../../electrical';
import { keysOf } from '../../../lists';
import { num } from '../../../text';
import { defineTemplate } from '../../template';
import { crossed, lettered } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { oddOneOut } from '../shared/judged';
import { ORDINANCE } from '../shared/sources';
import { voltageLadder } from './figures';

const SKILL = 'voltage-classes';
const { ac, dc } = LOW_VOLTAGE_MOST_V;

export function voltageRangeOf(voltageClass: VoltageClass, current: CurrentKind): string {
  const [low, high] = [LOW_VOLTAGE_MOST_V[current], num(HIGH_VOLTAGE_MOST_V)];
  return {
    low: `${low} V 以下`,
    high: `${low} V を超え ${high} V 以下`,
    extraHigh: `${high} V 超`,
  }[voltageClass];
}

const teaching = () => ({
  point: '低圧の上限は交流と直流で異なり，高圧の上限は共通である。',
  working: [
    ...keysOf(CURRENT_KINDS).map(
      current =>
        `${CURRENT_KINDS[current]}は，${voltageRangeOf('low', current)}が低圧，${voltageRangeOf('high', current)}が高圧。`,
    ),
    `${num(HIGH_VOLTAGE_MOST_V)} V を超えると，どちらも特別高圧になる。`,
  ],
  remember: `低圧は交流 ${ac} V，直流 ${dc} V まで。直流のほうが高い。`,
  explanationFigure: voltageLadder(),
  source: '電技省令 第2条',
});

/** A voltage far from the class's bounds would stand out by its size alone. */
const NEAR_BOUNDS: Record<VoltageClass, number[]> = {
  low: [400, 600, 650, 700, 750, 800, 900],
  high: [600, 650, 700, 750, 800, 6600, 7000, 7500],
  extraHigh: [3300, 6600, 7000, 7500, 9000],
};

const classOfVoltage = oddOneOut({
  id: 'voltage-in-class',
  skill: SKILL,
  setup: rowOf(VOLTAGE_CLASSES),
  work: v.object({ current: rowOf(CURRENT_KINDS), volts: v.number() }),
  rollSetup: random => random.pick(['low', 'low', 'high', 'high', 'extraHigh'] as const),
  candidates: (_, wanted) =>
    keysOf(CURRENT_KINDS).flatMap(current =>
      NEAR_BOUNDS[wanted].map(volts => ({ current, volts })),
    ),
  judge({ current, volts }, wanted) {
    const found = voltageClassOf(current, volts);
    const text = `${CURRENT_KINDS[current]} ${num(volts)} V`;
    return {
      holds: found === wanted,
      text,
      reason: `${text} は，${voltageRangeOf(found, current)}なので${VOLTAGE_CLASSES[found]}である。`,
    };
  },
  frame: wanted => ({
    lead: `次の電圧のうち，${ORDINANCE}でいう${VOLTAGE_CLASSES[wanted]}に`,
    words: ['**該当する**', '該当しない'],
    ...teaching(),
  }),
});

const BOUNDS = {
  ac: { name: '交流の低圧の上限', volts: ac, mistakes: [300, dc] },
  dc: { name: '直流の低圧の上限', volts: dc, mistakes: [ac, 1000] },
  high: { name: '高圧の上限', volts: HIGH_VOLTAGE_MOST_V, mistakes: [6000, 6600, 10000] },
};

const boundsOfClasses = defineTemplate({
  id: 'voltage-class-bounds',
  skill: SKILL,
  givens: v.array(v.object({ bound: rowOf(BOUNDS), mistake: v.number() })),
  roll: random =>
    random
      .sample(keysOf(BOUNDS), random.int(2, 3))
      .map(bound => ({ bound, mistake: random.pick(BOUNDS[bound].mistakes) })),
  ask: asked => ({
    stem: `${ORDINANCE}が定める電圧の区分について，次の値［V］の組合せとして，正しいものは。\n${lettered(
      asked.map(({ bound }) => BOUNDS[bound].name),
      '\n',
    )}`,
    ...crossed(
      asked.map(({ bound, mistake }) => {
        const { name, volts } = BOUNDS[bound];
        return {
          right: num(volts),
          wrong: num(mistake),
          slip: `${name}は ${num(volts)} V である。`,
        };
      }),
      lettered,
      'どの値も，省令の区分のとおりである。',
    ),
    ...teaching(),
  }),
});

export const voltageClassTemplates = [classOfVoltage, boundsOfClasses];
