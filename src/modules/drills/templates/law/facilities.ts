import * as v from 'valibot';
import {
  FACILITY_CLASSES,
  plantClassOf,
  POWER_PLANTS,
  PRIVATE_SITE_GROUNDS,
} from '../../../electrical';
import type { FacilityClass, PowerPlant } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms } from '../shared/judged';
import { plantLadder } from './figures';

const plant = v.object({ plant: rowOf(POWER_PLANTS), kw: v.number() });
const site = v.object({ building: v.string(), kw: v.number(), highVoltage: v.boolean() });

/** The law's further conditions on a small plant, which the question must settle. */
const PARTICULARS: Partial<Record<PowerPlant, string>> = {
  hydro: '（ダムなし，最大使用水量 0.5 m³/s）',
  fuelCell: '（固体高分子型，0.1 MPa 未満）',
};

/** The outputs that put a plant in the class. */
function outputRangeOf(kind: PowerPlant, facility: FacilityClass): string {
  const { generalKw, smallKw } = POWER_PLANTS[kind];
  const bounds = {
    general: [0, generalKw],
    smallBusiness: [generalKw, smallKw],
    private: [smallKw],
  };
  const [from, to] = bounds[facility];
  return [from && `${from} kW 以上`, to && `${to} kW 未満`].filter(Boolean).join(' ');
}

function classedPlant({ plant: kind, kw }: v.InferOutput<typeof plant>) {
  const found = plantClassOf(kind, kw);
  const name = `${POWER_PLANTS[kind].name}発電設備`;
  return {
    found,
    about: kind,
    text: `低圧で受電する構内の，出力 ${kw} kW の${name}${PARTICULARS[kind] ?? ''}`,
    reason: `${outputRangeOf(kind, found)}の${name}は，${FACILITY_CLASSES[found]}電気工作物である。`,
  };
}

const classedSite = ({ building, kw, highVoltage }: v.InferOutput<typeof site>) => ({
  found: highVoltage ? 'private' : 'general',
  about: building,
  text: `${highVoltage ? '高圧' : '低圧'}で受電する，受電電力 ${kw} kW の${building}の設備`,
  reason: highVoltage
    ? `${PRIVATE_SITE_GROUNDS.highVoltage}設備は，電力が小さくても自家用電気工作物である。`
    : '低圧で受電して電気を使うだけの設備は，一般用電気工作物である。',
});

export const facilityTemplates = bothForms({
  id: 'facility-in-class',
  skill: 'general-use-facilities',
  setup: v.picklist(['general', 'smallBusiness']),
  work: v.union([plant, site]),
  rollSetup: random => (random.chance(0.7) ? 'general' : 'smallBusiness'),
  candidates: random => [
    ...keysOf(POWER_PLANTS).flatMap(kind =>
      (kind === 'solar'
        ? [4, 9, 10, 15, 30, 45, 50, 55]
        : random.sample([3, 5, 9, 10, 15, 20, 25], 3)
      ).map(kw => ({ plant: kind, kw })),
    ),
    ...['事務所', '飲食店'].flatMap(building =>
      [false, true].map(highVoltage => ({ building, highVoltage, kw: random.pick([25, 35, 45]) })),
    ),
  ],
  judge(work, wanted) {
    const { found, ...verdict } = 'plant' in work ? classedPlant(work) : classedSite(work);
    return { holds: found === wanted, ...verdict };
  },
  frame: wanted => ({
    lead: `次の設備のうち，「電気事業法」の${FACILITY_CLASSES[wanted]}電気工作物に`,
    words: ['**該当する**', '該当しない'],
    proviso:
      '各設備は別々の構内にあり，発電設備は示したもの（600 V 以下）だけとする。また，どの構内も爆発や引火の危険はなく，構外とは受電用の電線路だけでつながるものとする。',
    point: '受電の電圧と，発電設備の種類と出力で区分が決まる。',
    working: [
      '高圧で受電する設備は，常に自家用である。',
      `一般用になる発電設備は，太陽電池，内燃力，燃料電池などが ${outputRangeOf('solar', 'general')}，水力が ${outputRangeOf('hydro', 'general')}。`,
      `太陽電池の ${outputRangeOf('solar', 'smallBusiness')}と，風力の ${outputRangeOf('wind', 'smallBusiness')}は，小規模事業用である。`,
    ],
    remember: '風力は，どんなに小さくても一般用にならない。',
    explanationFigure: plantLadder(),
    source: '電気事業法 第38条，同法施行規則 第48条',
  }),
});
