import type { Figure } from '../../course';
import { sizeNumber } from '../../electrical';
import { sum, unique } from '../../lists';
import { deviceName, PILOT_MODES, placesFrom, runBetween, treeOf } from '../../wiring';
import type { Circuit, Device, DeviceType, Place, Problem } from '../../wiring';
import { lineArt, path, place } from '../svg';
import type { Point, Svg } from '../svg';
import { arrowhead, drawSymbol, suffixesOf, symbolBox, towards, wireLine } from '../symbols';
import type { Kind, Side, Sign } from '../symbols';
import { supplyName } from './diagram';
import { WIDTH } from './metrics';
import { lettering, trace, word } from './pen';

const TRUNK = WIDTH / 2;
const GRID = { x: 98, y: 52, top: 28 };
const SCALE = 1.3;

const KINDS: Record<DeviceType, Kind | undefined> = {
  load: 'light',
  unswitchedLoad: 'light',
  switch: 'switch',
  switch3way: 'switch_three_way',
  switch4way: 'switch_four_way',
  outlet: 'receptacle',
  pilotAlways: 'pilot_lamp',
  pilotWhenOn: 'pilot_lamp',
  pilotWhenOff: 'pilot_lamp',
  onwardFeed: undefined,
};

function signOf({ type, name, earthWire }: Device, wall: Side): Sign | undefined {
  const kind = name === '換気扇' ? 'fan' : KINDS[type];
  return kind && { kind, wall, outlet: earthWire ? { earthing: 'E' } : {} };
}

/** The devices of one place: in a row outwards beside the trunk, or stacked on it. */
function fitting(devices: Device[], [x, y]: Point) {
  const outwards = Math.sign(x - TRUNK);
  const signs = devices.flatMap(device => {
    const sign = signOf(device, outwards > 0 ? 'e' : 'w');
    return sign ? [{ sign, group: device.group, size: symbolBox(sign).width * SCALE + 2 }] : [];
  });
  const sizes = signs.map(({ size }) => size);
  const start = -(outwards ? (sizes[0] ?? 0) : sum(sizes)) / 2;
  return signs.map(({ sign, group = '', size }, index) => {
    const along = start + sum(sizes.slice(0, index)) + size / 2;
    const at: Point = outwards ? [x + outwards * along, y] : [x, y + along];
    const [suffix = ''] = suffixesOf(sign);
    const reach = size / 2 + 7;
    const beside = (way: number, drop = 0): Point => [at[0] + way * reach, at[1] + drop];
    // A lone large symbol has no room above and below, where the next row's letters are.
    const sideways = !outwards || size > 20;
    const groupAt = sideways ? beside(outwards || -1) : beside(0, -reach);
    const suffixAt = sideways ? beside(outwards || 1, 3) : beside(0.3, reach - 1);
    return {
      symbol: place(at, drawSymbol(sign), { scale: SCALE }),
      words: [group && word(groupAt, group), suffix && word(suffixAt, suffix)],
    };
  });
}

function callout(from: Point, to: Point): Svg[] {
  return [
    path(trace([towards(from, to, 10), to].map(([x, y]) => [Math.round(x), Math.round(y)])), {
      strokeWidth: 1,
    }),
    arrowhead(from, to, 8),
    lettering({ fontSize: 19 }, word([from[0], from[1] + 3], '①')),
  ];
}

function notesOf({ devices }: Circuit): string[] {
  const modes = unique(devices.flatMap(({ type }) => PILOT_MODES[type] ?? []));
  const earthed = devices.some(({ earthWire }) => earthWire);
  return [
    ...modes.map(mode => `確認表示灯（小さい白丸）は${mode}とする。`),
    ...(earthed ? ['E のコンセントへは，電源から接地線を引く。'] : []),
  ];
}

function describe(circuit: Circuit, places: Place[], isAsked: (place: Place) => string): string {
  const named = (device: Device) => `${device.earthWire ? '接地極付' : ''}${deviceName(device)}`;
  function nameOf({ id }: Place): string {
    if (circuit.boxes.includes(id)) return `ボックス${circuit.boxes.indexOf(id) + 1}`;
    return (
      circuit.devices
        .filter(({ at }) => at === id)
        .map(named)
        .join('と') || '電源'
    );
  }
  const branch = (child: Place) => {
    const size = child.feed?.size === '2.0mm' ? 'VVF2.0 で' : '';
    return `${size}${isAsked(child)}${nameOf(child)}へ`;
  };
  const routes = places
    .filter(({ children }) => children.length)
    .map(one => `${nameOf(one)}から，${one.children.map(branch).join('，')}。`);
  return ['単線図。', ...routes, ...notesOf(circuit)].join('');
}

/** A generated circuit as the exam would show it. A problem adds the callout ①. */
export function singleLineFigure(circuit: Circuit, problem?: Problem): Figure {
  const places = placesFrom(treeOf(circuit).root);
  const pointOf = ({ id }: Place): Point => {
    const { x = 0, y = 0 } = circuit.positions?.[id] ?? {};
    return [TRUNK + x * GRID.x, Math.round(GRID.top + y * GRID.y)];
  };
  const askedRun = problem && 'run' in problem ? runBetween(circuit, problem.run) : undefined;
  const askedBox = problem && 'box' in problem ? problem.box : undefined;
  const askedOnLeft = places.some(one => one.feed === askedRun && pointOf(one)[0] < TRUNK);

  const parts = places.flatMap(one => {
    if (!one.parent || !one.feed) return [];
    const [from, to] = [pointOf(one.parent), pointOf(one)];
    const [outwards, drop] = [Math.sign(to[0] - TRUNK), to[1] - from[1]];
    const bends: Point[] = outwards && drop ? [[TRUNK + outwards * Math.abs(drop), to[1]]] : [];
    const [x, y] = outwards ? [TRUNK + outwards * 56, to[1]] : [TRUNK, from[1] + drop / 2];
    const away = drop > 0 ? 1 : -1;
    const isThick = one.feed.size !== '1.6mm';
    const [side, sizeY] = [askedOnLeft ? 1 : -1, one.parent.parent ? y : from[1] + 18];
    const sizeAt: Point = outwards ? [x, y - away * 11] : [x + side * 42, sizeY];
    const devices = circuit.devices.filter(({ at }) => at === one.id);
    const isFeed = devices.some(({ type }) => type === 'onwardFeed');
    const signs = fitting(devices, to);
    return {
      line: wireLine([from, ...bends, to], 'ceiling', 2),
      symbols: [
        circuit.boxes.includes(one.id) &&
          place(to, drawSymbol({ kind: 'vvf_box' }), { scale: SCALE }),
        isFeed && arrowhead(bends[0] ?? from, towards(to, bends[0] ?? from, -6), 13),
        signs.map(({ symbol }) => symbol),
        isThick && !outwards && path(`M${x} ${sizeY}h${side * 14}`, { strokeWidth: 0.8 }),
        one.id === askedBox && callout([TRUNK + 22, to[1] - 46], [TRUNK + 5, to[1] - 12]),
        one.feed === askedRun && callout(outwards ? [x, y + away * 28] : [x + 42, y], [x, y]),
      ],
      words: [
        signs.map(({ words }) => words),
        isFeed && word(outwards ? [to[0] + outwards * 38, to[1]] : [TRUNK, to[1] + 17], '他の負荷'),
        isThick && word(sizeAt, `VVF${sizeNumber(one.feed.size)}`),
      ],
    };
  });

  const notes = notesOf(circuit);
  const lowest = Math.max(
    ...places.map(one => pointOf(one)[1] + (one.feed === askedRun ? 42 : 32)),
  );
  const image = lineArt(
    WIDTH,
    lowest + notes.length * 19,
    parts.map(({ line }) => line),
    parts.map(({ symbols }) => symbols),
    lettering(
      { fontSize: 13 },
      word([TRUNK, 15], `電源 ${supplyName(circuit)}`),
      parts.map(({ words }) => words),
      notes.map((note, at) => word([TRUNK, lowest + 6 + at * 19], note)),
    ),
  );
  const isAsked = ({ id, feed }: Place) =>
    `${feed === askedRun ? '①の区間を通って' : ''}${id === askedBox ? '①の' : ''}`;
  return { image, alt: describe(circuit, places, isAsked) };
}
