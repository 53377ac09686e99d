import type { Figure, Table } from '../../../src/modules/course';
import { solvedFor } from '../../../src/modules/drills/templates/theory/rearrange';
import { wiresFigure } from '../../../src/modules/drills/templates/theory/wire/figure';
import { resistanceEquation } from '../../../src/modules/drills/templates/theory/wire/resistivity';
import { RESISTIVITY, roundWire } from '../../../src/modules/electrical/theory';
import { num } from '../../../src/modules/text';

export const figures: Record<string, Figure> = {
  fig_wire_proportions: wiresFigure([
    { label: 'もとの電線：抵抗 R', diameter: 1, length: 1 },
    { label: '長さが 2 倍：抵抗は 2 倍', diameter: 1, length: 2 },
    { label: '直径が 2 倍：断面積は 4 倍，抵抗は 4 分の 1', diameter: 2, length: 1 },
  ]),
};

const METALS = [
  ['銀', RESISTIVITY.silver],
  ['銅（軟銅）', RESISTIVITY.copper],
  ['アルミニウム', RESISTIVITY.aluminium],
  ['鉄', RESISTIVITY.iron],
] as const;

export const tables: Record<string, Table> = {
  metal_resistivities: {
    head: ['金属（20 ℃）', '抵抗率［Ω・mm²/m］'],
    rows: METALS.map(([name, resistivity]) => [name, `約 ${num(resistivity)}`]),
  },
  resistivity_formulas: {
    head: ['求める量', '直径 D［mm］', '断面積 A［mm²］'],
    rows: Object.entries({ R: 'Ω', ρ: 'Ω・m', L: 'm' }).map(([symbol, unit]) => [
      `${symbol}［${unit}］`,
      ...[true, false].map(round => solvedFor(symbol, resistanceEquation(round, 6))),
    ]),
  },
  solid_wire_areas: {
    head: ['直径［mm］', '断面積［mm²］', '100 m の抵抗［Ω］'],
    rows: [1.6, 2, 2.6, 3.2].map(diameterMm => {
      const wire = roundWire({ diameterMm, lengthM: 100, resistivity: RESISTIVITY.copper });
      return [
        diameterMm.toFixed(1),
        `約 ${wire('areaMm2').toFixed(1)}`,
        `約 ${wire('ohms').toFixed(2)}`,
      ];
    }),
  },
};
