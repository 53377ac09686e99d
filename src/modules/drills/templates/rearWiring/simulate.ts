import { isPilot, SIDES } from '../../../drawing/rear';
import type { Colour, ColouredHookup, Hookup, Lit, Mounted, Terminal } from '../../../drawing/rear';
import { combinations } from '../../../lists';

export type Fault =
  | 'deadShort'
  | 'switchedShort'
  | 'neutralSwitched'
  | 'loadDead'
  | 'loadStuck'
  | 'loadsEntangled'
  | 'outletReversed'
  | 'outletSwitched'
  | 'outletInSeries'
  | 'outletDead'
  | `pilot-${Lit | 'never'}`;

const nodeOf = ({ device, side }: Terminal) => device * 2 + (side === 'left' ? 0 : 1);

/** The colours of the leads that a terminal reaches through jumpers and the `closed` switches. */
function coloursAt(terminal: Terminal, { leads, jumpers }: Hookup, closed: number[]): Colour[] {
  const links = [
    ...jumpers.map(({ upper, lower }) => [nodeOf(upper), nodeOf(lower)]),
    ...closed.map(device => [device * 2, device * 2 + 1]),
  ];
  const reached = new Set([nodeOf(terminal)]);
  for (const node of reached) {
    links
      .filter(link => link.includes(node))
      .forEach(link => link.forEach(end => reached.add(end)));
  }
  return leads.filter(lead => reached.has(nodeOf(lead))).map(lead => lead.colour);
}

/** The supply holds a point at its own potential; a red lead alone earths it through its load. */
const strongest = (colours: Colour[]) =>
  (['black', 'white', 'red'] as const).find(colour => colours.includes(colour));

/** Each jumper takes the colour of the lead that it extends, as an electrician would cut it. */
export const coloured = (hookup: Hookup): ColouredHookup => ({
  leads: hookup.leads,
  jumpers: hookup.jumpers.map(jumper => ({
    ...jumper,
    colour: strongest(coloursAt(jumper.upper, hookup, [])) ?? 'black',
  })),
});

interface Bench {
  hookup: Hookup;
  switches: number[];
  /** Every set of closed switches, from none to all. */
  states: number[][];
}

function loadFaults({ hookup, switches, states }: Bench): Fault[] {
  const loads = hookup.leads
    .filter(lead => lead.colour === 'red')
    .map(lead => states.map(closed => coloursAt(lead, hookup, closed).includes('black')));
  if (loads.filter(on => on.includes(true)).length < switches.length) return ['loadDead'];
  if (loads.some(on => !on.includes(false))) return ['loadStuck'];
  const worksOneLoad = (device: number) =>
    loads.some(on => states.every((closed, at) => on[at] === closed.includes(device)));
  return switches.every(worksOneLoad) ? [] : ['loadsEntangled'];
}

/** What stands on a device's left and right terminals in each state, as `black/white`. */
const across = (device: number, { hookup, states }: Bench) =>
  states.map(closed =>
    SIDES.map(side => strongest(coloursAt({ device, side }, hookup, closed))).join('/'),
  );

function outletFaults(pairs: string[]): Fault[] {
  if (pairs.every(pair => pair === 'black/white')) return [];
  if (pairs.includes('white/black')) return ['outletReversed'];
  if (pairs.includes('black/white')) return ['outletSwitched'];
  const inSeries = pairs.includes('black/red') || pairs.includes('red/black');
  return [inSeries ? 'outletInSeries' : 'outletDead'];
}

/** A pilot lamp draws so little that it lights through a load, which stays off. */
const LIGHTS_A_PILOT = ['black/white', 'white/black', 'black/red', 'red/black'];

function pilotFaults(pairs: string[], wanted: Lit): Fault[] {
  const [whileOff, whileOn] = pairs.map(pair => LIGHTS_A_PILOT.includes(pair));
  const ifLitOn = whileOff ? 'always' : 'whenOn';
  const ifDarkOn = whileOff ? 'whenOff' : 'never';
  const lit = whileOn ? ifLitOn : ifDarkOn;
  return lit === wanted ? [] : [`pilot-${lit}`];
}

/** What goes wrong as the switches are worked. A short circuit hides everything else. */
export function faultsOf(devices: readonly Mounted[], hookup: Hookup): Fault[] {
  const switches = devices.flatMap((device, at) => (device === 'switch' ? at : []));
  const states = combinations(switches.map(at => [[], [at]])).map(state => state.flat());
  const bench = { hookup, switches, states };
  const live = hookup.leads.find(lead => lead.colour === 'black');
  if (!live) return ['neutralSwitched'];

  const shorts = states.map(closed => coloursAt(live, hookup, closed).includes('white'));
  if (shorts.includes(true)) return [shorts.includes(false) ? 'switchedShort' : 'deadShort'];
  const deviceFaults = devices.flatMap((device, at) => {
    if (device === 'receptacle') return outletFaults(across(at, bench));
    return isPilot(device) ? pilotFaults(across(at, bench), device) : [];
  });
  return [...loadFaults(bench), ...deviceFaults];
}
