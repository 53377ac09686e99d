import * as v from 'valibot';
import {
  BRANCH_RULES,
  ENTRANCE_SWITCH_FREE_M,
  mayOmitEntranceSwitch,
  SHARED_OUTDOOR_RUN_M,
} from '../../../electrical';
import { supplyAt } from '../../../plan';
import { numericOptions } from '../../numeric';
import { protectionName } from '../distribution/tables';
import { crossedBlanks } from '../shared/crossed';
import { MAY_OMIT, NO_SETUP, oddOneOut } from '../shared/judged';
import { outbuildingFigure } from './figures';
import type { Reader } from './onPlan';

const OUTDOOR_SLIP = `${SHARED_OUTDOOR_RUN_M} m は，屋外配線が屋内の遮断器を兼用できる長さである。`;
const PROTECTION_RULE =
  '送り出す屋内電路が，15 A 以下（配線用遮断器なら 20 A 以下）で保護されていること。';
const LENGTH_RULE = `電路の長さが ${ENTRANCE_SWITCH_FREE_M} m 以下なら，別棟の開閉器を省略できる。`;

/** A switch of the outbuilding's own, further up, would excuse it at any length. */
const noSwitchFor = (name: string) =>
  `電源側に${name}専用の開閉器を設けることによる省略は，考えないものとする。`;

const teaching = () => ({
  point: '小さな分岐回路から短い電路で送る別棟は，引込口開閉器を省略できる。',
  remember: `別棟の開閉器の省略は，20 A の配線用遮断器で ${ENTRANCE_SWITCH_FREE_M} m まで。屋外配線の ${SHARED_OUTDOOR_RUN_M} m と区別する。`,
  explanationFigure: outbuildingFigure(),
  source: '電技解釈 第147条',
});

const isLight = (ratingA: number, fuse = false) =>
  mayOmitEntranceSwitch({ device: fuse ? 'fuse' : 'breaker', ratingA, lengthM: 0 });

export const entranceSwitch: Reader = ({ plan, target }) => {
  const { name: home, outbuilding } = plan.building;
  if (target.id !== outbuilding?.entranceSwitch) return [];
  const { board, branch } = supplyAt(plan, target.id);
  if (!branch || !isLight(branch.breaker.amps)) return [];

  const mostA = Math.max(...BRANCH_RULES.map(rule => rule.ratingA).filter(amps => isLight(amps)));
  const lead = `${outbuilding.name}の引込口開閉器を省くことにした。`;
  const proviso = `\nただし，${noSwitchFor(outbuilding.name)}`;
  const working = [
    `${outbuilding.name}へは，${home}の屋内の回路 ${branch.letter} から電気を送っている。`,
    `${board.title}で，回路 ${branch.letter} の遮断器は ${branch.breaker.amps} A であり，${mostA} A 以下という条件を満たす。`,
    LENGTH_RULE,
  ];
  return [
    {
      asks: 'length',
      pose: () => ({
        stem: `${lead}${home}から${outbuilding.name}までの電路に許される長さの上限［m］は。${proviso}`,
        ...numericOptions(
          [ENTRANCE_SWITCH_FREE_M, LENGTH_RULE],
          [
            [SHARED_OUTDOOR_RUN_M, OUTDOOR_SLIP],
            [3, '幹線の分岐点から，分岐回路の遮断器までの原則の長さである。'],
            [12, 'この長さでも省略できるが，上限ではない。'],
            [20, '20 は，配線用遮断器の定格電流の上限［A］である。'],
            [30, '上限の 2 倍の長さで，開閉器が必要になる。'],
          ],
        ),
        working,
        ...teaching(),
      }),
    },
    {
      asks: 'pair',
      pose: () => ({
        stem: `${lead}${home}側の配線用遮断器の定格電流と，${outbuilding.name}までの電路の長さの，上限の組合せは。${proviso}`,
        ...crossedBlanks(
          { right: mostA, wrong: 30, slip: '30 A で保護された回路からでは，省略できない。' },
          { right: ENTRANCE_SWITCH_FREE_M, wrong: SHARED_OUTDOOR_RUN_M, slip: OUTDOOR_SLIP },
          '定格電流も長さも，省略できる限度である。',
          (amps, metres) => `${amps} A，${metres} m`,
        ),
        working,
        ...teaching(),
      }),
    },
  ];
};

const PROTECTIONS = [
  { ratingA: 20, fuse: false },
  { ratingA: 15, fuse: false },
  { ratingA: 30, fuse: false },
  { ratingA: 15, fuse: true },
  { ratingA: 20, fuse: true },
];

export const entranceSwitchCases = oddOneOut({
  id: 'plan-entrance-switch-cases',
  skill: 'plan-entrance-switch',
  ...NO_SETUP,
  work: v.object({ lengthM: v.number(), ratingA: v.number(), fuse: v.boolean() }),
  candidates: () =>
    PROTECTIONS.flatMap(one => [6, 10, 13, 15, 18, 25].map(lengthM => ({ ...one, lengthM }))),
  judge({ lengthM, ratingA, fuse }) {
    const guard = protectionName({ ratingA, fuse });
    const length = lengthM > ENTRANCE_SWITCH_FREE_M ? 'を超える' : '以下である';
    return {
      holds: mayOmitEntranceSwitch({ device: fuse ? 'fuse' : 'breaker', ratingA, lengthM }),
      text: `${guard}，長さ ${lengthM} m`,
      reason: `${guard}は${isLight(ratingA, fuse) ? '条件に合う' : '大きすぎる'}。${lengthM} m は ${ENTRANCE_SWITCH_FREE_M} m ${length}。`,
    };
  },
  frame: () => ({
    lead: '母屋の 100 V の屋内電路から，別棟の物置へ電気を送る。母屋側の過電流遮断器と物置までの電路の組合せのうち，物置の引込口開閉器を',
    words: MAY_OMIT,
    proviso: noSwitchFor('物置'),
    working: [`条件の一つは，${PROTECTION_RULE}`, `そのうえで，${LENGTH_RULE}`],
    ...teaching(),
  }),
});
