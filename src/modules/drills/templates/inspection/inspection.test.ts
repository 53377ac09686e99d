import { crossed } from '../shared/crossed';
import { inspectionTemplates } from '.';

const draftOf = (id, givens) =>
  inspectionTemplates.find(one => one.id === id).withGivens(givens, {});

test.each([2, 3])('with %d crossed parts, counting values does not find the key', count => {
  const parts = [...'abc']
    .slice(0, count)
    .map(right => ({ right, wrong: right.toUpperCase(), slip: right }));
  const { key, wrong } = crossed(parts, values => values.join(''), 'right');
  const texts = [key, ...wrong].map(({ text }) => text);
  expect(new Set(texts).size).toBe(4);
  parts.forEach(({ right }) => expect(texts.filter(text => text.includes(right))).toHaveLength(2));
});

test.each([
  ['multimeter-even-scale', { range: 'ACV 500', divisions: 12 }, '交流電圧 240 V'],
  ['multimeter-even-scale', { range: 'DCmA 25', divisions: 18 }, '直流電流 18 mA'],
  ['multimeter-ohm-scale', { range: 'Ω ×10', mark: 50 }, '500'],
  ['multimeter-best-range', { measures: 'dcVolts', volts: 12 }, 'DCV 50'],
  ['insulation-least', { circuit: 'threeWire200', between: '電線相互間' }, '0.1'],
  ['test-criteria', { machine: 'blower', tripSeconds: 1 }, 'A：C種　B：10　C：0.4'],
  ['test-criteria', { machine: 'lathe', tripSeconds: 0.5 }, 'A：D種　B：500　C：0.2'],
  [
    'test-result-verdict',
    { at: { machine: 'lathe' }, measured: { ohms: 100, megohms: 0.19 } },
    '接地抵抗は良，絶縁抵抗は不良',
  ],
  [
    'meter-range-extension',
    { meter: 'A', fullScale: 10, ohms: 12, times: 4 },
    '4 Ω を計器と並列につなぐ。',
  ],
])('%s with %j', (id, givens, key) => {
  expect(draftOf(id, givens).key.text).toBe(key);
});

describe('a clamp position that would also serve is never a wrong choice', () => {
  const wrongOf = givens =>
    draftOf('clamp-position', { earthed: true, ...givens }).wrong.map(({ name }) => name);

  test('the earth wire alone, for leakage', () => {
    expect(wrongOf({ system: '三相3線式', decoys: [['接地線'], ['R相']] })).toEqual(['R相を挟む']);
  });

  test('both outer wires, for the neutral current', () => {
    const decoys = [['黒線', '赤線'], ['赤線']];
    expect(wrongOf({ system: '単相3線式', wire: '中性線', decoys })).toEqual(['赤線を挟む']);
  });

  test('the other wire of a pair', () => {
    expect(wrongOf({ system: '単相2線式', wire: '黒線', decoys: [['白線']] })).toEqual([]);
  });
});

test('a mirrored electrode layout is refused as a second answer', () => {
  const layouts = ['EPC', 'CPE', 'PEC', 'ECP'].map(order => ({ order: [...order] }));
  expect(() => draftOf('probe-layout', { drawn: true, layouts })).toThrow('Exactly one');
});
