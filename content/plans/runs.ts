import * as v from 'valibot';
import type { Point } from '../../src/modules/drawing';
import { distance } from '../../src/modules/drawing/geometry';
import { first, leastBy, neighbours } from '../../src/modules/lists';
import { CONDUIT_TYPES, USUAL_WIRE, WIRE_TYPES } from '../../src/modules/plan';
import type { Board, Device, Run } from '../../src/modules/plan';
import { WIRE_SIZES } from '../../src/modules/wiring';

interface Options extends Partial<Pick<Run, 'laid' | 'omit' | 'trough' | 'labelAt' | 'letterAt'>> {
  /** Steps from the supply end: x340 and y120 go level and upright, a bare x or y goes into line
   * with the far end, and 340,120 goes straight there. */
  via?: string;
  /** As a label would print it: VVF2.0, IV14×3(E31), CV5.5-3C(FEP30), IV(PF16). */
  spec?: string;
}

/** A run whose ends may name gangs, and whose steps are still words. */
export interface RunSource extends Options, Pick<Run, 'from' | 'to' | 'circuit' | 'arrowTo'> {}

export const run = (from: string, to: string, options: string | Options = {}): RunSource => ({
  from,
  to,
  ...(typeof options === 'string' ? { via: options } : options),
});

/** Straight runs from each device to the next. */
export const chain = (...ids: string[]) => neighbours(ids).map(ends => run(...ends));

/** A circuit's first run, drawn from the board. */
export const fromBoard = (letter: string, to: string, options?: string | Options): RunSource => ({
  ...run(letter, to, options),
  circuit: letter,
});

/** A circuit's first run, drawn as an arrow to its letter. */
export const home = (letter: string, arrowTo: Point, to: string, options?: string | Options) => ({
  ...fromBoard(letter, to, options),
  arrowTo,
});

const keyOf = <T extends object>(table: T, key: string) =>
  v.parse(v.picklist(Object.keys(table)), key) as keyof T;

function conduitOf(text: string): Run['conduit'] {
  const [, code, digits] = /^(F2|MM\d|[A-Z]*) ?(\d*)$/.exec(text) ?? [text, text];
  const size = digits ? Number(digits) : undefined;
  return { type: keyOf(CONDUIT_TYPES, code || (Number(digits) % 2 ? 'thin' : 'thick')), size };
}

function materialsOf(spec: string): Pick<Run, 'wire' | 'size' | 'cores' | 'conduit'> {
  const match = /^([A-Z-]*[A-Z])?([\d.]+)?(?:[-×](\d)C?)?(?:\((.+)\))?$/.exec(spec);
  const [, wire, digits, cores, conduit] = match ?? [];
  const size = WIRE_SIZES.find(one => one.startsWith(`${digits}mm`));
  if (!match || (digits && !size)) throw new Error(`${spec} is not a wire and conduit`);
  return {
    ...(wire ? { wire: keyOf(WIRE_TYPES, wire), size } : USUAL_WIRE),
    cores: cores ? Number(cores) : undefined,
    conduit: conduit ? conduitOf(conduit) : undefined,
  };
}

function waypoints(via: string, start: Point, end: Point): Point[] {
  let [x, y] = start;
  return (via.match(/\S+/g) ?? []).map(step => {
    if (step.startsWith('x')) x = Number(step.slice(1) || end[0]);
    else if (step.startsWith('y')) y = Number(step.slice(1) || end[1]);
    else [x = NaN, y = NaN] = step.split(',').map(Number);
    if (Number.isNaN(x + y)) throw new Error(`${step} is not a step of a run`);
    return [x, y];
  });
}

/** Of a gang, a run meets the device nearest to where it comes from. */
export function resolveRun(source: RunSource, devices: Device[], boards: Board[]): Run {
  const { via = '', spec = '', circuit, arrowTo, ...rest } = source;
  const named = (name: string) => {
    const found = devices.filter(({ id, gang }) => id === name || gang === name);
    if (!found.length) throw new Error(`There is no device called ${name}`);
    return found;
  };
  const nearest = (name: string, to: Point) =>
    first(leastBy(named(name), ({ at }) => distance(at, to)));
  const board = boards.find(({ branches }) =>
    branches.some(({ letter, control }) => circuit && [letter, control].includes(circuit)),
  );
  if (circuit && !board) throw new Error(`No board has a circuit ${circuit}`);

  const roughEnd = first(named(source.to)).at;
  const from = nearest(board?.id ?? source.from, roughEnd);
  const start = arrowTo ?? from.at;
  const fixedSteps = via.replace(/\b[xy]\b/g, '');
  const to = nearest(source.to, waypoints(fixedSteps, start, roughEnd).at(-1) ?? start);
  return {
    laid: 'ceiling',
    ...rest,
    ...materialsOf(spec),
    id: `${source.from}>${source.to}`,
    from: from.id,
    to: to.id,
    via: waypoints(via, start, to.at),
    circuit,
    arrowTo,
  };
}
