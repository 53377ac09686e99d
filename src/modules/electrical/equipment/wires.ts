/** Each insulation's 最高許容温度 in °C, the constant of its formula in 電技解釈 146-3表. */
export const INSULATING_MATERIALS = {
  vinyl: { name: 'ビニル', mostC: 60 },
  heatResistantVinyl: { name: '耐熱ビニル', mostC: 75 },
  polyethylene: { name: 'ポリエチレン', mostC: 75 },
  crossLinked: { name: '架橋ポリエチレン', mostC: 90 },
} as const;

interface WireType {
  name: string;
  insulation: keyof typeof INSULATING_MATERIALS;
}

const INSULATED_WIRES = {
  IV: { name: '600V ビニル絶縁電線', insulation: 'vinyl' },
  HIV: { name: '600V 二種ビニル絶縁電線', insulation: 'heatResistantVinyl' },
  'EM-IE': { name: '600V 耐燃性ポリエチレン絶縁電線', insulation: 'polyethylene' },
  OW: { name: '屋外用ビニル絶縁電線', insulation: 'vinyl' },
  DV: { name: '引込用ビニル絶縁電線', insulation: 'vinyl' },
} satisfies Record<string, WireType>;

const CABLES = {
  VVF: { name: '600V ビニル絶縁ビニルシースケーブル平形', insulation: 'vinyl' },
  VVR: { name: '600V ビニル絶縁ビニルシースケーブル丸形', insulation: 'vinyl' },
  'EM-EEF': {
    name: '600V ポリエチレン絶縁耐燃性ポリエチレンシースケーブル平形',
    insulation: 'polyethylene',
  },
  CV: { name: '600V 架橋ポリエチレン絶縁ビニルシースケーブル', insulation: 'crossLinked' },
  CVT: {
    name: '600V 架橋ポリエチレン絶縁ビニルシースケーブル（単心 3 本のより線）',
    insulation: 'crossLinked',
  },
  'EM-CE': {
    name: '600V 架橋ポリエチレン絶縁耐燃性ポリエチレンシースケーブル',
    insulation: 'crossLinked',
  },
} satisfies Record<string, WireType>;

export const WIRE_CODES = { ...INSULATED_WIRES, ...CABLES };
export type WireCode = keyof typeof WIRE_CODES;

/** A cable has a sheath over its insulation (第9条), and only cable may be buried (第120条). */
export const isCable = (code: WireCode) => code in CABLES;

export const isOverheadWire = (code: WireCode) => code === 'OW' || code === 'DV';

export const insulatingMaterialOf = (code: WireCode) =>
  INSULATING_MATERIALS[WIRE_CODES[code].insulation];

export const CORE_COLOURS = ['black', 'white', 'red'] as const;
export const COLOUR_NAMES = { black: '黒', white: '白', red: '赤' };
