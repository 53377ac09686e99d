import { branch, breaker, definePlan } from '..';
import { floor } from './floor';
import { lighting } from './lighting';
import { power } from './power';
import { receptacles } from './receptacles';

const AT_100V = {
  a: '事務室 照明',
  b: '廊下 照明',
  c: '休憩室 照明',
  d: '倉庫',
  e: '作業場 照明',
  f: '洗浄室 機械室',
  g: '事務室 コンセント',
  h: '休憩室 コンセント',
  i: '作業場 コンセント',
};

export const plan = definePlan({
  id: 'works',
  examNo: 2,
  title: '鉄骨造平屋建の工場',
  description:
    '事務室と倉庫のある鉄骨造平屋建の工場の配線図。平面図の下に，電灯分電盤 L-1 と動力分電盤 P-1，P-2 の結線図が並ぶ。電源は単相3線式 100/200 V と三相3線式 200 V である。',
  width: 1200,
  height: 1700,
  building: {
    structure: 'steel',
    use: 'works',
    name: '工場',
    boardCase: 'metal',
    powerCable: 'CV',
  },
  floors: [floor],
  parts: [lighting, receptacles, power],
  boards: [
    {
      id: 'L1',
      title: '電灯分電盤結線図 L-1',
      at: [174, 1052],
      supply: '1p3w',
      main: breaker('BE 3P2E 60AF 60A', { neutralLoss: true }),
      branches: [
        ...Object.entries(AT_100V).map(([letter, use]) =>
          branch(letter, '1p100', 'B 2P1E 20A', use),
        ),
        branch('j', '1p200', 'B 2P2E 20A', 'ルーム エアコン'),
        branch('k', '1p200', 'B 2P2E 20A', '屋外灯', { apparatus: ['time_switch'] }),
      ],
    },
    {
      id: 'P1',
      title: '動力分電盤結線図 P-1',
      at: [43, 1385],
      supply: '3p200',
      main: breaker('B 3P3E 225AF 125A'),
      branches: [
        branch('l', '3p200', 'BE 3P3E 40A', '旋盤 フライス盤'),
        branch('m', '3p200', 'BE 3P3E 40A', 'プレス'),
        branch('n', '3p200', 'BE 3P3E 15A', 'ボール盤'),
        branch('p', '3p200', 'BE 3P3E 30A', 'コンセント'),
        branch('s', '3p200', 'B 3P3E 60A', 'P-2'),
      ],
    },
    {
      id: 'P2',
      title: '動力分電盤結線図 P-2',
      at: [610, 1385],
      supply: '3p200',
      main: breaker('B 3P3E 60AF 60A'),
      branches: [
        branch('q', '3p200', 'BE 3P3E 40A', '圧縮機', {
          apparatus: ['magnetic_starter'],
          control: '※1',
        }),
        branch('r', '3p200', 'BE 3P3E 30A', '洗浄槽'),
      ],
    },
  ],
  legendAt: [972, 1385],
  callouts: [
    { number: 1, target: 'latheButton' },
    { number: 2, target: 's>s1' },
    { number: 3, target: 'drillBreaker' },
    { number: 4, target: 'd1>d2' },
    { number: 5, target: 'P1.earth' },
    { number: 6, target: 'yard1>yard2' },
    { number: 7, target: 'officeOutlet1>officeOutlet2' },
    { number: 8, target: 'm>pressSwitch' },
    { number: 9, target: 'reel1', at: [690, 758] },
    { number: 10, target: 'l>l1' },
    { number: 11, target: 'capacitor' },
    { number: 12, target: 's1', at: [1028, 291] },
    { number: 13, target: 'c1', at: [165, 403] },
    { number: 14, target: 'l1>millStarter' },
    { number: 15, target: 'q.line' },
    { number: 16, target: 'b1>entranceSw' },
    { number: 17, target: 'a1' },
    { number: 18, target: 'airOutlet' },
    { number: 19, target: 'r>tankHeater' },
  ],
});
