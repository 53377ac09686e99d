import { place } from '../../../src/modules/drawing';
import { rule, sketch, words } from '../../../src/modules/drawing/sketch';
import { wireLine } from '../../../src/modules/drawing/symbols';
import { soundBranchesFigure } from '../../../src/modules/drills/templates/installation/boardFigures';
import {
  LAYINGS,
  PIPE_CODES,
} from '../../../src/modules/drills/templates/installation/lineSymbols';
import { pipingParts } from '../../../src/modules/drills/templates/installation/magneticBalanceFigure';
import { pilotStates } from '../../../src/modules/drills/templates/installation/pilotLampFigures';
import { keysOf } from '../../../src/modules/lists';

const LINES = { ...LAYINGS, buried: { name: '地中配線', line: '一点鎖線' } };

export const tables = {
  pipe_codes_on_lines: {
    head: ['管', '見分け方', '例'],
    rows: Object.values(PIPE_CODES).map(({ name, clue, code }) => [name, clue, `(${code})`]),
  },
};

export const figures = {
  fig_pilot_with_load: pilotStates({ hookup: 'load', load: '換気扇', layout: 'ladder' }),
  fig_pilot_with_switch: pilotStates({ hookup: 'switch', load: '電灯', layout: 'ladder' }),
  fig_pilot_with_supply: pilotStates({ hookup: 'supply', load: '電灯', layout: 'ladder' }),
  fig_sound_branches: soundBranchesFigure(),
  fig_magnetic_balance: sketch(
    '2つの単相負荷への配管。負荷ごとに管を分けると平衡し，電源の線ごとに分けると平衡しない',
    198,
    pipingParts({ supply: '1φ2W', way: 'A1 A2|B1 B2' }),
    place([170, 0], pipingParts({ supply: '1φ2W', way: 'A1 B1|A2 B2' })),
    words([85, 174], '適切\n行きと帰りが同じ管'),
    rule([255, 174], '不適切\n行きと帰りが別の管'),
  ),
  fig_laying_lines: sketch(
    '実線は天井隠ぺい配線，長い破線は床隠ぺい配線，短い破線は露出配線，一点鎖線は地中配線',
    120,
    keysOf(LINES).map((style, row) =>
      place(
        [14, 18 + 28 * row],
        [
          wireLine(
            [
              [0, 0],
              [121, 0],
            ],
            style,
          ),
          words([136, 0], `${LINES[style].name}（${LINES[style].line}）`, 'right'),
        ],
      ),
    ),
  ),
};
