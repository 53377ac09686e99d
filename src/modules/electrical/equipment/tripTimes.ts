/** The two currents at which a device is timed: a little over its rating, and double. */
export const OVERLOADS = ['slight', 'double'] as const;
export type Overload = (typeof OVERLOADS)[number];

export interface TripBand {
  overA: number;
  upToA: number;
  minutes: Record<Overload, number>;
}

interface TripRule {
  /** Multiples of the rating: one that must be carried, and the two that must be cut. */
  times: Record<Overload | 'held', number>;
  bands: readonly TripBand[];
}

export type OvercurrentDevice = 'breaker' | 'fuse';

/** 電技解釈 第33条, 33-1表 and 33-2表, for ratings up to 100 A. */
export const TRIP_RULES: Record<OvercurrentDevice, TripRule> = {
  breaker: {
    times: { held: 1, slight: 1.25, double: 2 },
    bands: [
      { overA: 0, upToA: 30, minutes: { slight: 60, double: 2 } },
      { overA: 30, upToA: 50, minutes: { slight: 60, double: 4 } },
      { overA: 50, upToA: 100, minutes: { slight: 120, double: 6 } },
    ],
  },
  fuse: {
    times: { held: 1.1, slight: 1.6, double: 2 },
    bands: [
      { overA: 0, upToA: 30, minutes: { slight: 60, double: 2 } },
      { overA: 30, upToA: 60, minutes: { slight: 60, double: 4 } },
      { overA: 60, upToA: 100, minutes: { slight: 120, double: 6 } },
    ],
  },
};

export function tripBandOf(device: OvercurrentDevice, ratingA: number): TripBand {
  const band = TRIP_RULES[device].bands.find(({ upToA }) => ratingA <= upToA);
  if (!band) throw new Error(`No operating time is tabled for ${ratingA} A`);
  return band;
}

export const tripBandName = ({ overA, upToA }: TripBand) =>
  `${overA ? `${overA} A を超え ` : ''}${upToA} A 以下`;
