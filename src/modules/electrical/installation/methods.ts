import type { Exposure, Place } from './places';

export const WIRING_METHODS = {
  cable: 'ケーブル工事',
  metalConduit: '金属管工事',
  resinConduit: '合成樹脂管工事（CD管を除く）',
  flexibleConduit2: '金属可とう電線管工事（2種）',
  insulator: 'がいし引き工事',
  busDuct: 'バスダクト工事',
  metalRaceway: '金属線ぴ工事',
  metalDuct: '金属ダクト工事',
  lightingDuct: 'ライティングダクト工事',
  flexibleConduit1: '金属可とう電線管工事（1種）',
  flatLayer: '平形保護層工事',
  cellularDuct: 'セルラダクト工事',
  floorDuct: 'フロアダクト工事',
} as const;
export type WiringMethod = keyof typeof WIRING_METHODS;

/** `any` is dry, damp or wet. */
export type Reach = 'any' | 'dry' | 'none';

/** Indoor wiring at 300 V or less: 電技解釈 第156条, and 第160条 for the two flexible conduits. */
export const INDOOR_REACH: Record<WiringMethod, Record<Exposure, Reach>> = {
  cable: { exposed: 'any', inspectable: 'any', sealed: 'any' },
  metalConduit: { exposed: 'any', inspectable: 'any', sealed: 'any' },
  resinConduit: { exposed: 'any', inspectable: 'any', sealed: 'any' },
  flexibleConduit2: { exposed: 'any', inspectable: 'any', sealed: 'any' },
  insulator: { exposed: 'any', inspectable: 'any', sealed: 'none' },
  busDuct: { exposed: 'any', inspectable: 'dry', sealed: 'none' },
  metalRaceway: { exposed: 'dry', inspectable: 'dry', sealed: 'none' },
  metalDuct: { exposed: 'dry', inspectable: 'dry', sealed: 'none' },
  lightingDuct: { exposed: 'dry', inspectable: 'dry', sealed: 'none' },
  flexibleConduit1: { exposed: 'dry', inspectable: 'dry', sealed: 'none' },
  flatLayer: { exposed: 'none', inspectable: 'dry', sealed: 'none' },
  cellularDuct: { exposed: 'none', inspectable: 'dry', sealed: 'dry' },
  floorDuct: { exposed: 'none', inspectable: 'none', sealed: 'dry' },
};

export function isAllowedIndoors(method: WiringMethod, { exposure, moisture }: Place): boolean {
  const reach = INDOOR_REACH[method][exposure];
  return reach === 'any' || (reach === 'dry' && moisture === 'dry');
}

/**
 * 屋側配線 and 屋外配線 at 300 V or less, open to the rain (第166条). What the building is made of
 * does not matter here.
 */
export function isAllowedOnOutsideWall(method: WiringMethod, exposure: Exposure): boolean {
  if (method === 'insulator' || method === 'busDuct') return exposure !== 'sealed';
  return INDOOR_REACH[method].sealed === 'any';
}

interface ServiceRun {
  timber: boolean;
  exposure: Exposure;
  /** Of a cable: 鉛被, アルミ被 or MI. */
  metalSheathed?: boolean;
}

/** From the service drop's anchor along the wall to the entrance (第110条, through 第116条). */
export function isAllowedForServiceRun(method: WiringMethod, run: ServiceRun): boolean {
  const allowed: Partial<Record<WiringMethod, boolean>> = {
    insulator: run.exposure === 'exposed',
    resinConduit: true,
    metalConduit: !run.timber,
    busDuct: !run.timber && run.exposure !== 'sealed',
    cable: !(run.timber && run.metalSheathed),
  };
  return allowed[method] ?? false;
}
