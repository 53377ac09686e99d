import { BY_HAND } from '../theory';

/** In turns a minute. A loaded induction motor runs a few per cent slower. */
export const synchronousSpeed = (hertz: number, poles: number) => (120 * hertz) / poles;

/** What starting in star divides each figure of a direct start in delta by. */
export const STAR_START_DIVISORS = { windingVolts: BY_HAND.root3, lineAmps: 3, torque: 3 };
