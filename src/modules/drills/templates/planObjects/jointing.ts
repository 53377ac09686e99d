import { sizeNumber } from '../../../electrical';
import { first, unique } from '../../../lists';
import { isA, labelOf } from '../../../plan';
import type { Plan, Target } from '../../../plan';
import type { WireSize } from '../../../wiring';
import {
  CRIMP_REMEMBER,
  IN_LINE,
  isThick,
  ringCrimp,
  sizeName,
  TERMINAL,
  THICK,
  toolPartPairs,
} from './crimps';
import { atCallout, unmarked } from './forms';
import type { Sortings, Spot } from './forms';
import { candidate } from './sorting';
import type { Candidate } from './sorting';

const SKILL = 'jointing-tool-and-sleeve';

/** Stranded wire goes to no switch, so each joint in such a box holds one wire from each run. */
function jointAt(plan: Plan, target: Target) {
  if (target.type !== 'device' || !isA(target.device, 'box')) return undefined;
  const runs = plan.runs.filter(({ from, to }) => from === target.id || to === target.id);
  const labels = runs.map(run => labelOf(plan, run).wire);
  const { size } = first(runs);
  if (!size?.endsWith('mm2') || runs.length < 2 || target.device.kind === 'junction')
    return undefined;
  const isPlain = runs.every(
    (run, at) => run.size === size && labels[at]?.includes(sizeNumber(size)),
  );
  const crimp = isThick(size) ? THICK : ringCrimp(size, runs.length);
  const reading = `ボックスに集まる配線は ${runs.length} 方向で，傍記は ${unique(labels).join(' と ')}。${sizeName(size)} の電線を ${runs.length} 本ずつ接続する。`;
  return isPlain && crimp ? { crimp, reading } : undefined;
}

const NO_CRIMPERS = ['pic_knockout_punch', 'pic_cable_cutter', 'pic_bolt_cutter', 'pic_pliers'];

const FOR_THICK_WIRE = {
  pic_hydraulic_crimper: '太い電線のスリーブを，油圧で圧着するのに使う。',
  pic_p_sleeve: '太い電線どうしを筒の中で重ね，圧着するのに使う。',
  pic_cable_cutter: '太い電線を切りそろえるのに使う。',
  pic_electrician_knife: '太い電線の被覆をはぎ取るのに使う。',
  pic_insulating_tape: '圧着した部分を絶縁するのに使う。',
};
const NOT_FOR_THICK_WIRE = {
  pic_crimper_ring_sleeve: THICK.wrongTool[1],
  pic_ring_sleeve: THICK.wrongPart[1],
  pic_push_in_connector: '細い単線を差し込むもので，太いより線は入らない。',
};

function sortingsAt({ plan, target, item, mark }: Spot): Sortings {
  const joint = jointAt(plan, target);
  if (!joint) return {};
  const { crimp, reading } = joint;
  const lead = `${mark}で示すボックスの中で，電線相互を${crimp === THICK ? '' : 'リングスリーブで'}圧着接続する。`;
  const judged = (fits: boolean, reasons: Record<string, string>) =>
    Object.entries(reasons).map(([id, reason]) => candidate(item(id), fits, reason));
  const teach = (key: Candidate) => ({
    point: `この接続には，${key.name}${key.fits ? 'を使う' : 'は使えない'}。`,
    working: [reading, crimp.rule, `見分け方：${item(key.picture).clue}`],
    remember: CRIMP_REMEMBER,
  });
  const [tool, [wrongTool, why]] = [item(crimp.tool), crimp.wrongTool];
  const tools = [
    candidate(tool, true, tool.use),
    candidate(item(wrongTool), false, why),
    ...NO_CRIMPERS.map(item).map(one => candidate(one, false, `${one.use}圧着はできない。`)),
  ];
  return {
    tool: { candidates: tools, askFit: `${lead}圧着に使用する工具として，適切なものは。`, teach },
    pair: toolPartPairs(crimp, lead, [reading], item),
    ...(crimp === THICK && {
      unused: {
        candidates: [...judged(true, FOR_THICK_WIRE), ...judged(false, NOT_FOR_THICK_WIRE)],
        askMisfit: `${lead}この作業で使用されることのないものは。`,
        teach,
      },
    }),
  };
}

const RING_JOINTS: [WireSize, number][] = [
  ['2.0mm', 2],
  ['2.0mm', 3],
  ['2.0mm', 4],
  ['2.6mm', 2],
  ['2.6mm', 3],
  ['5.5mm2', 2],
  ['5.5mm2', 3],
];
const THICK_SIZES: WireSize[] = ['14mm2', '22mm2', '38mm2'];
/** Two of these fit a sleeve that the pictured hand tool can close. */
const IN_LINE_SIZES: WireSize[] = ['1.6mm', '2.0mm', '3.5mm2'];
const TERMINAL_SIZES: WireSize[] = ['3.5mm2', '5.5mm2', '8mm2'];

const describedJoints = () => [
  ...RING_JOINTS.map(([size, count]) => ({
    lead: `${sizeName(size)} の電線 ${count} 本を，先端をそろえて圧着接続する。`,
    crimp: ringCrimp(size, count),
  })),
  ...THICK_SIZES.map(size => ({
    lead: `${sizeName(size)} の電線 2 本を圧着接続する。`,
    crimp: THICK,
  })),
  ...IN_LINE_SIZES.map(size => ({
    lead: `${sizeName(size)} の接地線を，直線重合せ接続で継ぎ足す。`,
    crimp: IN_LINE,
  })),
  ...TERMINAL_SIZES.map(size => ({
    lead: `${sizeName(size)} の電線の端を，機器の端子にねじで留められるようにする。`,
    crimp: TERMINAL,
  })),
];

export const jointingTemplates = [
  atCallout({
    skill: SKILL,
    kindOf: (plan, target) => jointAt(plan, target)?.crimp.tool,
    sortings: (_, spot) => sortingsAt(spot),
  }),
  unmarked({ skill: SKILL, id: 'crimp-for-joint' }, ({ item }) =>
    Object.fromEntries(
      describedJoints().flatMap(({ lead, crimp }) =>
        crimp ? [[lead, toolPartPairs(crimp, lead, [], item)]] : [],
      ),
    ),
  ),
];
