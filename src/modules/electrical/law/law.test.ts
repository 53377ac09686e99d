import {
  LICENSED_JOBS,
  OTHER_PRODUCTS,
  plantClassOf,
  SPECIFIED_PRODUCTS,
  UNLICENSED_JOBS,
  voltageClassOf,
} from '.';

test.each([
  ['ac', 600, 'low'],
  ['ac', 601, 'high'],
  ['dc', 750, 'low'],
  ['dc', 751, 'high'],
  ['ac', 7000, 'high'],
  ['dc', 7001, 'extraHigh'],
])('%s %d V is %s', (current, volts, voltageClass) => {
  expect(voltageClassOf(current, volts)).toBe(voltageClass);
});

test.each([
  ['solar', 9.9, 'general'],
  ['solar', 10, 'smallBusiness'],
  ['solar', 49.9, 'smallBusiness'],
  ['solar', 50, 'private'],
  ['wind', 0.1, 'smallBusiness'],
  ['wind', 20, 'private'],
  ['hydro', 19.9, 'general'],
  ['hydro', 20, 'private'],
  ['engine', 9.9, 'general'],
  ['engine', 10, 'private'],
  ['fuelCell', 10, 'private'],
  ['stirling', 9.9, 'general'],
])('a %s plant of %d kW is %s', (plant, kw, facility) => {
  expect(plantClassOf(plant, kw)).toBe(facility);
});

test('no product or job is listed twice', () => {
  const listed = [
    ...[...SPECIFIED_PRODUCTS, ...OTHER_PRODUCTS].flatMap(({ examples }) => examples),
    ...[...LICENSED_JOBS, ...UNLICENSED_JOBS].map(({ job }) => job),
  ];
  expect(new Set(listed).size).toBe(listed.length);
});
