import { sum } from '../../lists';
import type { Device, LabelSide } from '../../plan';
import type { Point } from '../svg';
import { suffixesOf, symbolBox } from '../symbols';
import type { Side } from '../symbols';
import { LINE_PITCH, symbolMark, textMark, textWidth, WALL_THICKNESS } from './marks';
import type { Mark } from './marks';
import { centreOf, moved } from './regions';

const GAP = 2;
const WORD_GAP = 1.5;
/** Suffixes wider than this together stand one above another. */
const WIDEST_ROW = 36;

const isLevel = (side: Side) => side === 'e' || side === 'w';

function blockCentre(device: Device, labelSide: LabelSide, width: number, height: number): Point {
  const [side = 'e', push] = [...labelSide] as Side[];
  const box = symbolBox(device, device.at);
  const across = isLevel(side) ? box.width + width : box.height + height;
  const beyondWall = side === device.wall ? WALL_THICKNESS + 1 : 0;
  const beside = moved(centreOf(box), side, across / 2 + GAP + beyondWall);
  return push ? moved(beside, push, (isLevel(push) ? width : height) / 2 + GAP) : beside;
}

/** A device's suffixes, its kana and its note, as one block on the given side of it. */
export function deviceLabelMarks(device: Device, side: LabelSide): Mark[] {
  const suffixes = suffixesOf(device);
  const kana = device.group ? [device.group] : [];
  const nearestLast = side.includes('w') || side === 'n';
  const words = [
    nearestLast ? [kana, suffixes] : [suffixes, kana],
    device.note?.split(' ') ?? [],
  ].flat(2);
  const widths = words.map(textWidth);
  const rowWidth = sum(widths) + WORD_GAP * (words.length - 1);
  const overOrUnder = /^[ns]/.test(side);
  const stacked = rowWidth > WIDEST_ROW || (overOrUnder && device.gang !== undefined);
  const width = stacked ? Math.max(...widths) : rowWidth;
  const height = LINE_PITCH * (stacked ? words.length : 1);
  const [x, y] = blockCentre(device, side, width, height);

  return words.map((word, at) => {
    const part = suffixes.includes(word) ? 'suffix' : undefined;
    if (!stacked) {
      const left = x - width / 2 + sum(widths.slice(0, at)) + WORD_GAP * at;
      return textMark(device.id, word, [left, y], { part, anchor: 'start' });
    }
    const lean = overOrUnder ? 0 : ((width - textWidth(word)) / 2) * (side[0] === 'e' ? -1 : 1);
    return textMark(device.id, word, [x + lean, y - height / 2 + LINE_PITCH * (at + 0.5)], {
      part,
    });
  });
}

export const deviceMarks = (device: Device): Mark[] => [
  symbolMark(device.id, device, device.at),
  ...(device.labelSide ? deviceLabelMarks(device, device.labelSide) : []),
];
