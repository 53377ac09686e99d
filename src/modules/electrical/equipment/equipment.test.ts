import { threePhaseLoad } from '../theory';
import {
  cordOfSize,
  insulatingMaterialOf,
  isCable,
  STAR_START_DIVISORS,
  synchronousSpeed,
  thinnestCordFor,
  tripBandName,
  tripBandOf,
  WIRE_CODES,
} from '.';

describe('wires', () => {
  test.each([
    [60, ['IV', 'VVF', 'VVR']],
    [75, ['HIV', 'EM-IE', 'EM-EEF']],
    [90, ['CV', 'CVT', 'EM-CE']],
  ])('%d °C is the limit of %j', (mostC, codes) => {
    for (const code of codes) expect(insulatingMaterialOf(code).mostC).toBe(mostC);
  });

  test.each(Object.entries(WIRE_CODES))(
    '%s is a cable only if its name says so',
    (code, { name }) => {
      expect(isCable(code)).toBe(name.includes('シースケーブル'));
    },
  );
});

describe('cords', () => {
  test.each([
    [7, 0.75],
    [7.1, 1.25],
    [12, 1.25],
    [17, 2],
    [18, 3.5],
  ])('%d A needs %d mm²', (amps, mm2) => {
    expect(thinnestCordFor(amps)).toBe(cordOfSize(mm2));
  });

  test('a size or a current beyond the table is refused', () => {
    expect(() => cordOfSize(1.6)).toThrow('no cord');
    expect(() => thinnestCordFor(24)).toThrow('No cord');
  });
});

describe('motors', () => {
  test.each([
    [50, 2, 3000],
    [60, 4, 1800],
    [50, 6, 1000],
    [60, 8, 900],
  ])('at %d Hz, %d poles turn at %d min⁻¹', (hertz, poles, speed) => {
    expect(synchronousSpeed(hertz, poles)).toBe(speed);
  });

  test('a star start follows from connecting the same windings both ways', () => {
    const stalled = { lineVolts: 200, resistance: 3, reactance: 4 };
    const ratio = quantity =>
      threePhaseLoad('delta', stalled)(quantity) / threePhaseLoad('star', stalled)(quantity);
    expect(STAR_START_DIVISORS.windingVolts).toBeCloseTo(ratio('volts'));
    expect(STAR_START_DIVISORS.lineAmps).toBeCloseTo(ratio('lineAmps'));
    // At standstill, torque is in proportion to the power taken.
    expect(STAR_START_DIVISORS.torque).toBeCloseTo(ratio('totalWatts'));
  });
});

describe('operating times', () => {
  test.each([
    ['breaker', 30, 60, 2],
    ['breaker', 50, 60, 4],
    ['breaker', 60, 120, 6],
    ['fuse', 30, 60, 2],
    ['fuse', 60, 60, 4],
    ['fuse', 75, 120, 6],
  ])('a %s of %d A has %d and %d minutes', (device, ratingA, slight, double) => {
    expect(tripBandOf(device, ratingA).minutes).toEqual({ slight, double });
  });

  test('a band is named by its bounds', () => {
    expect(tripBandName(tripBandOf('fuse', 20))).toBe('30 A 以下');
    expect(tripBandName(tripBandOf('fuse', 40))).toBe('30 A を超え 60 A 以下');
  });

  test('a rating beyond the table is refused', () => {
    expect(() => tripBandOf('breaker', 125)).toThrow('125 A');
  });
});
