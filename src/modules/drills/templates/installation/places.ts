import * as v from 'valibot';
import {
  EXPOSURES,
  INDOOR_REACH,
  isAllowedIndoors,
  MOISTURES,
  WIRING_METHODS,
} from '../../../electrical';
import type { Place, Reach, WiringMethod } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { bothForms, MAY_INSTALL, NO_SETUP, oddOneOut } from '../shared/judged';

const SKILL = 'method-by-location';

const placeGiven = v.object({ exposure: rowOf(EXPOSURES), moisture: rowOf(MOISTURES) });

const places = () =>
  keysOf(EXPOSURES).flatMap(exposure =>
    (['dry', 'damp'] as const).map(moisture => ({ exposure, moisture })),
  );

const placeText = ({ exposure, moisture }: Place) =>
  `${EXPOSURES[exposure]}（${MOISTURES[moisture]}）`;

function reachText(method: WiringMethod): string {
  const where = (reach: Reach) =>
    keysOf(EXPOSURES)
      .filter(exposure => INDOOR_REACH[method][exposure] === reach)
      .map(exposure => EXPOSURES[exposure])
      .join('と');
  const limits = [
    where('any') && `湿気があっても${where('any')}に`,
    where('dry') && `乾燥していれば${where('dry')}に`,
  ];
  return where('none')
    ? `${WIRING_METHODS[method]}は，${limits.filter(Boolean).join('，')}施設できる。それ以外にはできない。`
    : `${WIRING_METHODS[method]}は，どの区分の場所にも施設できる。`;
}

const TEACHING = {
  point: '施設できる工事は，点検できるかどうかと，乾燥しているかどうかで決まる。',
  working: [
    'ケーブル，金属管，合成樹脂管（CD管を除く），2種金属製可とう電線管は，どこにでも使える。',
    '金属線ぴ，金属ダクト，ライティングダクトは，乾燥していて点検できる場所に限られる。',
  ],
  remember: 'どこでも使える4つを先に覚え，線ぴとダクトは「湿気」と「点検できない」を疑う。',
  source: '電技解釈 第156条，第160条',
};

const pairs = oddOneOut({
  id: 'method-and-place',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ method: rowOf(WIRING_METHODS), place: placeGiven }),
  candidates: () =>
    keysOf(WIRING_METHODS).flatMap(method => places().map(place => ({ method, place }))),
  judge: ({ method, place }) => ({
    holds: isAllowedIndoors(method, place),
    text: `${placeText(place)}での${WIRING_METHODS[method]}`,
    reason: reachText(method),
  }),
  frame: () => ({ lead: '単相 100 V の屋内配線で，場所に対する工事の選び方が', ...TEACHING }),
});

const methodsForPlace = bothForms({
  id: 'methods-for-place',
  skill: SKILL,
  setup: placeGiven,
  work: rowOf(WIRING_METHODS),
  rollSetup: random => random.pick(places()),
  candidates: () => keysOf(WIRING_METHODS),
  judge: (method, place) => ({
    holds: isAllowedIndoors(method, place),
    text: WIRING_METHODS[method],
    reason: reachText(method),
  }),
  frame: place => ({
    lead: `屋内の${placeText(place)}に，使用電圧 100 V の配線を設ける。次の工事のうち，ここに`,
    words: MAY_INSTALL,
    ...TEACHING,
  }),
});

export const placeTemplates = [pairs, ...methodsForPlace];
