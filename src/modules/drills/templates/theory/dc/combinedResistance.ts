import * as v from 'valibot';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { ladder } from '../schematic/ladder';
import { energised, isGroup, ohmsOf, resistorsOf } from '../schematic/net';
import type { Net } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { currentPath, merging } from './figures';
import {
  idleSteps,
  listed,
  livePart,
  miscombined,
  reducesByHand,
  reductionSteps,
} from './reduction';
import {
  build,
  PLAIN_SHAPES,
  rollWiring,
  switching,
  wiringEntries,
  withOneSwitchMistaken,
} from './shapes';

const SHAPES = [
  ...PLAIN_SHAPES,
  'pair-then-triple',
  'pairs-beside-one',
  'shorted',
  'switched-ladder',
] as const;

function leftOut(live: Net): Outcome[] {
  if (!isGroup(live)) return [];
  return live.members.map(member => [
    ohmsOf({ ...live, members: live.members.filter(other => other !== member) }),
    `${listed(member)} の${live.kind === 'series' ? '部分を足し' : '枝を並列に入れ'}忘れた値である。`,
  ]);
}

const idleAdded = (net: Net, live: Net): Outcome[] =>
  resistorsOf(net)
    .filter(resistor => !resistorsOf(live).includes(resistor))
    .map(({ ohms, label }) => [
      ohmsOf(live) + ohms,
      `電流の流れない ${label} まで足した値である。`,
    ]);

export const combinedResistance = defineTemplate({
  id: 'network-resistance',
  skill: 'combined-resistance',
  givens: v.object(wiringEntries(SHAPES)),
  roll(random) {
    const shape = random.pick(SHAPES);
    return until(
      () => rollWiring(random, shape),
      wiring => reducesByHand(livePart(build(wiring).net)),
    );
  },
  ask(wiring) {
    const { sections, net, switches } = build(wiring);
    const live = livePart(net);
    const idle = idleSteps(net);
    const ohms = 1 / energised(net, 1).totalAmps;
    const lastPair = (isGroup(live) ? live.members : []).map(one => say`${ohmsOf(one)} Ω`);
    const joined = live.kind === 'series' ? '直列' : '並列';
    return {
      stem: `図のように抵抗を接続した。${switching(switches)}端子 a-b 間の合成抵抗［Ω］は。`,
      figure: stacked(ladder(sections)),
      ...numberChoices(
        [ohms, say`${lastPair.join(' と ')} の${joined}にまとまり，${ohms} Ω になる。`],
        [
          ...withOneSwitchMistaken(wiring).map((one): Outcome => [ohmsOf(one.net), one.reason]),
          ...idleAdded(net, live),
          ...leftOut(live),
          ...miscombined(live),
        ],
      ),
      point: idle.length
        ? '電流の流れない抵抗を消してから，残りをまとめる。'
        : '内側の小さなまとまりから順に，1 個の抵抗に置き換えていく。',
      working: [...idle, ...reductionSteps(live)],
      remember:
        '直列は和，2 個の並列は和分の積。並列にすると，電流の通り道が増えるので，どの枝の抵抗よりも小さくなる。',
      explanationFigure: idle.length ? currentPath(sections) : merging(live),
      source: 'オームの法則',
    };
  },
});
