import type { PlanSheet, Region } from '../bank';
import type { Point } from '../drawing';
import type { KindOf, LineStyle, Side, Sign } from '../drawing/symbols';
import type { WireSize } from '../wiring';
import type { ConduitType, WireType } from './materials';

export interface Building {
  structure: 'wood' | 'steel' | 'concrete';
  use: 'house' | 'flat' | 'shop' | 'works' | 'office' | 'common';
  /** What a stem calls it: 住宅, 工場. */
  name: string;
  boardCase: 'resin' | 'metal';
  /** The cable of unmarked three-phase runs, where it is not VVF like the rest. */
  powerCable?: 'CV';
  /** A second building on one of its circuits, with the id of its 引込口開閉器. */
  outbuilding?: { name: string; entranceSwitch: string };
}

export interface Room {
  name?: string;
  nameAt?: Point;
  outline: Point[];
  /** Walled unless given: a veranda or a site has a thin line, and a yard nothing. */
  edge?: 'line' | 'none';
}

/** A stretch of a wall's centre line. A door is hinged at `from`. */
export interface Opening {
  kind: 'door' | 'sliding' | 'window' | 'shutter' | 'gap';
  from: Point;
  to: Point;
  swing?: Side;
}

export interface Fixture {
  kind: 'stairs' | 'bath' | 'toilet' | 'basin' | 'sink' | 'hob' | 'counter' | 'lift' | 'tank';
  area: Region;
  /** The way that stairs climb, or a toilet points. */
  facing?: Side;
}

export interface Floor {
  title: string;
  titleAt: Point;
  rooms: Room[];
  openings: Opening[];
  fixtures: Fixture[];
}

/** The side of its symbol on which a label stands, then the way that it is pushed along it. */
export type LabelSide = Side | `${'e' | 'w'}${'n' | 's'}` | `${'n' | 's'}${'e' | 'w'}`;

/** Any symbol on a floor: boxes, boards, risers and earths too. */
export interface Device extends Sign {
  id: string;
  at: Point;
  /** Shared by the devices of one mounting box, and by a fitting and its own switch. */
  gang?: string;
  /** The kana that pairs switches with their loads. */
  group?: string;
  /** Words beside it: 3.7kW, L-1. */
  note?: string;
  /** When a separate pilot lamp is lit. With its load, unless given. */
  lit?: 'always' | 'whenOff';
  labelSide?: LabelSide;
}

/** One route, from the device on its supply side to the device that it feeds. */
export interface Run {
  id: string;
  from: string;
  to: string;
  via: Point[];
  /** A `lead` is an earth wire or a cord. Between risers, and into a plug, it is `unseen`. */
  laid: LineStyle | 'lead' | 'unseen';
  wire: WireType;
  /** A bell or control wire may have none. */
  size?: WireSize;
  /** Cores or wires, where the label states them. */
  cores?: number;
  conduit?: { type: ConduitType; size?: number };
  trough?: boolean;
  /** What the label leaves out: the size, the wire with its size, or everything. */
  omit?: 'size' | 'wire' | 'all';
  labelAt?: Point;
  /** Of a run that leaves a board: its circuit's letter, or the mark of its control wiring. */
  circuit?: string;
  /** Where it ends in an arrow to that letter, instead of being drawn back to the board. */
  arrowTo?: Point;
  /** Where the letter stands beside a run that has no arrow. */
  letterAt?: Point;
}

export type Supply = '1p100' | '1p200' | '1p3w' | '3p200';

export interface Breaker {
  kind: KindOf<'breaker'>;
  poles: number;
  elements: number;
  amps: number;
  frameAmps?: number;
  /** 中性線欠相保護付. */
  neutralLoss?: boolean;
}

type Apparatus = 'time_switch' | 'magnetic_starter' | 'remote_relay' | 'remote_transformer';

/** A branch circuit or a feeder. */
export interface Branch {
  /** Unique on the sheet. A remote transformer's is the mark of its control wiring: ※1. */
  letter: string;
  supply: Supply;
  breaker: Breaker;
  /** Printed under the letter, a word to a line. */
  use?: string;
  /** What follows the breaker inside the board. */
  apparatus?: Apparatus[];
  /** The mark of the control wiring that works its last apparatus: ※2. */
  control?: string;
  /** Tapped ahead of the main breaker, as exit signs are. */
  beforeMain?: boolean;
}

export interface Board {
  /** Also the id of its symbol on the floor. */
  id: string;
  title: string;
  /** The top left corner of its diagram. */
  at: Point;
  supply: Supply;
  main: Breaker;
  branches: Branch[];
  /** How many of the branches are drawn above the bus, to save width. */
  above?: number;
}

/** The part of a target that a dashed square stands in for. */
export type Blank = 'symbol' | 'suffix' | 'label';

export interface Callout {
  number: number;
  target: string;
  blank?: Blank;
  /** Where the circled number stands, and where its arrow ends. */
  at: Point;
  tip: Point;
}

export interface Plan extends Omit<PlanSheet, 'overview' | 'tiles'> {
  /** The mock exam that it belongs to. A practice plan has none. */
  examNo?: number;
  building: Building;
  floors: Floor[];
  devices: Device[];
  runs: Run[];
  boards: Board[];
  /** The top left corner of the 凡例. */
  legendAt?: Point;
  callouts: Callout[];
}
