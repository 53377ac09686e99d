import {
  conductorsIn,
  jointsIn,
  jointWires,
  netName,
  partFor,
  partName,
  runBetween,
} from '../../wiring';
import type { BoxProblem, Net, Problem, Run, RunProblem } from '../../wiring';
import { LETTERING } from '../label';
import { rect } from '../svg';
import type { Children } from '../svg';
import type { Layout } from './layout';
import { LINE } from './legend';
import { lettering, MARKER, rings, word } from './pen';

export const BOX_CORNER = 20;
const SPOT = { fill: '#FFF8DC', stroke: '#B97800', strokeWidth: 2 };
const BAND = { rx: 6, fill: MARKER, stroke: MARKER, strokeWidth: 3 };
const BOLD = { fontFamily: LETTERING.bold };

/** The place that a question asks about, and what is found there. */
interface Asked {
  /** Drawn beneath the wires. */
  spot: Children;
  /** Drawn over them, once the answer is due. */
  results: Children;
  run?: Run;
  heading: string;
  rows: { net: Net; wires?: string; result: string }[];
}

function askedBox({ wiring, outlines, junctions }: Layout, { box, ask }: BoxProblem): Asked {
  const joints = jointsIn(wiring, box);
  const badges = joints.flatMap(joint =>
    junctions
      .filter(({ place, net }) => place === box && net === joint.net)
      .map(({ at }) => ({ at, text: partFor(ask, joint) ?? '' })),
  );
  return {
    spot: outlines
      .filter(({ place }) => place === box)
      .map(({ x, y, width, height }) => rect(x, y, width, height, { rx: BOX_CORNER, ...SPOT })),
    results: [
      rings(
        badges.map(({ at }) => at),
        20,
        MARKER,
      ),
      lettering(
        BOLD,
        badges.map(({ at, text }) => word(at, text)),
      ),
    ],
    heading: '黄色のボックスの接続点',
    rows: joints.map(joint => ({
      net: joint.net,
      wires: jointWires(joint),
      result: partName(ask, joint),
    })),
  };
}

function askedRun({ wiring, crossings }: Layout, problem: RunProblem): Asked {
  const run = runBetween(wiring.circuit, problem.run);
  const nets = conductorsIn(wiring, run);
  const bands = crossings
    .filter(({ runs }) => runs.includes(run))
    .map(({ conductors, upright }) => {
      const along = (axis: 0 | 1) => conductors.map(({ at }) => at[axis]);
      const [x, y] = [Math.min(...along(0)) - 11, Math.min(...along(1)) - (upright ? 10 : 22)];
      const [right, bottom] = [Math.max(...along(0)) + 11, Math.max(...along(1)) + 10];
      const band = rect(x, y, right - x + (upright ? 32 : 0), bottom - y, BAND);
      return { band, count: word([upright ? right + 13 : x + 11, y + 10], `${nets.length}本`) };
    });
  return {
    spot: bands.map(({ band }) => band),
    run,
    results: lettering(
      BOLD,
      bands.map(({ count }) => count),
    ),
    heading: '黄色の帯を通る電線',
    rows: nets.map((net, at) => ({ net, result: `${at + 1} 本目` })),
  };
}

export const askedOf = (layout: Layout, problem: Problem) =>
  'box' in problem ? askedBox(layout, problem) : askedRun(layout, problem);

/** The list of what is found at the asked place. A row waits until its net is `drawn`. */
export function tallyOf({ heading, rows }: Asked, top: number, drawn: Net[], answered: boolean) {
  const lines = rows.map(({ net, wires, result }, at) => {
    const y = top + 14 + (at + 1) * LINE;
    return (
      drawn.includes(net) && [
        word([14, y], netName(net)),
        wires && word([116, y], wires),
        answered && word([wires ? 262 : 116, y], `→ ${result}`),
      ]
    );
  });
  const height = 9 + (rows.length + 1) * LINE;
  return {
    bottom: top + height + 4,
    parts: [
      rect(4, top, 332, height, { rx: 6, fill: SPOT.fill, stroke: 'none' }),
      lettering({ textAnchor: 'start', fontSize: 13 }, word([14, top + 14], heading, BOLD), lines),
    ],
  };
}
