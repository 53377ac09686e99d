import { INSULATION_BOUNDS, insulationBandOf, leastInsulationMegohms } from '../../../electrical';
import type { InsulationBand } from '../../../electrical';

export const CIRCUITS = {
  twoWire100: { name: '単相2線式 100 V の回路', workingV: 100, toEarthV: 100 },
  threeWire100: { name: '単相3線式 100/200 V の 100 V 回路', workingV: 100, toEarthV: 100 },
  threeWire200: { name: '単相3線式 100/200 V の 200 V 回路', workingV: 200, toEarthV: 100 },
  threePhase200: { name: '三相3線式 200 V（対地電圧 200 V）の回路', workingV: 200, toEarthV: 200 },
  threePhase400: { name: '三相4線式 400 V（対地電圧 230 V）の回路', workingV: 400, toEarthV: 230 },
};
type CircuitId = keyof typeof CIRCUITS;

const { workingV, toEarthV } = INSULATION_BOUNDS;

export const BAND_WORDS: Record<InsulationBand, string> = {
  lowToEarth: `使用電圧 ${workingV} V 以下で対地電圧 ${toEarthV} V 以下`,
  highToEarth: `使用電圧 ${workingV} V 以下で対地電圧 ${toEarthV} V 超`,
  over300V: `使用電圧 ${workingV} V 超`,
};

export const bandWordsOf = (circuit: CircuitId) => BAND_WORDS[insulationBandOf(CIRCUITS[circuit])];

export const leastMegohmsOf = (circuit: CircuitId) => leastInsulationMegohms(CIRCUITS[circuit]);

/** The limit that a circuit is most often mistaken to have. */
export function mistakenMegohmsOf(circuit: CircuitId): number {
  const middle = leastMegohmsOf('threePhase200');
  return leastMegohmsOf(circuit) === middle ? leastMegohmsOf('twoWire100') : middle;
}
