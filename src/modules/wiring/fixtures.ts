import { unique } from '../lists';
import { createRandom } from '../random';
import type { Circuit, Device, DeviceType, Run } from './types';

// Circuits for tests.

/**
 * `runs` is like "src=A A-lamp": = is 2.0 mm, - is 1.6 mm, and a capital letter is a joint box.
 * `devices` is like "lamp:load:ア".
 */
export function sketch(runs: string, devices: string): Circuit {
  const routes = runs.split(' ').map((text): Run => {
    const [from = '', to = ''] = text.split(/[-=]/);
    return { from, to, size: text.includes('=') ? '2.0mm' : '1.6mm' };
  });
  return {
    supply: '1p2w',
    source: 'src',
    boxes: unique(runs.match(/\b[A-Z]\b/g) ?? []),
    runs: routes,
    devices: devices.split(' ').map(text => {
      const [at = '', type, group] = text.split(':');
      return { at, type: type as DeviceType, ...(group && { group }) };
    }),
  };
}

/** A tree of any shape with devices anywhere in it: far wilder than a generated circuit. */
export function anyCircuit(seed: number): Circuit {
  const random = createRandom(seed);
  const places = ['src'];
  const boxes: string[] = [];
  const runs = Array.from({ length: random.int(3, 13) }, (_, at): Run => {
    const id = `p${at}`;
    const parent = random.pick(boxes.length && random.chance(0.7) ? boxes : places);
    const [from = id, to = id] = random.shuffle([parent, id]);
    (at < 7 && at % 2 === 0 && random.chance(0.7) ? boxes : places).push(id);
    return { from, to, size: random.chance(0.2) ? '2.0mm' : '1.6mm' };
  });

  const some = (least: number, most: number, type: DeviceType, rest: Partial<Device> = {}) =>
    Array.from({ length: Math.max(0, random.int(least, most)) }, (): Device => ({
      at: random.pick(places.slice(1)),
      type,
      ...rest,
    }));
  const groups = [...'アイウ']
    .slice(random.int(0, 2))
    .flatMap(group => [
      ...some(1, 2, 'load', { group }),
      ...(random.chance(0.55)
        ? some(1, 1, 'switch', { group })
        : [...some(2, 2, 'switch3way', { group }), ...some(-2, 3, 'switch4way', { group })]),
      ...some(-4, 1, 'pilotWhenOn', { group }),
      ...some(-4, 1, 'pilotWhenOff', { group }),
    ]);
  const devices = [
    ...groups,
    ...some(0, 2, 'outlet', { earthWire: random.chance(0.25) }),
    ...some(-3, 1, 'pilotAlways'),
    ...some(-2, 1, 'unswitchedLoad'),
    ...some(-1, 1, 'onwardFeed'),
  ];
  const overfull = places.some(place => devices.filter(({ at }) => at === place).length > 4);
  if (overfull) return anyCircuit(random.int(0, 2 ** 30));
  return { supply: '1p2w', source: 'src', boxes, runs, devices: random.shuffle(devices) };
}
