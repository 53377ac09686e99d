import { chain, device, earthed, fromBoard, home, outlet, run } from '..';
import type { Parts } from '..';

const SERVICE = { spec: 'CV38-3C', omit: 'all' } as const;

const services = [
  device('lightDrop', 'service_point', [865, 565], { note: '1φ3W 100/200V', labelSide: 'e' }),
  device('lightMeter', 'meter', [865, 620, 's']),
  device('L1', 'panelboard', [865, 620, 'n'], { note: 'L-1' }),
  device('powerDrop', 'service_point', [770, 565], {
    note: '3φ3W 200V',
    facing: 'w',
    labelSide: 'w',
  }),
  device('powerMeter', 'meter', [770, 620, 's']),
  device('P1', 'switchboard', [770, 620, 'n'], { note: 'P-1' }),
  run('lightDrop', 'lightMeter', { ...SERVICE, laid: 'exposed' }),
  run('lightMeter', 'L1', SERVICE),
  run('powerDrop', 'powerMeter', { ...SERVICE, laid: 'exposed' }),
  run('powerMeter', 'P1', SERVICE),
];

const upperFeeder = [
  device('feederUp', 'riser_up', [865, 710]),
  device('feederDown', 'riser_down', [865, 130]),
  device('L2', 'panelboard', [865, 40, 'n'], { note: 'L-2' }),
  fromBoard('p', 'feederUp', { spec: 'CV8-3C' }),
  run('feederUp', 'feederDown', { laid: 'unseen' }),
  run('feederDown', 'L2', { spec: 'CV8-3C', letterAt: [882, 95] }),
];

const lift = [
  earthed(device('liftBoard', 'control_board', [598, 620, 'n'], { note: '制御盤' })),
  home('r', [670, 672], 'liftBoard', { spec: 'CV14-3C', omit: 'all', via: 'y' }),
];

const groundOutlets = [
  outlet('vending', [430, 1005, 'w'], 'EET'),
  outlet('hallOutlet', [430, 960, 'w'], '2'),
  outlet('officeOutlet', [760, 1095, 'w'], '2 E'),
  outlet('deskOutlet', [1060, 1090, 'e'], '2'),
  outlet('washDown', [1060, 1090, 'w'], 'EET WP'),
  home('e', [498, 960], 'hallOutlet'),
  run('hallOutlet', 'vending'),
  home('e', [845, 1095], 'officeOutlet'),
  home('e', [995, 1090], 'deskOutlet'),
  run('deskOutlet', 'washDown'),
];

const upperOutlets = [
  outlet('meetingOutlet1', [80, 268, 'w'], '2'),
  outlet('meetingOutlet2', [80, 110, 'w'], '2'),
  outlet('meetingOutlet3', [380, 40, 'n'], '2'),
  outlet('wcOutlet', [660, 440, 'w'], 'EET'),
  outlet('kettle', [660, 440, 'e'], '2 E'),
  home('k', [150, 268], 'meetingOutlet1'),
  chain('meetingOutlet1', 'meetingOutlet2'),
  run('meetingOutlet2', 'meetingOutlet3', 'y'),
  home('l', [592, 440], 'kettle'),
  run('kettle', 'wcOutlet'),
];

const airConditioner = [
  outlet('airOutlet', [80, 350, 'w'], '250V E'),
  device('airPlug', 'plug', [94, 376], { facing: 'n' }),
  device('airIndoor', 'air_conditioner_indoor', [130, 420, 's']),
  device('airOutdoor', 'air_conditioner_outdoor', [130, 448]),
  home('n', [180, 350], 'airOutlet'),
  run('airOutlet', 'airPlug', { laid: 'unseen' }),
  run('airPlug', 'airIndoor', { laid: 'lead', via: 'y' }),
  run('airIndoor', 'airOutdoor'),
];

const BURIED = { laid: 'buried', spec: 'CV5.5-2C(FEP30)' } as const;

const forecourt = [
  device('m1', 'pull_box', [470, 1080, 'n']),
  earthed(device('yard1', 'outdoor_light', [470, 1185])),
  earthed(device('yard2', 'outdoor_light', [800, 1185])),
  earthed(device('yard3', 'outdoor_light', [1130, 1185])),
  earthed(device('yard4', 'outdoor_light', [180, 1185])),
  home('m', [470, 1045], 'm1'),
  run('m1', 'yard1', { ...BURIED, omit: 'wire' }),
  run('yard1', 'yard2', BURIED),
  run('yard2', 'yard3', BURIED),
  run('yard1', 'yard4', BURIED),
];

export const power: Parts = [
  [services, upperFeeder, lift],
  [groundOutlets, upperOutlets, airConditioner, forecourt],
];
