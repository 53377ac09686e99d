import { circle, path } from '../svg';
import { centred, marked, round, SOLID } from './glyph';
import type { Glyph } from './glyph';

const dot: Glyph = { bounds: centred(5), draw: () => circle(0, 0, 4.8, SOLID) };
const diamond: Glyph = { bounds: centred(6), draw: () => path('M0-6l6 6-6 6-6-6z', SOLID) };
const ringedDot = round(() => circle(0, 0, 3.6, SOLID), 7);

const pierced = (glyph: Glyph): Glyph => ({
  bounds: [-7, -10, 10, 7],
  draw: () => [glyph.draw(), path('M-7 7L7-7'), path('M10-10l-1.9 4.7-2.8-2.8z', SOLID)],
});

export const SWITCHES = {
  switch: dot,
  switch_two_pole: marked(dot, '2P'),
  switch_three_way: marked(dot, '3'),
  switch_four_way: marked(dot, '4'),
  switch_locator_lamp: marked(dot, 'H'),
  switch_pilot_lamp: marked(dot, 'L'),
  switch_delay: marked(dot, 'D'),
  switch_timer: marked(dot, 'T'),
  switch_pull: marked(dot, 'P'),
  switch_weatherproof: marked(dot, 'WP'),
  switch_motion: marked(dot, 'RAS'),
  photo_switch: marked(dot, 'A'),
  switch_wide: diamond,
  dimmer: pierced(dot),
  dimmer_wide: pierced(diamond),
};

/** What works a relay or a starter over control wiring. */
export const CONTROLS = {
  remote_switch: marked(dot, 'R'),
  remote_selector: round(() => path('M0-10v20M-8.66-5L8.66 5M-8.66 5L8.66-5')),
  starter_button: marked(ringedDot, 'B'),
  starter_button_lamp: marked(ringedDot, 'BL'),
  float_switch: marked(ringedDot, 'F'),
  level_electrode: marked(ringedDot, 'LF'),
  pressure_switch: marked(ringedDot, 'P'),
};

export const PILOTS = { pilot_lamp: round(undefined, 4.8) };
