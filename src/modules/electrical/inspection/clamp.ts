interface Clamping {
  /** For each wire of the circuit, the neutral included, whether it passes through the jaws. */
  wires: readonly boolean[];
  earthWire: boolean;
}

/** A number is the load current of that wire. `earthReturn` is what leaks by the earth wire. */
export type ClampReading = number | 'leakage' | 'earthReturn' | 'cancelled';

/** Load currents sum to zero, so all the wires but one read the same as that one. */
export function clampReading({ wires, earthWire }: Clamping): ClampReading {
  const enclosed = wires.filter(Boolean).length;
  if (enclosed === wires.length) return earthWire ? 'cancelled' : 'leakage';
  if (enclosed === 0) return earthWire ? 'earthReturn' : 'cancelled';
  return wires.indexOf(enclosed === 1);
}
