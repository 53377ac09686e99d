import fc from 'fast-check';
import { createRandom } from '../random';
import { sketch } from '../wiring/fixtures';
import {
  checkStep,
  exerciseView,
  flipSwitch,
  hintFor,
  joinTerminals,
  levelCircuit,
  LEVELS,
  startExercise,
} from '.';

const forLevels = (numRuns, check) =>
  fc.assert(
    fc.property(fc.constantFrom(...LEVELS), fc.nat(), (level, seed) => {
      const random = createRandom(seed);
      check(startExercise(levelCircuit(level, random)), random);
    }),
    { seed: 5, numRuns },
  );

/** Joins each pair, written "0.N 1.a", and expects it to be accepted. */
const draw = (exercise, ...pairs) =>
  pairs.reduce((state, pair) => {
    const outcome = joinTerminals(state, ...pair.split(' '));
    expect(outcome).toMatchObject({ ok: true });
    return outcome.exercise;
  }, exercise);

function finish(start) {
  let exercise = start;
  for (let turn = 0; turn < 60 && !exerciseView(exercise).finished; turn++) {
    const hint = hintFor(exercise);
    exercise = hint ? draw(exercise, `${hint.from} ${hint.to}`) : checkStep(exercise).exercise;
  }
  return exercise;
}

const plain = startExercise(sketch('src-A A-l A-s A-o', 'l:load:ア s:switch:ア o:outlet'));
const stairs = startExercise(
  sketch('src-A A-a A-B B-b B-l', 'l:load:ア a:switch3way:ア b:switch3way:ア'),
);

test('terminals stand a thumb apart on a drawing 340 wide, and stay still as wires are added', () => {
  forLevels(30, exercise => {
    const { terminals, width } = exerciseView(exercise);
    const gaps = terminals.flatMap((a, at) =>
      terminals.slice(at + 1).map(b => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
    );
    expect(width).toBe(340);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(46);
    expect(exerciseView(finish(exercise)).terminals).toEqual(terminals);
  });
});

test('whatever taps are accepted, the hints finish a circuit whose switches all work', () => {
  forLevels(24, (start, random) => {
    const { terminals } = exerciseView(start);
    const taps = Array.from({ length: 60 }, () => random.sample(terminals, 2));
    let exercise = finish(
      taps.reduce((state, [a, b]) => joinTerminals(state, a.id, b.id).exercise, start),
    );
    const isLit = group =>
      exerciseView(exercise).lit.some(name => /電灯|換気扇/.test(name) && name.includes(group));
    expect(exerciseView(exercise).terminals).toEqual(expect.arrayContaining(terminals));
    for (const { id } of exerciseView(exercise).switches) {
      const { group } = exercise.circuit.devices[id];
      const before = isLit(group);
      exercise = flipSwitch(exercise, id);
      expect(isLit(group)).toBe(!before);
    }
  });
});

test('a wire may be chained from any terminal of its net, in any order', () => {
  expect(checkStep(draw(plain, '0.N 2.N', '2.N supply.N')).exercise.stepsDone).toBe(1);
});

test('either terminal of a switch may take the live, and then the other is the return', () => {
  const exercise = draw(plain, 'supply.L 1.b');
  expect(joinTerminals(exercise, '1.b', '0.L').ok).toBe(false);
  expect(joinTerminals(exercise, '1.a', '0.L').message).toContain('アの帰り線');
});

test('travellers may cross, but two may not share a terminal', () => {
  const exercise = draw(stairs, '1.1 2.3');
  expect(joinTerminals(exercise, '1.3', '2.3').message).toContain('1 つの端子に 1 本ずつ');
  draw(exercise, '1.3 2.1');
});

test('the dearer way round a pair of 3-ways is accepted, with what it costs', () => {
  expect(joinTerminals(stairs, 'supply.L', '1.0').message).not.toContain('少なくて済む');
  expect(joinTerminals(stairs, 'supply.L', '2.0')).toMatchObject({
    ok: true,
    message: expect.stringContaining('延べ 2 本少なくて済む'),
  });
});

test.each([
  ['supply.N', 'supply.L', '短絡'],
  ['supply.N', '1.a', 'スイッチにつながない'],
  ['supply.L', '2.N', '極性'],
  ['supply.L', '0.L', '電源の L 端子と電灯（ア）の W でない端子はつなげない。L がスイッチを通らず'],
  ['0.N', '0.N', '別々の端子'],
  ['0.N', 'nowhere', '別々の端子'],
])('%s to %s is refused', (from, to, why) => {
  expect(joinTerminals(plain, from, to)).toEqual({
    ok: false,
    message: expect.stringContaining(why),
    exercise: plain,
  });
});

test('a check names each missing wire, and stays on the step', () => {
  const exercise = draw(plain, 'supply.N 0.N');
  expect(checkStep(plain).message.split('：')[1].split('，')).toHaveLength(2);
  expect(checkStep(exercise)).toEqual({
    ok: false,
    message: '接地側線がつながっていない：コンセントの W 端子',
    exercise,
  });
});

test('a pilot lamp across the switch is lit while the lamp is not', () => {
  const circuit = sketch('src-A A-l A-s', 'l:load:ア s:switch:ア s:pilotWhenOff:ア');
  const exercise = finish(startExercise(circuit));
  expect(exerciseView(exercise).lit).toEqual(['確認表示灯（ア）']);
  expect(exerciseView(flipSwitch(exercise, '1'))).toMatchObject({
    lit: ['電灯（ア）'],
    switches: [{ name: 'スイッチ（ア）', position: '入' }],
  });
});

test('a finished 3-way circuit starts dark', () => {
  expect(exerciseView(finish(stairs))).toMatchObject({ finished: true, lit: [] });
});
