/** 小勢力回路 (電技解釈 第181条). The least wire applies to all but cable, fixed to the building. */
export const BELL_CIRCUIT = {
  mostV: 60,
  leastWireMm: 0.8,
  mostPrimaryToEarthV: 300,
  currents: [
    { upToV: 15, mostA: 5 },
    { upToV: 30, mostA: 3 },
    { upToV: 60, mostA: 1.5 },
  ],
} as const;

/** 電球線 in a dry room (第170条). Vinyl does not stand the lamp's heat. */
export const LAMP_CORD = {
  leastMm2: 0.75,
  allowed: ['防湿コード', 'ゴムコード', 'ゴムキャブタイヤコード'],
  barred: ['ビニルコード', 'ビニルキャブタイヤコード', 'ビニルキャブタイヤケーブル'],
} as const;
