import type { Kind } from '../../../src/modules/drawing/symbols';
import { chain, device, earthed, gang, home, outlet, row, run } from '..';
import type { Parts } from '..';

const IN_SLAB = { laid: 'floor', spec: 'IV1.6(CD16)' } as const;

const privateRoom = [
  device('d1', 'vvf_box', [370, 900]),
  device('d2', 'vvf_box', [220, 900]),
  device('private1', 'ceiling_rose_square', [370, 970], 'サ'),
  device('private2', 'ceiling_rose_square', [220, 970], 'サ'),
  device('bracket1', 'wall_light', [110, 900, 'w'], 'シ'),
  device('bracket2', 'wall_light', [110, 1015, 'w'], 'シ'),
  gang('privateSw', [490, 950, 'e'], ['switch_wide', 'サ'], ['switch_wide', 'シ']),
  outlet('privateOutlet', [220, 810, 'n'], '2'),
  device('alcove', 'downlight', [415, 855], { group: 'ナ', labelSide: 'n' }),
  device('alcoveSw', 'dimmer', [490, 890, 'e'], { group: 'ナ', labelSide: 'w' }),
  home('d', [270, 848], 'd1', { spec: 'EM-EEF2.0', via: 'x' }),
  chain('d1', 'd2', 'bracket1', 'bracket2'),
  run('d1', 'private1'),
  run('d1', 'privateSw', '392,918 x'),
  run('d1', 'alcove'),
  run('alcove', 'alcoveSw', 'x'),
  run('d2', 'private2'),
  run('d2', 'privateOutlet'),
];

const callBell = [
  device('bellTransformer', 'bell_transformer', [538, 660]),
  device('chime', 'chime', [538, 740]),
  device('bellPush', 'push_button', [490, 830, 'e']),
  home('k', [538, 598], 'bellTransformer'),
  run('bellTransformer', 'chime', { spec: 'IV(PF16)' }),
  run('chime', 'bellPush', { spec: 'IV(PF16)', via: 'y' }),
];

const diningLights = [
  row('bar', 'downlight', [810, 740, 670, 600], 660),
  device('l1', 'vvf_box', [870, 715]),
  device('table1', 'pendant', [820, 775]),
  device('table2', 'pendant', [870, 775]),
  device('table3', 'pendant', [920, 775]),
  home('l', [920, 665], 'l1'),
  run('l1', 'bar1', 'y'),
  run('l1', 'table1', 'x'),
  run('l1', 'table2'),
  run('l1', 'table3', 'x'),
  device('duct1', 'lighting_duct', [625, 725]),
  device('duct2', 'lighting_duct', [625, 775]),
  home('m', [582, 695], 'duct1'),
  run('duct1', 'duct2'),
  row('hallNorth', 'fluorescent', [625, 745, 865], 845),
  row('hallSouth', 'fluorescent', [625, 745, 865], 915),
  home('n', [570, 880], 'hallNorth1', 'y'),
  run('hallNorth1', 'hallSouth1'),
  device('selector', 'remote_selector', [970, 915, 'w'], { detail: '3' }),
  device('remote', 'remote_switch', [970, 580, 'e']),
  home('※1', [1010, 975], 'selector'),
  home('※1', [915, 605], 'remote'),
];

const diningOutlets = [
  outlet('hallOutlet', [490, 935, 'w'], '2'),
  device('floorOutlet1', 'receptacle_floor', [660, 970]),
  device('floorOutlet2', 'receptacle_floor', [790, 970]),
  outlet('screen', [755, 775], 'LK'),
  home('k', [525, 882], 'hallOutlet'),
  home('k', [755, 718], 'screen'),
  run('hallOutlet', 'floorOutlet1', { ...IN_SLAB, via: '538.5,970' }),
  run('floorOutlet1', 'floorOutlet2', IN_SLAB),
];

const escapeLights = [
  device('exit1', 'exit_sign', [930, 1010]),
  device('exit2', 'exit_sign', [1136, 1055]),
  home('a', [855, 1010], 'exit1'),
  run('exit1', 'exit2', 'x'),
  device('emergency', 'emergency_light', [725, 1035]),
  home('k', [800, 1035], 'emergency'),
];

/** A cubicle, which is mirrored about its box when `way` is −1. */
function cubicle(
  box: string,
  y: number,
  way: number,
  light: string,
  fan: string,
  fanSwitch: Kind,
): Parts {
  const id = `${box}Wc`;
  return [
    device(box, 'vvf_box', [1215, y]),
    device(id, 'downlight', [1262, y - way * 36], light),
    device(`${id}Fan`, 'fan', [1330, y, 'e'], fan),
    gang(`${id}Sw`, [1150, y + way * 42, 'w'], ['switch', light], [fanSwitch, fan]),
    run(box, id, 'y'),
    run(box, `${id}Fan`),
    run(box, `${id}Sw`, `1196,${y + way * 19} x`),
  ];
}

const washrooms = [
  device('h1', 'vvf_box', [1060, 725]),
  device('washroom1', 'downlight', [1060, 665], 'ス'),
  device('washroom2', 'downlight', [1060, 800], 'ス'),
  device('washroomSw', 'switch', [970, 725, 'w'], 'ス'),
  cubicle('h2', 660, 1, 'セ', 'ソ', 'switch_pilot_lamp'),
  cubicle('h3', 790, -1, 'タ', 'チ', 'switch_delay'),
  outlet('handDryer', [998, 600, 'n'], 'EET'),
  home('h', [1122, 725], 'h1'),
  home('k', [998, 672], 'handDryer'),
  run('h1', 'washroom1'),
  run('h1', 'washroom2'),
  run('h1', 'washroomSw'),
  run('h1', 'h2', '1125,660'),
  run('h1', 'h3', '1125,790'),
];

const below = (group: string) => ({ group, labelSide: 's' }) as const;

const entrance = [
  device('i1', 'vvf_box', [1105, 925]),
  device('i2', 'vvf_box', [1235, 925]),
  gang(
    'tillSw',
    [1055, 850, 'n'],
    ['switch', below('ツ')],
    ['switch', below('テ')],
    ['switch_three_way', below('ト')],
  ),
  device('entranceSw', 'switch_three_way', [1235, 1080, 's'], 'ト'),
  device('entrance', 'chandelier', [1180, 980], 'ト'),
  device('porch', 'wall_light', [1275, 1080, 'n'], 'ツ'),
  earthed(device('neon', 'neon_transformer', [1357, 925], { group: 'テ', labelSide: 'n' })),
  outlet('till', [1235, 850, 'n'], '2'),
  home('i', [1105, 982], 'i1'),
  run('i1', 'tillSw', 'y'),
  chain('i1', 'i2', 'entranceSw'),
  run('i2', 'entrance'),
  run('i2', 'porch', '1275,965'),
  run('i2', 'neon'),
  run('i2', 'till'),
];

export const guestRooms: Parts = [
  privateRoom,
  callBell,
  diningLights,
  diningOutlets,
  escapeLights,
  washrooms,
  entrance,
];
