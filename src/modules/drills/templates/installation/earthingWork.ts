import * as v from 'valibot';
import {
  CLASS_D_MOST_V,
  EARTHING_CLASSES,
  earthingClassFor,
  LEAST_EARTH_WIRE,
  mostEarthOhms,
  QUICK_TRIP_EARTHING,
} from '../../../electrical';
import type { EarthingClass } from '../../../electrical';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { oddOneOut } from '../shared/judged';

const SKILL = 'earthing-work';
const { fixedMm } = LEAST_EARTH_WIRE;
const { withinSeconds, mostOhms: easedOhms } = QUICK_TRIP_EARTHING;

const circuitGiven = v.object({ volts: v.number(), tripSeconds: v.optional(v.number()) });
type Circuit = v.InferOutput<typeof circuitGiven>;

/** A 400 V circuit must have some earth-fault device, so its strict case is a slow one. */
const CIRCUITS: Circuit[] = [
  { volts: 200 },
  { volts: 200, tripSeconds: 0.1 },
  { volts: 200, tripSeconds: 0.5 },
  { volts: 200, tripSeconds: 1 },
  { volts: 400, tripSeconds: 0.1 },
  { volts: 400, tripSeconds: 1 },
];

const limitOf = ({ volts, tripSeconds }: Circuit) =>
  mostEarthOhms(earthingClassFor(volts), tripSeconds);

const situation = ({ volts }: Circuit) =>
  `工場の乾燥したコンクリートの床に，使用電圧 ${volts} V の三相電動機を固定し，鉄台を接地する。`;

const provisoOf = ({ tripSeconds }: Circuit) =>
  tripSeconds
    ? `電路は，地絡を生じてから ${tripSeconds} 秒で自動的に遮断されるものとする。`
    : '地絡を生じたときに電路を遮断する装置は，ないものとする。';

function teaching(circuit: Circuit) {
  const earthing = earthingClassFor(circuit.volts);
  const band = earthing === 'D' ? '以下な' : 'を超える';
  const quick = limitOf(circuit) === easedOhms ? 'される' : 'されない';
  return {
    point: '接地工事の種類は使用電圧で，抵抗値の緩和は遮断の速さで決まる。',
    working: [
      `${circuit.volts} V は ${CLASS_D_MOST_V} V ${band}ので，${EARTHING_CLASSES[earthing].name}を施す。`,
      `${withinSeconds} 秒以内に遮断${quick}ので，接地抵抗値は ${limitOf(circuit)} Ω 以下とする。`,
    ],
    remember: 'D種 100 Ω，C種 10 Ω，0.5 秒以内に切れればどちらも 500 Ω。接地線は 1.6 mm 以上。',
    source: '電技解釈 第17条，第29条',
  };
}

const wireAndOhms = oddOneOut({
  id: 'earth-wire-and-ohms',
  skill: SKILL,
  setup: circuitGiven,
  work: v.object({ wireMm: v.number(), ohms: v.number() }),
  rollSetup: random => random.pick(CIRCUITS),
  candidates: (_, circuit) =>
    [1.2, 1.6, 2, 2.6].flatMap(wireMm =>
      [3, 6, 8, 10, 12, 20].map(tenths => ({ wireMm, ohms: (limitOf(circuit) * tenths) / 10 })),
    ),
  judge({ wireMm, ohms }, circuit) {
    const [limit, wire] = [limitOf(circuit), `${wireMm.toFixed(1)} mm`];
    const faults = [
      wireMm < fixedMm ? `直径 ${wire} は ${fixedMm} mm に満たない。` : '',
      ohms > limit ? `${ohms} Ω は ${limit} Ω を超える。` : '',
    ].join('');
    return {
      holds: !faults,
      about: `${ohms}`,
      text: `直径 ${wire} の軟銅線で，${ohms} Ω`,
      reason: faults || `接地線は直径 ${fixedMm} mm 以上あり，${ohms} Ω は ${limit} Ω 以下である。`,
    };
  },
  frame: circuit => ({
    lead: `${situation(circuit)}接地線と接地抵抗値が`,
    proviso: provisoOf(circuit),
    ...teaching(circuit),
  }),
});

const classAndLimit = defineTemplate({
  id: 'motor-earthing-class-and-limit',
  skill: SKILL,
  givens: circuitGiven,
  roll: random => random.pick(CIRCUITS),
  ask(circuit) {
    const [rightClass, limit] = [earthingClassFor(circuit.volts), limitOf(circuit)];
    const option = (earthing: EarthingClass, ohms: number) => {
      const band = earthing === 'D' ? '以下' : 'を超える低圧';
      const quick = ohms === easedOhms ? 'される' : 'されない';
      return {
        text: `${EARTHING_CLASSES[earthing].name}，${ohms} Ω`,
        reason: `使用電圧が ${CLASS_D_MOST_V} V ${band}で，${withinSeconds} 秒以内に遮断${quick}場合の組合せである。`,
      };
    };
    return {
      stem: `${situation(circuit)}必要な接地工事の種類と，許される接地抵抗の最大値の組合せは。\nただし，${provisoOf(circuit)}`,
      key: option(rightClass, limit),
      wrong: keysOf(EARTHING_CLASSES).flatMap(earthing =>
        [mostEarthOhms(earthing), easedOhms].map(ohms => option(earthing, ohms)),
      ),
      ...teaching(circuit),
    };
  },
});

export const earthingWorkTemplates = [wireAndOhms, classAndLimit];
