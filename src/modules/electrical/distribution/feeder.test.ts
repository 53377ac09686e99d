import { feederBreaker, feederDesign } from './feeder';

const loads = (motorsA, othersA, demandPercent = 100) => ({ motorsA, othersA, demandPercent });

it.each([
  ['no more motors than other loads', loads([30], [30]), 60],
  ['motors of exactly 50 A', loads([20, 30], [10]), 72.5],
  ['motors of over 50 A', loads([60], [10]), 76],
  ['motors that the demand factor brings under 50 A', loads([30, 30], [10], 80), 68],
  ['motors that the demand factor brings to 50 A', loads([20.1, 20.2, 22.2], [], 80), 62.5],
])('sizes a feeder with %s', (_, given, wireA) => {
  expect(feederDesign(given).wireA).toBe(wireA);
});

it.each([
  ['three times the motors plus the rest', loads([24], [10]), undefined, 82],
  ['2.5 times the wire, where that is less', loads([60], [4]), undefined, 175],
  ['the loads again, once the wire is thicker', loads([60], [4]), 88, 184],
  ['the wire itself, without motors', loads([], [20, 20]), 49, 49],
])('limits the breaker by %s', (_, given, wireA, mostA) => {
  expect(feederBreaker(given, wireA).mostA).toBe(mostA);
});
