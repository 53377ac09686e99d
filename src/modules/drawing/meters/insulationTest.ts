import type { InsulationSetup } from '../../electrical';
import { closedSwitch, earth, junction, lamp, openSwitch, terminal, wire } from '../circuit';
import { group, HINT, join, lineArt, path, rect, STRESS } from '../svg';
import type { Svg } from '../svg';
import { CASE_GREY, CHOICE_WIDTH, tag } from './canvas';

const [TOP, BOTTOM, TESTER] = [36, 78, 112];

const emptySocket = (x: number) =>
  join(
    wire([x, TOP], [x, TOP + 10]),
    wire([x, BOTTOM - 10], [x, BOTTOM]),
    terminal([x, TOP + 10]),
    terminal([x, BOTTOM - 10]),
  );

function tester(lineX: number, earthX: number, leads: InsulationSetup['leads']): Svg {
  const dot = (x: number, y: number) => junction([x, y], { colour: HINT });
  const hookup =
    leads === 'toEarth'
      ? [
          path(`M${lineX} ${TESTER}V${TOP}M${earthX} ${TESTER}v-9h42v12`),
          earth([earthX + 42, TESTER + 3]),
          dot(lineX, BOTTOM),
        ]
      : [
          path(
            `M${lineX} ${TESTER}V${BOTTOM + 6}a6 6 0 0 1 0-12V${TOP}M${earthX} ${TESTER}V${BOTTOM}`,
          ),
          dot(earthX, BOTTOM),
        ];
  return join(
    group({ stroke: HINT, strokeWidth: 1.8 }, hookup),
    dot(lineX, TOP),
    rect(lineX - 14, TESTER, earthX - lineX + 28, 37, { rx: 3, fill: CASE_GREY }),
    terminal([lineX, TESTER]),
    terminal([earthX, TESTER]),
    tag([lineX, TESTER + 12], 'L'),
    tag([earthX, TESTER + 12], 'E'),
    tag([(lineX + earthX) / 2, TESTER + 27], 'MΩ'),
  );
}

/** An insulation tester on a lamp's circuit, behind its open breaker. */
export function insulationTest(setup: InsulationSetup, width: number, title?: string): Svg {
  const { leads, switchOn, loadIn } = setup;
  const x = (narrow: number) => (narrow * width) / CHOICE_WIDTH;
  return lineArt(
    width,
    153,
    [TOP, BOTTOM].map(y => openSwitch([x(4), y], [x(44), y])),
    tag([x(24), 12], '開閉器'),
    wire([x(44), TOP], [x(74), TOP]),
    (switchOn ? closedSwitch : openSwitch)([x(74), TOP], [x(148), TOP]),
    tag([x(111), 12], `点滅器「${switchOn ? '入' : '切'}」`),
    wire([x(44), BOTTOM], [x(148), BOTTOM]),
    loadIn ? lamp([x(148), TOP], [x(148), BOTTOM]) : emptySocket(x(148)),
    tag([x(148) - 10, BOTTOM + 12], loadIn ? '電球あり' : '電球なし'),
    tester(x(58), x(90), leads),
    title && tag([x(25), TESTER + 18], title, { colour: STRESS }),
  );
}
