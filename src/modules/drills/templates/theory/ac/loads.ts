import * as v from 'valibot';
import { acCircuit } from '../../../../electrical/theory';
import type { Random } from '../../../../random';
import { positive } from '../../shared/givens';
import { say } from '../../shared/wording';
import { until } from '../givens';
import { ladder } from '../schematic/ladder';
import { part, series } from '../schematic/net';
import type { Element, Section } from '../schematic/net';
import { stacked } from '../schematic/panel';
import { triangle } from '../schematic/triangle';

/** The legs of right triangles whose hypotenuse is whole too. As on the paper, most are 3:4:5. */
const LEGS = [
  [4, 3],
  [8, 6],
  [12, 9],
  [16, 12],
  [20, 15],
  [32, 24],
  [40, 30],
  [12, 5],
  [24, 7],
  [15, 8],
] as const;

export function rollLegs(random: Random) {
  const [longer, shorter] = random.pick<readonly [number, number]>(LEGS);
  return 3 * longer === 4 * shorter && random.chance(0.5)
    ? { resistance: shorter, reactance: longer }
    : { resistance: longer, reactance: shorter };
}

export const seriesLoad = v.object({ volts: positive, resistance: positive, reactance: positive });
export type SeriesLoad = v.InferOutput<typeof seriesLoad>;

/** On a supply at or near 100 V or 200 V that drives a whole number of amperes. */
export function rollSeriesLoad(random: Random) {
  const nominal = random.pick([100, 200]);
  return until(
    () => {
      const legs = rollLegs(random);
      const impedance = Math.hypot(legs.resistance, legs.reactance);
      return {
        ...legs,
        volts: Math.round(impedance * Math.min(20, Math.round(nominal / impedance))),
      };
    },
    ({ volts }) => Math.abs(volts - nominal) <= nominal / 20,
  );
}

export const impedanceStep = (resistance: number, reactance: number, impedance: number) =>
  say`Z = √{R²+X²} = √{${resistance}²+${reactance}²} = ${impedance} Ω`;

export const impedanceTriangle = (resistance: number, reactance: number, impedance: number) =>
  triangle(resistance, reactance, [
    say`R = ${resistance} Ω`,
    say`X = ${reactance} Ω`,
    say`Z = ${impedance} Ω`,
  ]);

export const onSupply = (label: string, sections: Section[]) =>
  stacked(ladder(sections, { source: { kind: 'ac', label } }));

export const seriesFigure = (supply: string, ...elements: Element[]) =>
  onSupply(supply, [{ along: series(...elements) }]);

export function solveSeries(load: SeriesLoad) {
  const { volts, resistance, reactance } = load;
  const find = acCircuit('series', load);
  const [impedance, amps] = [find('impedance'), find('amps')];
  const [resistorVolts, reactanceVolts] = [find('resistorVolts'), find('reactanceVolts')];
  const supply = say`${volts} V`;
  return {
    find,
    impedance,
    amps,
    resistorVolts,
    reactanceVolts,
    currentSteps: [
      `インピーダンス：${impedanceStep(resistance, reactance, impedance)}`,
      say`電流：I = {V}/{Z} = {${volts}}/{${impedance}} = ${amps} A`,
    ],
    /** Labelled in ohms, with what is written across each part. */
    byOhms: (acrossResistor?: string, acrossCoil?: string) =>
      seriesFigure(
        supply,
        part('resistor', say`${resistance} Ω`, acrossResistor),
        part('coil', say`${reactance} Ω`, acrossCoil),
      ),
    byVolts: (source = supply) =>
      seriesFigure(
        source,
        part('resistor', 'R', say`${resistorVolts} V`),
        part('coil', 'X', say`${reactanceVolts} V`),
      ),
    ohmsTriangle: () => stacked(impedanceTriangle(resistance, reactance, impedance)),
    voltsTriangle: () =>
      stacked(
        triangle(resistorVolts, reactanceVolts, [
          say`V_{R} = ${resistorVolts} V`,
          say`V_{X} = ${reactanceVolts} V`,
          `V = ${supply}`,
        ]),
      ),
  };
}

export const parallelLoad = v.object({
  volts: positive,
  resistorAmps: positive,
  reactanceAmps: positive,
});
export type ParallelLoad = v.InferOutput<typeof parallelLoad>;

export const rollParallelLoad = (random: Random) =>
  until(
    () => {
      const { resistance: resistorAmps, reactance: reactanceAmps } = rollLegs(random);
      return { volts: random.pick([100, 200]), resistorAmps, reactanceAmps };
    },
    ({ resistorAmps, reactanceAmps }) => resistorAmps + reactanceAmps <= 35,
  );

export function solveParallel(load: ParallelLoad) {
  const { volts, resistorAmps, reactanceAmps } = load;
  const find = acCircuit('parallel', load);
  const amps = find('amps');
  const arrow = (value: number) => part('arrow', say`${value} A`);
  const sides = [
    say`I_{R} = ${resistorAmps} A`,
    say`I_{X} = ${reactanceAmps} A`,
    say`I = ${amps} A`,
  ] as const;
  return {
    find,
    amps,
    /** `feed` is what stands in the wire from the supply. */
    figures: (feed: Element = arrow(amps)) => ({
      figure: onSupply(say`${volts} V`, [
        { along: feed, rung: series(arrow(resistorAmps), part('resistor', 'R')) },
        { along: part('wire'), rung: series(arrow(reactanceAmps), part('coil', 'X')) },
      ]),
      explanationFigure: stacked(triangle(resistorAmps, reactanceAmps, sides)),
    }),
  };
}

export const AC_SOURCE = '交流回路のオームの法則';
