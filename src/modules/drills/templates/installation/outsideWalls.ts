import * as v from 'valibot';
import {
  isAllowedForServiceRun,
  isAllowedOnOutsideWall,
  mayShareIndoorBreaker,
  SHARED_OUTDOOR_RUN_M,
  WIRING_METHODS,
} from '../../../electrical';
import type { WiringMethod } from '../../../electrical';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { MAY_INSTALL, MAY_OMIT, NO_SETUP, oddOneOut } from '../shared/judged';

const SKILL = 'exterior-wiring';

const WALLS = { exposed: '雨のかかる展開した場所', sealed: '点検できない隠ぺい場所' };
const FLOOR_METHODS: WiringMethod[] = ['floorDuct', 'cellularDuct', 'flatLayer'];

function wallReach(method: WiringMethod): string {
  if (isAllowedOnOutsideWall(method, 'sealed')) return '屋側配線のどの場所にも施設できる';
  return isAllowedOnOutsideWall(method, 'exposed')
    ? '屋側配線では，展開した場所と点検できる隠ぺい場所に限って施設できる'
    : '乾燥していて点検できる場所のための工事で，ここには施設できない';
}

const wallWiring = oddOneOut({
  id: 'outside-wall-methods',
  skill: SKILL,
  setup: rowOf(WALLS),
  work: rowOf(WIRING_METHODS),
  rollSetup: random => (random.chance(0.7) ? 'exposed' : 'sealed'),
  candidates: () => keysOf(WIRING_METHODS).filter(method => !FLOOR_METHODS.includes(method)),
  judge: (method, exposure) => ({
    holds: isAllowedOnOutsideWall(method, exposure),
    text: `${WIRING_METHODS[method]}${method === 'busDuct' ? '（屋外用）' : ''}`,
    reason: `${WIRING_METHODS[method]}は，${wallReach(method)}。`,
  }),
  frame: exposure => ({
    lead: `分電盤から外壁の機器へ，使用電圧 200 V の屋側配線を設ける。次の工事のうち，${WALLS[exposure]}に`,
    words: MAY_INSTALL,
    point: '屋側配線には，水気に耐える工事だけが使える。',
    working: [
      'ケーブル，金属管，合成樹脂管（CD管を除く），2種金属製可とう電線管は，どの場所にも使える。',
      'がいし引きと屋外用のバスダクトは，点検できない隠ぺい場所には使えない。',
    ],
    remember: '金属線ぴ，金属ダクト，ライティングダクトは屋内だけ。',
    source: '電技解釈 第166条，第160条',
  }),
});

const SERVICE_RUNS = {
  insulators: { method: 'insulator', text: 'がいし引き工事' },
  resin: { method: 'resinConduit', text: 'VE管による合成樹脂管工事' },
  vinylCable: { method: 'cable', text: 'VVRによるケーブル工事' },
  crosslinkedCable: { method: 'cable', text: 'CVケーブルによるケーブル工事' },
  mineralCable: { method: 'cable', text: 'MIケーブルによるケーブル工事', metalSheathed: true },
  steel: { method: 'metalConduit', text: '厚鋼電線管による金属管工事' },
  raceway: { method: 'metalRaceway', text: '金属線ぴ工事' },
  flexible: { method: 'flexibleConduit2', text: '金属可とう電線管工事' },
} as const;

const serviceRun = oddOneOut({
  id: 'service-run-by-wall',
  skill: SKILL,
  setup: v.object({ timber: v.boolean() }),
  work: rowOf(SERVICE_RUNS),
  rollSetup: random => ({ timber: random.chance(0.7) }),
  candidates: () => keysOf(SERVICE_RUNS),
  judge(id, wall) {
    const run = SERVICE_RUNS[id];
    const allowed = (timber: boolean) =>
      isAllowedForServiceRun(run.method, { ...run, timber, exposure: 'exposed' });
    const limit = allowed(false)
      ? '外側が金属なので，木造以外の建物に限られる'
      : '建物の構造にかかわらず認められていない';
    return {
      holds: allowed(wall.timber),
      text: run.text,
      reason: `${run.text}は，${allowed(true) ? '木造でも木造以外でも施設できる' : limit}。`,
    };
  },
  frame: ({ timber }) => ({
    lead: `${timber ? '木造' : '鉄筋コンクリート造'}の建物で，低圧引込線の取付点から引込口までを，外壁の展開した場所に配線する。次の工事のうち，`,
    words: MAY_INSTALL,
    point: '木造の建物の引込口より手前には，外側が金属の管やケーブルを使えない。',
    working: [
      '使えるのは，がいし引き（展開した場所），合成樹脂管，金属管，バスダクト，ケーブルである。',
      '金属管，バスダクトと，MIケーブルなど金属被覆のケーブルは，木造以外に限られる。',
    ],
    remember: '木造の引込口までは，がいし，合成樹脂管，金属被覆のないケーブル。',
    source: '電技解釈 第110条，第116条',
  }),
});

const DEVICES = { breaker: '配線用遮断器', fuse: 'ヒューズ' };
const PROTECTIONS = [
  { device: 'breaker', ratingA: 20 },
  { device: 'fuse', ratingA: 15 },
  { device: 'fuse', ratingA: 20 },
  { device: 'breaker', ratingA: 30 },
] as const;

const sharedBreaker = oddOneOut({
  id: 'outdoor-run-shared-breaker',
  skill: SKILL,
  ...NO_SETUP,
  work: v.object({ lengthM: v.number(), device: rowOf(DEVICES), ratingA: v.number() }),
  candidates: () =>
    [5, 7, 8, 10, 15].flatMap(lengthM => PROTECTIONS.map(one => ({ ...one, lengthM }))),
  judge(run) {
    const protection = `${run.ratingA} A の${DEVICES[run.device]}`;
    const short = run.lengthM <= SHARED_OUTDOOR_RUN_M ? 'に収まる' : 'を超える';
    const light = mayShareIndoorBreaker({ ...run, lengthM: 0 })
      ? '兼用できる定格である'
      : '定格が大きく，兼用できない';
    return {
      holds: mayShareIndoorBreaker(run),
      text: `${protection}で保護された回路から，長さ ${run.lengthM} m`,
      reason: `長さ ${run.lengthM} m は，限度の ${SHARED_OUTDOOR_RUN_M} m ${short}。${protection}は，${light}。`,
    };
  },
  frame: () => ({
    lead: '屋内の分岐回路の途中から，屋側配線を分岐する。次のうち，屋側配線専用の開閉器及び過電流遮断器を',
    words: MAY_OMIT,
    point: `分岐点から ${SHARED_OUTDOOR_RUN_M} m 以下の屋側配線は，定格の小さい屋内用の遮断器を兼用できる。`,
    working: [
      '屋側配線や屋外配線の開閉器及び過電流遮断器は，屋内用と兼用しないのが原則である。',
      `長さが ${SHARED_OUTDOOR_RUN_M} m 以下で，屋内側が 15 A（配線用遮断器は 20 A）以下のときだけ兼用できる。`,
    ],
    remember: '屋外への分岐は 8 m。15 m は別棟の引込口開閉器の省略。',
    source: '電技解釈 第166条',
  }),
});

export const outsideWallTemplates = [wallWiring, serviceRun, sharedBreaker];
