import * as v from 'valibot';
import { inParallel } from '../../../../electrical/theory';
import type { Outcome } from '../../../numeric';
import { defineTemplate } from '../../../template';
import { positive } from '../../shared/givens';
import { say } from '../../shared/wording';
import { numberChoices } from '../choices';
import { until } from '../givens';
import { ladder } from '../schematic/ladder';
import { elementsOf, energised, ohmsOf, resistorsOf } from '../schematic/net';
import type { Net } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { battery, currentPath } from './figures';
import { idleSteps, livePart, reducesByHand, reductionSteps, totalCurrentStep } from './reduction';
import {
  build,
  rollVolts,
  rollWiring,
  switching,
  wiringEntries,
  withOneSwitchMistaken,
} from './shapes';

const SHAPES = ['bypass', 'added-branch', 'added-rung', 'bypass-and-rung'] as const;

function voltsAtTerminals(net: Net, volts: number): number {
  const gaps = elementsOf(net).filter(({ kind }) => kind === 'gap');
  return Math.max(...gaps.map(energised(net, volts).volts));
}

/** The working names an idle resistor by its value, so no other may have that value. */
function idleOnesAreUnique(net: Net): boolean {
  const [all, live] = [resistorsOf(net), resistorsOf(livePart(net))];
  return all.every(
    one => live.includes(one) || all.filter(({ ohms }) => ohms === one.ohms).length === 1,
  );
}

export const terminalVoltage = defineTemplate({
  id: 'open-terminal-voltage',
  skill: 'dc-open-terminal-voltage',
  givens: v.object({ ...wiringEntries(SHAPES), volts: positive }),
  roll(random) {
    const shape = random.pick(SHAPES);
    return until(
      () => {
        const wiring = rollWiring(random, shape);
        return { ...wiring, volts: rollVolts(random, ohmsOf(build(wiring).net)) };
      },
      givens => {
        const { net } = build(givens);
        return givens.volts > 0 && reducesByHand(livePart(net)) && idleOnesAreUnique(net);
      },
    );
  },
  ask({ volts, ...wiring }) {
    const { sections, net, switches } = build(wiring);
    const live = livePart(net);
    const total = ohmsOf(live);
    const answer = voltsAtTerminals(net, volts);
    const tapped = (total * answer) / volts;
    const dangling = resistorsOf(net).at(-1)?.ohms ?? 0;
    const shareOf = (ohms: number) => (volts * ohms) / (total - tapped + ohms);
    return {
      stem: `図の直流回路で，${switching(switches)}何もつないでいない端子 a-b 間に現れる電圧［V］は。`,
      figure: stacked(ladder(sections, { source: battery(volts) })),
      ...numberChoices(
        [
          answer,
          say`${volts} V を ${total - tapped} Ω と ${tapped} Ω で分けた，${tapped} Ω 側の電圧である。`,
        ],
        [
          ...withOneSwitchMistaken(wiring).map((one): Outcome => [
            voltsAtTerminals(one.net, volts),
            one.reason,
          ]),
          [volts - answer, say`電源側の ${total - tapped} Ω の部分に加わる電圧である。`],
          [volts, '電源の電圧そのままで，途中の抵抗での電圧降下を引いていない。'],
          [
            (volts * tapped) / (total + dangling),
            say`端子 a の手前の ${dangling} Ω も直列に数えて，電流を求めた値である。`,
          ],
          [
            shareOf(inParallel([tapped, dangling])),
            say`端子 a の手前の ${dangling} Ω にも電流が分かれる，と考えた値である。`,
          ],
          [volts / 2, '抵抗の比を考えず，電源の電圧を半分にした値である。'],
          dangling < total && [
            (volts * dangling) / total,
            say`回路の電流に，電流の流れない ${dangling} Ω を掛けた値である。`,
          ],
          [0, '端子に電流が流れなくても，電圧は現れる。'],
        ],
      ),
      point: '電流の通り道だけを残して，電圧の分かれ方を求める。',
      working: [
        ...idleSteps(net),
        ...reductionSteps(live),
        totalCurrentStep(live, volts),
        say`a-b 間は ${tapped} Ω の部分の電圧：${volts / total}×${tapped} = ${answer} V`,
      ],
      remember: '電流の流れない抵抗では，電圧は下がらない。',
      explanationFigure: currentPath(sections, volts),
      source: 'オームの法則',
    };
  },
});
