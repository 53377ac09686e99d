interface CircuitVoltage {
  /** 使用電圧: between the wires. */
  workingV: number;
  toEarthV: number;
}

export const INSULATION_BOUNDS: CircuitVoltage = { workingV: 300, toEarthV: 150 };

/** 電技省令 第58条. Each holds both between the wires and from the circuit to earth. */
export const LEAST_INSULATION_MEGOHMS = {
  lowToEarth: 0.1,
  highToEarth: 0.2,
  over300V: 0.4,
} as const;
export type InsulationBand = keyof typeof LEAST_INSULATION_MEGOHMS;

/** 電技解釈 第14条: the test at working voltage, where the circuit is hard to switch off. */
export const MOST_LEAKAGE_MA = 1;

export function insulationBandOf({ workingV, toEarthV }: CircuitVoltage): InsulationBand {
  if (workingV > INSULATION_BOUNDS.workingV) return 'over300V';
  return toEarthV <= INSULATION_BOUNDS.toEarthV ? 'lowToEarth' : 'highToEarth';
}

export const leastInsulationMegohms = (circuit: CircuitVoltage): number =>
  LEAST_INSULATION_MEGOHMS[insulationBandOf(circuit)];
