import * as v from 'valibot';
import { unprotectedPoles } from '../../../electrical';
import { rowOf } from '../shared/givens';
import { NO_SETUP, oddOneOut } from '../shared/judged';
import {
  branchChoice,
  breakerType,
  BUS_LEVELS,
  polesOf,
  soundBranchesFigure,
} from './boardFigures';
import type { Branch } from './boardFigures';

const TAPS: Branch['lines'][] = [
  ['L1', 'N'],
  ['N', 'L2'],
  ['L1', 'L2'],
];

const voltsAcross = (lines: Branch['lines']) => (lines.includes('N') ? 100 : 200);

function faultOf(branch: Branch): string | undefined {
  const { lines, loadV } = branch;
  if (voltsAcross(lines) !== loadV) {
    return `${lines.join(' と ')} の間は ${voltsAcross(lines)} V で，${loadV} V の負荷に合わない。`;
  }
  const [pole] = unprotectedPoles(polesOf(branch));
  const cure = loadV === 200 ? '200 V の回路には2極2素子を使う' : '素子のない極には N をつなぐ';
  return pole && `電圧線 ${pole.line} の極に素子がない。${cure}。`;
}

export const boardPolesTemplate = oddOneOut({
  id: 'board-branch-wiring',
  skill: 'dwelling-board-poles',
  ...NO_SETUP,
  work: v.object({
    lines: v.pipe(v.array(rowOf(BUS_LEVELS)), v.length(2)),
    bare: v.optional(rowOf(BUS_LEVELS)),
    loadV: v.number(),
  }),
  candidates: () =>
    TAPS.flatMap(lines => [
      ...[undefined, ...lines].map(bare => ({ lines, bare, loadV: voltsAcross(lines) })),
      { lines, loadV: voltsAcross(lines) === 100 ? 200 : 100 },
    ]),
  judge(branch) {
    const { lines, bare, loadV } = branch;
    const fault = faultOf(branch);
    const tapped = lines.join(' と ');
    const guarded = lines.filter(line => line !== bare).join(' と ');
    const elements = bare ? '素子がないのは中性線の極だけである' : '両方の極に素子がある';
    return {
      holds: !fault,
      figure: {
        image: branchChoice(branch),
        alt: `${tapped} から遮断器を経て ${loadV} V の負荷に至る。素子は ${guarded} の極にある`,
      },
      name: `${tapped} に${breakerType(branch)}，${loadV} V の負荷`,
      reason: fault ?? `${tapped} の間は ${loadV} V で負荷に合い，${elements}。`,
    };
  },
  frame: () => ({
    lead: '単相3線式 100/200 V の住宅用分電盤から分岐回路を引き出す。配線用遮断器（破線内）の結線として，',
    proviso: 'L1 と L2 は電圧線，N は中性線とし，■は過電流を検出する素子を示すものとする。',
    point: '素子を省いてよいのは，中性線をつなぐ極だけである。',
    working: [
      'まず電圧を見る。電圧線と N の間は 100 V，L1 と L2 の間は 200 V である。',
      '次に素子を見る。電圧線は大地に対して 100 V あり，地絡でも過電流が流れるので，必ず素子を通す。',
      '200 V の回路は2本とも電圧線なので，素子が2つ要る。',
    ],
    remember: '200 V は2極2素子。2極1素子は 100 V 用で，素子のない極に中性線。',
    explanationFigure: soundBranchesFigure(),
    source: '電技解釈 第149条',
  }),
});
