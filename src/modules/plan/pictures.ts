import { familyOf, suffixesOf } from '../drawing/symbols';
import type { Kind, Outlet } from '../drawing/symbols';
import { unique } from '../lists';
import { CONDUIT_TYPES, WIRE_TYPES } from './materials';
import { perPart } from './memo';
import { isPulledTube } from './network';
import { isLaid } from './runs';
import { supplyAt, tripsOnLeakage } from './supply';
import { targetOf } from './targets';
import type { Breaker, Device, Plan, Run, Supply } from './types';

const PICTURES: Partial<Record<Kind, string>> = {
  wall_light: 'pic_wall_light',
  pendant: 'pic_pendant',
  ceiling_light: 'pic_ceiling_light',
  chandelier: 'pic_chandelier',
  downlight: 'pic_downlight',
  lamp_receptacle: 'pic_lamp_receptacle',
  ceiling_rose_square: 'pic_ceiling_rose_square',
  ceiling_rose_round: 'pic_ceiling_rose_round',
  exit_sign: 'pic_exit_sign',
  lighting_duct: 'pic_lighting_duct',
  switch: 'pic_switch_single_pole',
  switch_two_pole: 'pic_switch_two_pole',
  switch_three_way: 'pic_switch_three_way',
  switch_four_way: 'pic_switch_four_way',
  switch_locator_lamp: 'pic_switch_locator_lamp',
  switch_pilot_lamp: 'pic_switch_pilot_lamp',
  switch_delay: 'pic_switch_delay',
  switch_weatherproof: 'pic_switch_weatherproof',
  switch_motion: 'pic_switch_motion',
  photo_switch: 'pic_photo_switch',
  dimmer: 'pic_dimmer',
  pilot_lamp: 'pic_pilot_lamp',
  remote_switch: 'pic_remote_switch',
  remote_selector: 'pic_remote_selector',
  starter_button: 'pic_starter_push_button',
  starter_button_lamp: 'pic_starter_push_button',
  float_switch: 'pic_float_switch',
  level_electrode: 'pic_level_electrode',
  receptacle_floor: 'pic_receptacle_floor',
  vvf_box: 'pic_vvf_joint_box',
  joint_box: 'pic_outlet_box',
  pull_box: 'pic_pull_box',
  fan: 'pic_ventilation_fan',
  ceiling_fan: 'pic_ceiling_vent_fan',
  capacitor: 'pic_capacitor',
  transformer: 'pic_chime_transformer',
  bell_transformer: 'pic_chime_transformer',
  remote_transformer: 'pic_remote_transformer',
  neon_transformer: 'pic_neon_transformer',
  magnetic_starter: 'pic_magnetic_starter',
  ammeter_switch: 'pic_box_switch',
  time_switch: 'pic_time_switch',
  meter: 'pic_watt_hour_meter',
  meter_round: 'pic_watt_hour_meter',
  earth: 'pic_earth_rod',
};

/** The suffixes of the very receptacle that each picture shows. */
export const PICTURED_OUTLETS: Record<string, Outlet> = {
  pic_receptacle_single: {},
  pic_receptacle_double: { outlets: 2 },
  pic_receptacle_e: { earthing: 'E' },
  pic_receptacle_e_double: { outlets: 2, earthing: 'E' },
  pic_receptacle_et: { earthing: 'ET' },
  pic_receptacle_et_double: { outlets: 2, earthing: 'ET' },
  pic_receptacle_eet: { earthing: 'EET' },
  pic_receptacle_eet_double: { outlets: 2, earthing: 'EET' },
  pic_receptacle_20a_125v: { amps: 20 },
  pic_receptacle_20a_125v_e: { amps: 20, earthing: 'E' },
  pic_receptacle_15a_250v_e: { volts: 250, earthing: 'E' },
  pic_receptacle_20a_250v_e: { amps: 20, volts: 250, earthing: 'E' },
  pic_receptacle_three_phase_e: { poles: 3, volts: 250, earthing: 'E' },
  pic_receptacle_twist: { poles: 3, volts: 250, lock: 'T', earthing: 'E' },
  pic_receptacle_locking: { lock: 'LK' },
  pic_receptacle_weatherproof: { outlets: 2, lock: 'LK', earthing: 'EET', weatherproof: true },
  pic_receptacle_el: { outlets: 2, earthing: 'E', leakageBreaker: true },
};

const suffixText = (outlet: Outlet) => suffixesOf({ kind: 'receptacle', outlet }).join(' ');

/** The picture of a three-phase face does not tell its rating. */
function exactOutletPicture(outlet: Outlet) {
  const told = suffixText(outlet.poles ? { ...outlet, amps: undefined } : outlet);
  return Object.entries(PICTURED_OUTLETS).find(([, one]) => suffixText(one) === told)?.[0];
}

/** Its own picture, or that of its type. Undefined for a receptacle that no picture shows. */
function outletPicture(outlet: Outlet): string | undefined {
  if (outlet.weatherproof) return 'pic_receptacle_weatherproof';
  if (outlet.leakageBreaker) return 'pic_receptacle_el';
  return outlet.lock === 'LK' ? 'pic_receptacle_locking' : exactOutletPicture(outlet);
}

function breakerPictures(breaker: Omit<Breaker, 'amps'>, supply: Supply): string[] {
  const { kind, poles, elements, neutralLoss } = breaker;
  if (kind === 'motor_breaker') return ['pic_motor_breaker'];
  const leakage = tripsOnLeakage(breaker);
  if (poles === 2) {
    const [one, two] = leakage
      ? ['pic_elcb_2p1e', 'pic_elcb_2p']
      : ['pic_mccb_2p1e', 'pic_mccb_2p2e'];
    if (supply !== '1p100') return [two];
    // The sheet does not print the elements, and either kind will do at 100 V.
    return elements === 1 ? [one, two] : [two, one];
  }
  const plain = leakage ? 'pic_elcb_3p' : 'pic_mccb_3p';
  if (supply !== '1p3w') return [plain];
  return [`${plain}_neutral_loss`, ...(neutralLoss ? [] : [plain])];
}

const isBreakerKind = (kind: Kind): kind is Breaker['kind'] => familyOf(kind) === 'breaker';

function kindPictures(kind: Kind, supply: Supply): string[] {
  const poles = supply === '1p100' || supply === '1p200' ? 2 : 3;
  if (isBreakerKind(kind)) return breakerPictures({ kind, poles, elements: poles }, supply);
  if (kind.startsWith('remote_relay')) {
    return [...(supply === '1p100' ? ['pic_remote_relay_single'] : []), 'pic_remote_relay_double'];
  }
  return [PICTURES[kind] ?? []].flat();
}

const isToldBySuffixes = (kind: Kind) => kind === 'receptacle' || kind === 'receptacle_ceiling';

function devicePictures(plan: Plan, device: Device): string[] {
  const { id, kind, outlet = {} } = device;
  if (isToldBySuffixes(kind)) return [outletPicture(outlet) ?? []].flat();
  if (isPulledTube(plan, device)) return ['pic_fluorescent_pull_switch'];
  if (kind.startsWith('fluorescent')) return ['pic_fluorescent_fixture'];
  return kindPictures(kind, supplyAt(plan, id).supply);
}

const runPictures = ({ wire, conduit, trough }: Run) =>
  [
    WIRE_TYPES[wire].pictures,
    (conduit && CONDUIT_TYPES[conduit.type].picture) ?? [],
    trough ? 'pic_trough' : [],
  ].flat();

/** Every picture that a target could be, or is made of. The first is the key; none is wrong. */
export function picturesOf(plan: Plan, id: string): string[] {
  const target = targetOf(plan, id);
  switch (target.type) {
    case 'device':
      return devicePictures(plan, target.device);
    case 'gang':
      return unique(target.devices.flatMap(device => devicePictures(plan, device)));
    case 'run':
      return isLaid(target.run) ? runPictures(target.run) : [];
    case 'breaker':
      return breakerPictures(target.breaker, supplyAt(plan, id).supply);
    case 'apparatus':
      return kindPictures(target.kind, supplyAt(plan, id).supply);
    case 'branch':
      return [];
  }
}

function isDeviceAsPictured(plan: Plan, device: Device): boolean {
  const { kind, detail, outlet = {} } = device;
  if (isToldBySuffixes(kind)) return !!exactOutletPicture(outlet);
  // On a floor, the poles of a breaker are not printed.
  if (isBreakerKind(kind)) return kind === 'motor_breaker';
  const details: Partial<Record<Kind, boolean>> = {
    receptacle_floor: suffixText(outlet) === '2',
    fluorescent_wall: isPulledTube(plan, device),
    remote_selector: detail === '6',
    level_electrode: detail === '3',
    starter_button_lamp: false,
    transformer: false,
  };
  return details[kind] ?? true;
}

/** The picture that agrees with a symbol and its suffixes in all but the rated current. */
export const exactPictureOf = perPart((plan, id): string | undefined => {
  const target = targetOf(plan, id);
  if (target.type === 'run' || target.type === 'gang') return undefined;
  const [picture] = picturesOf(plan, id);
  const threeWire = supplyAt(plan, id).supply === '1p3w';
  const differs =
    (target.type === 'device' && !isDeviceAsPictured(plan, target.device)) ||
    (target.type === 'breaker' && threeWire && !target.breaker.neutralLoss) ||
    (picture === PICTURES.meter && !threeWire);
  return differs ? undefined : picture;
});

/** What could be defended as well, wherever a picture is right. */
const AKIN: Record<string, string[]> = {
  pic_pendant: ['pic_key_socket', 'pic_pull_socket', 'pic_waterproof_socket'],
  pic_ceiling_light: ['pic_fluorescent_fixture', 'pic_fluorescent_pull_switch'],
  pic_fluorescent_fixture: ['pic_ceiling_light'],
  pic_fluorescent_pull_switch: ['pic_wall_light'],
  pic_switch_weatherproof: ['pic_switch_single_pole'],
  pic_remote_switch: ['pic_remote_selector'],
  pic_remote_selector: ['pic_remote_switch'],
  pic_receptacle_floor: ['pic_receptacle_single', 'pic_receptacle_double'],
  pic_receptacle_weatherproof: ['pic_receptacle_eet'],
  pic_outlet_box: ['pic_concrete_box'],
  pic_mccb_3p: ['pic_motor_breaker'],
  pic_magnetic_starter: ['pic_magnetic_contactor', 'pic_knife_switch', 'pic_box_switch'],
  pic_time_switch: ['pic_timer'],
};

/** The pictures and all that are akin to them. None of these may be a wrong choice. */
export const withAkin = (pictures: readonly string[]) =>
  pictures.flatMap(picture => [picture, ...(AKIN[picture] ?? [])]);
