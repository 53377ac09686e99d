import type { Figure, Table } from '../../../src/modules/course';
import { QUANTITIES } from '../../../src/modules/drills/templates/shared/wording';
import { bridgeFigure } from '../../../src/modules/drills/templates/theory/dc/bridge';
import { currentPath } from '../../../src/modules/drills/templates/theory/dc/figures';
import {
  formulaFor,
  othersThan,
  written,
} from '../../../src/modules/drills/templates/theory/dc/ohmFormulas';
import { build } from '../../../src/modules/drills/templates/theory/dc/shapes';
import { ladder } from '../../../src/modules/drills/templates/theory/schematic/ladder';
import {
  parallel,
  part,
  resistorOf,
  series,
} from '../../../src/modules/drills/templates/theory/schematic/net';
import type { Net } from '../../../src/modules/drills/templates/theory/schematic/net';
import { legend, stacked } from '../../../src/modules/drills/templates/theory/schematic/panel';
import { keysOf } from '../../../src/modules/lists';

const onBattery = (label: string, along: Net) =>
  ladder([{ along }], { source: { kind: 'dc', label } });

const carrying = (amps: string, ohms: number) => series(part('arrow', amps), resistorOf(ohms));

const inSeries = onBattery(
  '18 V',
  series(part('arrow', '2 A'), resistorOf(3, '6 V'), resistorOf(6, '12 V')),
);
const inParallel = onBattery(
  '18 V',
  series(part('arrow', '9 A'), parallel(carrying('6 A', 3), carrying('3 A', 6))),
);

export const figures: Record<string, Figure> = {
  fig_first_circuit: stacked(
    onBattery('電圧\n12 V', series(part('arrow', '電流 3 A'), part('resistor', '抵抗 4 Ω'))),
    legend('左が電池（長い線が + 極），長方形が抵抗'),
  ),
  fig_series_and_parallel: stacked(
    ladder([{ along: series(resistorOf(3), resistorOf(6)) }]),
    legend('直列：3+6 = 9 Ω'),
    ladder([{ along: parallel(resistorOf(3), resistorOf(6)) }]),
    legend('並列：(3×6)÷(3+6) = 2 Ω'),
  ),
  fig_idle_resistors: currentPath(
    build({ shape: 'bypass', ohms: [50, 10, 20, 40], closed: [true] }).sections,
    60,
  ),
  fig_voltage_and_current_division: stacked(
    inSeries,
    legend('直列：電流が共通で，電圧が分かれる'),
    inParallel,
    legend('並列：電圧が共通で，電流が分かれる'),
  ),
  fig_power_shares: stacked(
    inSeries,
    legend('直列：3 Ω は 12 W，6 Ω は 24 W'),
    inParallel,
    legend('並列：3 Ω は 108 W，6 Ω は 54 W'),
  ),
  fig_potentials: bridgeFigure({ left: [60, 60], right: [10, 30] }, true),
};

export const tables: Record<string, Table> = {
  ohm_and_power_formulas: {
    head: ['求める量', '式 1', '式 2', '式 3'],
    rows: keysOf(QUANTITIES).map(asked => [
      `${QUANTITIES[asked].name} ${QUANTITIES[asked].symbol}`,
      ...othersThan(asked).map(without => written(formulaFor(asked, without))),
    ]),
  },
};
