import type { Figure, Table } from '../../../src/modules/course';
import { legend, stacked } from '../../../src/modules/drills/templates/theory/schematic/panel';
import {
  CONNECTION_NAMES,
  threePhaseFigure,
} from '../../../src/modules/drills/templates/theory/threePhase/figure';
import { multipleText } from '../../../src/modules/drills/templates/theory/threePhase/multiples';
import type { Reading } from '../../../src/modules/drills/templates/theory/threePhase/multiples';
import { remainder } from '../../../src/modules/drills/templates/theory/threePhase/openLine';
import { afterBreak, threePhaseLoad } from '../../../src/modules/electrical/theory';
import type { ThreePhaseConnection } from '../../../src/modules/electrical/theory';

const CONNECTIONS = ['star', 'delta'] as const;

export const figures: Record<string, Figure> = {
  fig_star_voltages: stacked(
    {
      ...threePhaseFigure({
        connection: 'star',
        volts: '173 V',
        resistance: '相電圧\n100 V',
        current: '線電流',
      }),
      alt: '3 個の抵抗の一端を 1 点に集め，他端を 3 本の電線につないだ Y 結線。',
    },
    legend('線間電圧 173 V は，相電圧 100 V の √3 倍'),
  ),
  fig_delta_currents: stacked(
    {
      ...threePhaseFigure({
        connection: 'delta',
        volts: '200 V',
        resistance: '相電流\n10 A',
        current: '線電流 17.3 A',
      }),
      alt: '3 個の抵抗を三角形につなぎ，各頂点を 3 本の電線につないだ Δ 結線。',
    },
    legend('線電流 17.3 A は，相電流 10 A の √3 倍'),
  ),
  fig_after_open_line: stacked(
    ...CONNECTIONS.flatMap(connection => [
      remainder(connection, { live: 'a', other: 'b', far: 'c' }, 'E［V］'),
      legend(`${CONNECTION_NAMES[connection]}で，c への電線が切れた後`),
    ]),
  ),
};

const head = ['線間電圧 E，各相 R', ...CONNECTIONS.map(connection => CONNECTION_NAMES[connection])];

const row = (
  name: string,
  reading: Reading,
  read: (connection: ThreePhaseConnection) => number,
) => [name, ...CONNECTIONS.map(connection => multipleText(reading, read(connection)))];

const whole = (connection: ThreePhaseConnection) =>
  threePhaseLoad(connection, { lineVolts: 1, resistance: 1, reactance: 0 });

const broken = (connection: ThreePhaseConnection) =>
  afterBreak({ connection, lineVolts: 1, ohms: 1, cut: 'c' });

export const tables: Record<string, Table> = {
  star_and_delta: {
    head,
    rows: [
      row('相電圧', 'volts', one => whole(one)('volts')),
      row('相電流', 'amps', one => whole(one)('amps')),
      row('線電流', 'amps', one => whole(one)('lineAmps')),
      row('全消費電力', 'watts', one => whole(one)('totalWatts')),
    ],
  },
  before_and_after_open_line: {
    head,
    rows: [
      row('断線前の線電流', 'amps', one => whole(one)('lineAmps')),
      row('断線後の線電流', 'amps', one => broken(one).amps('a')),
      row('断線前の電力', 'watts', one => whole(one)('totalWatts')),
      row('断線後の電力', 'watts', one => broken(one).totalWatts),
    ],
  },
};
