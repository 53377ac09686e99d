import fc from 'fast-check';
import { AC_ELEMENTS, acCircuit, afterBreak, sineWave, threePhaseLoad, threePhasePower } from '.';

// The formulas are derived here from waveforms alone: v = Ri, v = L di/dt and i = C dv/dt.
const HERTZ = 50;
const OMEGA = 2 * Math.PI * HERTZ;
const CYCLE = Array.from({ length: 360 }, (_, degree) => degree / 360 / HERTZ);

const mean = wave => CYCLE.reduce((sum, time) => sum + wave(time), 0) / CYCLE.length;
const rms = wave => Math.sqrt(mean(time => wave(time) ** 2));
const power = (volts, amps) => mean(time => volts(time) * amps(time));
const slope = wave => time => (wave(time + 1e-7) - wave(time - 1e-7)) / 2e-7;
const times = (factor, wave) => time => factor * wave(time);
const plus = (one, other) => time => one(time) + other(time);
const minus = (one, other) => plus(one, times(-1, other));
const sine =
  (peak, thirds = 0) =>
  time =>
    peak * Math.sin(OMEGA * time - (thirds * 2 * Math.PI) / 3);
const crest = wave => CYCLE.map(wave).indexOf(Math.max(...CYCLE.map(wave)));
const coilVolts = (reactance, amps) => times(reactance / OMEGA, slope(amps));
const seriesVolts = (r, x, amps) => plus(times(r, amps), coilVolts(x, amps));

const ohms = fc.integer({ min: 1, max: 60 });
const forAnyLoad = check => fc.assert(fc.property(ohms, ohms, check), { seed: 1, numRuns: 15 });

test('a sine wave peaks at √2 times its RMS value and repeats after 1/f', () => {
  const wave = sine(141);
  const found = sineWave({ rms: rms(wave), hertz: HERTZ });
  expect(found('peak')).toBeCloseTo(141);
  expect(OMEGA * found('periodS')).toBeCloseTo(2 * Math.PI);
});

test('a coil has 2πfL ohms and its current lags by 90°', () => {
  const amps = sine(3);
  const volts = times(0.2, slope(amps));
  expect(AC_ELEMENTS.coil.ohms(HERTZ, 0.2)).toBeCloseTo(rms(volts) / rms(amps));
  expect(AC_ELEMENTS.coil.lead).toBe(crest(volts) - crest(amps));
});

test('a capacitor has 1/(2πfC) ohms and its current leads by 90°', () => {
  const volts = sine(100);
  const amps = times(1e-4, slope(volts));
  expect(AC_ELEMENTS.capacitor.ohms(HERTZ, 1e-4)).toBeCloseTo(rms(volts) / rms(amps));
  expect(AC_ELEMENTS.capacitor.lead).toBe(crest(volts) - crest(amps));
});

test('in series, the reactance of a capacitor comes off that of a coil', () => {
  forAnyLoad((resistance, capacitive) => {
    const capacitorVolts = sine(50);
    const amps = times(1 / (OMEGA * capacitive), slope(capacitorVolts));
    const volts = plus(seriesVolts(resistance, 30, amps), capacitorVolts);
    const reactance = Math.abs(30 - capacitive);
    const circuit = acCircuit('series', { volts: rms(volts), resistance, reactance });
    expect(circuit('amps')).toBeCloseTo(rms(amps));
    expect(circuit('watts')).toBeCloseTo(power(volts, amps));
  });
});

test('in parallel, currents add as a right triangle and only the resistor takes power', () => {
  forAnyLoad((resistance, reactance) => {
    const coilAmps = sine(5);
    const volts = coilVolts(reactance, coilAmps);
    const resistorAmps = times(1 / resistance, volts);
    const amps = plus(resistorAmps, coilAmps);
    const circuit = acCircuit('parallel', {
      volts: rms(volts),
      resistorAmps: rms(resistorAmps),
      reactanceAmps: rms(coilAmps),
    });
    expect(circuit('amps')).toBeCloseTo(rms(amps));
    expect(circuit('watts')).toBeCloseTo(power(volts, amps));
    expect(circuit('powerFactor')).toBeCloseTo(power(volts, amps) / rms(volts) / rms(amps));
  });
});

test('a capacitor beside a lagging load lowers the current and leaves the power', () => {
  const loadAmps = sine(10 * Math.SQRT2);
  const volts = seriesVolts(8, 6, loadAmps);
  const amps = plus(loadAmps, times(0.06 / OMEGA, slope(volts)));
  expect(rms(amps)).toBeCloseTo(8);
  expect(power(volts, amps)).toBeCloseTo(power(volts, loadAmps));
});

test.each([
  ['series', { resistance: 8, reactance: 6, resistorVolts: 80, reactanceVolts: 60 }],
  ['parallel', { resistance: 12.5, reactance: 50 / 3, resistorAmps: 8, reactanceAmps: 6 }],
])('whatever three givens of a %s circuit settle, they settle rightly', (connection, own) => {
  const whole = { ...own, volts: 100, amps: 10, impedance: 10, watts: 800, powerFactor: 0.8 };
  const three = fc.subarray(Object.entries(whole), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(three, fc.constantFrom(...Object.keys(whole)), (givens, asked) => {
      const circuit = acCircuit(connection, Object.fromEntries(givens));
      let value;
      try {
        value = circuit(asked);
      } catch {
        fc.pre(false);
      }
      expect(value).toBeCloseTo(whole[asked]);
    }),
    { seed: 1, numRuns: 300, maxSkipsPerRun: 0.3 },
  );
});

test.each(['star', 'delta'])('line values and total power of a %s load', connection => {
  forAnyLoad((resistance, reactance) => {
    const amps = [0, 1, 2].map(phase => sine(7, phase));
    const volts = amps.map(one => seriesVolts(resistance, reactance, one));
    const lineVolts = rms(connection === 'star' ? minus(volts[0], volts[1]) : volts[0]);
    const lineAmps = rms(connection === 'delta' ? minus(amps[0], amps[2]) : amps[0]);
    const total = volts.reduce((sum, one, phase) => sum + power(one, amps[phase]), 0);
    const load = threePhaseLoad(connection, { lineVolts, resistance, reactance });
    expect(load('lineAmps')).toBeCloseTo(lineAmps);
    expect(load('totalWatts')).toBeCloseTo(total);
    const powerFactor = resistance / Math.hypot(resistance, reactance);
    expect(threePhasePower({ lineVolts, lineAmps, powerFactor })('totalWatts')).toBeCloseTo(total);
  });
});

describe('after a break, at 200 V with 10 Ω a phase', () => {
  const broken = (connection, cut) => afterBreak({ connection, cut, lineVolts: 200, ohms: 10 });

  test('a star carries V/2R and takes half of its 4 kW', () => {
    const load = broken('star', 'c');
    expect(load.amps('a')).toBeCloseTo(10);
    expect(load.volts('a', 'o')).toBeCloseTo(100);
    expect(load.volts('c', 'o')).toBe(0);
    expect(load.totalWatts).toBeCloseTo(2000);
  });

  test('a delta carries V/R between the live lines, V/2R elsewhere, and half of its 12 kW', () => {
    const load = broken('delta', 'c');
    expect(['ab', 'bc', 'ac', 'a'].map(name => Math.round(load.amps(name)))).toEqual([
      20, 10, 10, 30,
    ]);
    expect(load.totalWatts).toBeCloseTo(6000);
  });

  test('a delta that loses one arm keeps two thirds of its power', () => {
    const load = broken('delta', 'bc');
    expect(load.amps('a')).toBeCloseTo(34.64);
    expect(load.amps('b')).toBeCloseTo(20);
    expect(load.totalWatts).toBeCloseTo(8000);
  });
});
