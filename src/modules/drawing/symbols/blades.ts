import { circle, join, path, place, rect } from '../svg';
import type { Children, Svg } from '../svg';
import { hasEarthPole, PLAIN_OUTLET_AMPS } from './receptacles';
import type { Outlet } from './receptacles';

const FACE_RADIUS = 46;

const slot = (x: number, y: number, width: number, height: number, turn = 0) =>
  place([x, y], rect(-width / 2, -height / 2, width, height), { turn });

/** Slots that follow a circle round the centre, drawn at its bottom. */
const CURVED = 'M-10.5 18.2A21 21 0 0 0 10.5 18.2L14.5 25.1A29 29 0 0 1-14.5 25.1z';
const HOOKED =
  'M-10.5 18.2A21 21 0 0 0 10.5 18.2L17.6 30.5L10.4 34.6L6.7 28.2A29 29 0 0 1-14.5 25.1z';

const twistLock = (slots: number) =>
  Array.from({ length: slots }, (_, at) =>
    place([0, 0], path(at ? CURVED : HOOKED), { turn: (360 / slots) * at }),
  );

/** Two arcs that face each other, the left one lower. */
const locking = () =>
  place(
    [0, 0],
    [90, -90].map(turn => place([turn / 15, 0], path(CURVED), { turn })),
    { turn: -15 },
  );

const threePhase = (earthed: boolean) =>
  earthed
    ? [slot(0, -21, 24, 8), slot(-21, 0, 8, 23), slot(21, 0, 8, 23), slot(0, 20, 8, 23)]
    : [slot(-19, -11, 8, 24, 20), slot(19, -11, 8, 24, -20), slot(0, 18, 8, 24)];

function singlePhase({ amps, volts, lock }: Outlet): Children {
  if (lock) return locking();
  if (volts)
    return [amps ? path('M-31-4h24v20h-8v-12h-16z') : slot(-19, 0, 24, 8), slot(19, 0, 24, 8)];
  return [amps ? path('M-21-13h8v26h-8v-9h-11v-8h11z') : slot(-17, 0, 8, 27), slot(17, 0, 8, 21)];
}

function slotsOf(outlet: Outlet): Children {
  const earthed = hasEarthPole(outlet);
  if (outlet.poles) return outlet.lock ? twistLock(earthed ? 4 : 3) : threePhase(earthed);
  if (!earthed) return singlePhase(outlet);
  return [place([0, -9], singlePhase(outlet)), path('M-8 31v-8a8 8 0 0 1 16 0v8z')];
}

/** The picture-book id of a receptacle's 極配置, or undefined for one that is not drawn. */
export function bladePatternOf(outlet: Outlet): string | undefined {
  const { amps = PLAIN_OUTLET_AMPS, volts = 125, poles, lock } = outlet;
  const earth = hasEarthPole(outlet) ? '_e' : '';
  if (poles) return `sym_blades_3p${lock ? '_twist' : ''}${earth}`;
  if (lock) return lock === 'LK' && !earth ? 'sym_blades_locking' : undefined;
  return amps <= 20 ? `sym_blades_${amps}a_${volts}v${earth}` : undefined;
}

/** A receptacle's slots (極配置) from the front, round the origin. */
export function bladeFace(outlet: Outlet): Svg {
  if (!bladePatternOf(outlet)) throw new Error(`No blade pattern fits ${JSON.stringify(outlet)}`);
  return join(circle(0, 0, FACE_RADIUS), slotsOf(outlet));
}
