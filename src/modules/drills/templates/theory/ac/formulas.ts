import * as v from 'valibot';
import { defineTemplate } from '../../../template';
import { formulaChoices } from '../choices';
import type { Formula } from '../choices';
import { firstSlip } from '../givens';
import { part } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { triangle } from '../schematic/triangle';
import { AC_SOURCE, seriesFigure } from './loads';

interface Asking {
  id: string;
  skill: string;
  wanted: string;
  point: string;
  /** Leads up to the key. */
  derivation: string;
  key: Formula;
  slips: Formula[];
}

const Z = '√{R²+X²}';

const ASKINGS: Asking[] = [
  {
    id: 'series-factor-formula',
    skill: 'ac-power-factor',
    wanted: '力率［%］',
    point: '直列回路の力率は，抵抗 R をインピーダンス Z で割った値である。',
    derivation: '力率：{R}/{Z}×100',
    key: [`{100R}/{${Z}}`, 'R を Z で割り，100 を掛けて % にした式である。'],
    slips: [
      [`{100X}/{${Z}}`, '分子が X なので，sinθ を表す式である。'],
      ['{100R}/{R+X}', 'R と X をそのまま足して，Z としている。'],
      ['{100R}/{R²+X²}', '分母の平方根が抜けている。'],
      [`{100${Z}}/{R}`, '分母と分子が逆で，100 % を超えてしまう。'],
      ['{100X}/{R+X}', '分子が X で，分母も R と X の単純な和になっている。'],
    ],
  },
  {
    id: 'series-power-formula',
    skill: 'ac-power',
    wanted: '消費電力［W］',
    point: '電流 I = V÷Z を，抵抗の電力 I²R に入れる。',
    derivation: 'P = I²R = {V²}/{Z²}×R',
    key: ['{V²R}/{R²+X²}', '電流の 2 乗に R を掛けた式である。Z を 2 乗するので，平方根は消える。'],
    slips: [
      ['{V²X}/{R²+X²}', 'I²X なので，無効電力を表す式である。'],
      [`{V²}/{${Z}}`, '電圧×電流なので，皮相電力を表す式である。'],
      ['{V²}/{R}', '電源の電圧がすべて抵抗に加わるとしている。'],
      ['{VR}/{R²+X²}', '電圧の 2 乗が抜けている。'],
      ['{V²}/{R+X}', 'コイルを抵抗と同じように扱っている。'],
    ],
  },
  {
    id: 'series-voltage-formula',
    skill: 'ac-series-voltage',
    wanted: '抵抗の両端の電圧［V］',
    point: '電流 I = V÷Z に，抵抗 R を掛ける。',
    derivation: 'V_{R} = IR = {V}/{Z}×R',
    key: [`{VR}/{${Z}}`, '電源の電圧に，R と Z の比を掛けた式である。'],
    slips: [
      [`{VX}/{${Z}}`, 'コイルの両端の電圧を表す式である。'],
      ['{VR}/{R+X}', 'R と X をそのまま足して，Z としている。'],
      [`{V}/{${Z}}`, '電流を表す式で，R を掛けていない。'],
      ['{VR}/{R²+X²}', '分母の平方根が抜けている。'],
    ],
  },
];

export const seriesFormulas = ASKINGS.map(({ id, skill, wanted, point, derivation, key, slips }) =>
  defineTemplate({
    id,
    skill,
    givens: v.object({ firstSlip }),
    roll: random => ({ firstSlip: random.int(0, slips.length - 1) }),
    ask: givens => ({
      stem: `図のように，抵抗 R［Ω］とリアクタンス X［Ω］のコイルを直列にして，交流電圧 V［V］を加えた。${wanted}を表す式は。`,
      figure: seriesFigure('V［V］', part('resistor', 'R［Ω］'), part('coil', 'X［Ω］')),
      ...formulaChoices(key, slips, givens.firstSlip),
      point,
      working: [`インピーダンス：Z = ${Z}`, `${derivation} = ${key[0]}`],
      remember: '式に迷ったら，R = 4，X = 3，Z = 5 を入れて確かめる。',
      explanationFigure: stacked(triangle(4, 3, ['R', 'X', 'Z'])),
      source: AC_SOURCE,
    }),
  }),
);
