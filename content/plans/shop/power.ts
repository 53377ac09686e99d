import { device, earthed, fromBoard, home, outlet, run } from '..';
import type { Parts } from '..';

const exposed = (spec: string, via?: string) => ({ laid: 'exposed', spec, via }) as const;

const CABLE = exposed('CV5.5-3C');
const UNMARKED = { ...CABLE, omit: 'all' } as const;
const WITH_EARTH = { spec: 'CV5.5-4C' };

const services = [
  device('lightDrop', 'service_point', [96.5, 700], {
    facing: 'w',
    note: '1φ3W 100/200V',
    labelSide: 'sw',
  }),
  device('lightMeter', 'meter', [110, 605, 'e']),
  device('L1', 'panelboard', [110, 605, 'w'], { note: 'L-1' }),
  run('lightDrop', 'lightMeter', exposed('VVR38-3C')),
  run('lightMeter', 'L1', { spec: 'VVR38-3C', omit: 'all' }),
  device('powerDrop', 'service_point', [96.5, 860], {
    facing: 'w',
    note: '3φ3W 200V',
    labelSide: 'sw',
  }),
  device('powerMeter', 'meter', [110, 770, 'e']),
  device('P1', 'power_board', [110, 770, 'w'], { note: 'P-1' }),
  run('powerDrop', 'powerMeter', exposed('CVT60')),
  run('powerMeter', 'P1', { spec: 'CVT60', omit: 'all' }),
];

const pumps = [
  device('z1', 'pull_box', [305, 318]),
  device('P2', 'power_board', [305, 110, 'n'], { note: 'P-2', labelSide: 'n' }),
  earthed(device('supplyPump', 'motor', [140, 185], { note: '3.7kW', labelSide: 'e' })),
  earthed(device('drainPump', 'motor', [428, 210], { note: '1.5kW', labelSide: 'e' })),
  device('electrodes', 'level_electrode', [225, 210], { detail: '3' }),
  device('pressure', 'pressure_switch', [140, 265]),
  device('float', 'float_switch', [365, 210]),
  device('drainButton', 'starter_button', [490, 318, 'e']),
  home('※3', [432, 318], 'drainButton', { laid: 'exposed' }),
  home('z', [205, 318], 'z1', { spec: 'CVT14' }),
  run('z1', 'P2', { ...exposed('IV14×3(28)'), labelAt: [296, 255] }),
  fromBoard('x', 'supplyPump', exposed('IV5.5×3(25)', 'x')),
  fromBoard('y', 'drainPump', exposed('IV2.0×3(VE16)', 'x')),
  home('※2', [225, 265], 'electrodes', { laid: 'exposed' }),
  home('※2', [140, 318], 'pressure', { laid: 'exposed' }),
  home('※3', [365, 265], 'float', { laid: 'exposed' }),
];

const extractor = [
  device('extractorStarter', 'magnetic_starter', [600, 200]),
  device('extractorButton', 'starter_button_lamp', [490, 200, 'w']),
  earthed(device('extractor', 'motor', [465, 58], { note: '排風機 1.5kW', labelSide: 'w' })),
  home('t', [705, 200], 'extractorStarter', { spec: 'CV3.5-3C' }),
  run('extractorStarter', 'extractorButton', exposed('IV1.6(E25)')),
  run('extractorStarter', 'extractor', exposed('HIV2.0×3(F2 17)', 'y')),
];

const kitchen = [
  device('v1', 'joint_box', [860, 215]),
  outlet('mixer', [860, 110, 'n'], '3P 20A 250V T E'),
  outlet('fryer', [970, 215, 'e'], '3P 30A 250V E'),
  home('v', [755, 215], 'v1', WITH_EARTH),
  run('v1', 'mixer', WITH_EARTH),
  run('v1', 'fryer', WITH_EARTH),
  device('w1', 'joint_box', [765, 335]),
  earthed(device('dishwasher', 'heater', [885, 335], { note: '食器洗浄機 11kW' })),
  home('w', [665, 335], 'w1', { spec: 'CV8-3C' }),
  run('w1', 'dishwasher', exposed('IV8×3(VE28)')),
  earthed(device('waterHeater', 'heater', [760, 58], { note: '電気温水器 4.4kW', labelSide: 'w' })),
  home('r', [920, 58], 'waterHeater', exposed('CV5.5-2C(PF22)')),
];

const coldStores = [
  device('u1', 'pull_box', [1090, 158]),
  device('riceMillSwitch', 'ammeter_switch', [1182, 158], { detail: 'f20A', labelSide: 'n' }),
  device('riceMillTee', 'junction', [1228, 158]),
  device('capacitor', 'capacitor', [1228, 198]),
  earthed(device('riceMill', 'motor', [1285, 158], { note: '精米機 2.2kW', labelSide: 'n' })),
  device('chillerBreaker', 'motor_breaker', [1182, 255]),
  earthed(device('chiller', 'motor', [1285, 255], { note: '冷蔵庫 0.75kW', labelSide: 'n' })),
  home('u', [992, 158], 'u1', CABLE),
  run('u1', 'riceMillSwitch', CABLE),
  run('riceMillSwitch', 'riceMillTee', UNMARKED),
  run('riceMillTee', 'riceMill', UNMARKED),
  run('riceMillTee', 'capacitor', UNMARKED),
  run('u1', 'chillerBreaker', { ...CABLE, via: 'y' }),
  run('chillerBreaker', 'chiller', UNMARKED),
];

const airConditioners = [
  device('hallAirBreaker', 'breaker', [720, 1112]),
  earthed(device('hallOutdoor', 'air_conditioner_outdoor', [630, 1112])),
  device('hallIndoor', 'air_conditioner_indoor', [630, 1040]),
  home('s', [850, 1112], 'hallAirBreaker', exposed('EM-CE5.5-3C')),
  run('hallAirBreaker', 'hallOutdoor', UNMARKED),
  run('hallOutdoor', 'hallIndoor'),
  outlet('airOutlet', [255, 1080, 's'], '250V E'),
  device('airPlug', 'plug', [233, 1066.5]),
  device('airIndoor', 'air_conditioner_indoor', [175, 1066.5]),
  device('airOutdoor', 'air_conditioner_outdoor', [175, 1112]),
  home('q', [205, 1020], 'airOutlet', 'x'),
  run('airOutlet', 'airPlug', { laid: 'unseen' }),
  run('airPlug', 'airIndoor', { laid: 'lead' }),
  run('airIndoor', 'airOutdoor'),
];

export const power: Parts = [services, pumps, extractor, kitchen, coldStores, airConditioners];
