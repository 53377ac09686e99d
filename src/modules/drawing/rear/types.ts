export const LITS = ['always', 'whenOn', 'whenOff'] as const;
export type Lit = (typeof LITS)[number];

/** A flush device with two terminals. A pilot lamp goes by when it is to be lit. */
export type Mounted = 'switch' | 'receptacle' | Lit;

/** Seen from behind. A receptacle's W terminal is on the right. */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

/** Two push-in holes that are joined inside the device. Devices count from the top. */
export interface Terminal {
  device: number;
  side: Side;
}

/** Black comes from the live side, white from the earthed side, and each red goes to a load. */
export type Colour = 'black' | 'white' | 'red';

export interface Lead extends Terminal {
  colour: Colour;
}

/** A 渡り線 from one device to the next below. */
export interface Jumper {
  upper: Terminal;
  lower: Terminal;
}

export interface Hookup<Link extends Jumper = Jumper> {
  leads: Lead[];
  jumpers: Link[];
}

export type ColouredHookup = Hookup<Jumper & { colour: Colour }>;

export const isPilot = (device: Mounted): device is Lit =>
  device !== 'switch' && device !== 'receptacle';
