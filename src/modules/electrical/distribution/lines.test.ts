import fc from 'fast-check';
import {
  neutralCurrent,
  openNeutral,
  sectionedLine,
  threePhaseDrop,
  threePhaseLoss,
  threeWireDrops,
  threeWireLoss,
  twoWireDrop,
  twoWireLoss,
  wireOhmOver,
} from './lines';

const wireOhm = fc.integer({ min: 1, max: 50 }).map(hundredths => hundredths / 100);
const loadOhm = fc.integer({ min: 2, max: 200 });
const holds = property => fc.assert(property, { seed: 1, numRuns: 50 });

describe('a two-wire line', () => {
  it('drops voltage in the wire out and the wire back', () => {
    expect(twoWireDrop(wireOhmOver(25, 4), 15)).toBeCloseTo(3);
  });

  it('carries in each section all the loads beyond it', () => {
    const { flows, drop, loss } = sectionedLine([
      { wireOhm: 0.05, loadA: 15 },
      { wireOhm: 0.1, loadA: 10 },
      { wireOhm: 0.2, loadA: 5 },
    ]);
    expect(flows.map(flow => flow.amps)).toEqual([30, 15, 5]);
    expect(drop).toBeCloseTo(3 + 3 + 2);
    expect(loss).toBeCloseTo(90 + 45 + 10);
  });
});

describe('a single-phase three-wire line', () => {
  /** Millman's theorem for the node between the loads, with the outers at +100 V and −100 V. */
  function byKirchhoff(r, first, second, neutral = r) {
    const [upper, lower] = [1 / (r + first), 1 / (r + second)];
    const middle = (100 * upper - 100 * lower) / (upper + lower + 1 / neutral);
    const amps = [(100 - middle) * upper, (100 + middle) * lower];
    return { middle, amps, volts: [amps[0] * first, amps[1] * second] };
  }

  it("gives the load voltages and neutral current that Kirchhoff's laws give", () => {
    holds(
      fc.property(wireOhm, loadOhm, loadOhm, (r, first, second) => {
        const { middle, amps, volts } = byKirchhoff(r, first, second);
        threeWireDrops(r, amps).forEach((drop, at) => expect(100 - drop).toBeCloseTo(volts[at], 6));
        expect(neutralCurrent(amps)).toBeCloseTo(Math.abs(middle) / r, 6);
      }),
    );
  });

  it('loses what the supply gives and the loads do not take', () => {
    holds(
      fc.property(wireOhm, loadOhm, loadOhm, (r, first, second) => {
        const { amps, volts } = byKirchhoff(r, first, second);
        const unspent = (100 - volts[0]) * amps[0] + (100 - volts[1]) * amps[1];
        expect(threeWireLoss(r, amps)).toBeCloseTo(unspent, 6);
      }),
    );
  });

  it('loses a quarter of what two wires lose, when balanced', () => {
    expect(threeWireLoss(0.3, [12, 12]) / twoWireLoss(0.3, 24)).toBeCloseTo(1 / 4);
  });

  it('behaves with an open neutral as with a neutral of endless resistance', () => {
    holds(
      fc.property(loadOhm, loadOhm, (first, second) => {
        const { volts } = byKirchhoff(0, first, second, Infinity);
        const found = openNeutral(200, [first, second]).volts;
        found.forEach((value, at) => expect(value).toBeCloseTo(volts[at], 6));
      }),
    );
  });
});

describe('a three-phase line', () => {
  const STEPS = 360;
  const mean = wave =>
    Array.from({ length: STEPS }, (_, step) => wave((2 * Math.PI * step) / STEPS)).reduce(
      (total, value) => total + value / STEPS,
      0,
    );
  const rms = wave => Math.sqrt(mean(angle => wave(angle) ** 2));
  const phase = (index, angle) => 163 * Math.sin(angle - (index * 2 * Math.PI) / 3);

  it('drops and loses what its sampled waveforms do', () => {
    holds(
      fc.property(wireOhm, loadOhm, (r, load) => {
        const current = (index, angle) => phase(index, angle) / (r + load);
        const lineA = rms(angle => current(0, angle));
        const sent = rms(angle => phase(0, angle) - phase(1, angle));
        const received = rms(angle => load * (current(0, angle) - current(1, angle)));
        const heat = mean(angle => [0, 1, 2].reduce((w, at) => w + r * current(at, angle) ** 2, 0));
        expect(threePhaseDrop(r, lineA)).toBeCloseTo(sent - received, 6);
        expect(threePhaseLoss(r, lineA)).toBeCloseTo(heat, 6);
      }),
    );
  });
});
