import type { Region } from '../../bank';
import { group, place } from '../svg';
import type { Point, Svg } from '../svg';
import { BELLS, BREAKERS, FANS, MACHINES, SWITCHGEAR, TRANSFORMERS } from './apparatus';
import type { Bounds, Glyph, Side } from './glyph';
import { LIGHTS } from './lights';
import { outletSuffixes, RECEPTACLES } from './receptacles';
import type { Outlet } from './receptacles';
import { BOARDS, BOXES, EARTHS, PLUGS, RISERS, SERVICES } from './routes';
import { CONTROLS, PILOTS, SWITCHES } from './switches';

const FAMILIES = {
  light: LIGHTS,
  switch: SWITCHES,
  receptacle: RECEPTACLES,
  box: BOXES,
  pilot: PILOTS,
  control: CONTROLS,
  fan: FANS,
  machine: MACHINES,
  transformer: TRANSFORMERS,
  bell: BELLS,
  breaker: BREAKERS,
  switchgear: SWITCHGEAR,
  board: BOARDS,
  riser: RISERS,
  earth: EARTHS,
  service: SERVICES,
  plug: PLUGS,
};

export type Family = keyof typeof FAMILIES;
export type KindOf<F extends Family> = F extends Family ? keyof (typeof FAMILIES)[F] : never;
export type Kind = KindOf<Family>;

/** One symbol, as it stands on a drawing. */
export interface Sign {
  kind: Kind;
  /** The side on which its wall lies. */
  wall?: Side;
  /** The way that a tube, duct, plug or service drop points. East unless given. */
  facing?: Side;
  /** What follows its own suffix: the (3A) of A(3A), the 3 of LF3, a fuse's f20A. */
  detail?: string;
  outlet?: Outlet;
}

function entryOf(kind: Kind): { family: Family; glyph: Glyph } {
  const families: Record<string, Partial<Record<Kind, Glyph>>> = FAMILIES;
  for (const family in families) {
    const glyph = families[family]?.[kind];
    if (glyph) return { family: family as Family, glyph };
  }
  throw new Error(`There is no symbol called ${kind}`);
}

export const familyOf = (kind: Kind) => entryOf(kind).family;

export function suffixesOf({ kind, detail = '', outlet = {} }: Sign): string[] {
  const own = `${entryOf(kind).glyph.suffix ?? ''}${detail}`;
  return [...(own ? [own] : []), ...outletSuffixes(outlet)];
}

function quarterTurns({ kind, wall, facing = 'e' }: Sign): number {
  if (!entryOf(kind).glyph.turns) return 0;
  return wall ? 'nesw'.indexOf(wall) : 'eswn'.indexOf(facing);
}

const turned = ([left, top, right, bottom]: Bounds, turns: number): Bounds =>
  turns ? turned([-bottom, left, -top, right], turns - 1) : [left, top, right, bottom];

/** What a symbol covers, without its suffixes. */
export function symbolBox(sign: Sign, [x, y]: Point = [0, 0]): Region {
  const [left, top, right, bottom] = turned(entryOf(sign.kind).glyph.bounds, quarterTurns(sign));
  return { x: x + left, y: y + top, width: right - left, height: bottom - top };
}

/** A symbol without its suffixes, at the size that it has on a plan. */
export const drawSymbol = (sign: Sign, at: Point = [0, 0]): Svg =>
  place(at, group({ strokeWidth: 1.1 }, entryOf(sign.kind).glyph.draw()), {
    turn: quarterTurns(sign) * 90,
  });
