import type { Figure } from '../../../src/modules/course';
import { comparisonSketch } from '../../../src/modules/drills/templates/distribution/figures/comparison';
import { framed } from '../../../src/modules/drills/templates/distribution/figures/grid';
import { tapLadderSketch } from '../../../src/modules/drills/templates/distribution/figures/tap';
import { threeWireSketch } from '../../../src/modules/drills/templates/distribution/figures/threeWire';
import { twoWireSketch } from '../../../src/modules/drills/templates/distribution/figures/twoWire';

export const figures: Record<string, Figure> = {
  fig_section_currents: framed(
    twoWireSketch([
      { ohms: 'r_{1}', load: 'I_{1}', flow: 'I_{1} + I_{2}', effect: '降下 2r_{1}(I_{1} + I_{2})' },
      { ohms: 'r_{2}', load: 'I_{2}', flow: 'I_{2}', effect: '降下 2r_{2}I_{2}' },
    ]),
  ),
  fig_neutral_current: framed(
    threeWireSketch({ loads: ['15 A', '10 A'], halfSupply: '100 V', flows: [15, 10] }),
  ),
  fig_two_and_three_wires: framed(comparisonSketch({ loadA: 10 })),
  fig_open_neutral_shares: framed(
    threeWireSketch({
      loads: ['10 Ω', '30 Ω'],
      halfSupply: '100 V',
      broken: true,
      foundVolts: ['50 V', '150 V'],
    }),
  ),
  fig_tap_ladder: framed(tapLadderSketch()),
};
