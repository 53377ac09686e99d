import { circle, path } from '../svg';
import { boxed, halfChord, OPEN, round, SOLID, turning } from './glyph';
import type { Bounds, Glyph } from './glyph';
import { arrowhead } from './lines';

const hatching = () =>
  [-4.4, 0, 4.4].map(y =>
    path(`M${-halfChord(y)} ${y}H${halfChord(y)}`, { transform: 'rotate(-45)' }),
  );

export const BOXES = {
  vvf_box: round(hatching),
  joint_box: boxed(undefined, 8.5),
  pull_box: boxed(() => path('M-8.5-8.5l17 17M-8.5 8.5l17-17'), 8.5),
  junction: { ...round(undefined, 3), draw: () => circle(0, 0, 2.6, SOLID) },
};

const board = (d: string, style = {}) => turning(boxed(() => path(d, style), 18, 9));
const bowTie = board('M-18-9L18 9V-9L-18 9z', SOLID);

export const BOARDS = {
  panelboard: board('M-18 9L18-9V9z', SOLID),
  switchboard: board('M-18-9L18 9M-18 9L18-9'),
  control_board: bowTie,
  power_board: bowTie,
};

/** `ways` holds 1 for an arrow up and −1 for one down. */
const riser = (bounds: Bounds, ...ways: number[]): Glyph => ({
  bounds,
  draw: () => [
    ways.map(way => [
      path(`M0 0L${11 * way} ${-11 * way}`, { strokeWidth: 1.4 }),
      arrowhead([0, 0], [15 * way, -15 * way], 8),
    ]),
    circle(0, 0, 4, { ...OPEN, strokeWidth: 1.4 }),
  ],
});

export const RISERS = {
  riser_up: riser([-5, -15, 15, 5], 1),
  riser_down: riser([-15, -5, 5, 15], -1),
  riser_through: riser([-15, -15, 15, 15], 1, -1),
};

export const EARTHS = {
  earth: {
    bounds: [-10, 0, 10, 17],
    draw: () => path('M0 0v9M-10 9h20M-6.2 13h12.4M-2.6 17h5.2'),
  } satisfies Glyph,
  earth_terminal: round(() => path('M0-7v7M-7 0h14M-4.5 3.2h9M-2 6.4h4')),
};

export const SERVICES = {
  /** Its dot is where the service drop is fixed to the building. */
  service_point: turning({
    bounds: [-3, -15, 38, 15],
    draw: () => [circle(0, 0, 2.6, SOLID), path('M0 0h20l9 15v-30l9 15', { strokeWidth: 1.5 })],
  }),
};

export const PLUGS = {
  plug: turning({
    bounds: [-4, -7, 8, 7],
    draw: () => [path('M3-7a7 7 0 0 0 0 14z', OPEN), path('M3-4h5M3 0h5M3 4h5')],
  }),
};
