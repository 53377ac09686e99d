import { first, leastBy, unique } from '../lists';
import { conductorTotal, isSwitch, membersOf, netName, poweredDevices } from '../wiring';
import type { Circuit, Role, Terminal, Wiring } from '../wiring';
import { boardOf } from './board';
import type { Board, Post } from './board';
import { netAt, wiringWith } from './fit';
import type { Join } from './fit';
import { whyRefused } from './refusal';
import { stagesOf } from './stages';

/** 自分で描く. Plain JSON that no function changes, so an earlier state serves as an undo. */
export interface Exercise {
  circuit: Circuit;
  /** How many steps have passed their check. */
  stepsDone: number;
  /** The newest is last. */
  joins: Join[];
  flipped: number[];
}

export interface Outcome {
  ok: boolean;
  message: string;
  exercise: Exercise;
}

export const startExercise = (circuit: Circuit): Exercise => ({
  circuit,
  stepsDone: 0,
  joins: [],
  flipped: [],
});

const bare = ({ device, pole }: Terminal): Terminal => ({ device, pole });

/** A wire joins the terminals that it passes on its way, so later joins must respect those too. */
const impliedJoins = ({ posts, linkedWith }: Board): Join[] =>
  posts.flatMap(post => {
    const head = first(linkedWith(post));
    return head === post ? [] : [[bare(head), bare(post)]];
  });

/** Joins two terminals, by id, if some working circuit has that wire as well as those drawn. */
export function joinTerminals(exercise: Exercise, fromId: string, toId: string): Outcome {
  const { circuit, joins, stepsDone } = exercise;
  const refuse = (message: string) => ({ ok: false, message, exercise });
  const before = boardOf(circuit, joins);
  const [from, to] = [fromId, toId].map(id => before.posts.find(post => post.id === id));
  if (!from || !to || from === to) return refuse('別々の端子を 2 つ選ぶ。');

  const both = `${from.name}と${to.name}`;
  const join: Join = [bare(from), bare(to)];
  if (before.linkedWith(from).includes(to)) return refuse(`${both}は，すでにつながっている。`);
  const wiring = wiringWith(circuit, [...joins, join]);
  const net = wiring && netAt(wiring, from);
  if (!net) return refuse(`${both}はつなげない。${whyRefused(before.layout.wiring, join)}`);

  const stage = stagesOf(wiring)[stepsDone];
  const extra = conductorTotal(wiring) - conductorTotal(before.layout.wiring);
  const remarks = [
    `${both}を，${netName(net)}でつないだ。`,
    stage?.role === net.role ? '' : `正しい線だが，いまの手順は${stage?.title}である。`,
    extra
      ? `これでも点滅できるが，スイッチの順を変えれば，電線は延べ ${extra} 本少なくて済む。`
      : '',
  ];
  const implied = impliedJoins(boardOf(circuit, [...joins, join]));
  return {
    ok: true,
    message: remarks.join(''),
    exercise: { ...exercise, joins: [...implied, join] },
  };
}

/** For each part of a net that is still cut off, the shortest join that would bring it in. */
function missingWires({ layout, linkedWith }: Board, role?: Role) {
  return layout.wiring.nets
    .filter(net => net.role === role)
    .flatMap(net => {
      const [main = [], ...parts] = net.terminals
        .map(linkedWith)
        .filter((part, at, all) => all.findIndex(other => other[0] === part[0]) === at);
      return parts.map(part => {
        const pairs = main.flatMap(from => part.map((to): [Post, Post] => [from, to]));
        const [from, to] = first(leastBy(pairs, ([a, b]) => Math.hypot(a.x - b.x, a.y - b.y)));
        return { name: netName(net), from, to };
      });
    })
    .sort((a, b) => a.to.y - b.to.y);
}

function progressOf({ circuit, joins, stepsDone }: Exercise) {
  const board = boardOf(circuit, joins);
  const { wiring } = board.layout;
  const [stage, next] = stagesOf(wiring).slice(stepsDone);
  return { wiring, stage, next, missing: missingWires(board, stage?.role) };
}

/** One switch of each group whose load would otherwise start lit. */
function lightsOut(wiring: Wiring): number[] {
  const members = membersOf(wiring.circuit);
  const powered = poweredDevices(wiring, []);
  const lit = members.filter(({ type, device }) => type === 'load' && powered.includes(device));
  return members
    .filter(isSwitch)
    .filter((one, at, all) => all.findIndex(({ group }) => group === one.group) === at)
    .filter(one => lit.some(({ group }) => group === one.group))
    .map(({ device }) => device);
}

/** Moves on if the step's wires are all drawn; if not, names where each kind is missing. */
export function checkStep(exercise: Exercise): Outcome {
  const { wiring, stage, next, missing } = progressOf(exercise);
  if (missing.length) {
    const lines = unique(missing.map(({ name }) => name)).map(name => {
      const places = missing.filter(wire => wire.name === name).map(({ to }) => to.name);
      return `${name}がつながっていない：${places.join('，')}`;
    });
    return { ok: false, message: lines.join('\n'), exercise };
  }
  const stepsDone = exercise.stepsDone + 1;
  if (stage && next) {
    const message = `${stage.title}はすべて正しい。次は${next.title}。`;
    return { ok: true, message, exercise: { ...exercise, stepsDone } };
  }
  return {
    ok: true,
    message: '複線図が完成した。スイッチを押して，点灯を確かめる。',
    exercise: stage ? { ...exercise, stepsDone, flipped: lightsOut(wiring) } : exercise,
  };
}

/** The next wire of the step, or undefined when it only remains to check it. */
export function hintFor(exercise: Exercise) {
  const [wire] = progressOf(exercise).missing;
  return (
    wire && {
      from: wire.from.id,
      to: wire.to.id,
      message: `${wire.from.name}と${wire.to.name}を，${wire.name}でつなぐ。`,
    }
  );
}

export function flipSwitch(exercise: Exercise, id: string): Exercise {
  const device = Number(id);
  const others = exercise.flipped.filter(one => one !== device);
  return { ...exercise, flipped: exercise.flipped.includes(device) ? others : [...others, device] };
}
