import type { Figure } from '../../../src/modules/course';
import { group, HINT } from '../../../src/modules/drawing';
import type { Point } from '../../../src/modules/drawing';
import { coil, currentArrow, junction, terminal, wire } from '../../../src/modules/drawing/circuit';
import { block, rule, sketch, TINTS, words } from '../../../src/modules/drawing/sketch';
import { polesFigure } from '../../../src/modules/drills/templates/equipment/figures';

const LEAD_GAP = 26;

/** `reaches` gives, for the lines R, S and T, which of the terminals U, V and W each goes to. */
function motorLeads(centre: number, reaches: number[], title: string) {
  const x = (lead: number) => centre + (lead - 1) * LEAD_GAP;
  return [
    words([centre, 14], title),
    block(centre - 42, 96, 84, 46, TINTS.resin),
    words([centre, 130], '電動機'),
    reaches.map((to, from) => [
      group(
        { stroke: to === from ? undefined : HINT },
        wire([x(from), 50], [x(from), 58], [x(to), 86], [x(to), 96]),
      ),
      terminal([x(from), 50], { label: 'RST'[from], size: 13 }),
      words([x(from), 109], 'UVW'.charAt(from)),
    ]),
  ];
}

const corners = (centre: number): [Point, Point, Point] => [
  [centre, 40],
  [centre + 50, 127],
  [centre - 50, 127],
];

function starWindings(centre: number) {
  const neutral: Point = [centre, 98];
  return [corners(centre).map(end => [coil(neutral, end), terminal(end)]), junction(neutral)];
}

function deltaWindings(centre: number) {
  const [top, right, left] = corners(centre);
  return [
    coil(top, right),
    coil(right, left),
    coil(left, top),
    corners(centre).map(end => terminal(end)),
  ];
}

export const figures: Record<string, Figure> = {
  fig_four_pole_motor: polesFigure(4),
  fig_motor_reversal: sketch(
    '電源 R，S，T と電動機の端子 U，V，W のつなぎ方。2 本を入れ替えると逆転し，3 本を順にずらすと正転のままである',
    172,
    motorLeads(56, [0, 1, 2], 'もとの結線'),
    words([56, 158], '正転'),
    motorLeads(166, [1, 0, 2], '2 本を入れ替え'),
    rule([166, 158], '逆転'),
    motorLeads(280, [1, 2, 0], '3 本をずらす'),
    words([280, 158], '正転のまま'),
  ),
  fig_star_delta_start: sketch(
    '線間電圧 200 V の電動機。始動時はY結線で巻線に約 116 V，運転時はΔ結線で 200 V が加わる',
    182,
    words([80, 18], '始動：Y（スター）'),
    starWindings(80),
    rule([84, 160], '巻線に約 116 V\n電流とトルクは 1/3'),
    currentArrow([142, 84], [198, 84], { label: '加速後', size: 13 }),
    words([262, 18], '運転：Δ（デルタ）'),
    deltaWindings(262),
    words([262, 160], '巻線に 200 V\n（線間電圧のまま）'),
  ),
};
