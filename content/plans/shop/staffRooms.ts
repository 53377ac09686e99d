import { chain, device, gang, home, outlet, row, run, withSwitch } from '..';
import type { Parts } from '..';

const THICK = { spec: 'VVF2.0' };
const WITH_EARTH = { spec: 'VVF2.0-3C' };
const IN_STEEL = { laid: 'exposed', spec: 'IV1.6(E19)' } as const;
const IN_RACEWAY = { laid: 'exposed', spec: 'EM-IE1.6(MM2)' } as const;

const passage = [
  device('b1', 'vvf_box', [200, 500]),
  device('b2', 'vvf_box', [310, 500]),
  device('b3', 'vvf_box', [405, 500]),
  device('passage1', 'light', [255, 466], 'ア'),
  device('passage2', 'light', [452, 466], 'ア'),
  device('passageSw1', 'switch_three_way', [140, 560, 's'], 'ア'),
  device('passageSw2', 'switch_four_way', [310, 560, 's'], 'ア'),
  device('passageSw3', 'switch_three_way', [460, 560, 's'], 'ア'),
  withSwitch(device('backDoor', 'wall_light', [110, 470, 'e']), 'switch_motion', 'n'),
  home('b', [248, 536], 'b1'),
  chain('b1', 'b2', 'b3'),
  run('b1', 'backDoor', '170,470'),
  run('b1', 'passageSw1', 'y'),
  run('b2', 'passageSw2'),
  run('b3', 'passageSw3', 'y'),
  run('b2', 'passage1', 'y'),
  run('b3', 'passage2', 'y'),
];

const pumpRoom = [
  device('b4', 'joint_box', [200, 378]),
  device('pumpRoom1', 'fluorescent', [315, 378], { group: 'イ', labelSide: 'ne' }),
  device('pumpRoom2', 'fluorescent', [425, 378], { group: 'イ', labelSide: 'ne' }),
  device('pumpRoomSw', 'switch_weatherproof', [110, 378, 'w'], 'イ'),
  run('b1', 'b4'),
  run('b4', 'pumpRoom1', IN_STEEL),
  run('pumpRoom1', 'pumpRoom2', { ...IN_STEEL, omit: 'wire' }),
  run('b4', 'pumpRoomSw', { ...IN_STEEL, omit: 'wire' }),
];

const office = [
  device('c1', 'vvf_box', [315, 660]),
  device('office1', 'fluorescent', [225, 660], 'ウ'),
  device('office2', 'fluorescent', [405, 660], 'エ'),
  gang(
    'officeSw',
    [270, 560, 'n'],
    ['switch', { group: 'ウ', labelSide: 's' }],
    ['switch', { group: 'エ', labelSide: 's' }],
    ['receptacle'],
  ),
  outlet('officeOutlet1', [490, 715, 'e'], '2'),
  outlet('officeOutlet2', [365, 810, 's'], '2'),
  home('c', [315, 765], 'c1', THICK),
  run('c1', 'office1'),
  run('c1', 'office2'),
  run('c1', 'officeSw', 'y'),
  run('c1', 'officeOutlet1', { ...THICK, via: '370,715' }),
  run('officeOutlet1', 'officeOutlet2', { laid: 'exposed', spec: 'IV1.6(MM1)', via: 'y' }),
];

const kitchen = [
  device('e1', 'joint_box', [575, 420]),
  device('e2', 'joint_box', [575, 275]),
  row('range', 'fluorescent', [655, 755, 855], 275, 'オ'),
  row('servery', 'fluorescent', [655, 755, 855], 420, 'カ'),
  withSwitch(device('worktop', 'fluorescent_wall', [490, 275, 'w']), 'switch_pull', 's'),
  gang('kitchenSw', [490, 452, 'w'], ['switch', 'オ'], ['switch_three_way', 'カ']),
  device('serverySw', 'switch_three_way', [855, 560, 's'], 'カ'),
  home('e', [622, 375], 'e1'),
  run('e1', 'e2', { spec: 'IV1.6(PF16)' }),
  run('e1', 'kitchenSw', 'x'),
  run('e1', 'servery1'),
  run('servery3', 'serverySw'),
  run('e2', 'range1'),
  run('e2', 'worktop'),
];

const kitchenOutlets = [
  device('j1', 'vvf_box', [695, 482]),
  outlet('warmer', [595, 560, 's'], '2 E'),
  outlet('riceCooker', [795, 560, 's'], '20A E'),
  outlet('iceMaker', [970, 420, 'e'], 'ET'),
  home('j', [810, 482], 'j1', WITH_EARTH),
  home('j', [920, 468], 'iceMaker'),
  run('j1', 'warmer', { ...WITH_EARTH, via: 'x' }),
  run('j1', 'riceCooker', { ...WITH_EARTH, via: 'y' }),
];

const pantry = [
  device('f1', 'joint_box', [1040, 325]),
  device('pantry1', 'fluorescent_boxless', [1180, 325], 'キ'),
  device('pantry2', 'fluorescent_boxless', [1285, 325], 'キ'),
  gang('pantrySw', [970, 362, 'w'], ['switch', 'キ'], ['pilot_lamp', 'キ']),
  outlet('pantryOutlet', [1110, 400, 's'], 'EL'),
  home('f', [1040, 265], 'f1'),
  run('f1', 'pantry1', IN_RACEWAY),
  run('pantry1', 'pantry2', { ...IN_RACEWAY, omit: 'wire' }),
  run('f1', 'pantrySw', 'x'),
  run('f1', 'pantryOutlet', 'y'),
];

const restRooms = [
  device('g1', 'vvf_box', [1065, 465]),
  device('g2', 'vvf_box', [1260, 465]),
  device('lounge', 'ceiling_light', [1065, 535], 'ク'),
  device('loungeFan', 'ceiling_fan', [1130, 535], 'コ'),
  gang('loungeSw', [970, 486, 'w'], ['switch', 'ク'], ['switch', 'コ']),
  device('lockers', 'ceiling_rose_round', [1260, 535], 'ケ'),
  device('lockersFan', 'fan', [1330, 465, 'e'], 'ケ'),
  gang('lockersSw', [1190, 522, 'w'], ['switch', 'ケ'], ['receptacle']),
  home('g', [1160, 425], 'g1', { ...THICK, via: 'x' }),
  chain('g1', 'g2', 'lockersFan'),
  run('g1', 'lounge'),
  run('g1', 'loungeFan', '1130,505'),
  run('g1', 'loungeSw', 'x'),
  run('g2', 'lockers'),
  run('g2', 'lockersSw', '1236,489 x'),
];

export const staffRooms: Parts = [
  passage,
  pumpRoom,
  office,
  kitchen,
  kitchenOutlets,
  pantry,
  restRooms,
];
