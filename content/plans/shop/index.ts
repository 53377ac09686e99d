import type { Board, Branch } from '../../../src/modules/plan';
import { branch, breaker, definePlan } from '..';
import { floor } from './floor';
import { grounds } from './grounds';
import { guestRooms } from './guestRooms';
import { power } from './power';
import { staffRooms } from './staffRooms';

const BY_RELAY: Partial<Branch> = { apparatus: ['remote_relay'] };

const lightingBoard: Board = {
  id: 'L1',
  title: '電灯分電盤結線図 L-1',
  at: [85, 1292],
  supply: '1p3w',
  main: breaker('B 3P2E 100A', { neutralLoss: true }),
  branches: [
    branch('a', '1p100', 'B 2P1E 20A', '誘導灯', { beforeMain: true }),
    branch('b', '1p100', 'BE 2P2E 20A', '通路 ポンプ室'),
    branch('c', '1p100', 'B 2P1E 20A', '事務室'),
    branch('d', '1p100', 'B 2P1E 20A', '個室'),
    branch('e', '1p100', 'BE 2P2E 20A', '調理場 照明'),
    branch('f', '1p100', 'B 2P1E 20A', '食品庫'),
    branch('g', '1p100', 'B 2P1E 20A', '休憩室 更衣室'),
    branch('h', '1p100', 'B 2P1E 20A', '洗面所 便所'),
    branch('i', '1p100', 'BE 2P2E 20A', '玄関'),
    branch('j', '1p100', 'BE 2P2E 20A', '調理場 コンセント'),
    branch('k', '1p100', 'BE 2P2E 20A', 'コンセント ほか'),
    branch('l', '1p100', 'B 2P1E 20A', '客席 照明', BY_RELAY),
    branch('m', '1p100', 'BE 2P2E 20A', '客席 照明', BY_RELAY),
    branch('n', '1p200', 'B 2P2E 20A', '客席 照明', BY_RELAY),
    branch('※1', '1p100', 'B 2P1E 20A', undefined, { apparatus: ['remote_transformer'] }),
    branch('p', '1p200', 'BE 2P2E 20A', '駐車場', { apparatus: ['time_switch'] }),
    branch('q', '1p200', 'BE 2P2E 20A', '個室 空調'),
    branch('r', '1p200', 'BE 2P2E 30A', '電気 温水器'),
  ],
};

const powerBoard: Board = {
  id: 'P1',
  title: '動力分電盤結線図 P-1',
  at: [85, 1625],
  supply: '3p200',
  main: breaker('B 3P3E 225AF 150A'),
  branches: [
    branch('s', '3p200', 'BE 3P3E 30A', '客席 空調'),
    branch('t', '3p200', 'BE 3P3E 20A', '排風機'),
    branch('u', '3p200', 'B 3P3E 30A', '精米機 冷蔵庫'),
    branch('v', '3p200', 'BE 3P3E 30A', '調理場 コンセント'),
    branch('w', '3p200', 'BE 3P3E 40A', '食器 洗浄機'),
    branch('z', '3p200', 'BE 3P3E 60A', 'P-2'),
  ],
};

const pumpBoard: Board = {
  id: 'P2',
  title: '動力分電盤結線図 P-2',
  at: [720, 1625],
  supply: '3p200',
  main: breaker('B 3P3E 60AF 60A'),
  branches: [
    branch('x', '3p200', 'B 3P3E 40A', '給水 ポンプ', {
      apparatus: ['magnetic_starter'],
      control: '※2',
    }),
    branch('y', '3p200', 'B 3P3E 20A', '排水 ポンプ', {
      apparatus: ['magnetic_starter'],
      control: '※3',
    }),
  ],
};

export const plan = definePlan({
  id: 'shop',
  title: '鉄筋コンクリート造平屋建の飲食店',
  description:
    '鉄筋コンクリート造平屋建の飲食店の配線図。平面図の下に，電灯分電盤 L-1 と動力分電盤 P-1，P-2 の結線図が並ぶ。電源は単相3線式 100/200 V と三相3線式 200 V である。',
  width: 1400,
  height: 1950,
  building: {
    structure: 'concrete',
    use: 'shop',
    name: '店舗',
    boardCase: 'metal',
    powerCable: 'CV',
  },
  notes: ['食品庫は，乾燥した場所とする。'],
  floors: [floor],
  parts: [staffRooms, guestRooms, grounds, power],
  boards: [lightingBoard, powerBoard, pumpBoard],
  legendAt: [1125, 1625],
});
