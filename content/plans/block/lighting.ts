import { chain, device, gang, home, outlet, row, run } from '..';
import type { Parts } from '..';

const exitSigns = [
  device('frontExit', 'exit_sign', [595, 1080, 's']),
  device('sideExit', 'exit_sign', [1240, 850, 'e']),
  device('meetingExit', 'exit_sign', [430, 270, 'e']),
  device('stairExit', 'exit_sign', [535, 240]),
  home('a', [595, 1026], 'frontExit'),
  home('a', [1175, 850], 'sideExit'),
  home('a', [368, 270], 'meetingExit'),
  home('a', [535, 290], 'stairExit'),
];

const office = [
  device('b1', 'vvf_box', [880, 970]),
  device('b2', 'vvf_box', [945, 1035]),
  device('counter1', 'downlight', [820, 938], 'ケ'),
  device('counter2', 'downlight', [820, 1002], 'ケ'),
  device('office', 'fluorescent', [1005, 1035], 'コ'),
  gang(
    'officeSw',
    [908, 890, 'n'],
    ['switch', { group: 'ケ', labelSide: 'ws' }],
    ['switch_three_way', { group: 'コ', labelSide: 'es' }],
  ),
  device('officeBackSw', 'switch_three_way', [945, 1120, 's'], 'コ'),
  home('b', [985, 970], 'b1', { spec: 'VVF2.0' }),
  run('b1', 'counter1', '848,938'),
  run('b1', 'counter2', '848,1002'),
  run('b1', 'officeSw', 'y'),
  chain('b1', 'b2', 'office'),
  run('b2', 'officeBackSw'),
];

const callBell = [
  device('bellTransformer', 'transformer', [822, 1045]),
  device('chime', 'chime', [760, 1045, 'w']),
  device('bellPush', 'push_button', [662, 1080, 'n']),
  run('b1', 'bellTransformer', 'y'),
  run('bellTransformer', 'chime', { spec: 'IV(PF16)', omit: 'all' }),
  run('chime', 'bellPush', { spec: 'IV(PF16)', via: 'x', labelAt: [716, 1055] }),
];

const IN_PF = { laid: 'exposed', spec: 'IV1.6(PF16)' } as const;

const storeRooms = [
  device('c1', 'vvf_box', [770, 738]),
  device('boardRoom', 'fluorescent', [800, 682], 'サ'),
  gang('boardRoomSw', [800, 810, 's'], ['switch', 'サ'], ['receptacle']),
  device('storeUp', 'riser_up', [712, 680]),
  device('storeDown', 'riser_down', [712, 100]),
  device('c2', 'joint_box', [775, 100]),
  device('store', 'fluorescent', [835, 165], 'ク'),
  device('storeSw', 'switch', [775, 230, 's'], 'ク'),
  home('c', [828, 738], 'c1'),
  run('c1', 'boardRoom', '800,708'),
  run('c1', 'boardRoomSw', 'y'),
  run('c1', 'storeUp', 'x'),
  run('storeUp', 'storeDown', { laid: 'unseen' }),
  run('storeDown', 'c2', { laid: 'exposed' }),
  run('c2', 'store', { ...IN_PF, omit: 'wire', via: 'x' }),
  run('c2', 'storeSw', IN_PF),
];

const IN_STEEL = { laid: 'exposed', spec: 'IV1.6(E19)' } as const;

const pumpRoom = [
  device('d1', 'joint_box', [330, 918]),
  device('pumpRoom1', 'fluorescent', [235, 918], { group: 'シ', labelSide: 's' }),
  device('pumpRoom2', 'fluorescent_wall', [80, 745, 'w'], 'シ'),
  device('pumpRoomSw', 'switch', [330, 1080, 's'], 'シ'),
  outlet('pumpRoomOutlet', [430, 1010, 'e'], 'EET'),
  home('d', [330, 872], 'd1', { ...IN_STEEL, omit: 'all' }),
  run('d1', 'pumpRoom1', { ...IN_STEEL, omit: 'wire' }),
  run('pumpRoom1', 'pumpRoom2', { ...IN_STEEL, omit: 'wire', via: 'x' }),
  run('d1', 'pumpRoomSw', IN_STEEL),
  run('d1', 'pumpRoomOutlet', { ...IN_STEEL, omit: 'wire', via: 'x' }),
];

const cyclePark = [
  device('f1', 'vvf_box', [1125, 745]),
  device('f2', 'vvf_box', [1125, 685]),
  row('cycles', 'fluorescent', [1050, 955], 685, 'ス'),
  device('cycles3', 'fluorescent', [955, 760], { group: 'ス', labelSide: 'ne' }),
  device('cycles4', 'fluorescent', [1190, 685], { group: 'ス', labelSide: 'ne' }),
  device('cycleSw1', 'switch_three_way', [1240, 745, 'e'], 'ス'),
  device('cycleSw2', 'switch_four_way', [1082, 810, 's'], 'ス'),
  device('cycleSw3', 'switch_three_way', [1092, 620, 'n'], 'ス'),
  outlet('charger', [1205, 810, 's'], '2'),
  home('f', [1020, 745], 'f1', { spec: 'VVF2.0' }),
  run('f1', 'cycleSw1'),
  run('f1', 'cycleSw2', '1082,780'),
  run('f1', 'charger', '1160,796.5'),
  chain('f1', 'f2', 'cycles1'),
  run('cycles2', 'cycles3'),
  run('f2', 'cycles4'),
  run('f2', 'cycleSw3', 'y'),
];

const refuseRoom = [
  device('f3', 'vvf_box', [1125, 995]),
  device('refuse', 'fluorescent', [1125, 1050], 'セ'),
  device('refuseSw', 'switch_motion', [1240, 952, 'e'], { group: 'セ', labelSide: 'ws' }),
  device('refuseFan', 'fan', [1240, 1075, 'e'], 'ソ'),
  device('refuseFanSw', 'switch_pilot_lamp', [1060, 952, 'w'], 'ソ'),
  chain('f1', 'f3', 'refuse'),
  run('f3', 'refuseSw', '1168,952'),
  run('f3', 'refuseFan', '1205,1075'),
  run('f3', 'refuseFanSw', '1090,952'),
];

const hall = [
  row('hallFront', 'downlight', [525, 595, 665], 990),
  row('hallBack', 'downlight', [525, 595, 665], 920),
  device('porch', 'wall_light', [525, 1080, 'n']),
  home('g', [475, 920], 'hallBack1'),
  chain('hallBack1', 'hallFront1', 'porch'),
];

const corridors = [
  row('corridor', 'ceiling_light', [500, 610, 720, 830, 960, 1080], 850),
  device('stairFoot', 'ceiling_light', [500, 788]),
  home('h', [452, 850], 'corridor1'),
  run('corridor1', 'stairFoot'),
  row('upperCorridor', 'ceiling_light', [1150, 1020, 890, 760, 630], 270),
  home('h', [1205, 270], 'upperCorridor1'),
  device('stairHead', 'ceiling_light', [500, 208]),
  device('halfLanding', 'wall_light', [500, 40, 'n']),
  home('h', [452, 208], 'stairHead'),
  run('stairHead', 'halfLanding'),
];

const remoteControl = [
  device('selector', 'remote_selector', [1060, 918, 'e'], { detail: '2' }),
  home('※1', [1046.5, 985], 'selector'),
];

const meetingRoom = [
  device('i1', 'vvf_box', [320, 155]),
  device('i2', 'vvf_box', [320, 305]),
  row('platform', 'downlight', [320, 245, 170], 95, 'イ'),
  row('meetingFront', 'fluorescent', [245, 150], 155, 'ア'),
  row('meetingMiddle', 'fluorescent', [245, 150], 230, 'ア'),
  row('meetingBack', 'fluorescent', [245, 150], 305, 'ア'),
  device('balcony', 'wall_light', [288, 420, 'n'], 'ウ'),
  gang('meetingSw', [430, 200, 'e'], ['switch', 'イ'], ['switch_three_way', 'ア']),
  device('meetingSideSw', 'switch_four_way', [430, 340, 'e'], 'ア'),
  gang(
    'balconySw',
    [362, 420, 's'],
    ['switch_three_way', { group: 'ア', labelSide: 'wn' }],
    ['switch', { group: 'ウ', labelSide: 'en' }],
  ),
  home('i', [372, 115], 'i1'),
  run('i1', 'platform1'),
  chain('i1', 'meetingFront1', 'meetingMiddle1'),
  run('i1', 'meetingSw', 'x'),
  chain('i1', 'i2', 'meetingBack1'),
  run('i2', 'meetingSideSw', '355,340'),
  run('i2', 'balconySw', 'y'),
  run('i2', 'balcony', '288,340'),
];

const wetRooms = [
  device('j1', 'vvf_box', [545, 400]),
  device('j2', 'vvf_box', [735, 400]),
  device('pantry', 'ceiling_light', [485, 400], 'エ'),
  device('pantryFan', 'fan', [545, 500, 's'], 'オ'),
  gang(
    'pantrySw',
    [578, 310, 'n'],
    ['switch', { group: 'オ', labelSide: 'ws' }],
    ['switch_three_way', { group: 'エ', labelSide: 'es' }],
  ),
  device('pantrySideSw', 'switch_three_way', [430, 438, 'w'], 'エ'),
  device('wc', 'downlight', [790, 400], 'カ'),
  device('wcFan', 'ceiling_fan', [760, 450], 'キ'),
  gang('wcSw', [763, 310, 'n'], ['switch_delay', 'キ'], ['switch_locator_lamp', 'カ']),
  home('j', [502, 355], 'j1'),
  run('j1', 'pantry'),
  run('j1', 'pantryFan'),
  run('j1', 'pantrySw', 'y'),
  run('j1', 'pantrySideSw', '507,438'),
  chain('j1', 'j2', 'wc'),
  run('j2', 'wcFan', '760,425'),
  run('j2', 'wcSw', 'y'),
];

export const lighting: Parts = [
  [exitSigns, hall, corridors, remoteControl],
  [office, callBell, storeRooms, pumpRoom, cyclePark, refuseRoom],
  [meetingRoom, wetRooms],
];
