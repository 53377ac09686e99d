import * as v from 'valibot';
import { keysOf } from '../../../lists';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';
import { FOILS, purposeOf, TOOL_SOURCE, TOOLS } from './tools';
import type { Tool } from './tools';

const SKILL = 'tool-work-pairing';
const ARGUABLE = 'The pair is neither plainly right nor plainly wrong';

const TEACHING = {
  point: '工具は，相手の材料と，切る・曲げる・削るなどの加工とで決まる。',
  working: [],
  remember: 'ベンダ，リーマ，ねじ切り器は金属管。トーチランプと面取器は合成樹脂管。',
  source: TOOL_SOURCE,
};

const workAndTool = oddOneOut({
  id: 'work-and-tool',
  skill: SKILL,
  ...NO_SETUP,
  work: v.pipe(
    v.object({ workOf: rowOf(TOOLS), tool: rowOf(TOOLS) }),
    v.check(({ workOf, tool }) => tool === workOf || FOILS[workOf].includes(tool), ARGUABLE),
  ),
  candidates: random =>
    keysOf(TOOLS).flatMap(workOf =>
      [workOf, random.pick(FOILS[workOf])].map(tool => ({ workOf, tool })),
    ),
  judge({ workOf, tool }) {
    const { work, name } = TOOLS[workOf];
    const holds = tool === workOf;
    return {
      holds,
      about: workOf,
      text: `${work} と ${TOOLS[tool].name}`,
      reason: `${purposeOf(TOOLS[tool])}${holds ? '' : `この作業には${name}を使う。`}`,
    };
  },
  frame: () => ({ lead: '作業と，そのために用意した工具の組合せとして，', ...TEACHING }),
});

const METHOD_NAMES = {
  metalConduit: '金属管工事',
  resinConduit: '合成樹脂管工事',
  flexibleConduit: '金属可とう電線管工事',
  metalRaceway: '金属線ぴ工事',
  lightingDuct: 'ライティングダクト工事',
  busDuct: 'バスダクト工事',
  cable: 'ケーブル工事',
  overhead: '架空電線の工事',
};
type Method = keyof typeof METHOD_NAMES;

const USED: Record<Method, Tool[]> = {
  metalConduit: ['pipe_bender', 'reamer', 'threader', 'pipe_vise', 'hacksaw', 'pipe_cutter'],
  resinConduit: ['resin_pipe_cutter', 'chamfer_tool', 'torch'],
  flexibleConduit: ['plica_knife'],
  metalRaceway: ['hacksaw'],
  lightingDuct: ['hacksaw'],
  busDuct: [],
  cable: ['electrician_knife', 'cable_cutter'],
  overhead: ['wire_tensioner'],
};

/** Cable work may call for a guard pipe of any kind, so no pipe tool is foreign to it. */
const FOREIGN: Record<Method, Tool[]> = {
  metalConduit: ['resin_pipe_cutter', 'wire_tensioner'],
  resinConduit: ['pipe_bender', 'threader'],
  flexibleConduit: ['resin_pipe_cutter', 'wire_tensioner'],
  metalRaceway: ['resin_pipe_cutter', 'threader', 'pipe_bender', 'pipe_cutter'],
  lightingDuct: ['resin_pipe_cutter', 'threader', 'pipe_bender', 'wire_tensioner'],
  busDuct: ['torch', 'pipe_bender', 'resin_pipe_cutter'],
  cable: [],
  overhead: [],
};

export const toolsByMethod = () =>
  keysOf(USED)
    .filter(method => USED[method].length)
    .map(method => [METHOD_NAMES[method], USED[method].map(tool => TOOLS[tool].name).join('，')]);

const judgedFor = (method: Method) => [...USED[method], ...FOREIGN[method]];

const methodAndTool = oddOneOut({
  id: 'method-and-tool',
  skill: SKILL,
  ...NO_SETUP,
  work: v.pipe(
    v.object({ method: rowOf(METHOD_NAMES), tool: rowOf(TOOLS) }),
    v.check(({ method, tool }) => judgedFor(method).includes(tool), ARGUABLE),
  ),
  candidates: () =>
    keysOf(METHOD_NAMES).flatMap(method => judgedFor(method).map(tool => ({ method, tool }))),
  judge({ method, tool }) {
    const holds = USED[method].includes(tool);
    const { name, work } = TOOLS[tool];
    const use = tool === 'hacksaw' ? '金属の管，線ぴ，ダクトの切断' : work;
    return {
      holds,
      about: method,
      text: `${METHOD_NAMES[method]} と ${name}`,
      reason: `${name}は${use}に用いるので，この工事${holds ? 'で使う' : 'には使わない'}。`,
    };
  },
  frame: () => ({ lead: '工事と，そのために用意した工具の組合せとして，', ...TEACHING }),
});

export const toolPairTemplates = [workAndTool, methodAndTool];
