import { solveNetwork } from '../theory';
import {
  clampReading,
  insulationSetupFor,
  leastInsulationMegohms,
  multiplierOhms,
  probeFaultOf,
  shuntOhms,
  threeWireVolts,
} from '.';

test.each([
  [100, 100, 0.1],
  [200, 100, 0.1],
  [300, 150, 0.1],
  [200, 151, 0.2],
  [300, 300, 0.2],
  [301, 150, 0.4],
  [400, 230, 0.4],
])('%d V, %d V to earth, needs %d MΩ', (workingV, toEarthV, megohms) => {
  expect(leastInsulationMegohms({ workingV, toEarthV })).toBe(megohms);
});

test('a clamp reads the sum of the currents through it', () => {
  const [amps, leak] = [[12.003, -5, -7], 0.003];
  for (let chosen = 1; chosen < 8; chosen++) {
    const wires = [...chosen.toString(2).padStart(3, '0')].map(digit => digit === '1');
    const sum = Math.abs(amps.reduce((total, one, at) => total + (wires[at] ? one : 0), 0));
    const reading = clampReading({ wires, earthWire: false });
    expect(sum).toBeCloseTo(reading === 'leakage' ? leak : Math.abs(amps[reading]), 2);
  }
  expect(clampReading({ wires: [true, true], earthWire: true })).toBe('cancelled');
  expect(clampReading({ wires: [false, false], earthWire: true })).toBe('earthReturn');
});

test.each([
  [undefined, { black: 'top', white: 'earth', red: 'bottom' }],
  ['whiteOpen', { black: 'top', red: 'bottom' }],
  ['blackOpen', { white: 'earth', red: 'bottom' }],
  ['redOpen', { black: 'top', white: 'earth' }],
  ['blackSwapped', { black: 'earth', white: 'top', red: 'bottom' }],
  ['redSwapped', { black: 'top', white: 'bottom', red: 'earth' }],
])('three-wire voltages match the solved circuit with fault %s', (fault, feeds) => {
  const { volts } = solveNetwork([
    { from: 'top', to: 'earth', ohms: 0, sourceVolts: 100 },
    { from: 'earth', to: 'bottom', ohms: 0, sourceVolts: 100 },
    ...Object.entries(feeds).map(([from, to]) => ({ from, to, ohms: 0 })),
    { from: 'black', to: 'white', ohms: 70 },
    { from: 'red', to: 'white', ohms: 30 },
  ]);
  const points = ['black', 'white', 'red', 'earth'];
  const faulty = fault && { fault, loadsOhm: [70, 30] };
  for (const [from, to] of points.flatMap(one => points.map(other => [one, other]))) {
    expect(threeWireVolts(from, to, faulty)).toBeCloseTo(Math.abs(volts(from, to)));
  }
});

test('a shunt or a multiplier leaves the meter one part in five', () => {
  const meter = { from: 'a', to: 'b', ohms: 20 };
  const source = { from: 'top', to: 'b', ohms: 0, sourceVolts: 50 };
  const feed = { from: 'top', to: 'a', ohms: 6 };
  const { amps } = solveNetwork([source, feed, meter, { ...meter, ohms: shuntOhms(20, 5) }]);
  expect(amps(feed) / amps(meter)).toBeCloseTo(5);

  const { volts } = solveNetwork([source, { ...feed, ohms: multiplierOhms(20, 5) }, meter]);
  expect(volts('a', 'b')).toBeCloseTo(10);
});

test('between the wires, only one set-up reads the insulation beyond the switch', () => {
  const INSULATION = 50_000;
  const reads = ({ switchOn, loadIn }) =>
    (switchOn ? 0 : Infinity) + 1 / (1 / INSULATION + (loadIn ? 1 / 20 : 0));
  const setups = [true, false].flatMap(switchOn =>
    [true, false].map(loadIn => ({ leads: 'betweenWires', switchOn, loadIn })),
  );
  expect(setups.filter(setup => Math.abs(reads(setup) - INSULATION) < 1)).toEqual([
    insulationSetupFor('betweenWires'),
  ]);
});

test.each([
  ['EPC', 10, undefined],
  ['CPE', 10, undefined],
  ['PEC', 10, 'order'],
  ['ECP', 10, 'order'],
  ['EPC', 1, 'spacing'],
])('electrodes %s at %d m have the fault %s', (order, spacingM, fault) => {
  expect(probeFaultOf({ order: [...order], spacingM })).toBe(fault);
});
