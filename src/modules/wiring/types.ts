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
