import { chain, device, gang, home, outlet, row, run, withSwitch } from '..';
import type { Parts } from '..';

const bedroom = [
  device('e1', 'vvf_box', [1085, 530]),
  device('e2', 'vvf_box', [1085, 640]),
  device('bedroom', 'ceiling_light', [1135, 590], 'シ'),
  row('bedside', 'downlight', [1085, 1150], 705, 'ス'),
  gang('bedroomSw', [980, 497, 'w'], ['switch_three_way', 'シ'], ['switch_three_way', 'ス']),
  gang(
    'bedsideSw',
    [1220, 675, 'e'],
    ['switch_three_way', { group: 'シ', labelSide: 'w' }],
    ['switch_three_way', { group: 'ス', labelSide: 'w' }],
  ),
  outlet('dresser', [1220, 530, 'e'], '2'),
  home('e', [1085, 470], 'e1'),
  run('e1', 'bedroomSw', 'x'),
  run('e1', 'dresser'),
  chain('e1', 'e2', 'bedside1'),
  run('e2', 'bedroom'),
  run('e2', 'bedsideSw', 'x'),
];

const nursery = [
  device('f1', 'vvf_box', [1095, 840]),
  device('f2', 'vvf_box', [905, 840]),
  device('nursery', 'ceiling_rose_round', [1095, 910], 'セ'),
  device('nurserySw', 'switch_wide', [980, 895, 'w'], 'セ'),
  device('gallery', 'light', [845, 840], 'ソ'),
  device('terrace', 'wall_light', [980, 935, 'e'], 'タ'),
  gang('gallerySw', [935, 880, 's'], ['switch', 'ソ'], ['switch', 'タ']),
  home('f', [1192, 840], 'f1', { spec: 'VVF2.0' }),
  run('f1', 'nursery'),
  run('f1', 'nurserySw', '1040,895'),
  chain('f1', 'f2', 'gallery'),
  run('f2', 'gallerySw', 'y'),
  run('gallerySw', 'terrace', 'y'),
];

const tatamiRoom = [
  device('g1', 'vvf_box', [840, 645]),
  device('tatami', 'ceiling_rose_square', [840, 710], 'チ'),
  withSwitch(device('alcove', 'fluorescent_wall', [730, 645, 'w']), 'switch_pull', 's'),
  gang(
    'tatamiSw',
    [878, 520, 'n'],
    ['switch_three_way', { group: 'チ', labelSide: 's' }],
    ['receptacle'],
  ),
  device('tatamiFarSw', 'switch_three_way', [892, 790, 's'], 'チ'),
  home('g', [888, 600], 'g1'),
  run('g1', 'tatami'),
  run('g1', 'alcove'),
  run('g1', 'tatamiSw', 'y528.5'),
  run('g1', 'tatamiFarSw', '892,695'),
];

const livingRoom = [
  device('h1', 'vvf_box', [575, 615]),
  device('h2', 'vvf_box', [575, 730]),
  device('living', 'chandelier', [575, 800], 'ツ'),
  row('sofa', 'downlight', [520, 465], 615, 'テ'),
  device('sconce', 'wall_light', [730, 730, 'e'], 'ト'),
  gang('livingSw', [622, 520, 'n'], ['switch', 'テ'], ['switch', 'ト'], ['switch_three_way', 'ツ']),
  device('livingFarSw', 'switch_three_way', [730, 780, 'e'], 'ツ'),
  home('h', [675, 615], 'h1', { spec: 'VVF2.0' }),
  run('h1', 'livingSw', 'y'),
  run('h1', 'sofa1'),
  chain('h1', 'h2', 'living'),
  run('h2', 'sconce'),
  run('h2', 'livingFarSw', '625,780'),
];

const kitchen = [
  device('i1', 'vvf_box', [305, 540]),
  device('i2', 'vvf_box', [225, 540]),
  device('kitchen', 'fluorescent', [305, 478], 'ナ'),
  device('kitchenSw', 'switch', [420, 502, 'e'], 'ナ'),
  device('hood', 'fan', [130, 540, 'w'], 'ニ'),
  device('hoodSw', 'switch_pilot_lamp', [225, 410, 'n'], 'ニ'),
  withSwitch(device('sinkLight', 'fluorescent_wall', [130, 622, 'w']), 'switch_pull', 's'),
  home('i', [352, 585], 'i1'),
  run('i1', 'kitchen'),
  run('i1', 'kitchenSw', 'x'),
  run('i1', 'i2'),
  run('i2', 'hood', '192,505 x'),
  run('i2', 'hoodSw'),
  run('i2', 'sinkLight', 'y578 x'),
];

const diningRoom = [
  device('i3', 'vvf_box', [305, 755]),
  device('table1', 'pendant', [235, 825], 'ヌ'),
  device('table2', 'pendant', [305, 825], 'ヌ'),
  device('track', 'lighting_duct', [375, 755], { group: 'ネ', facing: 's' }),
  gang('diningSw', [130, 718, 'w'], ['dimmer', 'ヌ'], ['switch', 'ネ']),
  chain('i1', 'i3', 'table2'),
  run('i3', 'table1', '272,788 x'),
  run('i3', 'track'),
  run('i3', 'diningSw', 'x'),
];

export const southRooms: Parts = [bedroom, nursery, tatamiRoom, livingRoom, kitchen, diningRoom];
