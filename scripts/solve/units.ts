interface Asking {
  kind: string;
  asked: string;
  unit?: string;
}

interface Family {
  /** Each unit, as a multiple of one of them. */
  sizes: Record<string, number>;
  /** The unit in which the solvers answer. */
  solved(asking: Asking): string;
}

const FAMILIES: Family[] = [
  { sizes: { W: 1, kW: 1000 }, solved: ({ kind }) => (kind === 'three_phase' ? 'kW' : 'W') },
  {
    sizes: { J: 1, kJ: 1000, Wh: 3600, kWh: 3_600_000 },
    solved: ({ asked }) => (asked.startsWith('heat') ? 'kJ' : 'kWh'),
  },
  {
    sizes: { percent: 1, ratio: 100 },
    solved: ({ asked }) => (/^(power_factor|efficiency)/.test(asked) ? 'percent' : 'ratio'),
  },
  { sizes: { s: 1, min: 60, h: 3600 }, solved: () => 's' },
  { sizes: { m: 1, km: 1000 }, solved: () => 'm' },
  { sizes: { mA: 1, A: 1000 }, solved: () => 'A' },
];

/** A solver's number in the case's unit. Every other quantity has only one unit. */
export function inCaseUnit(value: number, asking: Asking): number {
  return FAMILIES.reduce((converted, { sizes, solved }) => {
    const [from, to] = [sizes[solved(asking)], sizes[asking.unit ?? '']];
    return from && to ? (converted * from) / to : converted;
  }, value);
}
