import * as v from 'valibot';
import type { Table } from '../../../course';
import type { Supply } from '../../../drawing/circuit';
import {
  threePhaseDrop,
  threePhaseLoss,
  threeWireDrops,
  threeWireLoss,
  twoWireDrop,
  twoWireLoss,
} from '../../../electrical/distribution';
import { defineTemplate } from '../../template';
import { pickedBy } from '../shared/pickedBy';
import { SOURCES } from '../shared/sources';
import { framed } from './figures/grid';
import { threePhaseSketch } from './figures/threePhase';
import { threeWireSketch } from './figures/threeWire';
import { twoWireSketch } from './figures/twoWire';

const QUANTITIES = ['drop', 'loss'] as const;
type Quantity = (typeof QUANTITIES)[number];

const CURRENT = 'I［A］';

/** With 1 Ω and 1 A, each formula gives its own coefficient. */
const SYSTEMS = {
  '1φ2W': {
    name: '単相 2 線式',
    across: '線間',
    coefficients: () => ({ drop: twoWireDrop(1, 1), loss: twoWireLoss(1, 1) }),
    sketch: (ohms: string) => twoWireSketch([{ ohms, load: CURRENT }]),
    drop: '行きと帰りの 2 本で下がるので，2 倍する。',
    loss: '行きと帰りの 2 本が発熱するので，2 倍する。',
  },
  '1φ3W': {
    name: '単相 3 線式',
    across: '外側の電線と中性線の間',
    coefficients: () => ({ drop: threeWireDrops(1, [1, 1])[0], loss: threeWireLoss(1, [1, 1]) }),
    sketch: (ohms: string) => threeWireSketch({ ohms, loads: [CURRENT, CURRENT] }),
    drop: '中性線は 0 A なので，下がるのは外側の 1 本分だけである。',
    loss: '中性線は 0 A なので，発熱するのは外側の 2 本である。',
  },
  '3φ3W': {
    name: '三相 3 線式',
    across: '線間',
    coefficients: () => ({ drop: threePhaseDrop(1, 1), loss: threePhaseLoss(1, 1) }),
    sketch: (ohms: string) => threePhaseSketch({ ohms, current: CURRENT }),
    drop: '2 本の電流は位相が 120° ずれているので，線間では √3 倍になる。',
    loss: '3 本とも同じだけ発熱するので，3 倍する。',
  },
};

/** What each formula really is, by its coefficient. */
const MEANINGS = [
  {
    coefficient: 1,
    drop: '電線 1 本分の電圧降下で，平衡した単相 3 線式の片側の式である。',
    loss: '電線 1 本分だけの電力損失である。',
  },
  {
    coefficient: Math.sqrt(3),
    drop: '三相 3 線式の線間の電圧降下の式である。',
    loss: '√3 が付くのは三相 3 線式の電圧降下で，電力損失には付かない。',
  },
  {
    coefficient: 2,
    drop: '電線 2 本分の電圧降下で，単相 2 線式の式である。',
    loss: '電線 2 本分の電力損失で，単相 2 線式と，平衡した単相 3 線式の式である。',
  },
  {
    coefficient: 3,
    drop: '電線 3 本分をそのまま足しており，どの方式の電圧降下でもない。',
    loss: '電線 3 本分の電力損失で，三相 3 線式の式である。',
  },
];

function written(coefficient: number, quantity: Quantity, resistance: string): string {
  const factor = Number.isInteger(coefficient) ? String(coefficient) : '√3 ';
  return `${coefficient === 1 ? '' : factor}${resistance}I${quantity === 'loss' ? '²' : ''}`;
}

const lineFormula = (supply: Supply, quantity: Quantity) =>
  written(SYSTEMS[supply].coefficients()[quantity], quantity, 'r');

const titleOf = (supply: Supply) => `${SYSTEMS[supply].name}${supply === '1φ3W' ? '（平衡）' : ''}`;

export const lineFormulaTable = (): Table => ({
  head: ['配電方式', '電圧降下', '電力損失'],
  rows: (['1φ2W', '1φ3W', '3φ3W'] as const).map(supply => [
    titleOf(supply),
    ...QUANTITIES.map(quantity => lineFormula(supply, quantity)),
  ]),
});

/** Asks for the formula of one system's drop or loss, among those of the other systems. */
export const formulaTemplate = (
  id: string,
  skill: string,
  supply: Supply,
  quantities: readonly Quantity[] = QUANTITIES,
) =>
  defineTemplate({
    id,
    skill,
    givens: v.object({ quantity: v.picklist(quantities), perMetre: v.boolean() }),
    roll: random => ({ quantity: random.pick(quantities), perMetre: random.chance(0.5) }),
    ask({ quantity, perMetre }) {
      const system = SYSTEMS[supply];
      const resistance = perMetre ? 'rL' : 'r';
      const coefficient = system.coefficients()[quantity];
      const wire = perMetre
        ? 'こう長を L［m］，電線 1 m 当たりの抵抗を r［Ω］'
        : '電線 1 線の抵抗を r［Ω］';
      const wanted =
        quantity === 'drop' ? `${system.across}の電圧降下［V］` : '配線全体の電力損失［W］';
      const { options } = pickedBy(
        MEANINGS,
        meaning => meaning.coefficient === coefficient,
        meaning => ({
          text: written(meaning.coefficient, quantity, resistance),
          reason: meaning[quantity],
        }),
      );
      return {
        stem: `図の${system.name}の配線で，${wire}，抵抗負荷へ流れる電流を ${CURRENT}とするとき，${wanted}を表す式は。`,
        figure: framed(system.sketch(`${resistance}［Ω］`)),
        ...options,
        point: '電線 1 本分を求めてから，配電方式で決まる倍数を掛ける。',
        working: [`電線 1 本分は ${written(1, quantity, resistance)}。`, system[quantity]],
        remember: `電線 1 線の抵抗が r なら，${titleOf(supply)}は電圧降下 ${lineFormula(supply, 'drop')}，電力損失 ${lineFormula(supply, 'loss')}。`,
        source: SOURCES.ohm,
      };
    },
  });
