export interface Cord {
  mm2: number;
  amps: number;
}

/** Ordinary vinyl or natural rubber cord at up to 30 °C, thinnest first. */
export const CORDS: readonly Cord[] = [
  { mm2: 0.75, amps: 7 },
  { mm2: 1.25, amps: 12 },
  { mm2: 2, amps: 17 },
  { mm2: 3.5, amps: 23 },
];

export function cordOfSize(mm2: number): Cord {
  const cord = CORDS.find(one => one.mm2 === mm2);
  if (!cord) throw new Error(`There is no cord of ${mm2} mm²`);
  return cord;
}

export function thinnestCordFor(amps: number): Cord {
  const cord = CORDS.find(one => one.amps >= amps);
  if (!cord) throw new Error(`No cord carries ${amps} A`);
  return cord;
}
