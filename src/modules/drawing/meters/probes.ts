import { PROBE_SPACING_M } from '../../electrical';
import type { Electrode, ProbeLayout } from '../../electrical';
import { terminal, voltageArrow } from '../circuit';
import { INK, join, line, lineArt, path, rect, STRESS } from '../svg';
import type { Svg } from '../svg';
import { CASE_GREY, CHOICE_WIDTH, EARTH_GREEN, SMALL_TEXT, STEM_WIDTH, tag } from './canvas';

const TERMINALS = ['E', 'P', 'C'] as const;
const LEADS: Record<Electrode, string> = { E: EARTH_GREEN, P: '#B98900', C: STRESS };
const ROLES = ['被測定接地極', '補助接地極\n（電圧用）', '補助接地極\n（電流用）'];
const GROUND_Y = 88;

function field({ order, spacingM }: ProbeLayout, width: number, pitch: number): Svg {
  const middle = width / 2;
  const terminalX = (electrode: Electrode) => middle + 28 * (TERMINALS.indexOf(electrode) - 1);
  const groundX = (at: number) => middle + pitch * (at - 1);
  return join(
    rect(2, GROUND_Y, width - 4, 26, { fill: '#F0E6D6', stroke: 'none' }),
    path(`M2 ${GROUND_Y}H${width - 2}`),
    rect(middle - 44, 3, 88, 39, { rx: 3, fill: CASE_GREY }),
    tag([middle, 14], '接地抵抗計'),
    order.map((electrode, at) => {
      const x = groundX(at);
      return [
        line(
          [
            [terminalX(electrode), 42],
            [x, 76],
            [x, 96],
          ],
          { stroke: LEADS[electrode], strokeWidth: 2 },
        ),
        electrode === 'E'
          ? rect(x - 6, 94, 12, 15, { fill: '#C97545' })
          : path(`M${x - 1.5} 80h3V104l-1.5 6-1.5-6Z`, { fill: INK }),
        tag([x + 10, 102], electrode, { side: 'right' }),
        terminal([terminalX(electrode), 42]),
        tag([terminalX(electrode), 30], electrode),
      ];
    }),
    [0, 1].map(at =>
      voltageArrow([groundX(at), 124], [groundX(at + 1), 124], {
        label: `${spacingM} m`,
        side: 'below',
        size: SMALL_TEXT,
        ticks: true,
      }),
    ),
  );
}

export const probeChoice = (layout: ProbeLayout) =>
  lineArt(CHOICE_WIDTH, 148, field(layout, CHOICE_WIDTH, 60));

/** The right layout, with each electrode named. */
export const probeGuide = () =>
  lineArt(
    STEM_WIDTH,
    184,
    field({ order: TERMINALS, spacingM: PROBE_SPACING_M }, STEM_WIDTH, 120),
    ROLES.map((role, at) =>
      tag([50 + 120 * at, 146], role, { side: 'below', colour: at === 1 ? STRESS : INK }),
    ),
  );
