import fc from 'fast-check';
import { anyCircuit, sketch } from './fixtures';
import {
  answerTo,
  cablesFor,
  conductorsIn,
  excerptOf,
  jointsIn,
  partsFor,
  runBetween,
  sleeveFor,
  solve,
  workingOf,
} from '.';

function keyOf(problem) {
  const { wiring } = answerTo(problem);
  return problem.box
    ? partsFor(problem.ask, jointsIn(wiring, problem.box))
    : conductorsIn(wiring, runBetween(wiring.circuit, problem.run)).length;
}

const wires = (circuit, ...run) => keyOf({ circuit, ask: 'conductors', run });

describe('conductors to a frame of wall devices', () => {
  test.each([
    ['a switch', '', 2],
    ['two switches', 'sw:switch:イ lamp:load:イ', 3],
    ['a switch and a receptacle', 'sw:outlet', 3],
    ['a pilot lamp that is always lit', 'sw:pilotAlways', 3],
    ['a pilot lamp that is lit with the load', 'sw:pilotWhenOn:ア', 3],
    ['a pilot lamp that is lit when the load is off', 'sw:pilotWhenOff:ア', 2],
    ['a 3-way that shares the live', 'sw:switch3way:イ far:switch3way:イ lamp:load:イ', 4],
  ])('%s', (_, more, count) => {
    const circuit = sketch('src-A A-lamp A-sw A-far', `lamp:load:ア sw:switch:ア ${more}`.trim());
    expect(wires(circuit, 'sw', 'A')).toBe(count);
  });
});

test('the live goes to the far 3-ways when the lamps are beside the near ones', () => {
  const circuit = sketch(
    'src-A A-B B-near B-lamps A-C C-D D-E E-far',
    [...'アイ'].map(g => `near:switch3way:${g} far:switch3way:${g} lamps:load:${g}`).join(' '),
  );
  expect(wires(circuit, 'E', 'far')).toBe(5);
  expect(wires(circuit, 'B', 'near')).toBe(6);
});

test('a dozen 4-ways along a corridor are taken in order', () => {
  const stops = Array.from({ length: 14 }, (_, at) => `s${at}`);
  const circuit = sketch(
    ['src-s0', ...stops.slice(1).map((stop, at) => `s${at}-${stop}`)].join(' '),
    [
      's0:switch3way:ア s13:switch3way:ア s13:load:ア',
      ...stops
        .slice(1, -1)
        .reverse()
        .map(stop => `${stop}:switch4way:ア`),
    ].join(' '),
  );
  expect(stops.slice(1).map((stop, at) => wires(circuit, `s${at}`, stop))).toEqual(
    Array(13).fill(3),
  );
});

describe('the joints of a box with a 2.0 mm feed', () => {
  const circuit = sketch('src=A A-lamp A-sw A-out', 'lamp:load:ア sw:switch:ア out:outlet');

  test.each([
    ['sleeves', { 小: 3 }],
    ['marks', { '○': 1, 小: 2 }],
    ['connectors', { 2: 1, 3: 2 }],
  ])('%s', (ask, parts) => expect(keyOf({ circuit, ask, box: 'A' })).toEqual(parts));

  test('are listed one by one in the working', () => {
    expect(workingOf({ circuit, ask: 'marks', box: 'A' }, solve(circuit))).toEqual([
      '接地側線：電源側，電灯（ア），コンセントからの 2.0×1＋1.6×2 → 刻印 小',
      '非接地側線：電源側，スイッチ（ア），コンセントからの 2.0×1＋1.6×2 → 刻印 小',
      'アの帰り線：電灯（ア），スイッチ（ア）からの 1.6×2 → 刻印 ○',
      '合わせて，刻印 ○ 1 個，小 2 個。',
    ]);
  });
});

test('the working counts the wires to rows of lamps, not the lamps', () => {
  const circuit = sketch(
    'src-A A-a a-b A-c c-d A-sw',
    'a:load:ア b:load:ア c:load:ア d:load:ア sw:switch:ア',
  );
  const problem = excerptOf({ circuit, ask: 'connectors', box: 'A' });
  expect(workingOf(problem, solve(problem.circuit))).toContain(
    '接地側線：電源側，電灯（ア）2 方向からの 3 本 → 3 本用',
  );
});

test('a three-phase run has three conductors, and a fourth only towards an earthed load', () => {
  const circuit = { ...sketch('src-A A-m A-on', 'm:unswitchedLoad on:onwardFeed'), supply: '3p3w' };
  circuit.devices[0].earthWire = true;
  expect([wires(circuit, 'A', 'm'), wires(circuit, 'A', 'on')]).toEqual([4, 3]);
  expect(keyOf({ circuit, ask: 'connectors', box: 'A' })).toEqual({ 2: 1, 3: 3 });
});

describe('when either 3-way may take the live', () => {
  test('an answer that is the same both ways is settled', () => {
    const circuit = sketch('src-A A-l A-a A-b', 'l:load:ア a:switch3way:ア b:switch3way:ア');
    expect(answerTo({ circuit, ask: 'marks', box: 'A' })).toMatchObject({ settled: true });
  });

  test('an answer that differs is tied', () => {
    const circuit = sketch('src=A A-l A=a A-b', 'l:load:ア a:switch3way:ア b:switch3way:ア');
    const answer = answerTo({ circuit, ask: 'marks', box: 'A' });
    expect(answer).toMatchObject({ tied: true, settled: false });
  });

  test('a run that the dearer way round would thin is not settled', () => {
    const circuit = sketch(
      'src-A A-l A-a A-B B-b',
      'l:load:ア a:switch3way:ア b:switch3way:ア a:outlet b:outlet',
    );
    expect(wires(circuit, 'A', 'a')).toBe(5);
    const answer = answerTo({ circuit, ask: 'conductors', run: ['A', 'a'] });
    expect(answer).toMatchObject({ tied: false, settled: false });
  });
});

test('an excerpt has the same answer as the whole circuit', () => {
  const check = circuit => {
    const problems = [
      ...circuit.boxes.map(box => ({ circuit, ask: 'marks', box })),
      ...circuit.runs.map(({ from, to }) => ({ circuit, ask: 'conductors', run: [from, to] })),
    ].filter(problem => answerTo(problem).settled);
    expect(problems.map(excerptOf).map(keyOf)).toEqual(problems.map(keyOf));
  };
  fc.assert(fc.property(fc.nat().map(anyCircuit), check), { seed: 3, numRuns: 80 });
});

test.each([
  ['src-A A-B B-src', 'A:outlet', /loop/],
  ['src-A x-y', 'A:outlet', /No run leads/],
  ['src-lamp', 'lamp:load:ア', /needs one switch/],
  ['src-lamp', 'lamp:load:ア lamp:switch3way:ア', /two 3-ways/],
  ['src-sw', 'sw:switch:ア', /no load/],
  ['src-lamp', 'lamp:load', /no group/],
])('%s with %s cannot be wired', (runs, devices, message) => {
  expect(() => solve(sketch(runs, devices))).toThrow(message);
});

test('cables hold exactly the conductors, in as few sheaths as can be', () => {
  expect([2, 3, 4, 5, 6, 7].map(cablesFor)).toEqual([[2], [3], [2, 2], [2, 3], [3, 3], [2, 2, 3]]);
});

test.each([
  [2, 0, '小', '○'],
  [4, 0, '小', '小'],
  [5, 0, '中', '中'],
  [7, 0, '大', '大'],
  [1, 1, '小', '小'],
  [2, 1, '小', '小'],
  [3, 1, '中', '中'],
  [0, 2, '小', '小'],
  [1, 2, '中', '中'],
  [0, 4, '中', '中'],
  [0, 5, '大', '大'],
])('1.6×%i with 2.0×%i takes %s, marked %s', (thin, thick, size, mark) => {
  const sizes = [...Array(thin).fill('1.6mm'), ...Array(thick).fill('2.0mm')];
  expect(sleeveFor(sizes)).toEqual({ size, mark });
});

test('stranded wire goes by its solid twin, and some joints take no ring sleeve', () => {
  const sizeFor = (count, size) => sleeveFor(Array(count).fill(size))?.size;
  expect([2, 3, 4].map(count => sizeFor(count, '5.5mm2'))).toEqual(['中', '大', undefined]);
  expect([sizeFor(8, '1.6mm'), sizeFor(1, '1.6mm'), sizeFor(2, '14mm2')]).toEqual(
    Array(3).fill(undefined),
  );
});
