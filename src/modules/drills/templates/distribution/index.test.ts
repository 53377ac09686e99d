import fc from 'fast-check';
import { createRandom } from '../../../random';
import { compose } from '../../draft';
import { distributionTemplates } from '.';

const ask = (id, givens) => distributionTemplates.find(one => one.id === id).withGivens(givens, {});

const sections = [
  { wireOhm: 0.05, loadA: 20 },
  { wireOhm: 0.1, loadA: 10 },
];
const route = { lengthM: 25, ohmPerKm: 4, loadW: 3000, loadV: 200 };
const threePhase = { wireOhm: 0.2, lineA: 15 };
const threeWire = { halfSupplyV: 104, wireOhm: 0.2, loadsA: [15, 10] };
const balanced = { wireOhm: 0.3, loadA: 10 };
const feeder = { motorsA: [30, 40], othersA: [5], demandPercent: 100 };
const chain = (ratingA, wire, receptacleA, fuse?) => ({
  ratingA,
  wire,
  receptacleA,
  fuse,
  count: 1,
});
const unlawful = [chain(20, '1.6mm', 20, true), chain(30, '2.6mm', 15), chain(50, '8mm2', 50)];
const lawful = [chain(40, '8mm2', 30), chain(20, '1.6mm', 15), chain(30, '5.5mm2', 20)];
const pairs = factors => ({
  raceway: '金属管',
  pairs: [3, 4, 6, 7].map((wires, at) => ({ wires, factor: factors[at] })),
});

it.each([
  ['route-drop', route, '3'],
  ['route-supply-voltage', route, '203'],
  ['route-loss', route, '45'],
  ['route-thinnest-wire', { lengthM: 50, loadA: 20, mostDropV: 5, thinnestMm2: 3.5 }, '8'],
  ['route-longest', { ohmPerKm: 5, loadA: 10, mostDropV: 2 }, '20'],
  ['two-wire-formula', { quantity: 'drop', perMetre: true }, '2rLI'],
  ['sections-supply-voltage', { sections, knownV: 100 }, '105'],
  ['sections-far-voltage', { sections, knownV: 104 }, '99'],
  ['sections-drop', { sections: [...sections, { wireOhm: 0.1, loadA: 10 }] }, '10'],
  ['sections-loss', { sections }, '110'],
  ['three-wire-unbalanced-voltage', { ...threeWire, load: 'A' }, '100'],
  ['three-wire-unbalanced-voltage', { ...threeWire, load: 'B' }, '103'],
  ['three-wire-balanced-voltage', { ...threeWire, loadsA: [15, 15], load: 'B' }, '101'],
  ['three-wire-balanced-drop', balanced, '3'],
  ['three-wire-drop-formula', { quantity: 'drop', perMetre: false }, 'rI'],
  ['neutral-current', { loadsW: [400, 1200], outerW: 2000 }, '8'],
  ['neutral-least-current', { upperW: [200, 500], lowerW: [500, 300] }, 'b と c'],
  ['three-wire-loss-by-current', balanced, '60'],
  ['three-wire-loss-by-power', { wireOhm: 0.25, loadW: 1200 }, '72'],
  ['three-wire-loss-unbalanced', threeWire, '70'],
  ['three-wire-loss-formula', { quantity: 'loss', perMetre: false }, '2rI²'],
  ['loss-ratio-of-systems', { ...balanced, ofThreeWire: true }, '{1}/{4} 倍'],
  ['loss-saved-by-three-wires', balanced, '180'],
  ['open-neutral-by-resistance', { halfSupplyV: 105, loadsOhm: [30, 40], load: 'A' }, '90'],
  ['open-neutral-by-rating', { loadsW: [200, 1000], load: 'A' }, '167'],
  ['open-neutral-effect', { loadsW: [800, 200] }, '負荷 B は上がり，負荷 A は下がる。'],
  ['three-phase-line-loss', threePhase, '135'],
  ['three-phase-line-drop', threePhase, '5.2'],
  ['three-phase-line-supply', { ...threePhase, loadV: 200 }, '205.2'],
  ['three-phase-line-formula', { quantity: 'drop', perMetre: false }, '√3 rI'],
  ['conduit-ampacity', { conduit: 've', size: '2.0mm', wires: 5 }, '19'],
  ['cable-ampacity', { cable: 'vvr', size: '8mm2', cores: 3 }, '42'],
  ['conduit-thinnest-wire', { conduit: 'pf', wires: 4, leastA: 35, stranded: true }, '8'],
  ['base-ampacity', { size: '1.6mm' }, '27'],
  ['derating-factor-of-count', { raceway: '金属管', wires: 5 }, '0.56'],
  ['derating-wrong-pair', pairs([0.7, 0.63, 0.49, 0.49]), '6 本で 0.49'],
  ['derating-right-pair', pairs([0.63, 0.63, 0.49, 0.56]), '4 本で 0.63'],
  ['feeder-current', feeder, '82'],
  ['feeder-current-with-demand', { ...feeder, demandPercent: 60 }, '55.5'],
  ['feeder-breaker', { ...feeder, wireA: 90 }, '215'],
  ['feeder-current-and-breaker', feeder, 'I_{W} = 82，I_{B} = 205'],
  ['tap-least-ampacity', { feederA: 150, lengthM: 8, branchA: 20 }, '52.5'],
  ['tap-longest', { feederA: 60, size: '5.5mm2' }, '制限なし'],
  ['tap-longest', { feederA: 100, size: '5.5mm2' }, '3'],
  ['tap-thinnest-cable', { feederA: 75, lengthM: 9 }, '8'],
  ['branch-with-fuses', { chains: [...unlawful, lawful[0]] }, '40 A の配線用遮断器'],
  ['branch-unlawful', { chains: [...lawful, unlawful[0]] }, '20 A のヒューズ'],
])('%s has the key worked out by hand', (id, givens, expected) => {
  const { key } = ask(id, givens);
  expect(key.text ?? key.figure.alt.split('，')[0]).toBe(expected);
});

it.each([
  ['branch-lawful', { chains: [...lawful, unlawful[0]] }, 'Exactly one'],
  ['tap-thinnest-cable', { feederA: 200, lengthM: 9 }, 'None of the wire sizes'],
  ['neutral-least-current', { upperW: [200, 500], lowerW: [500, 200] }, 'tie'],
])('%s refuses givens that have no single answer', (id, givens, message) => {
  expect(() => ask(id, givens)).toThrow(message);
});

it('offers neither two roundings of one allowable current nor one that no wire could have', () => {
  for (const size of ['1.6mm', '2.0mm', '2.6mm', '3.5mm2', '5.5mm2', '8mm2']) {
    for (const wires of [2, 4, 5, 7]) {
      const { key, wrong } = ask('conduit-ampacity', { conduit: 'steel', size, wires });
      expect(wrong.filter(({ rank }) => Math.abs(rank - key.rank) < 2)).toEqual([]);
      expect(wrong.filter(({ rank }) => rank < 10 || rank > 2.5 * key.rank)).toEqual([]);
    }
  }
});

it.each(distributionTemplates)('$id rolls four choices, each with its own reason', template => {
  const property = fc.property(fc.nat(), fc.nat(3), (seed, position) => {
    const draft = template.fresh(createRandom(seed), {});
    fc.pre(draft !== undefined);
    const question = compose(draft, {}, position);
    expect(new Set(question.choices.map(({ text, image }) => text || image)).size).toBe(4);
    expect(new Set(question.choices.map(({ reason }) => reason)).size).toBe(4);
    expect(JSON.stringify(question)).not.toMatch(/NaN|undefined|Infinity/);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
