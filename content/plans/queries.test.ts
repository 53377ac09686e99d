import { bladePatternOf } from '../../src/modules/drawing/symbols';
import {
  circuitOf,
  deviceOf,
  inventoryOf,
  labelOf,
  picturesOf,
  supplyAt,
  symbolsOf,
  targetOf,
  wiringAt,
} from '../../src/modules/plan';
import { definePlan, rated } from '.';
import { plan as house } from './house';
import { specimen } from './specimen';

const works = definePlan(specimen);
const plans = { house, works };

it.each([
  ['house', 'drop>meter', 'service', undefined, 100, false],
  ['house', 'L1.earth', 'earth', undefined, 100, true],
  ['house', 'airOutlet', 'power', 'n', 100, true],
  ['house', 'airOutdoor', 'appliance', 'n', 100, true],
  ['house', 'd3>bellTransformer', 'power', 'd', 100, true],
  ['house', 'chime>bellPush', 'bell', 'd', 100, true],
  ['house', 'garageSw', 'power', 'l', 100, true],
  ['works', 'exit', 'power', 'a', 100, false],
  ['works', 'row1', 'power', 'b', 100, true],
  ['works', 'L1.earth', 'earth', undefined, 100, false],
  ['works', 'latheEarth', 'earth', 'e', 200, false],
  ['works', 'starter>button', 'control', 'e', 200, false],
  ['works', 'pump', 'power', 'h', 200, true],
  ['works', 'P2.earth', 'earth', undefined, 200, true],
  ['works', 'float', 'control', 'h', 200, true],
])(
  'tells how, in the %s, %s is supplied',
  (name, id, line, letter, voltsToEarth, leakageBreaker) => {
    const point = supplyAt(plans[name], id);
    expect(point).toMatchObject({ line, voltsToEarth, leakageBreaker });
    expect(point.branch?.letter).toBe(letter);
  },
);

it.each([
  ['house', 'wcSw.1', 'sym_switch_locator_lamp', ['pic_switch_locator_lamp']],
  ['house', 'guestSw', 'sym_switch_wide', []],
  ['house', 'washer', 'sym_receptacle_eet', ['pic_receptacle_eet_double']],
  ['house', 'airOutlet', 'sym_receptacle_20a_250v', ['pic_receptacle_20a_250v_e']],
  ['house', 'mirror', 'sym_fluorescent_pull', ['pic_fluorescent_pull_switch']],
  ['house', 'a.breaker', 'sym_breaker', ['pic_mccb_2p1e', 'pic_mccb_2p2e']],
  ['house', 'n.breaker', 'sym_breaker', ['pic_mccb_2p2e']],
  ['house', 'L1.main', 'sym_leakage_breaker', ['pic_elcb_3p_neutral_loss']],
  ['works', 'f.breaker', 'sym_leakage_breaker', ['pic_elcb_3p']],
  ['works', 'c.remote_relay', 'sym_remote_relay', ['pic_remote_relay_double']],
  ['works', 'welder', 'sym_receptacle_3p', ['pic_receptacle_three_phase_e']],
  ['works', 'd>yard', 'sym_line_buried', ['pic_cv', 'pic_fep_conduit']],
])('names and pictures, in the %s, %s', (name, id, symbol, pictures) => {
  expect(symbolsOf(plans[name], id)[0]).toBe(symbol);
  expect(picturesOf(plans[name], id)).toEqual(pictures);
});

it.each([
  ['house', 'a1>a2', '', ''],
  ['house', 'a>a1', 'VVF2.0', ''],
  ['house', 'l1>garage', '', '(E19)'],
  ['house', 'chime>bellPush', 'IV', '(PF16)'],
  ['works', 'f>welder', 'IV5.5×4', '(E25)'],
  ['works', 'd>yard', 'CV5.5-2C', '(FEP30)'],
  ['works', 'starter>button', '', ''],
])('labels, in the %s, only what is unusual about %s', (name, id, wire, conduit) => {
  expect(labelOf(plans[name], targetOf(plans[name], id).run)).toEqual({ wire, conduit });
});

it.each([
  ['2 ET', 'sym_blades_15a_125v'],
  ['EET', 'sym_blades_15a_125v_e'],
  ['20A 250V E', 'sym_blades_20a_250v_e'],
  ['3P 30A 250V T', 'sym_blades_3p_twist'],
  ['30A 250V', undefined],
])('gives a %s receptacle its blade pattern', (suffixes, id) => {
  expect(bladePatternOf(rated(suffixes).outlet)).toBe(id);
});

it('lists what a plan uses', () => {
  const { methods, conduits, pictures } = inventoryOf(works);
  expect(methods).toEqual(['cable', 'metalConduit', 'lightingDuct']);
  expect(conduits).toEqual(['FEP', 'E']);
  expect(pictures).toEqual(expect.arrayContaining(['pic_time_switch', 'pic_float_switch']));
  expect(pictures).not.toContain('pic_level_electrode');
});

it('counts as doubtful what the sheet does not plainly show', () => {
  expect(inventoryOf(house).doubtful).toEqual(['pic_vvr', 'pic_receptacle_locking']);
});

it('hands a circuit to the wiring module, with a gang as one place', () => {
  const { source, boxes, runs, devices } = circuitOf(house, 'g');
  expect([source, boxes]).toEqual(['L1', ['g1']]);
  expect(runs.map(({ from, to }) => `${from} ${to}`)).toEqual([
    'L1 g1',
    'g1 nursery',
    'g1 nurserySw',
    'g1 nurseryOutlet',
    'nurserySw veranda',
  ]);
  expect(devices.filter(({ at }) => at === 'nurserySw').map(({ group }) => group)).toEqual([
    'ヌ',
    'ネ',
  ]);
});

it('leaves control, earth and bell wiring out of a circuit', () => {
  const lathe = circuitOf(works, 'e');
  expect(lathe.supply).toBe('3p3w');
  expect(lathe.runs.map(run => run.to)).toEqual(['starter', 'tee', 'lathe', 'capacitor']);
  expect(circuitOf(house, 'd').runs.map(run => run.to)).not.toContain('chime');
});

it('counts an earth wire where the label shows one', () => {
  expect(circuitOf(works, 'f').devices).toEqual([
    { at: 'welder', type: 'outlet', earthWire: true },
  ]);
});

it('takes a run between floors as one, from either floor', () => {
  expect(wiringAt(house, 'd1>stairsUp').run).toEqual(['d1', 'd6']);
  expect(wiringAt(house, 'stairsDown>d6').run).toEqual(['d1', 'd6']);
});

it.each(['b1', 'e3>upperWcSw', 'h1', 'chime>bellPush', 'living'])(
  'offers no 複線図 question on %s',
  id => {
    expect(wiringAt(house, id)).toBeUndefined();
  },
);

it('names what it cannot find', () => {
  expect(() => supplyAt(house, 'attic')).toThrow('attic');
  expect(() => deviceOf(house, 'attic')).toThrow('attic');
  expect(() => circuitOf(house, 'z')).toThrow('circuit z');
});
