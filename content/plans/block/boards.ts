import type { Board, Branch } from '../../../src/modules/plan';
import { branch, breaker } from '..';

const at100V = (letter: string, use: string, more?: Partial<Branch>) =>
  branch(letter, '1p100', 'B 2P1E 20A', use, more);

const motor = (letter: string, amps: number, use: string, control: string) =>
  branch(letter, '3p200', `BE 3P3E ${amps}A`, use, { apparatus: ['magnetic_starter'], control });

/** No caption names a symbol that a callout asks about. */
export const boards: Board[] = [
  {
    id: 'L1',
    title: '電灯分電盤結線図 L-1',
    at: [32, 1232],
    supply: '1p3w',
    main: breaker('BE 3P2E 75A', { neutralLoss: true }),
    branches: [
      at100V('a', '防災用', { beforeMain: true }),
      at100V('b', '管理室'),
      at100V('c', '電気室 倉庫'),
      at100V('d', 'ポンプ室'),
      at100V('e', '1階 コンセント'),
      at100V('f', '駐輪場 ごみ置場'),
      at100V('g', 'ホール', { apparatus: ['remote_relay'] }),
      at100V('h', '廊下 階段', { apparatus: ['remote_relay'] }),
      at100V('※1', '操作用', { apparatus: ['remote_transformer'] }),
      branch('m', '1p200', 'BE 2P2E 20A', '屋外灯', { apparatus: ['time_switch'] }),
      branch('p', '1p3w', 'B 3P2E 40A', 'L-2'),
    ],
  },
  {
    id: 'P1',
    title: '動力配電盤結線図 P-1',
    at: [912, 1232],
    supply: '3p200',
    main: breaker('B 3P3E 100AF 100A'),
    branches: [
      branch('q', '3p200', 'BE 3P3E 60A', 'P-2'),
      branch('r', '3p200', 'BE 3P3E 50A', 'エレベータ'),
    ],
  },
  {
    id: 'L2',
    title: '電灯分電盤結線図 L-2',
    at: [32, 1555],
    supply: '1p3w',
    main: breaker('B 3P2E 50AF 40A'),
    branches: [
      at100V('i', '集会室 照明'),
      at100V('j', '水回り 照明'),
      at100V('k', '集会室 コンセント'),
      at100V('l', '水回り コンセント'),
      branch('n', '1p200', 'B 2P2E 20A', 'ルーム エアコン'),
    ],
  },
  {
    id: 'P2',
    title: '制御盤結線図 P-2',
    at: [778, 1555],
    supply: '3p200',
    main: breaker('B 3P3E 60AF 60A'),
    branches: [
      motor('s', 20, '給水 ポンプ', '※2'),
      motor('t', 20, '給水 ポンプ', '※2'),
      motor('u', 15, '排水 ポンプ', '※3'),
      motor('v', 15, '換気扇', '※4'),
    ],
  },
];
