import { resistiveLoad, roundWire } from '.';

test('any two of voltage, current, resistance and power give the others', () => {
  const whole = Object.entries({ volts: 12, amps: 3, ohms: 4, watts: 36 });
  for (const first of whole) {
    for (const second of whole.filter(one => one !== first)) {
      const load = resistiveLoad(Object.fromEntries([first, second]));
      whole.forEach(([name, value]) => expect(load(name)).toBeCloseTo(value));
    }
  }
});

test('a kilowatt for an hour is 3600 kJ, of which the water gets its share', () => {
  const load = resistiveLoad({ watts: 1000, seconds: 3600, efficiency: 0.7, waterKg: 30 });
  expect(load('kilowattHours')).toBeCloseTo(1);
  expect(load('kilojoules')).toBeCloseTo(3600);
  expect(load('riseK')).toBeCloseTo(20);
});

test('a wire agrees with the formula worked in metres', () => {
  const wire = roundWire({ resistivity: 0.0172, diameterMm: 1.6, lengthM: 1000 });
  expect(wire('ohms')).toBeCloseTo((1.72e-8 * 1000) / (Math.PI * 0.0008 ** 2));
});

test('too few givens, or givens at odds, are refused', () => {
  expect(() => resistiveLoad({ volts: 100 })('watts')).toThrow('do not settle watts');
  expect(() => resistiveLoad({ volts: 100, amps: 2, ohms: 10 })).toThrow('disagree');
});
