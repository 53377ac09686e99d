import { chain, device, earthed, fromBoard, gang, home, outlet, row, run, withSwitch } from '..';
import type { Parts } from '..';

const tubeRow = (id: string, box: string, kana: string, y: number, xs: number[]): Parts => [
  row(id, 'fluorescent', xs, y, kana),
  run(box, `${id}1`),
];

const office = [
  device('a1', 'vvf_box', [200, 675]),
  device('a2', 'vvf_box', [310, 675]),
  gang(
    'officeSw',
    [282, 550, 'n'],
    ['switch', { group: 'ア', labelSide: 'ws' }],
    ['switch_three_way', { group: 'イ', labelSide: 'es' }],
  ),
  device('officeBackSw', 'switch_three_way', [470, 675, 'e'], 'イ'),
  tubeRow('windowNorth', 'a1', 'ア', 618, [200]),
  tubeRow('windowSouth', 'a1', 'ア', 732, [200]),
  tubeRow('deskNorth', 'a2', 'イ', 618, [310, 400]),
  tubeRow('deskSouth', 'a2', 'イ', 732, [310, 400]),
  home('a', [110, 675], 'a1', { spec: 'VVF2.0' }),
  run('a1', 'officeSw', '246,635 y'),
  chain('a1', 'a2', 'officeBackSw'),
];

const corridor = [
  device('b1', 'vvf_box', [245, 500]),
  device('b2', 'vvf_box', [360, 500]),
  device('corridor1', 'downlight', [190, 500], 'ウ'),
  device('corridor2', 'downlight', [415, 500], 'ウ'),
  device('porch', 'wall_light', [90, 470, 'e'], 'エ'),
  gang(
    'entranceSw',
    [128, 550, 's'],
    ['switch', { group: 'エ', labelSide: 'wn' }],
    ['switch_three_way', { group: 'ウ', labelSide: 'en' }],
  ),
  device('corridorSw', 'switch_three_way', [445, 550, 's'], 'ウ'),
  home('b', [295, 473], 'b1'),
  chain('b1', 'b2', 'corridor2'),
  run('b1', 'corridor1'),
  run('b1', 'porch', '215,470'),
  run('b1', 'entranceSw', 'y'),
  run('b2', 'corridorSw', 'y'),
];

const restRooms = [
  device('c1', 'vvf_box', [220, 375]),
  device('c2', 'vvf_box', [395, 375]),
  device('lounge1', 'ceiling_light', [155, 335], 'オ'),
  device('lounge2', 'ceiling_light', [285, 335], 'オ'),
  device('loungeFan', 'fan', [90, 375, 'w'], 'カ'),
  gang('loungeSw', [190, 450, 's'], ['switch', 'オ'], ['switch', 'カ']),
  withSwitch(device('wc', 'downlight', [395, 335]), 'switch_motion', 'w'),
  device('wcFan', 'ceiling_fan', [442, 375], 'ケ'),
  device('wcSw', 'switch_pilot_lamp', [395, 450, 's'], 'ケ'),
  home('c', [268, 421], 'c1'),
  chain('c1', 'c2', 'wcFan'),
  run('c1', 'lounge1', '185,335'),
  run('c1', 'lounge2', '255,335'),
  run('c1', 'loungeFan'),
  run('c1', 'loungeSw', 'y'),
  run('c2', 'wc'),
  run('c2', 'wcSw'),
];

const store = [
  device('d1', 'vvf_box', [460, 165]),
  device('d2', 'vvf_box', [200, 165]),
  gang(
    'storeSw',
    [418, 270, 's'],
    ['switch', { group: 'キ', labelSide: 'wn' }],
    ['switch_three_way', { group: 'ク', labelSide: 'en' }],
  ),
  device('storeBackSw', 'switch_three_way', [90, 165, 'w'], 'ク'),
  outlet('storeOutlet', [90, 115, 'w'], '2'),
  tubeRow('storeNorth', 'd2', 'キ', 110, [200, 290, 380]),
  tubeRow('storeSouth', 'd2', 'ク', 220, [200, 290, 380]),
  home('d', [460, 105], 'd1'),
  chain('d1', 'd2', 'storeBackSw'),
  run('d1', 'storeSw', 'y'),
  run('d2', 'storeOutlet', '150,115'),
];

const IN_RESIN = { laid: 'exposed', spec: 'IV1.6(VE16)' } as const;
const IN_STEEL = { laid: 'exposed', spec: 'IV1.6(E19)' } as const;

const workshop = [
  device('e1', 'joint_box', [575, 350]),
  device('e2', 'joint_box', [575, 565]),
  device('e3', 'joint_box', [575, 780]),
  gang(
    'workshopSw',
    [470, 600, 'w'],
    ...['コ', 'サ', 'シ'].map(group => ['switch', { group, labelSide: 'e' }] as const),
  ),
  tubeRow('bayNorth', 'e1', 'コ', 350, [650, 755, 860, 965]),
  tubeRow('bayMiddle', 'e2', 'サ', 565, [650, 755, 860, 965]),
  tubeRow('baySouth', 'e3', 'シ', 780, [650, 755, 860, 965]),
  home('e', [622, 520], 'e2'),
  run('e2', 'e1'),
  run('e2', 'e3'),
  run('e2', 'workshopSw', { ...IN_STEEL, via: 'x' }),
];

const plantRooms = [
  device('f1', 'joint_box', [600, 195]),
  device('washBay', 'fluorescent', [730, 195], 'ス'),
  device('washBaySw', 'switch_weatherproof', [600, 270, 's'], 'ス'),
  home('f', [655, 238], 'f1'),
  run('f1', 'washBay', IN_RESIN),
  run('f1', 'washBaySw', { ...IN_RESIN, omit: 'wire' }),
  device('f2', 'joint_box', [880, 205]),
  device('plantRoom', 'fluorescent', [1000, 205], 'セ'),
  device('plantRoomSw', 'switch', [880, 270, 's'], 'セ'),
  home('f', [822, 205], 'f2'),
  run('f2', 'plantRoom', IN_STEEL),
  run('f2', 'plantRoomSw', { ...IN_STEEL, omit: 'wire' }),
];

/** No buried run names its cable, since callout 6 asks what may be laid there. */
const BURIED = { laid: 'buried', spec: 'CV3.5-2C(FEP30)', omit: 'wire' } as const;

const yard = [
  device('k1', 'joint_box', [1078, 860, 's']),
  earthed(device('yard1', 'outdoor_light', [1078, 948])),
  earthed(device('yard2', 'outdoor_light', [760, 948])),
  earthed(device('yard3', 'outdoor_light', [442, 948])),
  fromBoard('k', 'k1', { laid: 'exposed' }),
  run('k1', 'yard1', BURIED),
  run('yard1', 'yard2', BURIED),
  run('yard2', 'yard3', BURIED),
];

export const lighting: Parts = [office, corridor, restRooms, store, workshop, plantRooms, yard];
