import { device, earthed, fromBoard, home, outlet, run } from '..';
import type { Parts } from '..';

const LIGHT_SERVICE = { laid: 'exposed', spec: 'VVR22-3C', omit: 'all' } as const;
const POWER_SERVICE = { laid: 'exposed', spec: 'VVR60-3C', omit: 'all' } as const;
const IN_STEEL = { laid: 'exposed', spec: 'IV5.5×3(E25)' } as const;
const FLEXIBLE = { laid: 'exposed', spec: 'IV5.5×3(F2 24)', omit: 'wire' } as const;
const CONTROL = { laid: 'exposed', spec: 'IV1.6(E19)', omit: 'wire' } as const;
const CABLE = { laid: 'exposed', spec: 'CV5.5-3C' } as const;
const UNMARKED = { ...CABLE, omit: 'all' } as const;

const services = [
  device('lightDrop', 'service_point', [1103.5, 825], { note: '1φ3W 100/200V', labelSide: 'se' }),
  device('lightMeter', 'meter', [1090, 765, 'w']),
  device('L1', 'panelboard', [1090, 765, 'e'], { note: 'L-1' }),
  run('lightDrop', 'lightMeter', LIGHT_SERVICE),
  run('lightMeter', 'L1', { ...LIGHT_SERVICE, laid: 'ceiling' }),
  device('powerDrop', 'service_point', [1103.5, 660], { note: '3φ3W 200V', labelSide: 'se' }),
  device('powerMeter', 'meter', [1090, 600, 'w']),
  device('P1', 'power_board', [1090, 600, 'e'], { note: 'P-1' }),
  run('powerDrop', 'powerMeter', POWER_SERVICE),
  run('powerMeter', 'P1', { ...POWER_SERVICE, laid: 'ceiling' }),
];

/** A motor with its own starter at x, and the push button that works it. */
const machineTool = (id: string, name: string, x: number): Parts => [
  device(`${id}Starter`, 'magnetic_starter', [x, 460]),
  device(`${id}Button`, 'starter_button', [x, 522]),
  earthed(device(id, 'motor', [x - 85, 460], { note: `${name} 2.2kW`, labelSide: 'n' })),
  run(`${id}Starter`, id, FLEXIBLE),
  run(`${id}Starter`, `${id}Button`, CONTROL),
];

const machineTools = [
  device('l1', 'pull_box', [935, 398]),
  machineTool('lathe', '旋盤', 935),
  machineTool('mill', 'フライス盤', 725),
  fromBoard('l', 'l1', { ...IN_STEEL, via: 'x1015 y' }),
  run('l1', 'latheStarter', { ...IN_STEEL, omit: 'wire' }),
  run('l1', 'millStarter', { ...IN_STEEL, via: 'x' }),
];

const press = [
  device('pressSwitch', 'ammeter_switch', [950, 655], { detail: 'f30A', labelSide: 'n' }),
  device('pressTee', 'junction', [900, 655]),
  device('capacitor', 'capacitor', [900, 705]),
  earthed(device('press', 'motor', [845, 655], { note: 'プレス 3.7kW', labelSide: 'n' })),
  fromBoard('m', 'pressSwitch', { ...CABLE, via: 'y' }),
  run('pressSwitch', 'pressTee', UNMARKED),
  run('pressTee', 'press', UNMARKED),
  run('pressTee', 'capacitor', UNMARKED),
];

const drill = [
  device('drillBreaker', 'motor_breaker', [710, 655]),
  earthed(device('drill', 'motor', [640, 655], { note: 'ボール盤 0.75kW', labelSide: 'n' })),
  home('n', [785, 655], 'drillBreaker', UNMARKED),
  run('drillBreaker', 'drill', UNMARKED),
];

const receptacles = [
  outlet('powerOutlet1', [640, 860, 's'], '3P 30A 250V E'),
  outlet('powerOutlet2', [760, 270, 'n'], '3P 30A 250V E'),
  home('p', [790, 846.5], 'powerOutlet1', { ...CABLE, spec: 'CV5.5-4C' }),
  home('p', [875, 283.5], 'powerOutlet2', { ...CABLE, spec: 'CV5.5-4C' }),
];

const feeder = [
  device('s1', 'pull_box', [1078, 300]),
  device('P2', 'power_board', [1090, 95, 'e'], { note: 'P-2' }),
  fromBoard('s', 's1', {
    laid: 'exposed',
    spec: 'CVT14',
    labelAt: [1069, 372],
    letterAt: [1060, 520],
  }),
  run('s1', 'P2', { laid: 'exposed', spec: 'IV14×3(E31)', labelAt: [1069, 228] }),
];

const plant = [
  earthed(device('compressor', 'motor', [930, 138], { note: '圧縮機 3.7kW', labelSide: 'w' })),
  device('pressure', 'pressure_switch', [860, 138]),
  home('q', [1045, 138], 'compressor', CABLE),
  home('※1', [812, 138], 'pressure', { laid: 'exposed' }),
  earthed(device('tankHeater', 'heater', [635, 95], { note: '洗浄槽 8kW', labelSide: 'w' })),
  fromBoard('r', 'tankHeater', {
    laid: 'exposed',
    spec: 'IV5.5×3(VE22)',
    labelAt: [730, 86],
    letterAt: [1020, 80],
  }),
];

export const power: Parts = [services, machineTools, press, drill, receptacles, feeder, plant];
