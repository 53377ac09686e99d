import { openNeutral } from '../distribution';
import type { BothSides } from '../distribution';

/** From either outer wire to the neutral. */
export const THREE_WIRE_HALF_V = 100;

type ThreeWirePoint = 'black' | 'white' | 'red' | 'earth';

/** A swapped outer wire has changed places with the white one at the supply. */
export type ThreeWireFault = 'whiteOpen' | 'blackOpen' | 'redOpen' | 'blackSwapped' | 'redSwapped';

export interface FaultyThreeWire {
  fault: ThreeWireFault;
  /** From black to white, and from red to white. Nothing joins the outer wires. */
  loadsOhm: BothSides;
}

type Potentials = Record<ThreeWirePoint, number>;

const SOUND: Potentials = { black: THREE_WIRE_HALF_V, white: 0, red: -THREE_WIRE_HALF_V, earth: 0 };

function shifted({ fault, loadsOhm }: FaultyThreeWire): Partial<Potentials> {
  const { black, white, red } = SOUND;
  return {
    whiteOpen: { white: black - openNeutral(black - red, loadsOhm).volts[0] },
    blackOpen: { black: white },
    redOpen: { red: white },
    blackSwapped: { black: white, white: black },
    redSwapped: { red: white, white: red },
  }[fault];
}

/** What a voltmeter reads at the loads of a single-phase three-wire supply. */
export function threeWireVolts(from: ThreeWirePoint, to: ThreeWirePoint, faulty?: FaultyThreeWire) {
  const potentials = { ...SOUND, ...(faulty && shifted(faulty)) };
  return Math.abs(potentials[from] - potentials[to]);
}
