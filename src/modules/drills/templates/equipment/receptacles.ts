import * as v from 'valibot';
import { bladePatternOf, PLAIN_OUTLET_AMPS } from '../../../drawing/symbols';
import type { Outlet } from '../../../drawing/symbols';
import { keysOf } from '../../../lists';
import { pictured } from '../../items';
import { defineTemplate } from '../../template';
import { rowOf } from '../shared/givens';
import { publishedPaper } from '../shared/sources';

const FACES = {
  plain: {},
  earthed: { earthing: 'E' },
  heavy: { amps: 20 },
  heavyEarthed: { amps: 20, earthing: 'E' },
  high: { volts: 250 },
  highEarthed: { volts: 250, earthing: 'E' },
  highHeavy: { volts: 250, amps: 20 },
  highHeavyEarthed: { volts: 250, amps: 20, earthing: 'E' },
  threePhaseEarthed: { volts: 250, poles: 3, earthing: 'E' },
} satisfies Record<string, Outlet>;

const APPLIANCES = {
  washer: { name: '電気洗濯機', face: 'earthed' },
  microwave: { name: '電子レンジ', face: 'earthed' },
  dishwasher: { name: '電気食器洗い機', face: 'earthed' },
  smallConditioner: { name: 'ルームエアコン', face: 'heavyEarthed' },
  oven: { name: '電気オーブン', face: 'highEarthed' },
  largeConditioner: { name: 'ルームエアコン', face: 'highHeavyEarthed' },
  hob: { name: '電磁調理器', face: 'highHeavyEarthed' },
  drillPress: { name: '工場用のボール盤', face: 'threePhaseEarthed' },
} as const;

const ampsOf = ({ amps }: Outlet) => amps ?? PLAIN_OUTLET_AMPS;
const supplyOf = ({ poles, volts }: Outlet) => `${poles ? '三相' : '単相'} ${volts ? 200 : 100} V`;

/** Why the face will not take the plug. A 20 A face also takes a 15 A plug, so that is no fault. */
function faultOf(face: Outlet, plug: Outlet): string | undefined {
  if (supplyOf(face) !== supplyOf(plug)) return `${supplyOf(plug)} の機器には使えない`;
  if (ampsOf(face) < ampsOf(plug)) return `${ampsOf(plug)} A のプラグは入らない`;
  return face.earthing ? undefined : 'プラグの接地ピンが入らない';
}

export const receptacleTemplate = defineTemplate({
  id: 'face-for-appliance',
  skill: 'receptacle-for-appliance',
  givens: v.object({ appliance: rowOf(APPLIANCES), others: v.array(rowOf(FACES)) }),
  roll: random => ({
    appliance: random.pick(keysOf(APPLIANCES)),
    others: random.shuffle(keysOf(FACES)),
  }),
  ask({ appliance, others }, setting) {
    const { name, face } = APPLIANCES[appliance];
    const plug: Outlet = FACES[face];
    const itemOf = (outlet: Outlet) => setting.item(bladePatternOf(outlet) ?? '');
    return {
      stem: `${supplyOf(plug)} で使う${name}に，定格 ${ampsOf(plug)} A の接地極付の差込プラグが付いている。これに合うコンセントの極配置（刃受）は。`,
      key: pictured(itemOf(plug), itemOf(plug).clue),
      wrong: others.flatMap(other => {
        const item = itemOf(FACES[other]);
        const fault = faultOf(FACES[other], plug);
        return fault ? pictured(item, `${item.name}で，${fault}。`) : [];
      }),
      point: `${itemOf(plug).name}を選ぶ。`,
      working: [],
      remember: '単相は，縦の穴が 100 V 用，横の穴が 200 V 用。片方に枝やかぎがあれば 20 A。',
      source: publishedPaper('2019年下期，2021年上期，2024年上期・下期'),
    };
  },
});
