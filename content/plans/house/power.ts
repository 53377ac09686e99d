import { chain, device, gang, home, outlet, run, withSwitch } from '..';
import type { Parts } from '..';

const service = [
  device('drop', 'service_point', [953.5, 668], { note: '1φ3W 100/200V' }),
  device('meter', 'meter', [940, 775, 'w']),
  device('L1', 'panelboard', [940, 775, 'e']),
  run('drop', 'meter', { laid: 'exposed', spec: 'VVR14-3C', omit: 'all' }),
  run('meter', 'L1', { spec: 'VVR14-3C', omit: 'all' }),
];

const kitchen = [
  device('h1', 'vvf_box', [135, 780]),
  outlet('fridge', [80, 725, 'w'], 'EET'),
  outlet('oven', [80, 780, 'w'], '2 E'),
  outlet('cooker', [235, 830, 's'], '2 E'),
  home('h', [168, 738], 'h1'),
  chain('h1', 'oven', 'fridge'),
  run('h1', 'cooker', 'y'),
];

const livingRooms = [
  device('i1', 'vvf_box', [490, 1160]),
  outlet('tatamiOutlet1', [420, 1160, 'w'], '2'),
  outlet('tatamiOutlet2', [690, 1160, 'e'], '2'),
  outlet('livingOutlet1', [420, 1160, 'e'], '2'),
  outlet('livingOutlet2', [80, 1015, 'w'], '2'),
  home('i', [462, 1108], 'i1'),
  chain('i1', 'tatamiOutlet1', 'livingOutlet1'),
  run('i1', 'tatamiOutlet2'),
  run('livingOutlet1', 'livingOutlet2', { laid: 'floor', via: 'x190 y' }),
];

const wetRooms = [
  outlet('washer', [885, 660, 'n'], '2 EET'),
  outlet('wcOutlet', [500, 680, 'w'], 'EET'),
  home('j', [905, 725], 'washer'),
  home('j', [540, 716], 'wcOutlet'),
];

const upstairs = [
  device('k1', 'vvf_box', [340, 470]),
  outlet('bedroomOutlet1', [80, 420, 'w'], '2'),
  outlet('bedroomOutlet2', [420, 470, 'e'], '2'),
  outlet('desk', [420, 470, 'w'], '2'),
  home('k', [365, 418], 'k1'),
  chain('k1', 'bedroomOutlet2', 'desk'),
  run('k1', 'bedroomOutlet1', 'x'),
];

const IN_CONDUIT = { laid: 'exposed', spec: 'IV1.6(E19)' } as const;

const garage = [
  outlet('corridorOutlet', [940, 882, 'e']),
  outlet('yardOutlet', [940, 882, 'w'], '2 LK EET WP'),
  device('garageBreaker', 'breaker', [1085, 1060, 'n']),
  device('l1', 'joint_box', [1085, 1175]),
  device('garage', 'fluorescent', [1085, 1245], 'ノ'),
  gang('garageSw', [990, 1185.5, 'w'], ['switch', 'ノ'], ['receptacle']),
  home('l', [872, 882], 'corridorOutlet'),
  run('corridorOutlet', 'yardOutlet'),
  run('yardOutlet', 'garageBreaker', { laid: 'buried', spec: 'CV3.5-2C(HIVE22)', via: 'x' }),
  run('garageBreaker', 'l1', IN_CONDUIT),
  run('l1', 'garage', { ...IN_CONDUIT, omit: 'wire' }),
  run('l1', 'garageSw.1', { ...IN_CONDUIT, omit: 'wire' }),
];

const garden = [
  device('m1', 'joint_box', [722, 1190, 's']),
  withSwitch(device('gardenLight', 'outdoor_light', [560, 1255]), 'photo_switch', 'w', {
    detail: '(3A)',
  }),
  home('m', [722, 1122], 'm1'),
  run('m1', 'gardenLight', { laid: 'buried', spec: 'CV3.5-2C(FEP30)', via: 'y' }),
];

const airConditioner = [
  outlet('airOutlet', [80, 1108, 'w'], '20A 250V E'),
  device('airPlug', 'plug', [94, 1134], { facing: 'n' }),
  device('airIndoor', 'air_conditioner_indoor', [135, 1190, 's']),
  device('airOutdoor', 'air_conditioner_outdoor', [135, 1216]),
  home('n', [140, 1056], 'airOutlet', 'x'),
  run('airOutlet', 'airPlug', { laid: 'unseen' }),
  run('airPlug', 'airIndoor', { laid: 'lead', via: 'y' }),
  run('airIndoor', 'airOutdoor'),
];

const waterHeater = [
  device('waterHeater', 'heater', [1050, 822], { note: '電気温水器', labelSide: 'n' }),
  device('heaterEarth', 'earth', [1090, 832]),
  home('p', [900, 822], 'waterHeater', { spec: 'VVF2.6' }),
  run('waterHeater', 'heaterEarth', { laid: 'lead', via: 'x' }),
];

export const power: Parts = [
  [service, kitchen, livingRooms, wetRooms, upstairs],
  [garage, garden, airConditioner, waterHeater],
];
