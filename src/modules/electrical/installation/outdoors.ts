/**
 * Least heights of a service drop, in metres (電技解釈 第116条). `easedM` holds only where it is
 * technically unavoidable and traffic is not hindered.
 */
export const SERVICE_DROP_HEIGHTS = {
  road: { name: '道路を横断する場合', leastM: 5, easedM: 3 },
  railway: { name: '鉄道又は軌道を横断する場合', leastM: 5.5, easedM: 5.5 },
  footbridge: { name: '横断歩道橋の上に施設する場合', leastM: 3, easedM: 3 },
  elsewhere: { name: 'その他の場合', leastM: 4, easedM: 2.5 },
} as const;

/** Least depths of a directly buried cable, in metres (第120条). Only cable may be buried. */
export const BURIAL_DEPTHS_M = { underHeavyLoads: 1.2, elsewhere: 0.6 } as const;

/** A run taken off an indoor circuit of 300 V or less, and that circuit's overcurrent device. */
interface Extension {
  lengthM: number;
  device: 'breaker' | 'fuse';
  ratingA: number;
}

/** The longest run to an outbuilding that needs no 引込口開閉器 there (第147条). */
export const ENTRANCE_SWITCH_FREE_M = 15;

/** The longest outdoor run that may share the indoor circuit's switch and breaker (第166条). */
export const SHARED_OUTDOOR_RUN_M = 8;

const isLightlyProtected = ({ device, ratingA }: Extension) =>
  ratingA <= (device === 'breaker' ? 20 : 15);

export const mayOmitEntranceSwitch = (run: Extension) =>
  isLightlyProtected(run) && run.lengthM <= ENTRANCE_SWITCH_FREE_M;

export const mayShareIndoorBreaker = (run: Extension) =>
  isLightlyProtected(run) && run.lengthM <= SHARED_OUTDOOR_RUN_M;
