import { copies } from '../lists';
import type { Random } from '../random';
import type { Device } from './types';

type Range = readonly [least: number, most: number];

/** What a generated circuit holds. A count that is left out is 0, and so is a chance. */
export interface Recipe {
  boxes: Range;
  /** Groups worked by one switch, and groups worked by two 3-ways. */
  singles?: Range;
  threeWays?: Range;
  /** In the first 3-way group. */
  fourWays?: Range;
  /** Groups that have a second lamp. */
  secondLamps?: Range;
  outlets?: Range;
  /** The chance of a pilot lamp beside a single switch. */
  pilot?: number;
  /** The chance of an onward feed. */
  feed?: number;
  /** The chance that the trunk passes through a device's own box. */
  through?: number;
  /** The chance that the supply comes in 2.0 mm. */
  thick?: number;
  /** The chance that the receptacles take an earth wire. */
  earth?: number;
}

/** The devices at one place. */
export type Fitting = Omit<Device, 'at'>[];

const GROUPS = [...'アイウエオカ'];
const MOST_ON_A_FRAME = 3;

/** Some wall devices share a frame; more do when the circuit is short of places. */
function onFrames(units: Fitting[], room: number, random: Random): Fitting[] {
  const frames: Fitting[] = [];
  units.forEach((unit, at) => {
    const hosts = frames.filter(
      frame =>
        frame.length + unit.length <= MOST_ON_A_FRAME &&
        !frame.some(({ group }) => group === unit[0]?.group),
    );
    const crowded = frames.length + units.length - at > room;
    if (hosts.length && (crowded || random.chance(0.35))) random.pick(hosts).push(...unit);
    else frames.push([...unit]);
  });
  return frames;
}

/** The fittings of one circuit, at no more than `room` places. */
export function fittingsFor(recipe: Recipe, room: number, random: Random): Fitting[] {
  const count = (range: Range = [0, 0]) => random.int(...range);
  const threeWays = count(recipe.threeWays);
  const groups = random.shuffle(GROUPS.slice(0, threeWays + count(recipe.singles)));
  const twoLamps = random.sample(groups, count(recipe.secondLamps));
  const pilotAt = random.chance(recipe.pilot ?? 0) ? threeWays : -1;

  const switches = groups.flatMap((group, at): Fitting[] => {
    if (at < threeWays) {
      const fourWays = copies<Fitting>(at ? 0 : count(recipe.fourWays), [
        { type: 'switch4way', group },
      ]);
      return [...copies<Fitting>(2, [{ type: 'switch3way', group }]), ...fourWays];
    }
    const pilot = random.pick<Fitting>([
      [{ type: 'pilotAlways' }],
      [{ type: 'pilotWhenOn', group }],
      [{ type: 'pilotWhenOff', group }],
    ]);
    return [[{ type: 'switch', group }, ...(at === pilotAt ? pilot : [])]];
  });
  const loads = groups.flatMap((group, at): Fitting[] => {
    if (twoLamps.includes(group)) return copies(2, [{ type: 'load', group }]);
    const isFan = at >= threeWays && at > 0 && random.chance(0.25);
    return [[{ type: 'load', group, ...(isFan && { name: '換気扇' }) }]];
  });

  const outlets = count(recipe.outlets);
  const earthed = random.chance(recipe.earth ?? 0) ? outlets : 0;
  const alone = [
    ...loads,
    ...copies<Fitting>(earthed, [{ type: 'outlet', earthWire: true }]),
    ...copies<Fitting>(Number(random.chance(recipe.feed ?? 0)), [{ type: 'onwardFeed' }]),
  ];
  const onWalls = [...switches, ...copies<Fitting>(outlets - earthed, [{ type: 'outlet' }])];
  const fittings = [...alone, ...onFrames(onWalls, room - alone.length, random)];
  const suits = fittings.length <= room && fittings.length > (room - 1) / 2 - 1;
  return suits ? fittings : fittingsFor(recipe, room, random);
}
