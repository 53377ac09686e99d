import { device, earthed, fromBoard, home, run } from '..';
import type { Parts } from '..';

const FEEDER = { laid: 'exposed', spec: 'IV14×3(E31)' } as const;
const TO_MOTOR = { laid: 'exposed', spec: 'IV2.0×3(E19)', omit: 'wire' } as const;
const CONTROL = { laid: 'exposed', spec: 'IV1.6(E19)', omit: 'all' } as const;

const feeder = [
  device('q1', 'pull_box', [715, 632.5]),
  device('q2', 'pull_box', [405, 690]),
  device('P2', 'control_board', [430, 805, 'e'], { note: 'P-2', labelSide: 'e' }),
  fromBoard('q', 'q1', { ...FEEDER, omit: 'all' }),
  run('q1', 'q2', { ...FEEDER, via: 'y604 x' }),
  run('q2', 'P2', { ...FEEDER, omit: 'all', via: 'y730 417.5,750' }),
];

function supplyPump(id: string, letter: string, y: number): Parts {
  const box = `${letter}1`;
  return [
    device(box, 'joint_box', [270, y]),
    earthed(device(id, 'motor', [190, y], { note: '給水ポンプ 2.2kW', labelSide: 'w' })),
    fromBoard(letter, box, {
      ...TO_MOTOR,
      via: `375,${y}`,
      labelAt: [310, y - 9],
      letterAt: [352, y - 14],
    }),
    run(box, id, { ...TO_MOTOR, spec: 'IV2.0×3(F2 17)' }),
  ];
}

const waterSupply = [
  supplyPump('pump1', 's', 762),
  supplyPump('pump2', 't', 848),
  device('pressure', 'pressure_switch', [240, 805]),
  device('electrode', 'level_electrode', [222, 695], { detail: '3' }),
  fromBoard('※2', 'pressure', { ...CONTROL, letterAt: [310, 795] }),
  home('※2', [295, 695], 'electrode', CONTROL),
];

const drainage = [
  earthed(device('sumpPump', 'motor', [180, 978], { note: '排水ポンプ 0.75kW', labelSide: 'w' })),
  device('float', 'float_switch', [205, 1035]),
  home('u', [298, 978], 'sumpPump', TO_MOTOR),
  home('※3', [298, 1035], 'float', CONTROL),
];

const ventilation = [
  earthed(device('exhaust', 'fan', [280, 620, 'n'])),
  device('exhaustButton', 'starter_button', [417.5, 892]),
  home('v', [370, 633.5], 'exhaust', TO_MOTOR),
  fromBoard('※4', 'exhaustButton', { ...CONTROL, letterAt: [402, 864] }),
];

export const pumps: Parts = [feeder, waterSupply, drainage, ventilation];
