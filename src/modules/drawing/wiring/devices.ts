import { bridgedPoles, isPilot, isSwitch, kindName, PILOT_MODES } from '../../wiring';
import type { Member } from '../../wiring';
import { labelWidth } from '../label';
import { path } from '../svg';
import type { Point, Svg } from '../svg';
import type { PlacedDevice } from './layout';
import { dots, MARKER, rings, TEXT_SIZE, trace, word } from './pen';

const RADIUS = 12;
const NAME_WIDTH = 73;
const WAYS: Partial<Record<Member['type'], string>> = { switch3way: '3路', switch4way: '4路' };

/** A lamp, pilot lamp or receptacle: a circle between its two terminals. */
const isRound = ({ member, terminals }: PlacedDevice) =>
  !isSwitch(member) && terminals.some(({ isFar }) => isFar);

function blades({ member, terminals, outwards }: PlacedDevice, flipped: boolean): string[] {
  const poles = (names: string[]) =>
    terminals.filter(({ pole }) => names.includes(pole)).map(({ at }) => at);
  const closed = bridgedPoles(member.type, flipped).map(poles);
  const open = poles(['a', 'b']).map(([x, y], at): Point => [x + at * 8 * outwards, y - at * 14]);
  return (closed.length ? closed : [open]).map(trace);
}

function leads(device: PlacedDevice): string[] {
  const { member, terminals, centre, outwards } = device;
  const [x, y] = centre;
  if (isRound(device)) return terminals.map(({ at }) => trace([at, [x, at[1]], centre]));
  if (member.type === 'onwardFeed') {
    const head = `m${-7 * outwards} -4l${7 * outwards} 4l${-7 * outwards} 4`;
    return terminals.map(({ at }) => `${trace([at, [x + 20 * outwards, at[1]]])}${head}`);
  }
  const half = y - Math.min(...terminals.map(({ at }) => at[1])) + 6;
  const wall = x - 8 * outwards;
  const lead = ({ pole, at }: (typeof terminals)[number]): Point[] =>
    pole === 'E' ? [at, [x, at[1]], [x, y + half]] : [at, [wall, at[1]]];
  return [
    ...terminals.map(lead).map(trace),
    `M${wall} ${y - half}h${30 * outwards}v${2 * half}H${wall}z`,
  ];
}

function nameOf(member: Member): string {
  const { type, group = '' } = member;
  if (isSwitch(member)) return `${WAYS[type] ?? ''}${group}`;
  if (type === 'onwardFeed') return `${kindName(member)}へ`;
  return PILOT_MODES[type]?.slice(0, 2) ?? kindName(member);
}

function wrapped(name: string): string[] {
  if (labelWidth(name, TEXT_SIZE) <= NAME_WIDTH) return [name];
  const seam = name.search(/[×付]/);
  const at = seam > 0 && seam <= 6 ? seam : Math.ceil(name.length / 2);
  return [name.slice(0, at), name.slice(at)];
}

/** The name, what stands in the circle, and the marks beside the terminals. */
export function deviceWords(device: PlacedDevice): Svg[] {
  const { member, terminals, centre, outwards } = device;
  const lowest = Math.max(...terminals.map(({ at }) => at[1]));
  const nameY = Math.max(
    lowest + (isSwitch(member) ? 14 : 16),
    isRound(device) ? centre[1] + RADIUS + 9 : 0,
  );
  const inside = isPilot(member) ? 'PL' : isRound(device) && member.group;
  const marks = terminals.flatMap(({ pole, at: [x, y], isFar }) => {
    const mark = pole === 'N' && member.type !== 'onwardFeed' ? 'W' : pole;
    if (!(member.type === 'onwardFeed' ? /[NLE]/ : /[\dWE]/).test(mark)) return [];
    return word(
      isFar ? [x + 11 * outwards, y] : [x + (mark === 'W' ? 8 : 0) * outwards, y - 13],
      mark,
    );
  });
  return [
    ...wrapped(nameOf(member)).map((line, at) =>
      word([centre[0] + 3 * outwards, nameY + at * 13], line),
    ),
    ...(inside ? [word(centre, inside)] : []),
    ...marks,
  ];
}

export interface Switching {
  /** Indexes of the switches that are over, and of the devices that then have power. */
  flipped: readonly number[];
  powered: readonly number[];
}

const RAYS = 'm-11 -11l-5 -5m16 1v-6m11 10l5 -5';

export function deviceBodies(devices: PlacedDevice[], { flipped, powered }: Switching) {
  const round = devices.filter(isRound);
  const outlets = round.filter(({ member }) => member.type === 'outlet');
  const lit = round.filter(one => !outlets.includes(one) && powered.includes(one.member.device));
  const centres = (some: PlacedDevice[]) => some.map(({ centre }) => centre);
  const stamp = (some: PlacedDevice[], d: string) => centres(some).map(at => `${trace([at])}${d}`);
  const lines = devices.flatMap(one =>
    isSwitch(one.member) ? blades(one, flipped.includes(one.member.device)) : leads(one),
  );
  const details = [...stamp(outlets, 'm-3.5 -6v12m7 0v-12'), ...stamp(lit, RAYS)];
  return [
    path(lines.join('')),
    rings(centres(round), 2 * RADIUS + 1),
    dots(centres(lit), 2 * RADIUS - 2, MARKER),
    details.length > 0 && path(details.join('')),
  ];
}
