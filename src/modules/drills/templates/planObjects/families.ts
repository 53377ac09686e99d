import type { Figure } from '../../../course';
import { suffixesOf, symbolCard } from '../../../drawing/symbols';
import type { Outlet } from '../../../drawing/symbols';
import { PICTURED_OUTLETS } from '../../../plan';
import { figureOf } from '../../items';
import type { Setting } from '../../template';

/** Pictures that stand against one another, each with its symbol if it has one of its own. */
type Family = Record<string, string | undefined>;

/** These are pictured above their contacts. */
export const ROCKERS: Family = {
  pic_switch_single_pole: 'sym_switch',
  pic_switch_two_pole: 'sym_switch_two_pole',
  pic_switch_three_way: 'sym_switch_three_way',
  pic_switch_four_way: 'sym_switch_four_way',
  pic_switch_locator_lamp: 'sym_switch_locator_lamp',
  pic_switch_pilot_lamp: 'sym_switch_pilot_lamp',
  pic_switch_delay: 'sym_switch_delay',
};

export const SWITCHES: Family = {
  ...ROCKERS,
  pic_dimmer: 'sym_dimmer',
  pic_switch_motion: 'sym_switch_motion',
  pic_photo_switch: 'sym_photo_switch',
  pic_switch_weatherproof: 'sym_switch_weatherproof',
  pic_remote_switch: 'sym_remote_switch',
  pic_remote_selector: 'sym_remote_selector',
};

export const PILOT_LAMP: Family = { pic_pilot_lamp: 'sym_pilot_lamp' };

export const MOTOR_CONTROLS: Family = {
  pic_starter_push_button: 'sym_starter_button',
  pic_float_switch: 'sym_float_switch',
  pic_level_electrode: 'sym_level_electrode',
};

export const LUMINAIRES: Family = {
  pic_pendant: 'sym_pendant',
  pic_chandelier: 'sym_chandelier',
  pic_ceiling_light: 'sym_ceiling_light',
  pic_downlight: 'sym_downlight',
  pic_wall_light: 'sym_wall_light',
  pic_fluorescent_fixture: 'sym_fluorescent',
  pic_fluorescent_pull_switch: 'sym_fluorescent_pull',
  pic_exit_sign: 'sym_exit_sign',
  pic_ceiling_rose_square: 'sym_ceiling_rose_square',
  pic_ceiling_rose_round: 'sym_ceiling_rose_round',
  pic_ventilation_fan: 'sym_fan',
  pic_ceiling_vent_fan: 'sym_ceiling_fan',
};

export const DUCTS: Family = {
  pic_lighting_duct: 'sym_lighting_duct',
  pic_metal_raceway: undefined,
  pic_metal_raceway_type2: undefined,
  pic_cable_rack: undefined,
};

export const BOXES: Family = {
  pic_vvf_joint_box: 'sym_vvf_box',
  pic_outlet_box: 'sym_joint_box',
  pic_pull_box: 'sym_pull_box',
  pic_concrete_box: undefined,
  pic_exposed_switch_box_steel: undefined,
  pic_exposed_switch_box_resin: undefined,
  pic_flush_switch_box_resin: undefined,
};

export const APPARATUS: Family = {
  ...MOTOR_CONTROLS,
  pic_capacitor: 'sym_capacitor',
  pic_magnetic_starter: 'sym_isolator',
  pic_box_switch: 'sym_ammeter_switch',
  pic_time_switch: 'sym_time_switch',
  pic_remote_relay_single: 'sym_remote_relay',
  pic_remote_relay_double: 'sym_remote_relay',
  pic_remote_transformer: 'sym_remote_transformer',
  pic_chime_transformer: 'sym_bell_transformer',
  pic_neon_transformer: 'sym_neon_transformer',
  pic_watt_hour_meter: 'sym_meter',
  pic_ballast: undefined,
};

const SYMBOLS = { ...SWITCHES, ...PILOT_LAMP, ...LUMINAIRES, ...DUCTS, ...BOXES, ...APPARATUS };

/** A symbol as words that go before である, and as a card. */
interface Sketch {
  words: string;
  figure: Figure;
}

function outletSketch(outlet: Outlet): Sketch {
  const sign = { kind: 'receptacle', wall: 'w', outlet } as const;
  const suffixes = suffixesOf(sign).join(' ');
  const words = `図記号の傍記は${suffixes ? `「${suffixes}」` : 'なし'}`;
  return { words, figure: { image: symbolCard(sign), alt: `コンセント。${words}` } };
}

/** The picture has six buttons, unlike the example on the symbol's own card. */
function selectorSketch(): Sketch {
  const words = '図記号は「6 等分した円の横に，回路数の 6」';
  const image = symbolCard({ kind: 'remote_selector', detail: '6' });
  return { words, figure: { image, alt: words } };
}

/** How a plan would draw a pictured thing. */
export function sketchOf(picture: string, item: Setting['item']): Sketch | undefined {
  const [outlet, symbol] = [PICTURED_OUTLETS[picture], SYMBOLS[picture]];
  if (outlet) return outletSketch(outlet);
  if (picture === 'pic_remote_selector') return selectorSketch();
  if (!symbol) return undefined;
  // A second sentence tells of the card's own example, such as its fuse rating.
  const [shape] = item(symbol).look.split('。');
  return { words: `図記号は「${shape}」`, figure: figureOf(item(symbol)) };
}
