import * as v from 'valibot';
import { BY_HAND, STAR_START_DIVISORS } from '../../../electrical';
import { keysOf } from '../../../lists';
import { numericOptions } from '../../numeric';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { comesTo } from '../shared/wording';

const QUANTITIES = {
  lineAmps: {
    name: '始動電流',
    unit: 'A',
    directValues: [120, 150, 180, 210, 240, 270, 300, 360],
    cause: '巻線の電流が {1}/{√3} になる上に，線電流も巻線の電流の √3 倍から 1 倍に減る。',
  },
  torque: {
    name: '始動トルク',
    unit: 'N・m',
    directValues: [60, 90, 120, 150, 180],
    cause: 'トルクは巻線の電圧の 2 乗に比例し，その電圧が {1}/{√3} になる。',
  },
  windingVolts: {
    name: '巻線 1 相に加わる電圧',
    unit: 'V',
    directValues: [200, 220, 400],
    cause: 'Δ結線では線間電圧がそのまま，Y結線ではその {1}/{√3} が巻線に加わる。',
  },
};

export const starStartTemplate = defineTemplate({
  id: 'star-start-value',
  skill: 'star-delta-starting',
  givens: v.object({ quantity: rowOf(QUANTITIES), direct: v.number() }),
  roll(random) {
    const quantity = random.pick(keysOf(QUANTITIES));
    return { quantity, direct: random.pick(QUANTITIES[quantity].directValues) };
  },
  ask({ quantity, direct }) {
    const { name, unit, cause } = QUANTITIES[quantity];
    const { windingVolts, lineAmps, [quantity]: divisor } = STAR_START_DIVISORS;
    const share = divisor === BY_HAND.root3 ? '{1}/{√3}' : `{1}/{${divisor}}`;
    return {
      stem: `Δ結線のまま全電圧始動すると，${name}が ${direct} ${unit} になる三相かご形誘導電動機がある。スターデルタ始動にしたとき，Y結線での${name}［${unit}］は。`,
      ...numericOptions(
        [direct / divisor, `全電圧始動の ${share} である。`],
        [
          [direct / windingVolts, '{1}/{√3} になるのは，巻線に加わる電圧である。'],
          [direct / lineAmps, '{1}/{3} になるのは，始動電流と始動トルクである。'],
          [direct, 'Y結線で始動するので，全電圧始動と同じにはならない。'],
          [direct / 2, 'Y結線にしても，ちょうど半分にはならない。'],
          [direct / lineAmps / windingVolts, '3 で割った上に，√3 でも割っている。'],
          [direct / lineAmps ** 2, '3 で 2 回割っている。'],
          [direct * divisor, '割るところで，掛けている。'],
        ],
        0,
      ),
      point: `Y結線で始動すると，${name}は全電圧始動の ${share} になる。`,
      working: [
        cause,
        `${direct} ÷ ${divisor} ${comesTo(direct / divisor, Math.round(direct / divisor))} ${unit}`,
      ],
      remember: '電圧は {1}/{√3}，電流とトルクは {1}/{3}。',
      source: 'Y結線とΔ結線の電圧・電流の関係',
    };
  },
});
