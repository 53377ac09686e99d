import type { Option } from '../../../course';
import { suffixesOf } from '../../../drawing/symbols';
import type { Kind } from '../../../drawing/symbols';
import { figureOf } from '../../items';
import { symbolTeaching } from './families';
import type { SymbolReader } from './families';
import { whereIs } from './sheet';

/** Kinds that share one shape and differ by suffix. `strays` only lend letters to wrong choices. */
const SHAPES: { kinds: Kind[]; strays: Kind[] }[] = [
  {
    kinds: [
      'switch_locator_lamp',
      'switch_pilot_lamp',
      'switch_delay',
      'photo_switch',
      'switch_motion',
      'switch_pull',
      'switch_timer',
      'switch_weatherproof',
      'remote_switch',
    ],
    strays: [],
  },
  { kinds: ['starter_button', 'pressure_switch', 'float_switch', 'level_electrode'], strays: [] },
  { kinds: ['mercury_lamp', 'metal_halide_lamp', 'sodium_lamp'], strays: ['switch_pilot_lamp'] },
  {
    kinds: ['bell_transformer', 'remote_transformer', 'neon_transformer'],
    strays: ['switch_timer'],
  },
  {
    kinds: ['air_conditioner_indoor', 'air_conditioner_outdoor'],
    strays: ['remote_switch', 'starter_button'],
  },
  { kinds: ['lighting_duct'], strays: ['level_electrode', 'switch_pilot_lamp', 'switch_delay'] },
];

export const blankedSuffix: SymbolReader = shown => {
  const { plan, target, sign, entry, item } = shown;
  const shape = SHAPES.find(({ kinds }) => kinds.includes(sign.kind));
  if (!shape) return [];
  const option = (kind: Kind): Option => ({
    text: suffixesOf({ kind }).join(),
    reason: `${item(`sym_${kind}`).name}の傍記である。`,
  });
  const siblings = shape.kinds.filter(kind => kind !== sign.kind);
  return [
    {
      asks: 'suffix',
      about: entry.id,
      blank: 'suffix',
      pose: mix => ({
        stem: `図記号は，${entry.name}を表す。空欄の傍記に用いる英字は。`,
        key: option(sign.kind),
        wrong: mix([...mix(siblings), ...shape.strays].slice(0, 3)).map(option),
        ...symbolTeaching(shown),
        point: '形が同じ図記号は，横に添える英字（傍記）で区別する。',
        working: [
          `${whereIs(plan, target)}で，破線の四角が傍記の位置である。`,
          `${entry.name}は，${entry.use}`,
          entry.clue,
        ],
        explanationFigure: figureOf(entry),
      }),
    },
  ];
};

const QUANTITIES = {
  circuits: {
    text: '点滅する回路の数',
    reason: 'セレクタスイッチには，点滅する回路の数を添える。',
  },
  relays: { text: 'リレーの個数', reason: '三角は三つのままで，実際の個数を数字で添える。' },
  electrodes: { text: '電極の本数', reason: 'LF に続く数字は，電極の本数である。' },
  watts: { text: 'ランプの消費電力', reason: '光源を表す英字に続けて，ワット数を書く。' },
  fuse: { text: 'ヒューズの定格電流', reason: 'f はヒューズ（fuse）を表す。' },
  amps: { text: '器具の定格電流', reason: '定格電流は，数字の後に A を付けて書く。' },
  volts: { text: '器具の定格電圧', reason: '定格電圧なら，数字の後に V を付ける。' },
  poles: { text: '入り切りする極の数', reason: '極の数なら，2P のように P を付ける。' },
  frame: { text: 'フレームの大きさ', reason: '遮断器のフレームの大きさなら，50AF のように書く。' },
  leakage: { text: '漏電を検出する電流', reason: '漏電遮断器の感度電流なら，30mA のように書く。' },
  cores: { text: 'ケーブルの心線数', reason: '心線数なら，配線の線に添えて 3C のように書く。' },
};
type Quantity = keyof typeof QUANTITIES;

/** What the number beside a symbol gives, then what it is mistaken for. */
const NUMBERS: Partial<Record<Kind, [Quantity, ...Quantity[]]>> = {
  remote_selector: ['circuits', 'poles', 'amps', 'cores'],
  remote_relay_bank: ['relays', 'poles', 'amps', 'cores'],
  level_electrode: ['electrodes', 'poles', 'amps', 'volts'],
  photo_switch: ['amps', 'poles', 'leakage', 'cores'],
  ammeter_switch: ['fuse', 'frame', 'leakage', 'volts'],
  mercury_lamp: ['watts', 'volts', 'amps', 'leakage'],
  metal_halide_lamp: ['watts', 'volts', 'amps', 'leakage'],
  sodium_lamp: ['watts', 'volts', 'amps', 'leakage'],
};

export const suffixNumber: SymbolReader = shown => {
  const { sign, entry } = shown;
  const [meant, ...mistaken] = NUMBERS[sign.kind] ?? [];
  const [digits] = /\d+/.exec(sign.detail ?? '') ?? [];
  if (!meant || !digits) return [];
  return [
    {
      asks: 'number',
      about: entry.id,
      pose: mix => ({
        stem: `図記号の傍記で，数字の ${digits} が表すものは。`,
        key: QUANTITIES[meant],
        wrong: mix(mistaken).map(quantity => QUANTITIES[quantity]),
        ...symbolTeaching(shown),
        point: `${entry.name}に添えた数字は，${QUANTITIES[meant].text}を表す。`,
      }),
    },
  ];
};
