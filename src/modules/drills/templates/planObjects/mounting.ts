import { keysOf, unique } from '../../../lists';
import { devicesAt, exactPictureOf, feedOf, isA, labelOf, placeOf } from '../../../plan';
import type { Plan, Run, Target } from '../../../plan';
import type { Setting } from '../../template';
import { ROCKERS } from './families';
import { atCallout, unmarked } from './forms';
import type { Sortings } from './forms';
import { candidate } from './sorting';
import type { Candidate } from './sorting';

const SKILL = 'switch-mounting-parts';

interface Mounting {
  wiring: string;
  /** How a plan shows the run that reaches the switch. */
  drawn: string;
  /** The usual box, where one is. */
  box?: string;
  mayUse: string[];
  never: string[];
  rule: string;
}

const FLUSH_PARTS = ['pic_outlet_box', 'pic_plaster_cover', 'pic_flush_switch_box_steel'];
const NOT_IN_A_WALL = ['pic_exposed_switch_box_steel', 'pic_exposed_switch_box_resin'];
const NOT_ON_A_WALL = ['pic_flush_switch_box_resin', 'pic_concrete_box', 'pic_plaster_cover'];
const HOLD_NO_SWITCH = ['pic_vvf_joint_box', 'pic_pull_box'];

const WAYS = {
  timber: {
    wiring: '木造の建物の VVF 隠ぺい配線',
    drawn: '管の傍記がない実線なので，VVF の隠ぺい配線である。建物は木造である。',
    box: 'pic_flush_switch_box_resin',
    mayUse: [],
    never: [...NOT_IN_A_WALL, 'pic_concrete_box'],
    rule: 'ケーブルは壁の中を通るので，ボックスも壁に埋め込む。管をつなぐ差込口（ハブ）は要らない。',
  },
  concealed: {
    wiring: '鉄骨造などの建物の隠ぺい配線',
    drawn: '管の傍記がない実線なので，VVF の隠ぺい配線である。',
    mayUse: FLUSH_PARTS,
    never: NOT_IN_A_WALL,
    rule: '埋込スイッチボックスか，塗りしろカバーを付けたアウトレットボックスを壁に埋め込む。',
  },
  threadless: {
    wiring: 'ねじなし電線管の露出配線',
    drawn: '短い破線で傍記が E なので，ねじなし電線管の露出配線である。',
    box: 'pic_exposed_switch_box_steel',
    mayUse: ['pic_threadless_conduit', 'pic_saddle'],
    never: [...NOT_ON_A_WALL, 'pic_exposed_switch_box_resin'],
    rule: '管は壁の表面を通るので，止めねじ付きの差込口（ハブ）がある金属の箱を壁面に付ける。',
  },
  ve: {
    wiring: 'VE 管の露出配線',
    drawn: '短い破線で傍記が VE なので，硬質ポリ塩化ビニル電線管の露出配線である。',
    box: 'pic_exposed_switch_box_resin',
    mayUse: ['pic_ve_conduit'],
    never: [...NOT_ON_A_WALL, 'pic_exposed_switch_box_steel'],
    rule: '管は壁の表面を通るので，管の差込口（ハブ）がある樹脂の箱を壁面に付ける。',
  },
} satisfies Record<string, Mounting>;
type Way = keyof typeof WAYS;
export const MOUNTINGS: Record<Way, Mounting> = WAYS;

function wayOf(plan: Plan, run: Run): Way | undefined {
  const { laid, conduit, wire } = run;
  if (laid === 'ceiling' && wire === 'VVF' && !conduit) {
    return plan.building.structure === 'wood' ? 'timber' : 'concealed';
  }
  if (laid !== 'exposed' || !labelOf(plan, run).conduit) return undefined;
  if (conduit?.type === 'E') return 'threadless';
  return conduit?.type === 'VE' ? 've' : undefined;
}

/** Only a switch that sits in a frame, and to which every run is laid alike. */
function wayAt(plan: Plan, target: Target): Way | undefined {
  if (target.type !== 'device' || !isA(target.device, 'switch')) return undefined;
  const feed = feedOf(plan, target.id);
  if (!feed || !((exactPictureOf(plan, target.id) ?? '') in ROCKERS)) return undefined;
  const gang = devicesAt(plan, placeOf(target.device));
  const onward = plan.runs.filter(run => gang.some(({ id }) => id === run.from));
  const [way, ...others] = unique([feed, ...onward].map(run => wayOf(plan, run)));
  return others.length ? undefined : way;
}

/** `subject` names the switch, and `reading` says how its wiring is known. */
function sortingsOf(way: Way, subject: string, reading: string[], item: Setting['item']): Sortings {
  const { wiring, box, mayUse, never, rule } = MOUNTINGS[way];
  const judged = (fits: boolean, verdict: string) => (id: string) =>
    candidate(item(id), fits, item(id).use + verdict);
  const usable = judged(true, 'この取付けに使える。');
  const misfits = never.map(judged(false, `${wiring}には使わない。`));
  const teach = (key: Candidate) => ({
    point: `${wiring}では，${key.name}${key.fits ? 'を使う' : 'は使わない'}。`,
    working: [...reading, rule, '点滅器は連用取付枠にはめ，枠をボックスにねじで留める。'],
    remember: '隠ぺい配線なら埋込形。露出配線なら，管と同じ材質でハブのある露出形。',
  });
  const parts = {
    candidates: [...[box ?? [], 'pic_mounting_frame', mayUse].flat().map(usable), ...misfits],
    askMisfit: `${subject}を壁に取り付ける。この工事で，一般に使用されることのない材料は。`,
    teach,
  };
  if (!box) return { parts };
  const boxes = [
    usable(box),
    ...misfits.filter(({ picture }) => picture.includes('_box')),
    ...HOLD_NO_SWITCH.map(judged(false, '点滅器を取り付ける箱ではない。')),
  ];
  const askFit = `${subject}を壁に取り付ける。このとき使用するボックスとして，適切なものは。`;
  return { box: { candidates: boxes, askFit, teach }, parts };
}

export const mountingTemplates = [
  atCallout({
    skill: SKILL,
    kindOf: wayAt,
    sortings: (way, { mark, item }) =>
      sortingsOf(way, `${mark}で示す点滅器`, [`${mark}へ来る線は，${MOUNTINGS[way].drawn}`], item),
  }),
  unmarked({ skill: SKILL, id: 'mounting-by-wiring' }, ({ item }) =>
    Object.fromEntries(
      keysOf(MOUNTINGS).flatMap(way =>
        Object.entries(
          sortingsOf(way, `${MOUNTINGS[way].wiring}につなぐ連用形の点滅器`, [], item),
        ).map(([about, sorting]) => [`${way}-${about}`, sorting]),
      ),
    ),
  ),
];
