import type { Figure, Table } from '../../../../course';
import { join, label, labelWidth, lineArt, rect, STRESS } from '../../../../drawing';
import type { Svg } from '../../../../drawing';
import { sum } from '../../../../lists';
import { plainText } from '../../../../text';

const FIGURE_WIDTH = 340;

/** Part of a figure, drawn from the top left, with the words that describe it. */
export interface Sketch {
  body: Svg;
  height: number;
  alt: string;
}

interface Grid extends Table {
  /** Picks the cells to stress. The head is row −1. */
  stressed?: (row: number, column: number) => boolean;
}

const MARGIN = 6;
const ROW_HEIGHT = 25;
const TEXT_SIZE = 13;
const HEAD_FILL = '#EEEEEE';
const STRESS_FILL = '#FDEFED';

function cells({ head, rows, stressed }: Grid, top: number): Svg {
  const lines = [head, ...rows];
  const needs = head.map(
    (_, column) => 8 + Math.max(...lines.map(line => labelWidth(line[column] ?? '', TEXT_SIZE))),
  );
  const needsBefore = (column: number) => sum(needs.slice(0, column));
  const edge = (column: number) =>
    MARGIN + ((FIGURE_WIDTH - 2 * MARGIN) * needsBefore(column)) / needsBefore(head.length);
  const cell = (text: string, line: number, column: number) => {
    const [x, y] = [edge(column), top + line * ROW_HEIGHT];
    const width = edge(column + 1) - x;
    const bold = stressed?.(line - 1, column);
    const plainFill = line === 0 ? HEAD_FILL : undefined;
    return [
      rect(x, y, width, ROW_HEIGHT, { strokeWidth: 1, fill: bold ? STRESS_FILL : plainFill }),
      label(x + width / 2, y + ROW_HEIGHT / 2, text, {
        size: TEXT_SIZE,
        bold,
        fill: bold ? STRESS : undefined,
      }),
    ];
  };
  return join(lines.map((texts, line) => texts.map((text, column) => cell(text, line, column))));
}

/** A table, alone or under another sketch. */
export function gridSketch(grid: Grid, above: Sketch = { body: '', height: 0, alt: '' }): Sketch {
  const lines = [grid.head, ...grid.rows];
  return {
    body: join(above.body, cells(grid, above.height + MARGIN)),
    height: above.height + lines.length * ROW_HEIGHT + 2 * MARGIN,
    alt: `${above.alt}表。${lines.map(line => `${line.join('，')}。`).join('')}`,
  };
}

export const framed = ({ body, height, alt }: Sketch): Figure => ({
  image: lineArt(FIGURE_WIDTH, height, body),
  alt: plainText(alt),
});
