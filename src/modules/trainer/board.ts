import { layOut } from '../drawing/wiring';
import type { Layout, Wire } from '../drawing/wiring';
import { unique } from '../lists';
import { deviceName, terminalId } from '../wiring';
import type { Circuit, Terminal } from '../wiring';
import { wiringWith } from './fit';
import type { Join } from './fit';

/** Something to tap, with its centre in the drawing's units. */
export interface Spot {
  id: string;
  name: string;
  x: number;
  y: number;
}

export type Post = Spot & Terminal;

/** The drawing as the candidate's joins have left it. */
export interface Board {
  layout: Layout;
  posts: Post[];
  drawn: Wire[];
  /** The wires that one join takes. */
  routeOf(join: Join): Wire[];
  /** The terminals that drawn wires link with this one, itself included. */
  linkedWith(terminal: Terminal): Post[];
}

/** Every end that the wires lead to from `start`, with the wires on the way there. */
function routesFrom(start: string, wires: Wire[]): Map<string, Wire[]> {
  const routes = new Map<string, Wire[]>([[start, []]]);
  for (const [end, route] of routes) {
    for (const wire of wires.filter(({ ends }) => ends.includes(end))) {
      const next = wire.ends.find(other => !routes.has(other));
      if (next) routes.set(next, [...route, wire]);
    }
  }
  return routes;
}

/** Namesakes are numbered from the top of the drawing. */
export function nameOnBoard({ devices }: Layout, device: Layout['devices'][number]): string {
  const name = deviceName(device.member);
  const namesakes = devices
    .filter(({ member }) => deviceName(member) === name)
    .sort((a, b) => a.centre[1] - b.centre[1]);
  const at = namesakes.indexOf(device);
  if (namesakes.length === 1) return name;
  return namesakes.length === 2 ? `${at ? '下' : '上'}の${name}` : `上から${at + 1}つ目の${name}`;
}

function postsOf(layout: Layout): Post[] {
  const post = ({ device, pole, at: [x, y] }: Layout['supply'][number], name: string): Post => ({
    id: terminalId({ device, pole }),
    name,
    x,
    y,
    device,
    pole,
  });
  const ofDevices = layout.devices.flatMap(device =>
    device.terminals.map(terminal => {
      const side = terminal.at[0] < device.centre[0] ? '左の端子' : '右の端子';
      const special: Record<string, string> =
        device.member.type === 'onwardFeed'
          ? {}
          : { a: side, b: side, N: ' W 端子', L: ' W でない端子' };
      const pole = special[terminal.pole] ?? ` ${terminal.pole} 端子`;
      return post(terminal, `${nameOnBoard(layout, device)}の${pole}`);
    }),
  );
  return [...layout.supply.map(one => post(one, `電源の ${one.pole} 端子`)), ...ofDevices];
}

export function boardOf(circuit: Circuit, joins: Join[]): Board {
  const wiring = wiringWith(circuit, joins);
  if (!wiring) throw new Error('No working wiring holds these joins');
  const layout = layOut(wiring, { roomy: true });
  const posts = postsOf(layout);
  const routeOf = ([a, b]: Join) =>
    routesFrom(terminalId(a), layout.wires).get(terminalId(b)) ?? [];
  const drawn = unique(joins.flatMap(routeOf));
  function linkedWith(terminal: Terminal) {
    const reached = routesFrom(terminalId(terminal), drawn);
    return posts.filter(({ id }) => reached.has(id));
  }
  return { layout, posts, drawn, routeOf, linkedWith };
}
