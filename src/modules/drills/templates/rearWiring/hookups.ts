import { isPilot, LITS, SIDES } from '../../../drawing/rear';
import type { Hookup, Jumper, Lead, Mounted, Side, Terminal } from '../../../drawing/rear';
import type { Random } from '../../../random';
import { faultsOf } from './simulate';
import type { Fault } from './simulate';

interface Judged {
  hookup: Hookup;
  faults: Fault[];
}

const WRONG_COUNT = 3;
const MOST_TRIES = 300;

const same = (a: Terminal, b: Terminal) => a.device === b.device && a.side === b.side;

const opposite = <T extends Terminal>(terminal: T): T => ({
  ...terminal,
  side: terminal.side === 'left' ? 'right' : 'left',
});

const jumper = (device: number, side: Side, lowerSide = side): Jumper => ({
  upper: { device, side },
  lower: { device: device + 1, side: lowerSide },
});

/** The live side runs down the left. A pilot lamp stands above its switch. */
export function textbook(devices: readonly Mounted[]): Hookup {
  const own = devices.flatMap((kind, device): Lead[] =>
    kind === 'whenOff'
      ? []
      : [{ device, side: 'right', colour: kind === 'switch' ? 'red' : 'white' }],
  );
  const live = (device: number): Lead => ({ device, side: 'left', colour: 'black' });
  if (devices.includes('whenOn')) {
    return flipped({ leads: [live(1), ...own], jumpers: [jumper(0, 'left', 'right')] }, 0);
  }
  const chain = devices.slice(1).map((_, device) => jumper(device, 'left'));
  const besideSwitch = devices.includes('whenOff') ? [jumper(0, 'right')] : [];
  return { leads: [live(0), ...own], jumpers: [...chain, ...besideSwitch] };
}

/** With the wires of one device's two sides exchanged. */
function flipped({ leads, jumpers }: Hookup, device: number): Hookup {
  const flip = <T extends Terminal>(end: T) => (end.device === device ? opposite(end) : end);
  return {
    leads: leads.map(flip),
    jumpers: jumpers.map(({ upper, lower }) => ({ upper: flip(upper), lower: flip(lower) })),
  };
}

/** One change of the kind that a learner makes. Some are harmless; the simulation tells. */
function altered(hookup: Hookup, count: number, random: Random): Hookup {
  const { leads, jumpers } = hookup;
  const [one, other] = [random.pick(leads), random.pick(leads)];
  const link = random.pick(jumpers);
  const withLeads = (change: (lead: Lead) => Partial<Lead> | false) => ({
    jumpers,
    leads: leads.map(lead => ({ ...lead, ...change(lead) })),
  });
  const withLink = (changed: Jumper) => ({
    leads,
    jumpers: jumpers.map(old => (old === link ? changed : old)),
  });
  const hasNeutral = leads.some(lead => lead.colour === 'white');
  return random.pick([
    () => flipped(hookup, random.int(0, count - 1)),
    () => withLeads(lead => lead === one && { device: random.int(0, count - 1) }),
    () =>
      withLeads(lead =>
        lead === one ? { colour: other.colour } : lead === other && { colour: one.colour },
      ),
    () => withLeads(lead => lead === one && !hasNeutral && { colour: 'white' }),
    () => withLink({ ...link, upper: opposite(link.upper) }),
    () => withLink({ ...link, lower: opposite(link.lower) }),
    () => withLink({ upper: opposite(link.upper), lower: opposite(link.lower) }),
    () => ({
      leads,
      jumpers: [...jumpers, { upper: opposite(link.upper), lower: opposite(link.lower) }],
    }),
  ])();
}

/** Every terminal holds one or two wires, and no two of them come from the same direction. */
function looksFinished(devices: readonly Mounted[], { leads, jumpers }: Hookup): boolean {
  const arrivals = [leads, jumpers.map(link => link.upper), jumpers.map(link => link.lower)];
  return devices.every((_, device) =>
    SIDES.every(side => {
      const counts = arrivals.map(ends => ends.filter(end => same(end, { device, side })).length);
      return Math.max(...counts) === 1 && counts.includes(0);
    }),
  );
}

/** A sound hookup, and three that each go wrong in a different way. */
export function hookupsOf(devices: readonly Mounted[], random: Random) {
  const varied = (hookup: Hookup, changes: number): Hookup =>
    changes ? varied(altered(hookup, devices.length, random), changes - 1) : hookup;
  const sound: Hookup[] = [];
  const wrong = new Map<string, Judged>();

  for (let tries = 0; tries < MOST_TRIES && wrong.size < WRONG_COUNT; tries++) {
    const mistaken = devices.map(device => (isPilot(device) ? random.pick(LITS) : device));
    const hookup = varied(textbook(mistaken), random.int(devices.some(isPilot) ? 0 : 1, 2));
    if (!looksFinished(devices, hookup)) continue;
    const faults = faultsOf(devices, hookup);
    if (faults.length) wrong.set(String(faults[0]), { hookup, faults });
    else sound.push(hookup);
  }
  return { key: random.pick([...sound, textbook(devices)]), wrong: [...wrong.values()] };
}
