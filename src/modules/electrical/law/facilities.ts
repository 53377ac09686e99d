/** 電気事業法 counts 小規模事業用 within 自家用. Here `private` is the rest of 自家用. */
export const FACILITY_CLASSES = {
  general: '一般用',
  smallBusiness: '小規模事業用',
  private: '自家用',
} as const;
export type FacilityClass = keyof typeof FACILITY_CLASSES;

/**
 * 電気事業法施行規則 第48条. At 600 V or less, a plant under `smallKw` is a 小規模発電設備, and one
 * under `generalKw` is 一般用 as well.
 */
export const POWER_PLANTS = {
  solar: { name: '太陽電池', generalKw: 10, smallKw: 50 },
  wind: { name: '風力', generalKw: 0, smallKw: 20 },
  hydro: { name: '水力', generalKw: 20, smallKw: 20 },
  engine: { name: '内燃力', generalKw: 10, smallKw: 10 },
  fuelCell: { name: '燃料電池', generalKw: 10, smallKw: 10 },
  stirling: { name: 'スターリングエンジン', generalKw: 10, smallKw: 10 },
} as const;
export type PowerPlant = keyof typeof POWER_PLANTS;

/** Of the only plant on a site that is otherwise 一般用. */
export function plantClassOf(plant: PowerPlant, kw: number): FacilityClass {
  const { generalKw, smallKw } = POWER_PLANTS[plant];
  if (kw < generalKw) return 'general';
  return kw < smallKw ? 'smallBusiness' : 'private';
}

/** 電気事業法 第38条: any one of these makes a site 自家用, whatever its size. */
export const PRIVATE_SITE_GROUNDS = {
  highVoltage: '高圧で受電する',
  outsideLine: '受電用以外の電線路で構外とつながる',
  explosives: '火薬類（煙火を除く）を製造する事業場にある',
  coalMine: '石炭坑にある',
} as const;
