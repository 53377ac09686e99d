import { sumOf } from '../../lists';
import { seriesLaws } from './ac';
import type { AcQuantity } from './ac';
import { deduce, product } from './deduce';
import type { Known } from './deduce';
import { solveNetwork } from './network';
import type { NetworkBranch } from './network';

export type ThreePhaseConnection = 'star' | 'delta';

type ThreePhaseQuantity = AcQuantity | 'lineVolts' | 'lineAmps' | 'totalWatts';

/** A balanced load. Each phase is a series `acCircuit`, and goes by that circuit's names. */
export function threePhaseLoad(
  connection: ThreePhaseConnection,
  known: Known<ThreePhaseQuantity>,
  root3 = Math.sqrt(3),
) {
  return deduce<ThreePhaseQuantity>(
    [
      product('lineVolts', ['volts'], connection === 'star' ? root3 : 1),
      product('lineAmps', ['amps'], connection === 'delta' ? root3 : 1),
      ...seriesLaws(),
      product('totalWatts', ['watts'], 3),
    ],
    { ...known, unity: 1 },
  );
}

/** A balanced load, such as a motor, known only from its lines. */
export const threePhasePower = (known: Known<ThreePhaseQuantity>, root3 = Math.sqrt(3)) =>
  deduce<ThreePhaseQuantity>(
    [product('totalWatts', ['lineVolts', 'lineAmps', 'powerFactor'], root3)],
    known,
  );

const LINES = ['a', 'b', 'c'];
const ARMS = { star: ['ao', 'bo', 'co'], delta: ['ab', 'bc', 'ac'] };

interface BrokenLoad {
  connection: ThreePhaseConnection;
  lineVolts: number;
  ohms: number;
  /** The line to a, b or c, or an arm named by its two ends: ab, or ao where o is the star point. */
  cut: string;
}

/** Three equal resistors after a break. The phasors' two components are solved apart. */
export function afterBreak({ connection, lineVolts, ohms, cut }: BrokenLoad) {
  const arms = ARMS[connection];
  if (![...LINES, ...arms].includes(cut)) throw new Error(`A ${connection} load has no ${cut}`);

  const components = [Math.cos, Math.sin].map(component => {
    const branchOf = (name: string): NetworkBranch & { name: string } => {
      const line = LINES.indexOf(name);
      const ends = { name, from: name.charAt(0), to: name.charAt(1) || 'neutral' };
      if (name === cut) return { ...ends, ohms: Infinity };
      const sourceVolts = (lineVolts / Math.sqrt(3)) * component((line * 2 * Math.PI) / 3);
      return line < 0 ? { ...ends, ohms } : { ...ends, ohms: 0, sourceVolts };
    };
    const branches = [...LINES, ...arms].map(branchOf);
    return { branches, network: solveNetwork(branches) };
  });

  const amps = (name: string) =>
    Math.hypot(
      ...components.flatMap(({ branches, network }) =>
        branches.filter(branch => branch.name === name).map(network.amps),
      ),
    );
  return {
    amps,
    volts: (from: string, to: string) =>
      Math.hypot(...components.map(({ network }) => network.volts(from, to))),
    totalWatts: sumOf(arms, arm => amps(arm) ** 2 * ohms),
  };
}
