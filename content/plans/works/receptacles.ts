import { device, home, outlet, run } from '..';
import type { Parts } from '..';

const office = [
  outlet('officeOutlet1', [470, 778, 'e'], '2'),
  outlet('officeOutlet2', [90, 778, 'w'], '2'),
  outlet('copier', [448, 550, 'n'], '2 E'),
  home('g', [420, 825], 'officeOutlet1'),
  home('g', [392, 575], 'copier'),
  run('officeOutlet1', 'officeOutlet2', { laid: 'floor' }),
];

const restRooms = [
  outlet('kettle', [220, 270, 'n'], 'EET'),
  outlet('wcOutlet', [365, 270, 'n'], 'EET'),
  home('h', [220, 330], 'kettle'),
  run('kettle', 'wcOutlet'),
];

const workshop = [
  outlet('reel1', [640, 733], 'LK'),
  outlet('reel2', [720, 733], 'LK'),
  outlet('bench1', [470, 410, 'w'], '2 E'),
  outlet('bench2', [470, 335, 'w'], '2 E'),
  home('i', [785, 733], 'reel2'),
  home('i', [535, 440], 'bench1'),
  run('reel2', 'reel1'),
  run('bench1', 'bench2'),
];

const airConditioner = [
  outlet('airOutlet', [225, 860, 's'], '250V E'),
  device('airPlug', 'plug', [203, 846.5]),
  device('airIndoor', 'air_conditioner_indoor', [145, 846.5]),
  device('airOutdoor', 'air_conditioner_outdoor', [145, 888]),
  home('j', [180, 810], 'airOutlet', 'x'),
  run('airOutlet', 'airPlug', { laid: 'unseen' }),
  run('airPlug', 'airIndoor', { laid: 'lead' }),
  run('airIndoor', 'airOutdoor'),
];

export const receptacles: Parts = [office, restRooms, workshop, airConditioner];
