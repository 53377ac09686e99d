import type { Point } from '../../../src/modules/drawing';
import { device, earthed, home, outlet, run } from '..';
import type { Parts } from '..';

const SERVICE = { spec: 'VVR22-3C', omit: 'all' } as const;

const service = [
  device('drop', 'service_point', [116.5, 215], {
    note: '1φ3W 100/200V',
    facing: 'w',
    labelSide: 'n',
  }),
  device('meter', 'meter', [130, 445, 'e']),
  device('L1', 'panelboard', [130, 445, 'w']),
  run('drop', 'meter', { ...SERVICE, laid: 'exposed' }),
  run('meter', 'L1', SERVICE),
];

const WITH_EARTH = { spec: 'VVF2.0-3C' };

const kitchen = [
  device('j1', 'vvf_box', [245, 885]),
  outlet('toaster', [130, 885, 'w'], 'E'),
  outlet('hotPlate', [370, 930, 's'], '2 E'),
  outlet('oven', [372, 410, 'n'], '2 E'),
  outlet('fridge', [420, 645, 'e'], 'EET'),
  home('j', [360, 885], 'j1', WITH_EARTH),
  run('j1', 'toaster', WITH_EARTH),
  run('j1', 'hotPlate', { ...WITH_EARTH, via: 'y' }),
  home('k', [372, 470], 'oven'),
  home('j', [348, 645], 'fridge'),
];

const wetRooms = [
  outlet('wcOutlet', [480, 225, 'w'], 'ET'),
  outlet('washer', [480, 225, 'e'], 'EET'),
  home('k', [508, 280], 'wcOutlet'),
  run('wcOutlet', 'washer'),
];

const livingRooms = [
  outlet('livingOutlet', [420, 665, 'w'], '2'),
  device('floorOutlet', 'receptacle_floor', [480, 815]),
  outlet('tatamiOutlet', [730, 585, 'w'], '2'),
  outlet('nurseryOutlet1', [980, 965, 'w'], '2'),
  outlet('nurseryOutlet2', [1220, 965, 'e'], '2'),
  home('l', [500, 665], 'livingOutlet'),
  run('livingOutlet', 'floorOutlet', { laid: 'floor', via: '480,712' }),
  home('l', [800, 585], 'tatamiOutlet'),
  home('l', [1040, 932], 'nurseryOutlet1'),
  run('nurseryOutlet1', 'nurseryOutlet2', { laid: 'floor' }),
];

/** A receptacle on a south wall, id.outlet, then its plug and the indoor unit to the east of it. */
function airConditioner(id: string, rating: string, [x, y]: Point, outdoorAt: Point): Parts {
  const level = y - 13.5;
  return [
    outlet(`${id}.outlet`, [x, y, 's'], rating, { labelSide: 'n' }),
    device(`${id}.plug`, 'plug', [x + 26, level], { facing: 'w' }),
    device(`${id}.indoor`, 'air_conditioner_indoor', [x + 72, level], { labelSide: 'n' }),
    earthed(device(`${id}.outdoor`, 'air_conditioner_outdoor', outdoorAt)),
    run(`${id}.outlet`, `${id}.plug`, { laid: 'unseen' }),
    run(`${id}.plug`, `${id}.indoor`, { laid: 'lead' }),
    run(`${id}.indoor`, `${id}.outdoor`),
  ];
}

const airConditioners = [
  airConditioner('bedroomAir', '20A E', [1126, 790], [1250, 776.5]),
  airConditioner('livingAir', '20A 250V E', [590, 930], [662, 958]),
  airConditioner('nurseryAir', '20A 250V E', [1126, 1040], [1198, 1068]),
  home('q', [1015, 776.5], 'bedroomAir.outlet', { spec: 'VVF2.0' }),
  home('r', [485, 916.5], 'livingAir.outlet', { spec: 'EM-EEF2.0' }),
  home('s', [1015, 1026.5], 'nurseryAir.outlet', { spec: 'VVF2.0' }),
];

const waterHeater = [
  device('heaterBreaker', 'leakage_only_breaker', [308, 200, 's']),
  earthed(device('waterHeater', 'heater', [190, 140], { note: '電気温水器', labelSide: 'n' })),
  home('t', [308, 292], 'heaterBreaker', { spec: 'VVF2.6' }),
  run('heaterBreaker', 'waterHeater', { laid: 'exposed', spec: 'IV5.5(VE22)', via: 'y' }),
];

export const power: Parts = [service, kitchen, wetRooms, livingRooms, airConditioners, waterHeater];
