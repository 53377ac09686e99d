import { runInThisContext } from 'node:vm';
import { theoryTemplates } from '.';
import { createRandom } from '../../../random';
import { compose } from '../../draft';

const ROLLS = 40;

/** Evaluates a sum or formula as it is printed, so that it is checked as a candidate reads it. */
function evaluate(text, letters = {}) {
  const tokens = text
    .replace(/\s/g, '')
    .replace(/\{((?:[^{}]|\{[^{}]*\})*)\}\/\{((?:[^{}]|\{[^{}]*\})*)\}/g, '(($1)/($2))')
    .match(/[\d.]+|cosθ|./g);
  const signs = { '{': '(', '}': ')', '×': '*', '−': '-', '²': '**2', '^': '**', '√': 'Math.sqrt' };
  const code = tokens.map((token, at) => {
    const joined = /^[^({×−+/^√]/.test(tokens[at - 1] ?? '(') && /^[^)}×−+/^²]/.test(token);
    return `${joined ? '*' : ''}${signs[token] ?? letters[token] ?? token}`;
  });
  return runInThisContext(code.join(''));
}

const SUM = String.raw`[\d{√][\d.\u00a0{}/×+−²√]*`;
const EQUALITY = new RegExp(`(?<=^|[： ])(${SUM}) ([=≒]) (?=(${SUM})( |$))`, 'g');

const templateOf = id => theoryTemplates.find(template => template.id === id);

const everyChoiceOf = options =>
  Object.entries(options).reduce(
    (all, [name, values]) => all.flatMap(some => values.map(value => ({ ...some, [name]: value }))),
    [{}],
  );

describe.each(theoryTemplates.map(({ id }) => id))('%s', id => {
  const random = createRandom(7);
  const drafts = Array.from({ length: ROLLS }, () => templateOf(id).fresh(random, {})).filter(
    Boolean,
  );

  test('most throws give a question with four different choices and reasons', () => {
    expect(drafts.length).toBeGreaterThan(ROLLS / 2);
    drafts.forEach((draft, at) => {
      const { choices } = compose(draft, {}, at % 4);
      expect(new Set(choices.map(choice => choice.reason)).size).toBe(4);
    });
  });

  test('no wrong number but 0 is five times the key, or a fifth of it', () => {
    for (const { key, wrong } of drafts) {
      const ratios = wrong.filter(({ rank }) => rank).map(({ rank }) => rank / key.rank);
      expect(ratios.filter(ratio => ratio >= 5 || ratio <= 1 / 5)).toEqual([]);
    }
  });

  test('each sum in the working is right, and the last step reaches a numeric key', () => {
    for (const { working, key } of drafts) {
      const wrongSums = working
        .flatMap(step => [...step.matchAll(EQUALITY)])
        .filter(([, left, sign, right]) => {
          const lastPlace = 10 ** -(right.split('.')[1]?.length ?? 0);
          const allowed = sign === '=' ? 1e-9 : 0.51 * lastPlace;
          return !(Math.abs(evaluate(left) - evaluate(right)) < allowed);
        });
      expect(wrongSums.map(sum => sum.input)).toEqual([]);
      expect(working.join()).not.toMatch(/\.\d{4}/);
      expect(working.at(-1)).toMatch(
        /[^\d\s.]/.test(key.text ?? '-') ? /./ : new RegExp(`[=≒] ${key.text} [^=]+$`),
      );
    }
  });
});

describe('of the formulas offered, only the key is true', () => {
  const firstSlip = [0, 1, 2, 3, 4, 5];
  const { PI: π, sqrt } = Math;

  function expectOnlyKey(id, givens, letters, truth, keyHolds = true) {
    const { key, wrong } = templateOf(id).withGivens(givens, {});
    const holds = ({ text }) => Math.abs(evaluate(text, letters) / truth - 1) < 1e-9;
    const marked = [key, ...wrong].filter(option => holds(option) === keyHolds);
    expect(marked.map(({ text }) => text)).toEqual([key.text]);
  }

  test('voltage, current, resistance and power', () => {
    const values = { volts: 35, amps: 5, ohms: 7, watts: 175 };
    const names = Object.keys(values);
    everyChoiceOf({ asked: names, without: names, negative: [true, false], firstSlip })
      .filter(({ asked, without }) => asked !== without)
      .forEach(givens => {
        const letters = { V: 35, I: 5, R: 7, P: 175 };
        expectOnlyKey('ohm-power-formula', givens, letters, values[givens.asked], !givens.negative);
      });
  });

  test('resistivity, in each system of units', () => {
    const [L, R] = [70, (1.7e-8 * 70) / (π * 0.0013 ** 2)];
    const inMm = { D: 2.6, A: π * 1.3 ** 2 };
    const systems = {
      mixed: { ρ: 1.7e-8, ...inMm },
      millimetres: { ρ: 0.017, ...inMm },
      metres: { ρ: 1.7e-8, D: 0.0026, A: π * 0.0013 ** 2 },
    };
    const asked = ['resistance', 'resistivity', 'length'];
    const units = Object.keys(systems);
    everyChoiceOf({ asked, units, by: ['diameter', 'area'], firstSlip }).forEach(givens => {
      const letters = { π, L, R, ...systems[givens.units] };
      const truth = { resistance: R, resistivity: letters.ρ, length: L }[givens.asked];
      expectOnlyKey('resistivity-rearranged', givens, letters, truth);
    });
  });

  test('heat at a joint: 75 W for two hours is 540 kJ', () => {
    const times = { 秒: 7200, 分: 120, 時間: 2 };
    everyChoiceOf({ time: Object.keys(times), kilo: [true, false], firstSlip }).forEach(givens => {
      const letters = { I: 5, r: 3, t: times[givens.time] };
      expectOnlyKey('contact-heat-formula', givens, letters, givens.kilo ? 540 : 540_000);
    });
  });

  test.each([
    ['series-factor-formula', 1200 / 13],
    ['series-power-formula', 1200],
    ['series-voltage-formula', 120],
  ])('%s', (id, truth) => {
    expectOnlyKey(id, {}, { V: 130, R: 12, X: 5 }, truth);
  });

  test('a three-phase motor', () => {
    const P = (sqrt(3) * 200 * 11 * 0.8) / 1000;
    const letters = { V: 200, I: 11, cosθ: 0.8, t: 7, P, W: 7 * P };
    const asked = ['factor', 'current', 'consumption'];
    everyChoiceOf({ asked, overTime: [true, false], firstSlip }).forEach(givens => {
      const truth = { factor: 80, current: 11, consumption: givens.overTime ? 7 * P : P };
      expectOnlyKey('motor-power-formula', givens, letters, truth[givens.asked]);
    });
  });

  test.each([
    ['star-formula', 'amps', 20 / sqrt(3)],
    ['star-formula', 'watts', 4000],
    ['delta-formula', 'amps', 20 * sqrt(3)],
    ['delta-formula', 'watts', 12_000],
    ['open-line-formula', 'star-voltage', 100],
    ['open-line-formula', 'star-current', 10],
    ['open-line-formula', 'star-power', 2000],
    ['open-line-formula', 'delta-voltage', 100],
    ['open-line-formula', 'delta-arm-current', 10],
    ['open-line-formula', 'delta-direct-current', 20],
    ['open-line-formula', 'delta-line-current', 30],
    ['open-line-formula', 'delta-power', 6000],
    ['open-line-formula', 'delta-lost-arm-power', 8000],
  ])('%s for %s, at 200 V and 10 Ω', (id, asked, truth) => {
    ['a', 'b', 'c'].forEach(at => expectOnlyKey(id, { asked, at }, { E: 200, R: 10 }, truth));
  });
});

test.each([
  ['coil', 50, '{5}/{6} 倍'],
  ['coil', 60, '{6}/{5} 倍'],
  ['capacitor', 50, '{6}/{5} 倍'],
])('the current of a %s moved from %i Hz to the other mains', (element, from, times) => {
  expect(templateOf('current-at-other-frequency').withGivens({ element, from }, {}).key.text).toBe(
    times,
  );
});
