import { compose } from './draft';
import { numericOptions } from './numeric';

const identity = { id: 'q', topic: 'theory' };
const draft = options => ({
  stem: '値は。',
  point: '要点',
  working: [],
  remember: '覚える',
  ...options,
});
const slips = (...values) => values.map(value => [value, `${value} の誤り`]);
const shown = ({ choices, correct }) =>
  choices.map(({ label, text }) => (label === correct ? `[${text}]` : text)).join(' ');

test('numbers ascend, with the key as near the wanted place as the slips allow', () => {
  const options = numericOptions([20, '正しい'], slips(40, 10, 30, 5, 60));
  const at = position => shown(compose(draft(options), identity, position));
  expect([0, 1, 2, 3].map(at)).toEqual([
    '[20] 30 40 60',
    '10 [20] 30 40',
    '5 10 [20] 40',
    '5 10 [20] 40',
  ]);
});

test('a slip that could be defended after rounding is never offered', () => {
  const { wrong } = numericOptions([11.547, '正しい'], slips(11.56, 11.7, 20, 0.01, Infinity));
  expect(wrong.map(option => option.text)).toEqual(['20']);
});

test('a draft whose wrong choices repeat, or equal the key, is refused', () => {
  const [key, ...wrong] = ['甲', '甲', '乙', '乙', '丙'].map(text => ({ text, reason: text }));
  expect(() => compose(draft({ key, wrong }), identity, 0)).toThrow('Only 2 distinct');
});
