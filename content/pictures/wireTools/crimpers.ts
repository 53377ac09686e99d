import { join, label, place } from '../../../src/modules/drawing';
import {
  besideLens,
  eased,
  facet,
  magnified,
  mirrored,
  moulded,
  oblong,
  plate,
  rivet,
  studio,
} from '../toolParts';
import type { Outline } from '../toolParts';

interface Die {
  x: number;
  radius: number;
  mark: string;
}

const MARK_YELLOW = '#FFD92E';

/** One jaw holds the nests. The other holds the teeth that press into them. */
function jaws(dies: Die[]) {
  const back =
    'M160,-0.7 L160,-13 Q160,-19 153,-20 L108,-27 L72,-28 Q62,-26 64,-17 L76,-12 L90,-6 L92,-0.7';
  const edge = (reach: number, width: number) =>
    dies
      .map(({ x, radius }) => {
        const [left, right, peak] = [x - radius * width, x + radius * width, radius * reach];
        return `L${left},-0.7 C${left},${peak} ${right},${peak} ${right},-0.7`;
      })
      .join(' ');
  return [
    plate(`${back} ${edge(-2.1, 1)}Z`, 'blued', 1),
    plate(mirrored(`${back} ${edge(0.8, 0.45)}Z`), 'blued', 3),
  ];
}

/** The marks stand upright when the head points up. */
const dieMark = ({ x, mark }: Die, y: number, size: number, fill: string) =>
  place([x, y], label(0, 0, mark, { size, bold: true, fill }), { turn: 90 });

const head = (dies: Die[]) =>
  join(
    jaws(dies),
    plate(eased('86,-23 103,-23 103,23 86,23', 9), 'blued', 1.5),
    [-13, 13].map(y => rivet(94.5, y, 5)),
  );

const LEVER = 'M78,-24 Q72,-31 60,-29 L14,-28 L10,-11 L36,-6 L54,8 Q68,10 69,-2 Q70,-9 77,-14Z';

const handles = (grip: Outline, finish: 'yellow' | 'red') =>
  join(
    plate(eased('26,-12 36,-12 44,16 32,16', 2), 'iron', 1),
    plate(LEVER, 'blued'),
    plate(mirrored(LEVER), 'blued'),
    rivet(60, 0, 4.5, 'darkSteel'),
    rivet(36, 17, 3),
    moulded(grip, finish, 4.5, 1.5),
    moulded(mirrored(grip), finish, 4.5, 1.5),
  );

const crimper = (levers: string, marked: string) =>
  studio(
    besideLens([levers, marked, [-20, 20].map(y => rivet(72, y, 4, 'darkSteel'))], 0.88),
    magnified(marked, { spot: [216, 72], focus: [127, 0], scale: 1.75, turn: -90 }),
  );

const SLEEVE_DIES: Die[] = [
  { x: 113, radius: 6, mark: '大' },
  { x: 127.5, radius: 5, mark: '中' },
  { x: 140, radius: 3.9, mark: '小' },
  { x: 151.5, radius: 3.2, mark: '○' },
];

const BOWED_GRIP =
  'M22,-30 L4,-31 Q-2,-27 -9,-29 C-50,-20 -95,-42 -140,-41 L-154,-43 Q-163,-38 -156,-29 C-105,-28 -60,-3 -10,-8 L10,-9Z';

export const ringSleeveCrimper = crimper(
  handles(BOWED_GRIP, 'yellow'),
  join(
    head(SLEEVE_DIES),
    SLEEVE_DIES.map(die => [
      facet(oblong(die.x - 5.2, 5.3, 10.4, 10.4), 'yellow', 0.2),
      dieMark(die, 10.5, 8.6, '#111111'),
    ]),
  ),
);

const TERMINAL_DIES: Die[] = [
  { x: 114, radius: 5.2, mark: '8' },
  { x: 128, radius: 4.4, mark: '5.5' },
  { x: 140, radius: 3.4, mark: '2' },
  { x: 150.5, radius: 2.7, mark: '1.25' },
];

const STRAIGHT_GRIP =
  'M34,-29 L22,-37 Q17,-37 14,-31 C-40,-31 -100,-38 -152,-42 Q-163,-35 -154,-25 C-100,-19 -50,-10 6,-8Z';

export const terminalCrimper = crimper(
  handles(STRAIGHT_GRIP, 'red'),
  join(
    head(TERMINAL_DIES),
    TERMINAL_DIES.map(die => dieMark(die, 10.5, 6.4, MARK_YELLOW)),
  ),
);
