import type { Point } from '../../../src/modules/drawing';
import { device, earthed, gang, home, outlet, run, withSwitch } from '..';
import type { Parts } from '..';

const exposed = (spec: string, via?: string) => ({ laid: 'exposed', spec, via }) as const;
const buried = (spec: string, via?: string) => ({ laid: 'buried', spec, via }) as const;

// The link shares a circuit with the house, so that only its length could excuse its switch.
const link = [
  outlet('windowOutlet', [445, 930, 's'], '2'),
  device('m1', 'pull_box', [445, 930, 'n']),
  device('workshopBreaker', 'leakage_breaker', [445, 1090, 'n']),
  // For the workshop's steel conduit.
  device('workshopEarth', 'earth', [408, 1116]),
  home('m', [445, 866], 'windowOutlet'),
  run('windowOutlet', 'm1'),
  run('m1', 'workshopBreaker', buried('CV3.5-2C(FEP30)')),
  run('workshopBreaker', 'workshopEarth', { laid: 'lead', via: 'x' }),
];

const workshop = [
  device('m2', 'joint_box', [445, 1205]),
  device('m3', 'joint_box', [340, 1205]),
  device('bench1', 'fluorescent', [245, 1205], { group: 'ハ', facing: 's', labelSide: 'ne' }),
  device('bench2', 'fluorescent', [340, 1303], 'ハ'),
  device('workshopFan', 'fan', [445, 1330, 's'], 'ヒ'),
  gang(
    'workshopSw',
    [297, 1090, 'n'],
    ['receptacle'],
    ['switch', { group: 'ハ', labelSide: 'n' }],
    ['switch', { group: 'ヒ', labelSide: 'n' }],
  ),
  outlet('reel', [245, 1262], 'LK', { labelSide: 's' }),
  run('workshopBreaker', 'm2', exposed('IV2.0(E19)')),
  run('m2', 'workshopFan', exposed('IV1.6(E19)')),
  run('m2', 'm3', exposed('IV2.0(E25)')),
  run('m3', 'bench1', exposed('IV1.6(E19)')),
  run('m3', 'bench2', exposed('IV1.6(E19)')),
  run('m3', 'workshopSw', exposed('IV1.6(E25)', 'y')),
  run('m3', 'reel', { ...exposed('IV1.6(E19)', '298,1262'), omit: 'wire' }),
];

const IN_VE = exposed('IV1.6(VE16)');

const shed = [
  device('m4', 'joint_box', [545, 1205]),
  device('shed', 'wall_light', [545, 1330, 's'], 'フ'),
  device('shedSw', 'switch_weatherproof', [545, 1090, 's'], 'フ'),
  outlet('shedOutlet', [640, 1205, 'e'], 'EL'),
  run('m2', 'm4', { ...exposed('IV1.6(PF16)'), omit: 'wire' }),
  run('m4', 'shed', IN_VE),
  run('m4', 'shedSw', IN_VE),
  run('m4', 'shedOutlet', { ...IN_VE, omit: 'wire' }),
];

const lamp = (id: string, at: Point) =>
  withSwitch(device(id, 'outdoor_light', at), 'photo_switch', 'e', { detail: '(3A)' });

const garden = [
  device('n1', 'joint_box', [840, 200, 's']),
  lamp('gateLight', [1000, 115]),
  outlet('gardenOutlet', [755, 880, 'n'], 'EET WP'),
  lamp('gardenLight', [1020, 1115]),
  home('n', [840, 240], 'n1'),
  // Its cable is not named, so that a question can ask what may be buried.
  run('n1', 'gateLight', { ...buried('CV3.5-2C(HIVE22)', 'y'), omit: 'wire' }),
  home('n', [755, 835], 'gardenOutlet'),
  run('gardenOutlet', 'gardenLight', buried('EM-CE3.5-2C(FEP30)', 'y')),
];

const well = [
  device('wellSwitch', 'isolator', [712, 930, 'n']),
  earthed(device('wellPump', 'motor', [860, 1215], { note: '井戸ポンプ 0.2kW', labelSide: 'e' })),
  home('p', [712, 878], 'wellSwitch'),
  run('wellSwitch', 'wellPump', { ...buried('VVR2.0-2C', 'y'), trough: true }),
];

export const grounds: Parts = [link, workshop, shed, garden, well];
