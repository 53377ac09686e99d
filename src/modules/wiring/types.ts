/** A solid wire by its diameter, a stranded one by its area. */
export const WIRE_SIZES = [
  '1.6mm',
  '2.0mm',
  '2.6mm',
  '3.2mm',
  '2mm2',
  '3.5mm2',
  '5.5mm2',
  '8mm2',
  '14mm2',
  '22mm2',
  '38mm2',
  '60mm2',
] as const;
export type WireSize = (typeof WIRE_SIZES)[number];

export const SUPPLIES = ['1p2w', '3p3w'] as const;

export const DEVICE_TYPES = [
  // Worked by the switches of its group: one `switch`, or two 3-ways with any 4-ways between.
  'load',
  'switch',
  'switch3way',
  'switch4way',
  // These three take every supply conductor, unswitched.
  'outlet',
  'unswitchedLoad',
  'onwardFeed',
  // Pilot lamps: 常時点灯, 同時点滅 and 異時点滅. The last two belong to a group.
  'pilotAlways',
  'pilotWhenOn',
  'pilotWhenOff',
] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

/** One route between two places. It may hold more than one cable. */
export interface Run {
  from: string;
  to: string;
  size: WireSize;
  /** VVF unless given. */
  cable?: string;
}

/** Devices at one place share a mounting box, and may be bridged there. */
export interface Device {
  at: string;
  type: DeviceType;
  /** The kana that pairs switches with their loads. Figures and working print it. */
  group?: string;
  earthWire?: boolean;
  /** A short name for figures and working, such as 換気扇. Without one, its type names it. */
  name?: string;
}

/** Plain JSON. The runs form a tree of places, rooted at `source`. */
export interface Circuit {
  supply: (typeof SUPPLIES)[number];
  /** Of a single-phase supply: 100 unless given. At 200 neither wire is a neutral. */
  volts?: 100 | 200;
  source: string;
  /** The joint boxes. Every conductor that enters one is jointed there. */
  boxes: string[];
  runs: Run[];
  devices: Device[];
  /** Where places lie on their plan, so that a figure can keep left and right. */
  positions?: Record<string, { x: number; y: number }>;
}

/** In the order in which a 複線図 is drawn. A `phase` is a supply wire of a 200 V circuit. */
export const ROLES = ['neutral', 'live', 'phase', 'return', 'traveller', 'earth'] as const;
export type Role = (typeof ROLES)[number];

/** Stands for the supply where a terminal names its device. */
export const SUPPLY = -1;

export interface Terminal {
  /** An index into the circuit's devices, or SUPPLY. */
  device: number;
  /** N, L and E; R, S and T; 0 to 4 on a 3-way or 4-way; a and b where the two are alike. */
  pole: string;
}

/** Terminals that are wired together. It takes one conductor in each of its runs. */
export interface Net {
  id: string;
  role: Role;
  /** The group of a return or traveller; the letter of a phase. */
  letter?: string;
  terminals: Terminal[];
  runs: Run[];
}

/** One way to wire a circuit. */
export interface Wiring {
  circuit: Circuit;
  nets: Net[];
}

/** The conductors of one net that meet in a box: one from each of `runs`. */
export interface Joint {
  net: Net;
  runs: Run[];
}

export const RUN_ASKS = ['conductors', 'cables'] as const;
export const BOX_ASKS = ['sleeves', 'marks', 'connectors'] as const;
export type RunAsk = (typeof RUN_ASKS)[number];
export type BoxAsk = (typeof BOX_ASKS)[number];
export type Ask = RunAsk | BoxAsk;

export interface RunProblem {
  circuit: Circuit;
  ask: RunAsk;
  /** The run's two ends, in either order. */
  run: [string, string];
}

export interface BoxProblem {
  circuit: Circuit;
  ask: BoxAsk;
  box: string;
}

/** What a 複線図 question asks. It travels with the question as `wiring`. */
export type Problem = RunProblem | BoxProblem;
