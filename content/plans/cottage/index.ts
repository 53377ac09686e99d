import { branch, breaker, definePlan } from '..';
import { floor } from './floor';
import { grounds } from './grounds';
import { northRooms } from './northRooms';
import { power } from './power';
import { southRooms } from './southRooms';

const PLAIN_CIRCUITS = [
  ['a', '洗面所 浴室'],
  ['b', '玄関 便所'],
  ['c', '廊下'],
  ['d', '書斎 納戸'],
  ['e', '寝室'],
  ['f', '子供室 縁側'],
  ['g', '和室'],
  ['h', '居間'],
  ['i', '台所 食堂'],
  ['j', '台所 コンセント'],
  ['k', '水回り コンセント'],
  ['l', '居室 コンセント'],
  ['m', '居間 作業場'],
] as const;

export const plan = definePlan({
  id: 'cottage',
  title: '木造平屋建住宅と作業場',
  description:
    '木造平屋建の住宅と，別棟の作業場の配線図。上に敷地全体の平面図，下に分電盤結線図がある。電源は単相3線式 100/200 V である。',
  width: 1308,
  height: 1810,
  building: {
    structure: 'wood',
    use: 'house',
    name: '住宅',
    boardCase: 'resin',
    outbuilding: { name: '作業場', entranceSwitch: 'workshopBreaker' },
  },
  floors: [floor],
  parts: [northRooms, southRooms, power, grounds],
  boards: [
    {
      id: 'L1',
      title: '分電盤結線図',
      at: [90, 1400],
      supply: '1p3w',
      main: breaker('BE 3P2E 75AF 75A', { neutralLoss: true }),
      above: 12,
      branches: [
        ...PLAIN_CIRCUITS.map(([letter, use]) => branch(letter, '1p100', 'B 2P1E 20A', use)),
        branch('n', '1p100', 'BE 2P2E 20A', '屋外'),
        branch('p', '1p100', 'BE 2P2E 15A', '井戸 ポンプ'),
        branch('q', '1p100', 'B 2P1E 20A', '寝室 エアコン'),
        branch('r', '1p200', 'B 2P2E 20A', '居間 エアコン'),
        branch('s', '1p200', 'BE 2P2E 20A', '子供室 エアコン'),
        branch('t', '1p200', 'B 2P2E 30A', '電気 温水器'),
      ],
    },
  ],
  legendAt: [1035, 1400],
});
