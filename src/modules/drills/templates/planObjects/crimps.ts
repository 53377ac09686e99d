import { sizeNumber } from '../../../electrical';
import { sleeveFor } from '../../../wiring';
import type { WireSize } from '../../../wiring';
import type { Setting } from '../../template';
import { pairOf } from './sorting';
import type { Sorting } from './sorting';

/** The tool and the part for a joint, and a mistaken one of each with what is wrong with it. */
interface Crimp {
  tool: string;
  part: string;
  wrongTool: [picture: string, why: string];
  wrongPart: [name: string, why: string];
  rule: string;
}

const RING_SLEEVE = 'リングスリーブ';
const P_SLEEVE = 'P形スリーブ';
const NOT_YELLOW: Crimp['wrongTool'] = [
  'pic_crimper_ring_sleeve',
  '柄が黄色の工具はリングスリーブ専用で，この接続には使えない。',
];

export const CRIMP_REMEMBER =
  'リングスリーブは黄色の柄。P形スリーブと端子は赤の柄で，太ければ油圧式。';

export const THICK: Crimp = {
  tool: 'pic_hydraulic_crimper',
  part: P_SLEEVE,
  wrongTool: NOT_YELLOW,
  wrongPart: [`${RING_SLEEVE}（大）`, 'リングスリーブは，「大」でもこの太さには使えない。'],
  rule: '14 mm² 以上の電線はリングスリーブの適用外なので，P形スリーブに通し，大きな力の出る油圧式の工具で圧着する。',
};

export const IN_LINE: Crimp = {
  tool: 'pic_crimper_terminal',
  part: P_SLEEVE,
  wrongTool: NOT_YELLOW,
  wrongPart: [RING_SLEEVE, 'リングスリーブは，先端をそろえる終端接続用である。'],
  rule: '電線を両側から入れて重ねる直線重合せ接続は，P形スリーブを裸圧着端子用の工具で圧着する。',
};

export const TERMINAL: Crimp = {
  tool: 'pic_crimper_terminal',
  part: '裸圧着端子',
  wrongTool: NOT_YELLOW,
  wrongPart: [P_SLEEVE, 'P形スリーブは電線相互の接続用で，ねじを通す穴がない。'],
  rule: '電線の端をねじで留めるには，穴のある裸圧着端子を，裸圧着端子用の工具で圧着する。',
};

export const isThick = (size: WireSize) => size.endsWith('mm2') && parseFloat(size) >= 14;

export const sizeName = (size: WireSize) =>
  size.endsWith('mm2') ? `断面積 ${sizeNumber(size)} mm²` : `直径 ${sizeNumber(size)} mm`;

/** Undefined when no ring sleeve takes the wires. */
export function ringCrimp(size: WireSize, count: number): Crimp | undefined {
  const sleeve = sleeveFor(Array.from({ length: count }, () => size))?.size;
  if (!sleeve) return undefined;
  const other = sleeve === '中' ? '大' : '中';
  const fault = sleeve === '大' ? '小さすぎる' : '大きすぎる';
  return {
    tool: 'pic_crimper_ring_sleeve',
    part: `${RING_SLEEVE}（${sleeve}）`,
    wrongTool: [
      'pic_crimper_terminal',
      '柄が赤色の工具は裸圧着端子用で，リングスリーブには使えない。',
    ],
    wrongPart: [`${RING_SLEEVE}（${other}）`, `「${other}」は，この電線には${fault}。`],
    rule: `${sizeName(size)} の電線 ${count} 本は，リングスリーブの「${sleeve}」を黄色の柄の工具で圧着する。`,
  };
}

/** Both tools with both parts. `lead` describes the joint, up to the comma. */
export function toolPartPairs(
  crimp: Crimp,
  lead: string,
  reading: string[],
  item: Setting['item'],
): Sorting {
  const { tool, part, wrongTool, wrongPart, rule } = crimp;
  const candidates = [[tool, ''] as const, wrongTool].flatMap(([picture, toolFault]) =>
    [[part, ''] as const, wrongPart].map(([name, partFault]) => {
      const faults = partFault + toolFault;
      const reason = faults || '材料がこの接続に合い，工具もその材料のためのものである。';
      return pairOf(item(picture), { id: name, name }, !faults, reason, '工具');
    }),
  );
  return {
    candidates,
    askFit: `${lead}材料と工具の組合せとして，適切なものは。`,
    teach: () => ({
      point: `${item(tool).name}と，${part}を使う。`,
      working: [...reading, rule, `工具の見分け方：${item(tool).clue}`],
      remember: CRIMP_REMEMBER,
    }),
  };
}
