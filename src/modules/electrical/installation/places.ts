/** The kinds of place of 電技解釈 第1条. */
export const EXPOSURES = {
  exposed: '展開した場所',
  inspectable: '点検できる隠ぺい場所',
  sealed: '点検できない隠ぺい場所',
} as const;
export type Exposure = keyof typeof EXPOSURES;

export const MOISTURES = {
  dry: '乾燥した場所',
  damp: '湿気の多い場所',
  wet: '水気のある場所',
} as const;
export type Moisture = keyof typeof MOISTURES;

export interface Place {
  exposure: Exposure;
  moisture: Moisture;
}

/** Least heights in metres (第1条). A fence or an enclosure also meets either measure. */
export const CONTACT_PROTECTIONS = {
  simple: { name: '簡易接触防護措置', indoors: 1.8, outdoors: 2 },
  full: { name: '接触防護措置', indoors: 2.3, outdoors: 2.5 },
} as const;

/** Up to this voltage to earth a dwelling needs no special measure, and most exemptions apply. */
export const LOW_TO_EARTH_V = 150;
