import { chain, device, gang, home, outlet, run, withSwitch } from '..';
import type { Parts } from '..';

const bathrooms = [
  device('a1', 'vvf_box', [385, 325]),
  device('a2', 'vvf_box', [215, 325]),
  device('washroom', 'ceiling_light', [385, 278], 'ア'),
  device('mirror', 'fluorescent_wall', [385, 200, 'n'], 'イ'),
  gang(
    'washSw',
    [480, 368, 'e'],
    ['switch', { group: 'ア', labelSide: 'w' }],
    ['switch', { group: 'イ', labelSide: 'w' }],
    ['receptacle'],
  ),
  device('bath', 'wall_light', [130, 325, 'w'], 'ウ'),
  device('bathFan', 'ceiling_fan', [215, 280], 'エ'),
  gang('bathSw', [280, 372, 'w'], ['switch', 'ウ'], ['switch_timer', 'エ']),
  home('a', [385, 382], 'a1'),
  run('a1', 'washroom'),
  run('a1', 'mirror', '344,284 y'),
  run('a1', 'washSw', 'x'),
  chain('a1', 'a2', 'bath'),
  run('a2', 'bathFan'),
  run('a2', 'bathSw', '250,366.5'),
];

const entrance = [
  device('b1', 'vvf_box', [690, 320]),
  device('b2', 'vvf_box', [545, 320]),
  device('entrance', 'downlight', [690, 260], 'オ'),
  device('porch', 'wall_light', [640, 200, 's'], 'カ'),
  gang('entranceSw', [800, 385, 'e'], ['switch', 'オ'], ['switch', 'カ']),
  device('wc', 'light', [545, 276], 'キ'),
  device('wcSw', 'switch_locator_lamp', [545, 410, 'n'], 'キ'),
  device('wcFan', 'fan', [590, 200, 'n'], 'ク'),
  gang('wcFanSw', [480, 348, 'w'], ['switch', 'ク'], ['pilot_lamp', 'ク']),
  home('b', [690, 395], 'b1', { spec: 'VVF2.0' }),
  run('b1', 'entrance'),
  run('b1', 'porch', '640,270'),
  run('b1', 'entranceSw', '726,356 x'),
  chain('b1', 'b2', 'wc'),
  run('b2', 'wcSw'),
  run('b2', 'wcFan', '590,288'),
  run('b2', 'wcFanSw', 'x'),
];

const doorbell = [
  device('bellTransformer', 'bell_transformer', [742, 320]),
  device('chime', 'chime', [800, 320, 'e']),
  device('bellPush', 'push_button', [788, 200, 's']),
  run('b1', 'bellTransformer'),
  run('bellTransformer', 'chime', { spec: 'IV(PF16)', omit: 'all' }),
  run('chime', 'bellPush', { spec: 'IV(PF16)' }),
];

const corridor = [
  device('c1', 'vvf_box', [625, 465]),
  device('c2', 'vvf_box', [760, 465]),
  device('c3', 'vvf_box', [885, 465]),
  withSwitch(device('nightLight', 'downlight', [565, 465]), 'switch_motion', 's'),
  device('corridor1', 'downlight', [700, 496], 'ケ'),
  device('corridor2', 'downlight', [925, 436], 'ケ'),
  device('corridorSw1', 'switch_three_way', [625, 520, 's'], 'ケ'),
  device('corridorSw2', 'switch_four_way', [800, 410, 'n'], 'ケ'),
  device('corridorSw3', 'switch_three_way', [925, 520, 's'], 'ケ'),
  home('c', [660, 434], 'c1'),
  run('c1', 'nightLight'),
  run('c1', 'corridorSw1'),
  chain('c1', 'c2', 'c3'),
  run('c2', 'corridor1', '730,496'),
  run('c2', 'corridorSw2', 'y'),
  run('c3', 'corridor2', 'y'),
  run('c3', 'corridorSw3', 'y'),
];

const study = [
  device('d1', 'vvf_box', [935, 320]),
  device('d2', 'joint_box', [1110, 320]),
  device('study', 'fluorescent', [890, 258], 'コ'),
  gang('studySw', [898, 410, 's'], ['receptacle'], ['switch', 'コ']),
  outlet('desk', [1040, 250, 'e'], '2'),
  device('closet1', 'fluorescent_boxless', [1110, 255], 'サ'),
  device('closet2', 'fluorescent_boxless', [1178, 320], 'サ'),
  device('closetSw', 'switch', [1110, 410, 's'], 'サ'),
  home('d', [835, 320], 'd1', { spec: 'VVF2.0' }),
  run('d1', 'study', '890,285'),
  run('d1', 'studySw', 'y'),
  run('d1', 'desk', { spec: 'VVF2.0', via: 'y' }),
  chain('d1', 'd2', 'closet1'),
  run('d2', 'closet2'),
  run('d2', 'closetSw'),
];

export const northRooms: Parts = [bathrooms, entrance, doorbell, corridor, study];
