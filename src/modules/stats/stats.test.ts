import { plainBank } from '../../../test/standIns/banks';
import { bankAccuracy, plot, spaced } from '.';

test('accuracy is all correct answers over all answers, and a topic with none has no figure', () => {
  const statuses = {
    'm1-q1': { timesAnswered: 9, timesCorrect: 9 },
    'm2-q1': { timesAnswered: 1, timesCorrect: 0 },
    'm1-q30': { timesAnswered: 2, timesCorrect: 0 },
  };
  const { overall, topics, met } = bankAccuracy(statuses, plainBank().questions);
  expect([overall.percent, met]).toEqual([75, 3]);
  expect(topics.map(topic => topic.percent ?? '—')).toEqual([90, '—', '—', '—', '—', 0, '—']);
});

test.each([0, 1, 2, 500])(
  'a graph of %i points stays within its area, and labels its last',
  count => {
    const scores = Array.from({ length: count }, (_, at) => ({ percent: (at * 50) % 101 }));
    const points = plot(scores, { x: 10, y: 20, width: 300, height: 100 });
    expect(points.filter(({ x, y }) => x >= 10 && x <= 310 && y >= 20 && y <= 120)).toHaveLength(
      count,
    );
    expect(spaced(points, 5).length).toBeLessThanOrEqual(5);
    expect(spaced(points, 5).at(-1)).toBe(points.at(-1));
  },
);
