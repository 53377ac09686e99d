import { CONDUIT_NAMES } from '../../../electrical';
import { keysOf } from '../../../lists';
import type { Job } from './jobs';

type Uses = Partial<Record<Job, string>>;

/** What a kind of work surely uses, and surely never uses. Whatever is arguable is in neither. */
interface Kit {
  name: string;
  /** How a plan marks it. */
  code: string;
  tools: Uses;
  neverTools: string[];
  /** Made for this work alone, so no other uses them. */
  ownParts: Uses;
  commonParts?: Uses;
  neverParts?: string[];
  /** What decides its tools and parts. */
  nature: string;
}

const STEEL_TOOLS: Uses = {
  hold: 'pic_pipe_vise',
  cut: 'pic_hacksaw',
  file: 'pic_flat_file',
  ream: 'pic_reamer',
  bend: 'pic_pipe_bender',
  tighten: 'pic_pump_pliers',
  pull: 'pic_fish_tape',
};
const STEEL_PARTS: Uses = { fix: 'pic_saddle', guard: 'pic_insulating_bushing' };
const NOT_ON_STEEL = ['pic_torch', 'pic_resin_pipe_cutter', 'pic_wire_tensioner'];
const ONLY_ON_RIGID_STEEL = ['pic_pipe_bender', 'pic_threader'];
const ONLY_ON_METAL = [...ONLY_ON_RIGID_STEEL, 'pic_plica_knife'];

const KITS = {
  threadless: {
    name: CONDUIT_NAMES.E,
    code: 'E',
    tools: STEEL_TOOLS,
    neverTools: ['pic_threader', 'pic_plica_knife', ...NOT_ON_STEEL],
    ownParts: {
      enclose: 'pic_threadless_conduit',
      couple: 'pic_threadless_coupling',
      toBox: 'pic_threadless_box_connector',
    },
    commonParts: { ...STEEL_PARTS, turn: 'pic_normal_bend', clamp: 'pic_conduit_clamp' },
    neverParts: ['pic_staple'],
    nature: '鋼の管だが，ねじは切らず，附属品に差し込んで止めねじで締める。',
  },
  threaded: {
    name: `${CONDUIT_NAMES.thin}や${CONDUIT_NAMES.thick}`,
    code: '数字だけ',
    tools: { ...STEEL_TOOLS, thread: 'pic_threader', screw: 'pic_pipe_wrench' },
    neverTools: ['pic_plica_knife', ...NOT_ON_STEEL],
    ownParts: { enclose: 'pic_threaded_conduit', couple: 'pic_threaded_coupling' },
    commonParts: { ...STEEL_PARTS, toBox: 'pic_locknut' },
    neverParts: ['pic_staple'],
    nature: '鋼の管で，端にねじを切り，附属品をねじ込んでつなぐ。',
  },
  flexible: {
    name: CONDUIT_NAMES.F2,
    code: 'F2',
    tools: { cut: 'pic_plica_knife', tighten: 'pic_pump_pliers' },
    neverTools: [...ONLY_ON_RIGID_STEEL, ...NOT_ON_STEEL],
    ownParts: { enclose: 'pic_flexible_metal_conduit', toBox: 'pic_flexible_box_connector' },
    commonParts: { guard: 'pic_insulating_bushing' },
    neverParts: ['pic_staple'],
    nature: '手で曲がる金属の管で，らせんの溝に附属品をねじ込む。',
  },
  ve: {
    name: CONDUIT_NAMES.VE,
    code: 'VE',
    tools: {
      cut: 'pic_resin_pipe_cutter',
      ream: 'pic_chamfer_tool',
      bend: 'pic_torch',
      pull: 'pic_fish_tape',
    },
    neverTools: [...ONLY_ON_METAL, 'pic_pipe_wrench', 'pic_wire_tensioner'],
    ownParts: {
      enclose: 'pic_ve_conduit',
      couple: 'pic_ts_coupling',
      toBox: 'pic_ve_box_connector',
    },
    neverParts: ['pic_staple'],
    nature: '硬い樹脂の管で，熱で軟らかくして曲げ，附属品に差し込んでつなぐ。',
  },
  pf: {
    name: CONDUIT_NAMES.PF,
    code: 'PF',
    tools: { cut: 'pic_electrician_knife', pull: 'pic_fish_tape' },
    neverTools: [...ONLY_ON_METAL, 'pic_torch', 'pic_pipe_vise', 'pic_wire_tensioner'],
    ownParts: {
      enclose: 'pic_pf_conduit',
      couple: 'pic_pf_coupling',
      toBox: 'pic_pf_box_connector',
    },
    commonParts: { fix: 'pic_pf_saddle' },
    nature: '手で曲がる波付きの樹脂の管で，附属品の口の中の爪が波をつかむ。',
  },
  fep: {
    name: CONDUIT_NAMES.FEP,
    code: 'FEP',
    tools: {},
    neverTools: [],
    ownParts: { enclose: 'pic_fep_conduit', toBox: 'pic_fep_connector' },
    nature: '地中のケーブルを守る黒く太い管で，附属品にも大きならせんの波がある。',
  },
  trough: {
    name: 'トラフ',
    code: 'トラフ',
    tools: {},
    neverTools: [],
    ownParts: { enclose: 'pic_trough' },
    nature: 'コンクリートの溝にケーブルを収め，ふたをして地中に埋める。',
  },
  cable: {
    name: 'VVFケーブル',
    code: '管の傍記なし',
    tools: {
      bore: 'pic_wood_bit',
      nail: 'pic_hammer',
      strip: 'pic_cable_stripper',
      snip: 'pic_pliers',
    },
    neverTools: [...ONLY_ON_METAL, 'pic_torch', 'pic_pipe_vise', 'pic_reamer'],
    ownParts: {},
    commonParts: { fix: 'pic_staple' },
    nature: '木造では，柱やはりに穴をあけてケーブルを通し，ステープルで留める。',
  },
  earth: {
    name: '接地極',
    code: '接地極の図記号',
    tools: { drive: 'pic_hammer', strip: 'pic_electrician_knife', snip: 'pic_pliers' },
    neverTools: ['pic_reamer', 'pic_threader', 'pic_wire_tensioner', 'pic_pipe_vise'],
    ownParts: {},
    commonParts: { electrode: 'pic_earth_rod' },
    neverParts: ['pic_dead_end_insulator', 'pic_level_electrode', 'pic_conduit_clamp'],
    nature: '金属の棒を地面に打ち込み，緑色の接地線をつなぐ。',
  },
  service: {
    name: '引込線の取付点',
    code: '受電点の図記号',
    tools: {},
    neverTools: [],
    ownParts: {},
    commonParts: { anchor: 'pic_dead_end_insulator' },
    neverParts: ['pic_knob_insulator', 'pic_conduit_clamp', 'pic_staple'],
    nature: '電柱から来る引込線の張力を，建物から絶縁して受け止める。',
  },
} satisfies Record<string, Kit>;

export type Work = keyof typeof KITS;
export const WORKS: Record<Work, Kit> = KITS;
export type Gear = 'tools' | 'parts';

export interface Use {
  job: Job;
  picture: string;
}

export const listed = (uses: Uses) =>
  Object.entries(uses).map(([job, picture]) => ({ job, picture }) as Use);

export function usedBy(work: Work, gear: Gear): Use[] {
  const { tools, ownParts, commonParts } = WORKS[work];
  return listed(gear === 'tools' ? tools : { ...ownParts, ...commonParts });
}

export const isPiped = (work: Work) => !!WORKS[work].ownParts.enclose;

/** A conduit or trough, as against what goes on one. */
export const isPipe = (picture: string) =>
  Object.values(WORKS).some(({ ownParts }) => ownParts.enclose === picture);

/** Threadless fittings also go on a 薄鋼電線管, whose outer diameter is the same. */
const lendsPartsTo = (lender: Work, work: Work) =>
  lender === work || (lender === 'threadless' && work === 'threaded');

export function neverUsedBy(work: Work, gear: Gear): string[] {
  const { neverTools, neverParts = [] } = WORKS[work];
  if (gear === 'tools') return neverTools;
  // An earth wire or a service run may be in a guard pipe that the plan does not show.
  if (work === 'earth' || work === 'service') return neverParts;
  const others = keysOf(WORKS).filter(other => !lendsPartsTo(other, work));
  return [...others.flatMap(other => Object.values(WORKS[other].ownParts)), ...neverParts];
}
