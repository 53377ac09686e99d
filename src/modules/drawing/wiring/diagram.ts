import { sizeNumber } from '../../electrical';
import { unique } from '../../lists';
import type { Circuit, Net, Problem, Run } from '../../wiring';
import { group, lineArt, PAPER, path, rect } from '../svg';
import type { Point, Svg } from '../svg';
import { askedOf, BOX_CORNER, tallyOf } from './asked';
import { deviceBodies, deviceWords } from './devices';
import type { Switching } from './devices';
import type { Layout } from './layout';
import { JOINT, legendOf, RULE, TERMINAL } from './legend';
import { dots, lettering, MARKER, rings, trace, wireStroke, word } from './pen';
import type { Wire } from './rack';

interface DiagramOptions {
  /** The wires to draw: all, unless given. */
  wires?: readonly Wire[];
  /** Those of them to mark as new. */
  stressed?: readonly Wire[];
  /** Marks the asked box or run and lists what is there; `answered` adds the counts. */
  problem?: Problem;
  answered?: boolean;
  switching?: Switching;
}

const PLATE = '#EEF1F4';
const HIGHLIGHT = '#A6F0C6';

const traced = (wires: readonly Wire[]) => wires.map(({ points }) => trace(points)).join('');

function outlinesOf({ outlines }: Layout) {
  const shapes = (boxes: boolean, rx: number) =>
    outlines
      .filter(({ isBox }) => isBox === boxes)
      .map(({ x, y, width, height }) => rect(x, y, width, height, { rx }));
  return [
    group({ fill: PLATE, stroke: 'none' }, shapes(false, 6)),
    group({ stroke: RULE, strokeWidth: 2 }, shapes(true, BOX_CORNER)),
  ];
}

/** Each net clears a margin for itself, so that a crossing never looks like a joint. */
function strokesOf(nets: Net[], wires: readonly Wire[], stressed: readonly Wire[]) {
  return nets.map((net, at) => {
    const own = (some: readonly Wire[]) => traced(some.filter(wire => wire.net === net));
    return [
      at > 0 && path(own(wires), { stroke: PAPER, strokeWidth: 6.5 }),
      own(stressed) && path(own(stressed), { stroke: HIGHLIGHT, strokeWidth: 10 }),
      wireStroke(net.role, own(wires)),
    ];
  });
}

const passes = ({ points }: Wire, [x, y]: Point) =>
  points.some(([toX, toY], at) => {
    const [fromX, fromY] = points[at - 1] ?? [toX, toY];
    return (x - fromX) * (x - toX) <= 0 && (y - fromY) * (y - toY) <= 0;
  });

/** The group's letter on each return and traveller: in an upright wire, or above a level one. */
const tagsOf = ({ crossings }: Layout, wires: readonly Wire[], asked?: Run) =>
  crossings.slice(1).flatMap(({ runs, conductors, upright }) => {
    const isAsked = runs.some(run => run === asked);
    // Beside a box, the count of the asked run takes the room of its letters.
    return (isAsked && !upright ? [] : conductors).flatMap(({ net, at: [x, y] }) => {
      const isDrawn = wires.some(wire => wire.net === net && passes(wire, [x, y]));
      const at: Point = [x, upright ? y : y - 9];
      const ground = upright && (isAsked ? MARKER : PAPER);
      return net.letter && isDrawn ? [{ at, ground, letter: net.letter }] : [];
    });
  });

/** Where sizes are mixed, each run that is not 1.6 mm says so. */
function sizeWords({ crossings, wiring }: Layout): Svg[] {
  if (unique(wiring.circuit.runs.map(({ size }) => size)).length < 2) return [];
  return crossings.flatMap(({ runs, conductors, upright }) => {
    const size = runs.find(run => run.size !== '1.6mm')?.size;
    const xs = conductors.map(({ at }) => at[0]);
    const y = Math.max(...conductors.map(({ at }) => at[1]));
    const at: Point = upright ? [Math.min(...xs) - 24, y] : [Math.min(...xs), y + 11];
    return size ? [word(at, sizeNumber(size))] : [];
  });
}

export const supplyName = ({ supply, volts = 100 }: Circuit) =>
  supply === '3p3w' ? '3φ3W 200V' : `1φ2W ${volts}V`;

function supplyWords({ supply, wiring }: Layout): Svg[] {
  const x = Math.min(...supply.map(({ at }) => at[0])) - 56;
  return [
    word([x, 13], '電源'),
    word([x, 28], supplyName(wiring.circuit)),
    ...supply.map(({ at, pole }) => word([at[0], at[1] - 15], pole)),
  ];
}

/** The 複線図, with its legend. Its size depends on the layout and the problem alone. */
export function wiringDiagram(layout: Layout, options: DiagramOptions = {}): Svg {
  const { wires = layout.wires, stressed = [], problem, answered = true } = options;
  const { switching = { flipped: [], powered: [] } } = options;
  const nets = layout.wiring.nets.filter(net => wires.some(wire => wire.net === net));
  const meeting = (inBox: boolean, least: number) =>
    layout.junctions
      .filter(({ isBox }) => isBox === inBox)
      .filter(({ id }) => wires.filter(({ ends }) => ends.includes(id)).length >= least)
      .map(({ at }) => at);
  const terminals = [...layout.supply, ...layout.devices.flatMap(device => device.terminals)];
  const asked = problem && askedOf(layout, problem);
  const tags = tagsOf(layout, wires, asked?.run);
  const gapsOn = (colour: string) => tags.filter(tag => tag.ground === colour).map(({ at }) => at);

  const legend = legendOf(layout, layout.height);
  const tally = asked && tallyOf(asked, legend.bottom, nets, answered);
  return lineArt(
    layout.width,
    (tally ?? legend).bottom,
    outlinesOf(layout),
    asked?.spot,
    strokesOf(nets, wires, stressed),
    [PAPER, MARKER].map(colour => dots(gapsOn(colour), 15, colour)),
    deviceBodies(layout.devices, switching),
    dots(meeting(true, 1), JOINT),
    rings([...terminals.map(({ at }) => at), ...meeting(false, 3)], TERMINAL),
    lettering(
      {},
      supplyWords(layout),
      layout.devices.map(deviceWords),
      tags.map(({ at, letter }) => word(at, letter)),
      sizeWords(layout),
    ),
    answered && asked?.results,
    legend.parts,
    tally?.parts,
  );
}
