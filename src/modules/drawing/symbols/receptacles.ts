import { path } from '../svg';
import { halfChord, round, SOLID, turning, wallSide } from './glyph';
import type { Glyph } from './glyph';

/** What a receptacle's suffixes say. With none, it is one 15 A 125 V two-pole outlet. */
export interface Outlet {
  outlets?: 2 | 3;
  amps?: 20 | 30 | 50;
  volts?: 250;
  poles?: 3;
  /** 抜け止め形 or 引掛形. */
  lock?: 'LK' | 'T';
  /** An earth pole, an earth terminal, or both. */
  earthing?: 'E' | 'ET' | 'EET';
  leakageBreaker?: boolean;
  weatherproof?: boolean;
}

export const PLAIN_OUTLET_AMPS = 15;

export const hasEarthPole = ({ earthing }: Outlet) => earthing === 'E' || earthing === 'EET';

export const outletSuffixes = (outlet: Outlet): string[] =>
  [
    outlet.outlets && `${outlet.outlets}`,
    outlet.poles && `${outlet.poles}P`,
    outlet.amps && `${outlet.amps}A`,
    outlet.volts && `${outlet.volts}V`,
    outlet.lock,
    outlet.earthing,
    outlet.leakageBreaker && 'EL',
    outlet.weatherproof && 'WP',
  ].filter(word => typeof word === 'string');

const bars = () => [-3.3, 3.3].map(x => path(`M${x} ${-halfChord(x)}V${halfChord(x)}`));

export const RECEPTACLES = {
  receptacle: turning(round(() => [bars(), wallSide()])),
  receptacle_ceiling: round(bars),
  receptacle_floor: {
    ...round(() => [bars(), path('M0 10.5l4 6.5h-8z', SOLID)]),
    bounds: [-10, -10, 10, 17],
  } satisfies Glyph,
};
