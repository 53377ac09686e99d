import type { Region } from '../../bank';
import type { Blank } from '../../plan';
import { line } from '../svg';
import type { Attributes, Children, Point } from '../svg';
import { arrowhead, drawSymbol, lettering, letteringWidth, symbolBox, towards } from '../symbols';
import type { Sign } from '../symbols';
import { around, boxOf, closed, cornersOf, grown } from './regions';

/** One thing on the sheet. The picture, the search for free space and the checks share these. */
export interface Mark {
  /** A `detail` is a door or a fixture, which other things avoid but may cover. */
  role: 'detail' | 'wall' | 'wire' | 'symbol' | 'text';
  /** The id of the target that it belongs to, or else a name for fault reports. */
  owner: string;
  part?: Blank;
  box: Region;
  /** Of a line: it covers only this path, not its whole box. */
  path?: readonly Point[];
  /** The part of it that a callout points at, where that is not the whole. */
  heart?: Region;
  draw(): Children;
}

const TEXT_SIZE = 10.5;
export const LINE_PITCH = 11;
export const WALL_THICKNESS = 6;
export const THIN = { strokeWidth: 0.6 };

export const symbolMark = (owner: string, sign: Sign, at: Point): Mark => ({
  role: 'symbol',
  owner,
  part: 'symbol',
  box: symbolBox(sign, at),
  heart: sign.kind === 'service_point' ? around(at, 6) : undefined,
  draw: () => drawSymbol(sign, at),
});

export const lineMark = (
  role: Mark['role'],
  owner: string,
  path: readonly Point[],
  style: Attributes = THIN,
): Mark => ({ role, owner, box: boxOf(path), path, draw: () => line(path, style) });

/** The head at the end of a wire, which labels must clear too. */
export const arrowMark = (owner: string, from: Point, tip: Point): Mark => ({
  role: 'wire',
  owner,
  box: around(towards(tip, from, 7), 7),
  draw: () => arrowhead(from, tip),
});

export const textWidth = (text: string) => letteringWidth(text, TEXT_SIZE);

interface TextStyle {
  size?: number;
  anchor?: 'start' | 'middle' | 'end';
  part?: Blank;
}

export function textMark(owner: string, text: string, [x, y]: Point, style: TextStyle = {}): Mark {
  const { size = TEXT_SIZE, anchor = 'middle', part } = style;
  const width = letteringWidth(text, size);
  const shift = { start: width / 2, middle: 0, end: -width / 2 }[anchor];
  return {
    role: 'text',
    owner,
    part,
    box: around([x + shift, y], width, size),
    draw: () => lettering(x, y, text, { size, anchor }),
  };
}

/** Lines of text, centred on `y` as a block. */
export const stackMarks = (owner: string, lines: string[], [x, y]: Point, style?: TextStyle) =>
  lines.map((text, at) =>
    textMark(owner, text, [x, y + (at - (lines.length - 1) / 2) * (LINE_PITCH + 1)], style),
  );

export function titleMark(title: string, at: Point, size: number): Mark {
  const text = textMark(title, title, at, { size });
  const box = grown(text.box, size * 0.4);
  const border = () => line(closed(cornersOf(box)), { strokeWidth: 0.9 });
  return { ...text, box, draw: () => [border(), text.draw()] };
}
