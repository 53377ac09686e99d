import * as v from 'valibot';
import type { Random } from '../../../../random';
import { positive } from '../../shared/givens';
import { elementsOf, netOf, parallel, part, resistorOf, series } from '../schematic/net';
import type { Element, Net, Section } from '../schematic/net';

/** Lays out resistors and switches by number. Resistors 0 and 1, and 2 and 3, are rolled as pairs. */
type Shape = (r: (at: number) => Net, s: (at: number) => Net) => Section[];

const SHAPES = {
  'one-then-pair': r => [{ along: series(r(2), parallel(r(0), r(1))) }],
  'two-rungs': r => [
    { along: r(2), rung: r(0) },
    { along: part('wire'), rung: r(1) },
  ],
  'two-pairs': r => [{ along: series(parallel(r(0), r(1)), parallel(r(2), r(3))) }],
  'chain-beside-one': r => [{ along: parallel(series(r(0), r(1)), r(2)) }],
  nested: r => [{ along: parallel(series(r(2), parallel(r(0), r(1))), r(3)) }],
  ladder: r => [
    { along: r(3), rung: r(2) },
    { along: r(0), rung: r(1) },
  ],
  'pair-then-triple': r => [{ along: series(parallel(r(0), r(1)), parallel(r(2), r(2), r(2))) }],
  'pairs-beside-one': r => [
    { along: parallel(series(parallel(r(0), r(1)), parallel(r(2), r(3))), r(4)) },
  ],
  shorted: r => [{ along: series(parallel(r(0), r(1)), r(2), parallel(r(3), part('wire'))) }],
  'switched-ladder': (r, s) => [
    { along: series(parallel(s(0), r(3)), r(2)), rung: r(0) },
    { along: s(1), rung: r(1) },
  ],
  bypass: (r, s) => [
    { along: series(parallel(s(0), r(0)), r(1)), rung: r(2) },
    { along: r(3), rung: part('gap') },
  ],
  'added-branch': (r, s) => [
    { along: parallel(series(s(0), r(0)), r(1)), rung: r(2) },
    { along: r(3), rung: part('gap') },
  ],
  'added-rung': (r, s) => [
    { along: r(2), rung: r(0) },
    { along: part('wire'), rung: series(s(0), r(1)) },
    { along: r(3), rung: part('gap') },
  ],
  'bypass-and-rung': (r, s) => [
    { along: series(parallel(s(0), r(3)), r(2)), rung: r(0) },
    { along: part('wire'), rung: series(s(1), r(1)) },
    { along: r(4), rung: part('gap') },
  ],
} satisfies Record<string, Shape>;

type ShapeName = keyof typeof SHAPES;

export const PLAIN_SHAPES = [
  'one-then-pair',
  'two-rungs',
  'two-pairs',
  'chain-beside-one',
  'nested',
  'ladder',
] as const;

interface Wiring<Name = ShapeName> {
  shape: Name;
  ohms: number[];
  closed: boolean[];
}

export const wiringEntries = <Name extends ShapeName>(shapes: readonly Name[]) => ({
  shape: v.picklist(shapes),
  ohms: v.array(positive),
  closed: v.optional(v.array(v.boolean()), []),
});

/** `dress` may add to a resistor, such as the arrow of its current. */
export function build(
  { shape, ohms, closed }: Wiring,
  dress: (resistor: Element) => Net = resistor => resistor,
) {
  const given = <T>(values: T[], at: number) => {
    const value = values[at];
    if (value === undefined) throw new Error(`${shape} needs more resistors or switches`);
    return value;
  };
  const sections: Section[] = SHAPES[shape](
    at => dress(resistorOf(given(ohms, at))),
    at => ({ ...part('switch', `S_{${at + 1}}`), ohms: given(closed, at) ? 0 : Infinity }),
  );
  const net = netOf(sections);
  const switches = elementsOf(net).filter(({ kind }) => kind === 'switch');
  if (switches.length === 1 && switches[0]) switches[0].label = 'S';
  return { sections, net, switches };
}

/** スイッチ S を閉じたとき，or nothing where there is no switch. */
export function switching(switches: Element[]): string {
  const acts = switches.map(({ label, ohms }, at) => {
    const [midway, last] = ohms ? ['開き，', '開いたとき，'] : ['閉じ，', '閉じたとき，'];
    return `スイッチ ${label} を${at < switches.length - 1 ? midway : last}`;
  });
  return acts.join('');
}

/** The circuit as it would be with each switch in turn the other way. */
export const withOneSwitchMistaken = (wiring: Wiring) =>
  build(wiring).switches.map(({ label, ohms }, at) => ({
    net: build({ ...wiring, closed: wiring.closed.map((one, other) => one !== (other === at)) })
      .net,
    reason: `${label} が${ohms ? '閉じて' : '開いて'}いるときの値である。`,
  }));

/** Each makes a whole number of ohms in parallel. */
const PAIRS = {
  small: [
    [2, 2],
    [4, 4],
    [6, 6],
    [8, 8],
    [3, 6],
    [4, 12],
    [6, 12],
    [12, 12],
    [10, 15],
    [5, 20],
  ],
  large: [
    [20, 20],
    [10, 40],
    [20, 30],
    [15, 30],
    [40, 40],
    [30, 60],
    [20, 60],
    [40, 60],
    [60, 60],
  ],
};

export const rollOhms = (random: Random) =>
  random.sample(random.pick(Object.values(PAIRS)), 3).flatMap(pair => random.shuffle(pair));

export const rollWiring = <Name>(random: Random, shape: Name): Wiring<Name> => ({
  shape,
  ohms: rollOhms(random),
  closed: [random.chance(0.75), random.chance(0.5)],
});

/** A supply that drives a whole number of amperes, or one that ends in a half. NaN if none does. */
export function rollVolts(random: Random, ohms: number): number {
  const fitting = [12, 18, 20, 24, 30, 36, 40, 48, 50, 60, 80, 90, 100, 120, 150, 200].filter(
    volts => [1.5, 2, 2.5, 3, 4, 5, 6, 8, 10].some(amps => Math.abs(amps * ohms - volts) < 1e-9),
  );
  return fitting.length ? random.pick(fitting) : NaN;
}
