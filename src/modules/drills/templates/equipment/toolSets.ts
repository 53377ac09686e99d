import * as v from 'valibot';
import { keysOf } from '../../../lists';
import { defineTemplate } from '../../template';
import { crossedBlanks } from '../shared/crossed';
import { rowOf } from '../shared/givens';
import { purposeOf, TOOL_SOURCE, TOOLS } from './tools';

const SKILL = 'tool-set-for-task';

const KIT = {
  ...TOOLS,
  brace: { name: 'クリックボール', work: 'リーマなどを手で回す作業' },
  hammer_drill: { name: '振動ドリル', work: 'コンクリートの穴あけ' },
  wall_plug: { name: 'カールプラグ', work: 'コンクリートの穴へのねじ止め' },
  saddle: { name: 'サドル', work: '電線管の壁面への固定' },
  staple: { name: 'ステープル', work: 'ケーブルの木材への固定' },
};
type Piece = keyof typeof KIT;

interface Task {
  doing: string;
  /** In the order of the work: what is needed, and something that is of no use in this task. */
  steps: (readonly [needed: Piece, useless: Piece])[];
}

const TASKS = {
  bendSteel: {
    doing: 'ねじなし電線管を切断し，切り口を仕上げてから曲げる',
    steps: [
      ['hacksaw', 'resin_pipe_cutter'],
      ['flat_file', 'threader'],
      ['pipe_bender', 'torch'],
    ],
  },
  threadSteel: {
    doing: '薄鋼電線管を固定して切断し，端にねじを切る',
    steps: [
      ['pipe_vise', 'pipe_bender'],
      ['hacksaw', 'plica_knife'],
      ['threader', 'tap'],
    ],
  },
  reamSteel: {
    doing: '厚鋼電線管を切断し，切り口の内側を滑らかにする',
    steps: [
      ['pipe_cutter', 'bolt_cutter'],
      ['brace', 'knockout_punch'],
      ['reamer', 'hole_saw'],
    ],
  },
  bendResin: {
    doing: '硬質ポリ塩化ビニル電線管を切り，切り口を仕上げてから曲げる',
    steps: [
      ['resin_pipe_cutter', 'bolt_cutter'],
      ['chamfer_tool', 'threader'],
      ['torch', 'pipe_bender'],
    ],
  },
  fixToConcrete: {
    doing: 'コンクリートの柱の表面に，金属管をねじで留める',
    steps: [
      ['hammer_drill', 'knockout_punch'],
      ['wall_plug', 'wood_bit'],
      ['saddle', 'staple'],
    ],
  },
  enterCabinet: {
    doing: '鋼板製の盤に穴をあけ，加工済みの金属管をロックナットで留めて，電線を通す',
    steps: [
      ['knockout_punch', 'wood_bit'],
      ['pump_pliers', 'bolt_cutter'],
      ['fish_tape', 'torch'],
    ],
  },
  runOnTimber: {
    doing: '木の柱に穴をあけて VVF ケーブルを通し，はりの側面に留める',
    steps: [
      ['wood_bit', 'knockout_punch'],
      ['staple', 'wall_plug'],
      ['hammer', 'pipe_vise'],
    ],
  },
  crimpJoint: {
    doing: 'VVF ケーブルの外装と絶縁被覆をむき，リングスリーブで接続する',
    steps: [
      ['electrician_knife', 'pipe_cutter'],
      ['wire_stripper', 'reamer'],
      ['crimper_ring_sleeve', 'pipe_wrench'],
    ],
  },
} satisfies Record<string, Task>;

const STEPS = [0, 1, 2];
const step = v.picklist(STEPS);

function stepOf({ steps }: Task, at: number) {
  const found = steps[at];
  if (!found) throw new Error(`The task has no step ${at}`);
  return { needed: KIT[found[0]], useless: KIT[found[1]] };
}

const neededFor = ({ steps }: Task) => steps.map(([needed]) => KIT[needed]);
const misfit = ({ name, work }: (typeof KIT)[Piece]) =>
  `${name}は${work}に用いるもので，この作業には使わない。`;

const listed = (task: Task) =>
  neededFor(task)
    .map(({ name }) => name)
    .join('，');

export const toolsByTask = () => Object.values(TASKS).map(task => [task.doing, listed(task)]);

const teaching = (task: Task) => ({
  point: `この作業には，${listed(task)}を使う。`,
  remember: '作業を手順に分け，どの手順にも出番のないものを探す。',
  source: TOOL_SOURCE,
});

const wholeSet = defineTemplate({
  id: 'tool-set',
  skill: SKILL,
  givens: v.object({ task: rowOf(TASKS), shared: step }),
  roll: random => ({ task: random.pick(keysOf(TASKS)), shared: random.pick(STEPS) }),
  ask({ task: id, shared }) {
    const task: Task = TASKS[id];
    const blankAt = (at: number) => {
      const { needed, useless } = stepOf(task, at);
      return { right: needed.name, wrong: useless.name, slip: misfit(useless) };
    };
    const common = stepOf(task, shared).needed.name;
    return {
      stem: `${task.doing}。用意するものの組合せとして，適切なものは。`,
      ...crossedBlanks(
        blankAt(shared === 0 ? 1 : 0),
        blankAt(shared === 2 ? 1 : 2),
        '三つとも，この作業の手順で使う。',
        (...varied) => [...varied.slice(0, shared), common, ...varied.slice(shared)].join('，'),
      ),
      working: neededFor(task).map(purposeOf),
      ...teaching(task),
    };
  },
});

const oddTool = defineTemplate({
  id: 'tool-not-needed',
  skill: SKILL,
  givens: v.object({ task: rowOf(TASKS), mistaken: step }),
  roll: random => ({ task: random.pick(keysOf(TASKS)), mistaken: random.pick(STEPS) }),
  ask({ task: id, mistaken }) {
    const task: Task = TASKS[id];
    const { useless } = stepOf(task, mistaken);
    return {
      stem: `${task.doing}。この作業に使用しないものは。`,
      key: { text: useless.name, reason: misfit(useless) },
      wrong: neededFor(task).map(piece => ({ text: piece.name, reason: purposeOf(piece) })),
      working: [],
      ...teaching(task),
    };
  },
});

export const toolSetTemplates = [wholeSet, oddTool];
