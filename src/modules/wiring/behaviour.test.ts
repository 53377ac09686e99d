import fc from 'fast-check';
import { anyCircuit } from './fixtures';
import { conductorTotal, poweredDevices, solve } from '.';

// Nothing here reads a net's role. The conductors are strung between places, and then tried.

const forCircuits = check =>
  fc.assert(fc.property(fc.nat().map(anyCircuit), check), { seed: 7, numRuns: 120 });

const SWITCHES = {
  switch: [[], ['ab']],
  switch3way: [['01'], ['03']],
  switch4way: [
    ['12', '34'],
    ['14', '23'],
  ],
};

/** Each conductor joins its two ends; at a place, a net's ends and terminals are clamped together. */
function hardware({ circuit, nets }) {
  const end = (net, place) => `${nets.indexOf(net)}@${place}`;
  return {
    conductors: nets.flatMap(net => net.runs.map(run => [end(net, run.from), end(net, run.to)])),
    clamps: nets.flatMap(net =>
      net.terminals.map(({ device, pole }) => [
        `${device}.${pole}`,
        end(net, circuit.devices[device]?.at ?? circuit.source),
      ]),
    ),
  };
}

function nodesOf(links) {
  const parents = new Map();
  const node = point => (parents.has(point) ? node(parents.get(point)) : point);
  for (const [a, b] of links) if (node(a) !== node(b)) parents.set(node(a), node(b));
  return node;
}

function positionsOf({ devices }) {
  const switches = [...devices.keys()].filter(at => devices[at].type in SWITCHES);
  return Array.from({ length: 2 ** switches.length }, (_, code) =>
    switches.filter((__, place) => Math.floor(code / 2 ** place) % 2),
  );
}

function tryOut({ devices }, links, flipped) {
  const contacts = devices.flatMap(({ type }, at) =>
    (SWITCHES[type]?.[Number(flipped.includes(at))] ?? []).map(pair =>
      [...pair].map(pole => `${at}.${pole}`),
    ),
  );
  const node = nodesOf([...links, ...contacts]);
  const [neutral, live, earth] = ['N', 'L', 'E'].map(pole => node(`-1.${pole}`));
  const pulledDown = [...devices.keys()]
    .filter(at => devices[at].type === 'load' && node(`${at}.N`) === neutral)
    .map(at => node(`${at}.L`));
  const isLow = point => point !== live && [neutral, ...pulledDown].includes(point);
  const on = devices.map(({ type }, at) => {
    const ends = ['a', 'b'].map(pole => node(`${at}.${pole}`));
    if (type.startsWith('pilot')) return ends.includes(live) && ends.some(isLow);
    return node(`${at}.N`) === neutral && node(`${at}.L`) === live;
  });
  const earthed = devices.every(({ earthWire }, at) => !earthWire || node(`${at}.E`) === earth);
  return { on, safe: earthed && new Set([neutral, live, earth]).size === 3 };
}

/** A single switch is off at rest, a chain of 3-ways on, and every flip changes the load. */
function wanted({ devices }, flipped) {
  const isOn = group => {
    const flips = flipped.filter(at => devices[at].group === group).length;
    const single = devices.some(one => one.group === group && one.type === 'switch');
    return flips % 2 === Number(single);
  };
  return devices.map(({ type, group }) => {
    if (type in SWITCHES) return false;
    return group ? isOn(group) !== (type === 'pilotWhenOff') : true;
  });
}

const works = (circuit, links, positions) =>
  positions.every(flipped => {
    const { on, safe } = tryOut(circuit, links, flipped);
    return safe && on.join() === wanted(circuit, flipped).join();
  });

test('in every switch position, each device is live exactly when it should be and nothing shorts', () => {
  forCircuits(circuit => {
    const { conductors, clamps } = hardware(solve(circuit));
    expect(works(circuit, [...conductors, ...clamps], positionsOf(circuit))).toBe(true);
  });
});

test('no conductor can be removed', () => {
  forCircuits(circuit => {
    const { conductors, clamps } = hardware(solve(circuit));
    const positions = positionsOf(circuit);
    const spare = conductors.filter(cut =>
      works(circuit, [...conductors.filter(one => one !== cut), ...clamps], positions),
    );
    expect(spare).toEqual([]);
  });
});

test('the simulation that lights the drawing agrees', () => {
  forCircuits(circuit => {
    const wiring = solve(circuit);
    for (const flipped of positionsOf(circuit).slice(0, 32)) {
      const lit = wanted(circuit, flipped).flatMap((on, at) => (on ? [at] : []));
      expect(poweredDevices(wiring, flipped)).toEqual(lit);
    }
  });
});

const orders = list =>
  list.length
    ? list.flatMap(head => orders(list.filter(one => one !== head)).map(rest => [head, ...rest]))
    : [[]];

/** Tries every order of every group's switches. A run carries each net that cutting it would part. */
function fewestByTrial({ runs, devices, source }) {
  const cuts = runs.map(cut =>
    nodesOf(runs.filter(run => run !== cut).map(run => [run.from, run.to])),
  );
  const length = some =>
    cuts.filter(side => new Set(some.map(({ at }) => side(at))).size > 1).length;
  const ofType = (pattern, group?) =>
    devices.filter(one => pattern.test(one.type) && (!group || one.group === group));
  const fed = [{ at: source }, ...devices.filter(({ group }) => !group)];
  const fixed =
    length([...fed, ...ofType(/^load|WhenOn/)]) +
    length([fed[0], ...devices.filter(({ earthWire }) => earthWire)]);

  function fewest([group, ...rest], liveEnds) {
    if (!group) return length(liveEnds);
    const chains = orders(ofType(/^switch/, group)).filter(chain =>
      [chain[0], chain.at(-1)].every(({ type }) => type !== 'switch4way'),
    );
    const cost = chain =>
      length([chain.at(-1), ...ofType(/^load|WhenOn/, group)]) +
      chain.slice(1).reduce((total, one, at) => total + 2 * length([chain[at], one]), 0) +
      fewest(rest, [...liveEnds, chain[0]]);
    return Math.min(...chains.map(cost));
  }
  return fixed + fewest([...new Set(devices.flatMap(({ group }) => group ?? []))], fed);
}

test('no other order of the switches needs fewer conductors', () => {
  forCircuits(any => {
    const circuit = { ...any, devices: any.devices.filter(({ type }) => type !== 'pilotWhenOff') };
    expect(conductorTotal(solve(circuit))).toBe(fewestByTrial(circuit));
  });
});
