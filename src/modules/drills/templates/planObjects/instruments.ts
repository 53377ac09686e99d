import { isA, isControlMark, supplyAt } from '../../../plan';
import type { Plan, Target } from '../../../plan';
import { atCallout } from './forms';
import type { Spot } from './forms';
import { isEarth } from './site';
import { candidate } from './sorting';
import type { Sorting } from './sorting';

const INSTRUMENTS = [
  'pic_multimeter',
  'pic_insulation_tester',
  'pic_earth_tester',
  'pic_clamp_meter',
  'pic_phase_tester',
  'pic_voltage_detector',
  'pic_lux_meter',
];

interface Measure {
  /** What follows ⑮で示す. */
  task: string;
  instrument: string;
  /** Some models of these can do it too. */
  arguable?: string[];
  meaning: string;
  method: string;
}

const MEASURES = {
  earth: {
    task: '部分の接地抵抗を測定する',
    instrument: 'pic_earth_tester',
    arguable: ['pic_clamp_meter'],
    meaning: '接地抵抗は，接地極から大地への電気の流れにくさである。',
    method: '補助接地棒 2 本を地面に打ち，接地極と合わせて 3 本のリード線でつなぐ。',
  },
  insulation: {
    task: '回路の絶縁抵抗の値を測定する',
    instrument: 'pic_insulation_tester',
    meaning: '絶縁抵抗は電気の漏れにくさで，単位は MΩ である。',
    method: '回路を停電させ，直流の高い電圧をかけて測る。回路計の電池の電圧では足りない。',
  },
  leakage: {
    task: '回路を停電させずに，漏れ電流を測定する',
    instrument: 'pic_clamp_meter',
    meaning: '漏れ電流は，行きの電流と帰りの電流の差として現れる。',
    method: '接地線を除く回路の電線をすべてまとめて輪に通すと，その差が読める。',
  },
  load: {
    task: '回路の電線を外さずに，負荷電流を測定する',
    instrument: 'pic_clamp_meter',
    meaning: '電流は，電線の周りにできる磁界から測れる。',
    method: '負荷電流は，回路の電線を 1 本だけ輪に通して読む。',
  },
  phaseOrder: {
    task: '回路の相順（相回転）を確かめる',
    instrument: 'pic_phase_tester',
    meaning: '相順は，三相の 3 線の電圧が変化する順番である。逆になると，電動機が逆回転する。',
    method: '3 本のリード線を各線につなぎ，円板の回る向きやランプで正相か逆相かを読む。',
  },
  voltage: {
    task: 'コンセントの電圧の値を測定する',
    instrument: 'pic_multimeter',
    arguable: ['pic_clamp_meter', 'pic_insulation_tester', 'pic_earth_tester'],
    meaning: 'コンセントの電圧は交流である。',
    method: '交流電圧（ACV）のレンジに合わせ，2 本の棒を左右の穴に当てる。',
  },
  polarity: {
    task: 'コンセントで，どちらの穴が非接地側かを確かめる',
    instrument: 'pic_voltage_detector',
    arguable: ['pic_multimeter', 'pic_clamp_meter', 'pic_insulation_tester'],
    meaning: '非接地側は大地に対して電圧のある側で，正しくは短いほうの穴である。',
    method: '先端を穴に一つずつ当てると，非接地側でだけ光や音が出る。',
  },
  brightness: {
    task: '器具の下で，床面の明るさを測定する',
    instrument: 'pic_lux_meter',
    meaning: '照らされた面の明るさを，照度という。',
    method: '測る面に，白い受光部を上へ向けて置く。',
  },
} satisfies Record<string, Measure>;

const MEASURED_AT = {
  earth: ['earth'],
  circuit: ['insulation', 'leakage', 'load'],
  threePhase: ['phaseOrder', 'insulation', 'load'],
  receptacle: ['voltage', 'polarity'],
  light: ['brightness'],
} as const;

function kindOf(plan: Plan, target: Target): keyof typeof MEASURED_AT | undefined {
  if (isEarth(target)) return 'earth';
  if (target.type === 'branch' && !isControlMark(target.branch.letter)) {
    return target.branch.supply === '3p200' ? 'threePhase' : 'circuit';
  }
  if (target.type !== 'device') return undefined;
  if (target.device.kind === 'ceiling_light') return 'light';
  const hasNeutral =
    isA(target.device, 'receptacle') && supplyAt(plan, target.id).supply === '1p100';
  return hasNeutral ? 'receptacle' : undefined;
}

function sortingOf(measure: Measure, { item, mark }: Spot): Sorting {
  const { task, instrument, arguable = [], meaning, method } = measure;
  const { name, clue } = item(instrument);
  return {
    candidates: INSTRUMENTS.filter(id => !arguable.includes(id))
      .map(item)
      .map(one => candidate(one, one.id === instrument, one.clue + one.use)),
    askFit: `${mark}で示す${task}。このとき使用するものは。`,
    teach: () => ({
      point: `${task.replace(/^(部分の|回路の)/, '')}には，${name}を使う。`,
      working: [meaning, method, `見分け方：${clue}`],
      remember: 'MΩ は絶縁抵抗計，棒 2 本は接地抵抗計，輪はクランプ形，回転の矢印は検相器。',
    }),
  };
}

export const pickInstrument = atCallout({
  skill: 'pick-instrument',
  kindOf,
  sortings: (kind, spot) =>
    Object.fromEntries(MEASURED_AT[kind].map(name => [name, sortingOf(MEASURES[name], spot)])),
});
