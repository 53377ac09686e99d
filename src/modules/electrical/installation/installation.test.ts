import {
  earthingClassFor,
  earthingExemptionOf,
  isAllowedForServiceRun,
  isAllowedIndoors,
  isAllowedInHazard,
  isAllowedOnOutsideWall,
  isTapedEnough,
  leakageBreakerExemptionOf,
  longestUnearthedM,
  mayOmitEntranceSwitch,
  mayShareIndoorBreaker,
  mostEarthOhms,
  unprotectedPoles,
  WIRING_METHODS,
} from '.';

const ANYWHERE = ['cable', 'metalConduit', 'resinConduit', 'flexibleConduit2'];
const DRY_IN_REACH = ['metalRaceway', 'metalDuct', 'lightingDuct', 'flexibleConduit1'];
const methodsWhere = allowed => new Set(Object.keys(WIRING_METHODS).filter(allowed));

describe('methods', () => {
  test.each([
    ['exposed', 'dry', ['insulator', 'busDuct', ...DRY_IN_REACH]],
    ['exposed', 'wet', ['insulator', 'busDuct']],
    ['inspectable', 'dry', ['insulator', 'busDuct', ...DRY_IN_REACH, 'cellularDuct', 'flatLayer']],
    ['inspectable', 'damp', ['insulator']],
    ['sealed', 'dry', ['floorDuct', 'cellularDuct']],
    ['sealed', 'damp', []],
  ])('indoors, %s and %s', (exposure, moisture, others) => {
    expect(methodsWhere(method => isAllowedIndoors(method, { exposure, moisture }))).toEqual(
      new Set([...ANYWHERE, ...others]),
    );
  });

  test('an outside wall takes insulators and bus duct only where they can be inspected', () => {
    const on = exposure => methodsWhere(method => isAllowedOnOutsideWall(method, exposure));
    expect(on('exposed')).toEqual(new Set([...ANYWHERE, 'insulator', 'busDuct']));
    expect(on('sealed')).toEqual(new Set(ANYWHERE));
  });

  test('a service run on timber takes no metal', () => {
    const on = run =>
      methodsWhere(method => isAllowedForServiceRun(method, { exposure: 'exposed', ...run }));
    expect(on({ timber: true })).toEqual(new Set(['insulator', 'resinConduit', 'cable']));
    expect(on({ timber: true, metalSheathed: true })).not.toContain('cable');
    expect(on({ timber: false })).toContain('metalConduit');
  });

  test.each([
    ['explosiveDust', []],
    ['flammableGas', []],
    ['combustibleDust', ['resinConduit']],
    ['dangerousGoods', ['resinConduit']],
  ])('among %s', (hazard, others) => {
    const when = sturdy => methodsWhere(method => isAllowedInHazard({ method, sturdy }, hazard));
    expect(when(true)).toEqual(new Set(['cable', 'metalConduit', ...others]));
    expect(when(false).size).toBe(0);
  });
});

describe('earthing', () => {
  test.each([
    [300, undefined, 100],
    [400, undefined, 10],
    [200, 0.5, 500],
    [400, 0.1, 500],
    [200, 1, 100],
  ])('%s V cleared in %s s allows %s Ω', (volts, seconds, ohms) => {
    expect(mostEarthOhms(earthingClassFor(volts), seconds)).toBe(ohms);
  });

  const breaker = (milliamps, seconds = 0.1) => ({ leakageBreaker: { milliamps, seconds } });

  test.each([
    [100, 'dry', {}, true, true],
    [200, 'dry', {}, false, true],
    [100, 'damp', {}, false, true],
    [200, 'damp', {}, false, false],
    [100, 'wet', {}, false, false],
    [200, 'dry', { onInsulatingFloor: true }, true, true],
    [200, 'damp', breaker(15), true, false],
    [200, 'damp', breaker(30), false, false],
    [200, 'damp', breaker(15, 0.5), false, false],
    [100, 'wet', breaker(15), false, false],
    [200, 'wet', { guarded: true }, false, true],
    [200, 'wet', { earthOhms: 3 }, false, true],
    [200, 'wet', { earthOhms: 10 }, false, false],
    [100, 'wet', { doubleInsulated: true }, true, true],
    [200, 'wet', { isolatingKva: 3 }, true, true],
    [200, 'wet', { isolatingKva: 5 }, false, true],
  ])('%s V, %s, %j: omit earth %s, omit breaker %s', (toEarthV, moisture, rest, earth, leakage) => {
    const machine = { toEarthV, moisture, ...rest };
    expect(!!earthingExemptionOf(machine)).toBe(earth);
    expect(!!leakageBreakerExemptionOf(machine)).toBe(leakage);
  });

  test.each([
    ['metalConduit', 200, 'dry', false, 4],
    ['metalConduit', 100, 'dry', false, 8],
    ['metalConduit', 100, 'damp', true, 8],
    ['metalConduit', 100, 'damp', false, 0],
    ['metalConduit', 200, 'damp', true, 0],
    ['flexibleConduit2', 100, 'dry', true, 4],
    ['flexibleConduit2', 200, 'damp', false, 4],
    ['metalRaceway', 100, 'dry', false, 8],
    ['metalRaceway', 200, 'dry', false, 4],
    ['lightingDuct', 100, 'dry', false, 4],
    ['lightingDuct', 200, 'dry', false, 0],
    ['metalDuct', 100, 'dry', true, 0],
  ])('%s at %s V, %s, guarded %s: unearthed to %s m', (method, toEarthV, moisture, guarded, m) => {
    expect(longestUnearthedM({ method, toEarthV, moisture, guarded })).toBe(m);
  });
});

test.each([
  ['vinyl', 1, false, false],
  ['vinyl', 2, false, true],
  ['polyethylene', 1, false, true],
  ['selfFusing', 1, false, false],
  ['selfFusing', 1, true, true],
])('%s tape, %s wraps, covered %s: %s', (tape, wraps, covered, enough) => {
  expect(isTapedEnough({ tape, wraps, covered })).toBe(enough);
});

test.each([
  [8, 'breaker', 20, true, true],
  [15, 'fuse', 15, true, false],
  [16, 'breaker', 20, false, false],
  [5, 'fuse', 20, false, false],
  [5, 'breaker', 30, false, false],
])('%s m off a %s of %s A: no entrance switch %s, shared %s', (lengthM, device, ratingA, a, b) => {
  const run = { lengthM, device, ratingA };
  expect([mayOmitEntranceSwitch(run), mayShareIndoorBreaker(run)]).toEqual([a, b]);
});

test('only the neutral may go without a trip element', () => {
  const bare = line => ({ line, hasElement: false });
  expect(unprotectedPoles([{ line: 'L1', hasElement: true }, bare('N')])).toEqual([]);
  expect(unprotectedPoles([{ line: 'N', hasElement: true }, bare('L2')])).toEqual([bare('L2')]);
});
