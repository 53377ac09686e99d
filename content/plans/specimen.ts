import { branch, breaker, device, fixture, fromBoard, home, outlet, room, run } from '.';
import type { definePlan } from '.';

const POWER = { laid: 'exposed', spec: 'CV5.5-3C' } as const;
const UNMARKED = { ...POWER, omit: 'all' } as const;
const SERVICE = { spec: 'CV22-3C', omit: 'all' } as const;

const services = [
  device('lightDrop', 'service_point', [640, 110]),
  device('lightMeter', 'meter', [600, 110, 'w']),
  device('L1', 'panelboard', [600, 110, 'e'], { note: 'L-1' }),
  device('powerDrop', 'service_point', [640, 300]),
  device('powerMeter', 'meter', [600, 300, 'w']),
  device('P1', 'power_board', [600, 300, 'e'], { note: 'P-1' }),
  run('lightDrop', 'lightMeter', SERVICE),
  run('lightMeter', 'L1', SERVICE),
  run('powerDrop', 'powerMeter', SERVICE),
  run('powerMeter', 'P1', SERVICE),
];

const lighting = [
  device('exit', 'exit_sign', [90, 70]),
  device('row1', 'fluorescent', [230, 70]),
  device('row2', 'lighting_duct', [340, 70]),
  device('selector', 'remote_selector', [500, 40, 'n'], { detail: '2' }),
  device('yard', 'sodium_lamp', [840, 190], { detail: '200' }),
  home('a', [90, 130], 'exit'),
  home('b', [230, 130], 'row1'),
  home('c', [340, 130], 'row2'),
  home('※1', [500, 110], 'selector'),
  fromBoard('d', 'yard', { laid: 'buried', spec: 'CV5.5-2C(FEP30)', via: 'y' }),
];

const power = [
  device('starter', 'magnetic_starter', [300, 300]),
  device('button', 'starter_button', [300, 255]),
  device('tee', 'junction', [240, 300]),
  device('lathe', 'motor', [240, 330], { note: '2.2kW' }),
  device('capacitor', 'capacitor', [190, 330]),
  device('latheEarth', 'earth', [240, 348]),
  outlet('welder', [40, 220, 'w'], '3P 30A 250V E'),
  device('P2', 'control_board', [440, 440, 's'], { note: 'P-2' }),
  device('pump', 'motor', [110, 427.5]),
  device('float', 'float_switch', [80, 400]),
  fromBoard('e', 'starter', POWER),
  run('starter', 'button'),
  run('starter', 'tee', UNMARKED),
  run('tee', 'lathe', UNMARKED),
  run('tee', 'capacitor', { ...UNMARKED, via: 'x' }),
  run('lathe', 'latheEarth', { laid: 'lead' }),
  home('f', [220, 220], 'welder', { laid: 'exposed', spec: 'IV5.5×4(E25)' }),
  fromBoard('g', 'P2', { ...POWER, via: 'y370 x' }),
  fromBoard('h', 'pump', UNMARKED),
  home('※2', [80, 335], 'float', { laid: 'exposed' }),
];

/** A small works for the tests, with what a house lacks: three-phase power, a feeder, controls. */
export const specimen: Parameters<typeof definePlan>[0] = {
  id: 'specimen',
  title: '工場',
  description: '小さな工場の配線図。',
  width: 1000,
  height: 1300,
  building: {
    structure: 'steel',
    use: 'works',
    name: '工場',
    boardCase: 'metal',
    powerCable: 'CV',
  },
  floors: [
    {
      title: '平面図',
      titleAt: [320, 480],
      rooms: [room('作業場', [40, 40, 600, 440])],
      openings: [],
      fixtures: [fixture('tank', [60, 380, 140, 437])],
    },
  ],
  parts: [services, lighting, power],
  boards: [
    {
      id: 'L1',
      title: '電灯分電盤結線図 L-1',
      at: [40, 520],
      supply: '1p3w',
      main: breaker('BE 3P2E 75A'),
      above: 1,
      branches: [
        branch('a', '1p100', 'B 2P1E 20A', '誘導灯', { beforeMain: true }),
        branch('d', '1p200', 'B 2P2E 20A', '屋外灯', { apparatus: ['time_switch'] }),
        branch('b', '1p100', 'B 2P1E 20A', '照明', { apparatus: ['remote_relay'] }),
        branch('c', '1p200', 'B 2P2E 20A', '照明', { apparatus: ['remote_relay'] }),
        branch('※1', '1p100', 'B 2P1E 20A', 'リモコン', { apparatus: ['remote_transformer'] }),
      ],
    },
    {
      id: 'P1',
      title: '動力分電盤結線図 P-1',
      at: [40, 990],
      supply: '3p200',
      main: breaker('B 3P3E 100A'),
      branches: [
        branch('e', '3p200', 'BM 3P3E 15A', '旋盤'),
        branch('f', '3p200', 'BE 3P3E 30A', 'コンセント'),
        branch('g', '3p200', 'BE 3P3E 30A', 'P-2'),
      ],
    },
    {
      id: 'P2',
      title: '制御盤結線図 P-2',
      at: [500, 990],
      supply: '3p200',
      main: breaker('B 3P3E 30A'),
      branches: [
        branch('h', '3p200', 'B 3P3E 20A', 'ポンプ', {
          apparatus: ['magnetic_starter'],
          control: '※2',
        }),
      ],
    },
  ],
  legendAt: [700, 520],
};
