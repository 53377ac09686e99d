import { familyOf } from '../drawing/symbols';
import type { Kind, Outlet } from '../drawing/symbols';
import { unique } from '../wiring';
import { CONDUIT_TYPES, WIRE_TYPES } from './materials';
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

/** The end of its picture's id, or undefined for a receptacle that no picture shows. */
function outletPicture(outlet: Outlet): string | undefined {
  const { outlets, amps, volts, poles, lock, earthing } = outlet;
  if (outlet.weatherproof) return 'weatherproof';
  if (outlet.leakageBreaker) return 'el';
  if (lock === 'LK') return 'locking';
  if (poles && earthing === 'E') return lock ? 'twist' : 'three_phase_e';
  if (poles || lock) return undefined;
  if (amps === 20 && !volts && !earthing && !outlets) return '20a_125v';
  if (amps || volts) {
    const pictured = earthing === 'E' && !outlets && (!amps || amps === 20);
    return pictured ? `${amps ?? 15}a_${volts ?? 125}v_e` : undefined;
  }
  if (outlets === 3) return undefined;
  return [earthing?.toLowerCase(), outlets && 'double'].filter(Boolean).join('_') || 'single';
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

function devicePictures(plan: Plan, device: Device): string[] {
  const { id, kind, outlet = {} } = device;
  if (kind === 'receptacle' || kind === 'receptacle_ceiling') {
    return [outletPicture(outlet) ?? []].flat().map(name => `pic_receptacle_${name}`);
  }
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
