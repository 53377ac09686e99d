import { cableSet, connectorSet, markedSleeves, sleeveSet } from './sets';

const lettering = ({ image }) => [...image.matchAll(/>([^<]+)<\/text>/g)].map(found => found[1]);

test('a sleeve set captions each size that it holds, smallest first', () => {
  const set = sleeveSet([
    { size: '中', count: 1 },
    { size: '大', count: 0 },
    { size: '小', count: 3 },
  ]);
  expect(lettering(set)).toEqual(['小', '3個', '中', '1個']);
  expect(set.alt).toBe('リングスリーブ 小 3個，中 1個');
});

test('a sleeve marked ○ counts as a small one', () => {
  const set = markedSleeves(['中', '○', '小', '○']);
  expect(lettering(set)).toEqual(['○', '○', '小', '中', '小 3個', '中 1個']);
  expect(set.alt).toBe('リングスリーブ 小 3個，中 1個。刻印は ○ 2個，小 1個，中 1個');
});

test('a connector set writes its counts but not its ports', () => {
  const set = connectorSet([
    { ports: 4, count: 1 },
    { ports: 2, count: 3 },
  ]);
  expect(lettering(set)).toEqual(['3個', '1個']);
});

test('the order of a set does not change its picture', () => {
  const two = { kind: 'VVF', cores: 2 };
  const three = { kind: 'VVF', cores: 3 };
  expect(cableSet([three, two])).toEqual(cableSet([two, three]));
  expect(markedSleeves(['小', '○', '中'])).toEqual(markedSleeves(['中', '小', '○']));
});
