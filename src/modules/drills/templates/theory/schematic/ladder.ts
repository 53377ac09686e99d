import type { Children, Point } from '../../../../drawing';
import { acSource, cell, junction, terminal, voltageArrow } from '../../../../drawing/circuit';
import type { Side } from '../../../../drawing/circuit';
import { sum } from '../../../../lists';
import { describe } from './describe';
import { partFor, plainWire } from './element';
import { elementsOf, isGroup, netOf, series } from './net';
import type { Element, Group, Net, Section } from './net';
import type { Panel } from './panel';

interface LadderStyle {
  /** At the left end. Without one, the circuit ends in the terminals a and b. */
  source?: { kind: 'dc' | 'ac'; label: string };
  /** For an explanation, which also shows switches as they stand. */
  colourOf?: (net: Net) => string | undefined;
}

const ROW = 42;
const RUNG_PART = 42;
/** In the widths of one element. */
const LEAD = 0.2;
const SPAN = { drop: 20, reach: 35 };

function sizeOf(net: Net): { units: number; rows: number } {
  if (!isGroup(net)) return { units: net.kind === 'arrow' ? 0.8 : 1, rows: 1 };
  const sizes = net.members.map(sizeOf);
  const [units, rows] = [sizes.map(size => size.units), sizes.map(size => size.rows)];
  return net.kind === 'series'
    ? { units: sum(units), rows: Math.max(...rows) }
    : { units: Math.max(...units) + 2 * LEAD, rows: sum(rows) };
}

/** Shares a stretch among nets by their size. The result gives where each begins. */
function sharing(nets: Net[], by: 'units' | 'rows', start: number, end: number) {
  const sizes = nets.map(net => sizeOf(net)[by]);
  return (at: number) => start + ((end - start) * sum(sizes.slice(0, at))) / sum(sizes);
}

function drawElement(
  element: Element,
  [from, to]: [Point, Point],
  side: Side,
  { colourOf }: LadderStyle,
) {
  const { label, span } = element;
  const colour = colourOf?.(element);
  const [x, y] = [(from[0] + to[0]) / 2, from[1] + SPAN.drop];
  return [
    partFor(element, !!colourOf)(from, to, { label, side, colour }),
    span &&
      voltageArrow([x - SPAN.reach, y], [x + SPAN.reach, y], { label: span, colour, ticks: true }),
  ];
}

function drawParallel(net: Group, left: number, right: number, y: number, style: LadderStyle) {
  const { units, rows } = sizeOf(net);
  const lead = ((right - left) * LEAD) / units;
  const forks = [left + lead, right - lead] as const;
  const top = sharing(net.members, 'rows', y - (rows * ROW) / 2, y + (rows * ROW) / 2);
  const colour = style.colourOf?.(net);
  return [
    net.members.map((member, at) => {
      const level = (top(at) + top(at + 1)) / 2;
      return [
        forks.map(x =>
          level === y ? '' : plainWire([x, y], [x, level], { colour: style.colourOf?.(member) }),
        ),
        drawAlong(member, ...forks, level, style),
      ];
    }),
    plainWire([left, y], [forks[0], y], { colour }),
    plainWire([forks[1], y], [right, y], { colour }),
    forks.map(x => junction([x, y], { colour })),
  ];
}

function drawAlong(net: Net, left: number, right: number, y: number, style: LadderStyle): Children {
  if (!isGroup(net))
    return drawElement(
      net,
      [
        [left, y],
        [right, y],
      ],
      'above',
      style,
    );
  if (net.kind === 'parallel') return drawParallel(net, left, right, y, style);
  const x = sharing(net.members, 'units', left, right);
  return net.members.map((member, at) => drawAlong(member, x(at), x(at + 1), y, style));
}

/** `clear` is the level below which nothing on the upper wire is in the way. */
type Levels = Record<'upper' | 'clear' | 'lower', number>;

function drawRung(
  rung: Net,
  x: number,
  side: Side,
  { upper, clear, lower }: Levels,
  style: LadderStyle,
) {
  if (rung.kind === 'gap')
    return drawElement(
      rung,
      [
        [x, upper],
        [x, lower],
      ],
      side,
      style,
    );
  const elements = elementsOf(rung);
  const y = sharing(elements, 'rows', clear, lower - 6);
  return [
    plainWire([x, upper], [x, clear], { colour: style.colourOf?.(rung) }),
    elements.map((element, at) =>
      drawElement(
        element,
        [
          [x, y(at)],
          [x, y(at + 1)],
        ],
        side,
        style,
      ),
    ),
    plainWire([x, lower - 6], [x, lower], { colour: style.colourOf?.(rung) }),
  ];
}

function levelsOf(sections: Section[]): Levels {
  const reach = ((sizeOf(series(...sections.map(({ along }) => along))).rows - 1) * ROW) / 2;
  const rungParts = Math.max(...sections.map(({ rung }) => (rung ? elementsOf(rung).length : 0)));
  const upper = 36 + reach;
  const clear = upper + reach + 6;
  return {
    upper,
    clear,
    lower: Math.max(upper + 76, clear + 42, clear + 8 + rungParts * RUNG_PART),
  };
}

function betweenTerminals(net: Net, { upper, clear }: Levels, style: LadderStyle) {
  const art = [
    drawAlong(net, 26, 314, upper, style),
    terminal([26, upper], { label: 'a', side: 'left' }),
    terminal([314, upper], { label: 'b', side: 'right' }),
  ];
  return { art, height: clear + 14 };
}

/** Draws and describes a circuit from the sections that also give its netlist. */
export function ladder(sections: Section[], style: LadderStyle = {}): Panel {
  const { source, colourOf } = style;
  const net = netOf(sections);
  const feed = source && `${source.kind === 'dc' ? '直流' : '交流'}電源 ${source.label} `;
  const alt = `${feed ?? '端子 a-b 間'}に，${describe(net)}をつないだ回路。`.replaceAll('\n', ' ');
  const levels = levelsOf(sections);
  if (!source && !sections[0]?.rung) return { alt, ...betweenTerminals(net, levels, style) };

  const { upper, clear, lower } = levels;
  const left = source ? 82 : 30;
  const x = sharing(
    sections.map(({ along }) => along),
    'units',
    left,
    316,
  );
  const drawSection = ({ along, rung }: Section, at: number) => {
    const colour = colourOf?.(netOf(sections.slice(at)));
    const end = x(at + 1);
    const isLast = at === sections.length - 1;
    const side = at > 0 && !isLast ? 'right' : 'left';
    return [
      drawAlong(along, x(at), end, upper, style),
      plainWire([x(at), lower], [end, lower], { colour }),
      rung
        ? drawRung(rung, end, side, levels, style)
        : plainWire([end, upper], [end, lower], { colour }),
      !isLast && [upper, lower].map(y => junction([end, y], { colour })),
    ];
  };
  const marking = { label: source?.label, side: 'left', colour: colourOf?.(net) } as const;
  const leftEnd = source
    ? [
        plainWire([left, upper], [left, clear], marking),
        (source.kind === 'dc' ? cell : acSource)([left, clear], [left, lower], marking),
      ]
    : [
        terminal([left, upper], { label: 'a', side: 'left' }),
        terminal([left, lower], { label: 'b', side: 'left' }),
      ];
  // Far sections go first, so that each junction's dot lies over the wires that leave it.
  return { alt, art: [sections.map(drawSection).reverse(), leftEnd], height: lower + 14 };
}
