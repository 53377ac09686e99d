import type { Table } from '../../../course';
import {
  BASE_AMPACITY,
  BRANCH_RULES,
  conductorLabel,
  DERATING_BANDS,
  FEEDER_RULE,
  isStranded,
  sizeNumber,
  TAP_TIERS,
} from '../../../electrical/distribution';
import type {
  BranchProtection,
  BranchRule,
  ConductorSize,
  DeratingBand,
  TapTier,
} from '../../../electrical/distribution';
import { amps, metres, percent } from './quantities';

/** The sizes whose allowable current a candidate learns, thinnest first. */
export const SOLID_SIZES: ConductorSize[] = ['1.6mm', '2.0mm', '2.6mm', '3.2mm'];
export const STRANDED_SIZES: ConductorSize[] = ['2mm2', '3.5mm2', '5.5mm2', '8mm2', '14mm2'];

export const sizeHeading = (sizes: readonly ConductorSize[]) =>
  sizes.some(isStranded) ? '断面積［mm²］' : '直径［mm］';

export const ampacityTable = (
  sizes: readonly ConductorSize[],
  ampacity = (size: ConductorSize) => BASE_AMPACITY[size],
): Table => ({
  head: [sizeHeading(sizes), ...sizes.map(sizeNumber)],
  rows: [['許容電流［A］', ...sizes.map(size => String(ampacity(size)))]],
});

export const factorText = (factor: number) => factor.toFixed(2);

export function bandName({ least, most }: DeratingBand): string {
  if (least === 1) return `${most} 本以下`;
  if (most === Infinity) return `${least} 本以上`;
  return least === most ? `${least} 本` : `${least}～${most} 本`;
}

export const deratingTable = (bands = DERATING_BANDS): Table => ({
  head: ['同一管内の電線数', '電流減少係数'],
  rows: bands.map(band => [bandName(band), factorText(band.factor)]),
});

export const tapReach = ({ mostM }: TapTier) =>
  mostM === Infinity ? `${metres(TAP_TIERS.middle.mostM)} 超` : `${metres(mostM)} 以下`;

export const tapShare = ({ leastPercent }: TapTier) =>
  leastPercent ? `${percent(leastPercent)} 以上` : '割合の条件なし';

/** The three cases of a feeder's design current, each with the factor on its motors. */
export function feederCases() {
  const { smallMotorsUpToA, smallMotorFactor, largeMotorFactor } = FEEDER_RULE;
  const mostlyMotors = `I_{M} が I_{H} より大きく ${amps(smallMotorsUpToA)}`;
  return [
    { factor: 1, condition: 'I_{M} が I_{H} 以下' },
    { factor: smallMotorFactor, condition: `${mostlyMotors} 以下` },
    { factor: largeMotorFactor, condition: `${mostlyMotors} 超` },
  ];
}

export const feederTable = (): Table => ({
  head: ['条件', '許容電流の最小値'],
  rows: feederCases().map(({ factor, condition }) => [
    condition,
    `${factor === 1 ? '' : `${factor} `}I_{M} + I_{H}`,
  ]),
});

const deviceName = (fuse?: boolean) => (fuse ? 'ヒューズ' : '配線用遮断器');

export const protectionName = ({ ratingA, fuse }: BranchProtection) =>
  `${amps(ratingA)} の${deviceName(fuse)}`;

export function receptacleRange({ leastReceptacleA: least, mostReceptacleA: most }: BranchRule) {
  if (least === 0) return `${amps(most)} 以下`;
  return least === most ? `${amps(most)} のみ` : `${least}～${amps(most)}`;
}

export const branchTable = (): Table => ({
  head: ['過電流遮断器', '電線の太さ', 'コンセント'],
  rows: BRANCH_RULES.map(rule => [
    `${amps(rule.ratingA)}${rule.fuse === undefined ? '' : ` ${deviceName(rule.fuse)}`}`,
    `${conductorLabel(rule.leastWire)} 以上`,
    receptacleRange(rule),
  ]),
});
