import { circle, ellipse, path, place } from '../svg';
import { boxed, letters, marked, round, SOLID } from './glyph';

const blades = () => [circle(-4.4, 0, 4.4), circle(4.4, 0, 4.4)];
const triangle = () => path('M0-7.5l8 15h-16z', SOLID);
const transformer = round(letters('T'));
const airConditioner = boxed(letters('RC'), 17, 9);

export const FANS = { fan: round(blades), ceiling_fan: boxed(blades) };

export const MACHINES = {
  motor: round(letters('M')),
  heater: round(letters('H')),
  capacitor: boxed(() => path('M-5-1.8h10M-5 1.8h10M0-1.8v-5M0 1.8v5'), 9),
  air_conditioner_indoor: marked(airConditioner, 'I'),
  air_conditioner_outdoor: marked(airConditioner, 'O'),
};

export const TRANSFORMERS = {
  transformer,
  bell_transformer: marked(transformer, 'B'),
  remote_transformer: marked(transformer, 'R'),
  neon_transformer: marked(transformer, 'N'),
};

export const BELLS = {
  chime: boxed(() => [ellipse(-1, 3.4, 2.6, 1.8, SOLID), path('M1.6 3.2v-9')], 8.5),
  push_button: boxed(() => circle(0, 0, 4.2, SOLID), 8.5),
};

export const BREAKERS = {
  breaker: boxed(letters('B')),
  leakage_breaker: boxed(letters('BE')),
  leakage_only_breaker: boxed(letters('E')),
  motor_breaker: boxed(() => [letters('B')(), path('M0-10v20', { strokeWidth: 0.9 })]),
};

/** What a circuit passes through, besides breakers. */
export const SWITCHGEAR = {
  isolator: boxed(letters('S')),
  magnetic_starter: boxed(letters('S')),
  ammeter_switch: boxed(() => [circle(0, 0, 9.6), letters('S')()]),
  time_switch: boxed(letters('TS')),
  meter: boxed(letters('Wh')),
  meter_round: round(letters('Wh')),
  remote_relay: { ...boxed(undefined, 8), draw: triangle },
  remote_relay_bank: boxed(() => [-17, 0, 17].map(x => place([x, 0], triangle())), 26, 8),
};
