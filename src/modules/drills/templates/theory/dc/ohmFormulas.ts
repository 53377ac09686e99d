import { resistiveLoad } from '../../../../electrical/theory';
import type { DcQuantity } from '../../../../electrical/theory';
import { keysOf } from '../../../../lists';
import { isClose, QUANTITIES } from '../../shared/wording';

/** One of a formula's two factors. A power of ±0.5 stands under a root. */
type Factor = readonly [quantity: DcQuantity, power: number];
type Monomial = readonly Factor[];

const POWERS = [1, -1, 2, -2, 0.5, -0.5];

export const valueOf = (formula: Monomial, read: (quantity: DcQuantity) => number) =>
  formula.reduce((value, [quantity, power]) => value * read(quantity) ** power, 1);

/** The formula for one quantity that does without another, found by trying it on a circuit. */
export function formulaFor(asked: DcQuantity, without: DcQuantity): Monomial {
  const [x, y, extra] = keysOf(QUANTITIES).filter(one => one !== asked && one !== without);
  if (!x || !y || extra) throw new Error('The quantity left out cannot be the one asked');
  const probe = resistiveLoad({ amps: 2, ohms: 3 });
  return POWERS.flatMap(first =>
    POWERS.map((second): Monomial => [
      [x, first],
      [y, second],
    ]),
  )
    .filter(formula => isClose(valueOf(formula, probe), probe(asked)))
    .flat();
}

export const othersThan = (asked: DcQuantity) => keysOf(QUANTITIES).filter(one => one !== asked);

/** In letters, or with `spell` in numbers. */
export function written(formula: Monomial, spell?: (quantity: DcQuantity) => string): string {
  const side = (sign: number) =>
    formula
      .filter(([, power]) => power * sign > 0)
      .map(
        ([one, power]) =>
          `${spell?.(one) ?? QUANTITIES[one].symbol}${power * sign === 2 ? '²' : ''}`,
      )
      .join(spell ? '×' : '');
  const [above, below] = [side(1), side(-1)];
  if (isRoot(formula)) return `√{${above}${below && `/${below}`}}`;
  return below ? `{${above}}/{${below}}` : above;
}

const isRoot = (formula: Monomial) => formula.some(([, power]) => !Number.isInteger(power));

/** The formula with one thing wrong, and what that is. */
export function corruptions(formula: Monomial): { formula: Monomial; fault: string }[] {
  const scaled = (by: number, fault: string, only?: DcQuantity) => ({
    formula: formula.map(([one, power]): Factor => [
      one,
      !only || one === only ? power * by : power,
    ]),
    fault,
  });
  const ofFactor = ([one, power]: Factor) => {
    const { symbol } = QUANTITIES[one];
    return [
      scaled(
        -1,
        `${symbol} ${power > 0 ? 'を掛けるところで割っている' : 'で割るところで掛けている'}`,
        one,
      ),
      ...(Math.abs(power) === 2 ? [scaled(0.5, `${symbol} の 2 乗が抜けている`, one)] : []),
      ...(Math.abs(power) === 1 ? [scaled(2, `${symbol} を余分に 2 乗している`, one)] : []),
    ];
  };
  const crossed = formula.map(([one, power], at): Factor => [one, at ? -2 * power : 2 * power]);
  const rootless = isRoot(formula)
    ? [
        scaled(2, '平方根（√）をとっていない'),
        { formula: crossed, fault: '掛け算と割り算を取り違え，平方根もとっていない' },
      ]
    : [];
  return [...rootless, scaled(-1, '分母と分子が逆である'), ...formula.flatMap(ofFactor)].filter(
    wrong => wrong.formula.some(([, power]) => power > 0),
  );
}
