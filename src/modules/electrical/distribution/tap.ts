/** How far a branch's breaker may be from the feeder, and what the wire to it must then carry. */
export interface TapTier {
  mostM: number;
  /** Of the rating of the feeder's breaker. */
  leastPercent: number;
}

/** 電技解釈 第149条第1項. */
export const TAP_TIERS = {
  short: { mostM: 3, leastPercent: 0 },
  middle: { mostM: 8, leastPercent: 35 },
  long: { mostM: Infinity, leastPercent: 55 },
} satisfies Record<string, TapTier>;

const { short, middle, long } = TAP_TIERS;

export const tapLeastAmpacity = (feederBreakerA: number, tier: TapTier) =>
  (feederBreakerA * tier.leastPercent) / 100;

export const tapTierOfLength = (lengthM: number): TapTier =>
  [short, middle].find(tier => lengthM <= tier.mostM) ?? long;

/** The longest tier that a wire of this allowable current earns. */
export const tapTierOfWire = (feederBreakerA: number, wireA: number): TapTier =>
  [long, middle].find(tier => wireA >= tapLeastAmpacity(feederBreakerA, tier)) ?? short;
