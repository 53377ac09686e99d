import type { Item, Option } from '../../../course';
import { distance } from '../../../drawing/geometry';
import { placeOf, symbolsOf, targetsOf } from '../../../plan';
import type { Target } from '../../../plan';
import { notationOf, pictured } from '../../items';
import { signOf, symbolTeaching } from './families';
import type { Shown, SymbolReader } from './families';
import type { Mix, Spot } from './onPlan';

/** The look-alikes of an entry, but for any that its own mounting box shows too. */
export function rivalsOf({ plan, target, item }: Spot, entry: Item): Item[] {
  const near = symbolsOf(plan, target.type === 'device' ? placeOf(target.device) : target.id);
  return entry.lookAlikes.filter(id => !near.includes(id)).map(item);
}

export const nameChoices = (spot: Spot, entry: Item, mix: Mix) => ({
  key: { text: entry.name, reason: `矢印の先の${notationOf(entry)}と一致する。${entry.clue}` },
  wrong: mix(rivalsOf(spot, entry)).map((rival): Option => ({
    text: rival.name,
    reason: `その${notationOf(rival)}は，${rival.look}。`,
  })),
});

export const symbolName: SymbolReader = shown =>
  rivalsOf(shown, shown.entry).length < 3
    ? []
    : [
        {
          asks: 'name',
          about: shown.entry.id,
          pose: mix => ({
            stem: '図記号が表すものは。',
            ...nameChoices(shown, shown.entry, mix),
            ...symbolTeaching(shown),
          }),
        },
      ];

/** Within a row, no use is true of another member. Look-alikes promise that only of names. */
const DISTINCT_USES = [
  [
    'sym_photo_switch',
    'sym_switch_delay',
    'sym_switch_locator_lamp',
    'sym_switch_pilot_lamp',
    'sym_switch_motion',
    'sym_dimmer',
  ],
  [
    'sym_level_electrode',
    'sym_pressure_switch',
    'sym_starter_button',
    'sym_float_switch',
    'sym_capacitor',
  ],
  ['sym_remote_selector', 'sym_remote_relay', 'sym_remote_transformer', 'sym_switch_motion'],
];

export const symbolUse: SymbolReader = shown => {
  const { entry, item } = shown;
  const row = DISTINCT_USES.find(ids => ids.includes(entry.id));
  if (!row) return [];
  const others = row.filter(id => id !== entry.id).map(item);
  return [
    {
      asks: 'use',
      about: entry.id,
      pose: mix => ({
        stem: '図記号の器具の働きは。',
        key: { text: entry.use, reason: `図記号が表す，${entry.name}の働きである。` },
        wrong: mix(others).map(({ name, use, look }) => ({
          text: use,
          reason: `${name}の働きである。その図記号は，${look}。`,
        })),
        ...symbolTeaching(shown),
      }),
    },
  ];
};

/** The relays beside it say what a remote transformer is, so the stem need not. */
const wanted = ({ entry, sign }: Shown) =>
  sign.kind === 'remote_transformer' ? '照明用のリレーに操作電源を送る機器' : entry.name;

/** From a target to the far corner of the crop round it. */
const SIGHT = 220;

function areSeenTogether(one: Target, other: Target): boolean {
  if (one.type === 'device' && other.type === 'device') {
    return distance(one.device.at, other.device.at) < SIGHT;
  }
  return 'board' in one && 'board' in other && one.board === other.board;
}

/** A blank among its own kind could be filled by copying a neighbour. */
const hasTwinInSight = ({ plan, target, sign }: Shown) =>
  targetsOf(plan).some(
    other =>
      other.id !== target.id && signOf(other)?.kind === sign.kind && areSeenTogether(target, other),
  );

export const blankedSymbol: SymbolReader = shown => {
  const { target, sign, entry } = shown;
  // The cards of these show two symbols, and a blank hides one.
  const paired =
    sign.kind === 'magnetic_starter' || (target.type === 'device' && target.device.gang);
  if (paired || hasTwinInSight(shown)) return [];
  const proviso = sign.detail ? '\nただし，傍記の数値は問わないものとする。' : '';
  return [
    {
      asks: 'symbol',
      about: entry.id,
      blank: 'symbol',
      pose: mix => ({
        stem: `箇所には，${wanted(shown)}を取り付ける。空欄に入る図記号は。${proviso}`,
        key: pictured(entry, entry.clue),
        wrong: mix(rivalsOf(shown, entry)).map(rival => pictured(rival, rival.clue)),
        ...symbolTeaching(shown),
        working: [`取り付けるのは${entry.name}で，${entry.use}`, `その図記号は，${entry.look}。`],
      }),
    },
  ];
};
