import { branch, breaker, definePlan } from '..';
import { groundFloor, upperFloor } from './floors';
import { lighting } from './lighting';
import { power } from './power';

const AT_100V = {
  a: '居間 照明',
  b: '台所 照明',
  c: '水回り 照明',
  d: '廊下 照明',
  e: 'ホール 照明',
  f: '寝室 照明',
  g: '子供室 照明',
  h: '台所 コンセント',
  i: '居間 コンセント',
  j: '水回り コンセント',
  k: '2階 コンセント',
  l: '廊下 車庫',
  m: '屋外灯',
};

export const plan = definePlan({
  id: 'house',
  examNo: 1,
  title: '木造2階建住宅と車庫',
  description:
    '木造2階建の住宅と，別棟の車庫の配線図。上から順に，2階平面図，1階平面図，分電盤結線図が並ぶ。電源は単相3線式 100/200 V である。',
  width: 1200,
  height: 1650,
  building: {
    structure: 'wood',
    use: 'house',
    name: '住宅',
    boardCase: 'resin',
    outbuilding: { name: '車庫', entranceSwitch: 'garageBreaker' },
  },
  floors: [upperFloor, groundFloor],
  parts: [lighting, power],
  boards: [
    {
      id: 'L1',
      title: '分電盤結線図',
      at: [60, 1366],
      supply: '1p3w',
      main: breaker('BE 3P2E 60AF 60A', { neutralLoss: true }),
      branches: [
        ...Object.entries(AT_100V).map(([letter, use]) =>
          branch(letter, '1p100', 'B 2P1E 20A', use),
        ),
        branch('n', '1p200', 'B 2P2E 20A', 'ルーム エアコン'),
        branch('p', '1p200', 'BE 2P2E 30A', '電気 温水器'),
      ],
    },
  ],
  legendAt: [975, 440],
  callouts: [
    { number: 1, target: 'drop' },
    { number: 2, target: 'kitchenSw.2' },
    { number: 3, target: 'tatami' },
    { number: 4, target: 'airOutlet' },
    { number: 5, target: 'p.line' },
    { number: 6, target: 'chime>bellPush' },
    { number: 7, target: 'e1>e2' },
    { number: 8, target: 'garageBreaker' },
    { number: 9, target: 'drop>meter' },
    { number: 10, target: 'airOutdoor', blank: 'suffix' },
    { number: 11, target: 'a1' },
    { number: 12, target: 'living' },
    { number: 13, target: 'f1' },
    { number: 14, target: 'g1>nurserySw' },
    { number: 15, target: 'storeSw' },
    { number: 16, target: 'n.breaker' },
    { number: 17, target: 'c1' },
    { number: 18, target: 'garageBreaker>l1' },
  ],
});
