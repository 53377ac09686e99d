import { CONDUIT_NAMES } from '../equipment';

/** The longest span between supports, in metres, and the article of the 電技解釈 that sets it. */
export const SUPPORT_SPANS = {
  cabtyre: { name: 'キャブタイヤケーブル', mostM: 1, article: 164 },
  showWindowCord: { name: 'ショウウィンドー内のコード', mostM: 1, article: 172 },
  neonWire: { name: 'ネオン電線', mostM: 1, article: 186 },
  resinConduit: { name: CONDUIT_NAMES.VE, mostM: 1.5, article: 158 },
  cable: { name: '通常のケーブル工事', mostM: 2, article: 164 },
  insulator: { name: 'がいし引き工事の電線', mostM: 2, article: 157 },
  lightingDuct: { name: 'ライティングダクト', mostM: 2, article: 165 },
  metalDuct: { name: '金属ダクト', mostM: 3, article: 162 },
  busDuct: { name: 'バスダクト', mostM: 3, article: 163 },
  verticalCable: { name: 'ケーブル（接触防護措置を施した場所で垂直）', mostM: 6, article: 164 },
} as const;
export type Supported = keyof typeof SUPPORT_SPANS;

/**
 * The least inner radius of a bend, as a multiple of a diameter. The 解釈 sets none: these follow
 * 公共建築工事標準仕様書 2.2.3, 2.4.3, 2.5.3 and 2.10.4, which eases them for small conduit.
 */
export const BEND_RADII = {
  cable: { times: 6, of: '外径' },
  singleCoreCable: { times: 8, of: '外径' },
  conduit: { times: 6, of: '内径' },
  removableFlexibleConduit: { times: 3, of: '内径' },
} as const;
export type Bent = keyof typeof BEND_RADII;

/** How deep a resin conduit goes into a joint, as a multiple of its outer diameter (第158条). */
export const INSERTION_DEPTHS = { glued: 0.8, unglued: 1.2 } as const;
