import { LOW_TO_EARTH_V } from './places';
import type { Moisture } from './places';

/** A metal-cased machine on a low-voltage AC circuit. */
export interface Machine {
  toEarthV: number;
  moisture: Moisture;
  /** Handled on a dry wooden floor or the like. Concrete does not count. */
  onInsulatingFloor?: boolean;
  onInsulatingPlatform?: boolean;
  doubleInsulated?: boolean;
  coveredInInsulation?: boolean;
  /** Has 簡易接触防護措置. */
  guarded?: boolean;
  earthOhms?: number;
  leakageBreaker?: { milliamps: number; seconds: number };
  ownLeakageBreaker?: boolean;
  /** Of an isolating transformer whose secondary is unearthed and at 300 V or less. */
  isolatingKva?: number;
}

export interface Exemption {
  condition: string;
  applies(machine: Machine): boolean;
}

/** Any one lets the case go unearthed (電技解釈 第29条第2項). */
export const EARTHING_EXEMPTIONS: readonly Exemption[] = [
  {
    condition: '対地電圧 150 V 以下の機器を，乾燥した場所に施設する',
    applies: ({ toEarthV, moisture }) => toEarthV <= LOW_TO_EARTH_V && moisture === 'dry',
  },
  {
    condition: '乾燥した木製の床など，絶縁性のものの上で取り扱う',
    applies: ({ onInsulatingFloor = false }) => onInsulatingFloor,
  },
  {
    condition: '「電気用品安全法」の適用を受ける二重絶縁構造の機器を使う',
    applies: ({ doubleInsulated = false }) => doubleInsulated,
  },
  {
    condition: '絶縁変圧器（二次側 300 V 以下，3 kV・A 以下）を設け，負荷側を接地しない',
    applies: ({ isolatingKva = Infinity }) => isolatingKva <= 3,
  },
  {
    condition: '外箱の周囲に絶縁台を設ける',
    applies: ({ onInsulatingPlatform = false }) => onInsulatingPlatform,
  },
  {
    condition: '水気のある場所以外で，15 mA 以下，0.1 秒以下で動作する漏電遮断器を設ける',
    applies: ({ moisture, leakageBreaker: breaker }) =>
      moisture !== 'wet' && !!breaker && breaker.milliamps <= 15 && breaker.seconds <= 0.1,
  },
];

/**
 * Any one lets a machine above 60 V go without a leakage breaker (第36条). They do not reach
 * lighting ducts, circuits above 300 V, or a dwelling's circuits above 150 V to earth.
 */
export const LEAKAGE_BREAKER_EXEMPTIONS: readonly Exemption[] = [
  { condition: '機器を乾燥した場所に施設する', applies: ({ moisture }) => moisture === 'dry' },
  {
    condition: '対地電圧 150 V 以下の機器を，水気のある場所以外に施設する',
    applies: ({ toEarthV, moisture }) => toEarthV <= LOW_TO_EARTH_V && moisture !== 'wet',
  },
  { condition: '機器に簡易接触防護措置を施す', applies: ({ guarded = false }) => guarded },
  {
    condition: '「電気用品安全法」の適用を受ける二重絶縁構造の機器を使う',
    applies: ({ doubleInsulated = false }) => doubleInsulated,
  },
  {
    condition: 'ゴムや合成樹脂などの絶縁物で被覆した機器を使う',
    applies: ({ coveredInInsulation = false }) => coveredInInsulation,
  },
  {
    condition: '機器のC種又はD種接地工事の接地抵抗値を 3 Ω 以下にする',
    applies: ({ earthOhms = Infinity }) => earthOhms <= 3,
  },
  {
    condition: '絶縁変圧器（二次側 300 V 以下）を設け，負荷側を接地しない',
    applies: ({ isolatingKva }) => isolatingKva !== undefined,
  },
  {
    condition: '機器に漏電遮断器を内蔵し，電源引出部が損傷しないようにする',
    applies: ({ ownLeakageBreaker = false }) => ownLeakageBreaker,
  },
];

export const earthingExemptionOf = (machine: Machine) =>
  EARTHING_EXEMPTIONS.find(({ applies }) => applies(machine));

export const leakageBreakerExemptionOf = (machine: Machine) =>
  LEAKAGE_BREAKER_EXEMPTIONS.find(({ applies }) => applies(machine));

/** Bare metal round AC wiring of 300 V or less. A cable's guard pipe goes by `metalConduit`. */
export interface Enclosure {
  method: 'metalConduit' | 'flexibleConduit2' | 'metalRaceway' | 'lightingDuct' | 'metalDuct';
  toEarthV: number;
  moisture: Moisture;
  /** Has 簡易接触防護措置. */
  guarded?: boolean;
}

const SHORT_M = 4;
const LONG_M = 8;

/** The longest run, in metres, that needs no class D earth; 0 where any does (第159条 to 第165条). */
export function longestUnearthedM({ method, toEarthV, moisture, guarded }: Enclosure): number {
  const dry = moisture === 'dry';
  const low = toEarthV <= LOW_TO_EARTH_V;
  const eased = low && (dry || guarded) ? LONG_M : 0;
  return {
    metalConduit: Math.max(eased, dry ? SHORT_M : 0),
    metalRaceway: Math.max(eased, SHORT_M),
    flexibleConduit2: SHORT_M,
    lightingDuct: low ? SHORT_M : 0,
    metalDuct: 0,
  }[method];
}
