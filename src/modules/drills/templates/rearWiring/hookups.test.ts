import { createRandom } from '../../../random';
import { SETS, VARIANTS } from './draft';
import { hookupsOf } from './hookups';
import { coloured, faultsOf } from './simulate';

const terminal = code => ({ device: Number(code[0]), side: code[1] === 'L' ? 'left' : 'right' });

/** `black:0L` is a lead into the top device's left side, and `0L-1L` a jumper. */
function wired(text) {
  const parts = mark =>
    text
      .split(' ')
      .map(one => one.split(mark))
      .filter(one => one.length > 1);
  return {
    leads: parts(':').map(([colour, at]) => ({ colour, ...terminal(at) })),
    jumpers: parts('-').map(([upper, lower]) => ({
      upper: terminal(upper),
      lower: terminal(lower),
    })),
  };
}

test.each([
  ['switch-receptacle', 'black:0L red:0R white:1R 0L-1L', []],
  ['switch-receptacle', 'black:1L red:0L white:1R 0R-1L', []],
  ['switch-receptacle', 'black:0L red:0R white:1L 0L-1R', ['outletReversed']],
  ['switch-receptacle', 'black:0L red:0R white:1R 0R-1L', ['outletSwitched']],
  ['switch-receptacle', 'black:0L white:0R red:1R 0L-1L', ['switchedShort']],
  ['switch-receptacle', 'black:0L white:1L red:0R 0L-1L 0R-1R', ['deadShort']],
  ['switch-receptacle', 'black:1L red:0L white:1R 0R-1R', ['loadDead']],
  ['switch-receptacle', 'black:1L white:0L red:1R 0R-1R', ['loadDead', 'outletSwitched']],
  ['two-switches', 'black:0L red:0R red:1R 0L-1L', []],
  ['two-switches', 'black:0L red:0R red:1R 0R-1L', ['loadsEntangled']],
  ['two-switches', 'black:0L red:0R red:1R 0L-1L 0R-1R', ['loadsEntangled']],
  ['two-switches', 'white:0L red:0R red:1R 0L-1L', ['neutralSwitched']],
  ['pilot-always', 'black:1L red:1R white:0L 0R-1R', ['pilot-whenOn']],
  ['pilot-when-on', 'black:0L red:1R 0L-1L 0R-1R', ['pilot-whenOff']],
  ['pilot-when-off', 'black:0L red:1R white:0R 0L-1L', ['pilot-always']],
  ['pilot-when-off', 'black:0L red:1L 0L-1L 0R-1R', ['loadStuck', 'pilot-never']],
])('%s wired %s has the faults %j', (set, wires, faults) => {
  expect(faultsOf(SETS[set], wired(wires))).toEqual(faults);
});

test('a jumper is the colour of the lead that it extends', () => {
  const { jumpers } = coloured(wired('black:0L red:1R 0L-1L 0R-1R'));
  expect(jumpers.map(jumper => jumper.colour)).toEqual(['black', 'red']);
});

const BETWEEN = {
  switch: ['black red', 'red black'],
  receptacle: ['black white'],
  always: ['black white', 'white black'],
  whenOn: ['red white', 'white red'],
  whenOff: ['black red', 'red black'],
};

/** The textbook rule, with no switch worked: each device stands between its own two colours. */
function followsTheRule(devices, { leads, jumpers }) {
  const id = ({ device, side }) => `${device}${side}`;
  const coloursOn = start => {
    const net = new Set([id(start)]);
    for (const { upper, lower } of jumpers.flatMap(() => jumpers)) {
      if (net.has(id(upper)) || net.has(id(lower))) net.add(id(upper)).add(id(lower));
    }
    return leads.filter(lead => net.has(id(lead))).map(lead => lead.colour);
  };
  return devices.every((kind, device) =>
    BETWEEN[kind].includes(['left', 'right'].map(side => coloursOn({ device, side })).join(' ')),
  );
}

test.each(Object.keys(SETS))('every variant of %s has one sound hookup and three unsound', set => {
  for (let variant = 1; variant <= VARIANTS; variant++) {
    const { key, wrong } = hookupsOf(SETS[set], createRandom(variant));
    const shown = [key, ...wrong.map(({ hookup }) => hookup)];
    expect(shown.map(hookup => followsTheRule(SETS[set], hookup))).toEqual([
      true,
      false,
      false,
      false,
    ]);
    expect(faultsOf(SETS[set], key)).toEqual([]);
  }
});
