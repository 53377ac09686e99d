/** 電技解釈 第17条. Metal that is already within `mostOhms` of the ground counts as earthed. */
export const EARTHING_CLASSES = {
  C: { name: 'C種接地工事', mostOhms: 10 },
  D: { name: 'D種接地工事', mostOhms: 100 },
} as const;
export type EarthingClass = keyof typeof EARTHING_CLASSES;

export const CLASS_D_MOST_V = 300;

/** Either class is eased where an earth fault is cleared this quickly. */
export const QUICK_TRIP_EARTHING = { withinSeconds: 0.5, mostOhms: 500 } as const;

/** The same for both classes. The flexible sizes are for portable equipment only. */
export const LEAST_EARTH_WIRE = { fixedMm: 1.6, cordCoreMm2: 0.75, strandedMm2: 1.25 } as const;

/** Of low-voltage equipment (第29条). It follows 使用電圧, not the voltage to earth. */
export const earthingClassFor = (workingV: number): EarthingClass =>
  workingV <= CLASS_D_MOST_V ? 'D' : 'C';

/** Leave `tripSeconds` out where no leakage breaker is upstream. */
export const mostEarthOhms = (earthing: EarthingClass, tripSeconds = Infinity): number =>
  tripSeconds <= QUICK_TRIP_EARTHING.withinSeconds
    ? QUICK_TRIP_EARTHING.mostOhms
    : EARTHING_CLASSES[earthing].mostOhms;
