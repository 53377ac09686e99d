import { rect } from '../../../drawing';
import { caption, junction, loadBox, wire } from '../../../drawing/circuit';
import type { Supply } from '../../../drawing/circuit';
import { unique } from '../../../lists';

interface Piping {
  supply: Supply;
  /** A wire is its load's letter and its supply line's number; a bar parts the pipes: `A1|A2`. */
  way: string;
}

const SIZE = 13;
const MIDDLE = 86;
const PITCH = 13;
const PIPE_GAP = 12;
const LOAD_HEIGHT = 52;

export const pipesOf = (way: string) => way.split('|').map(pipe => pipe.split(' '));
export const loadOf = (conductor: string) => conductor.charAt(0);
const busX = (line: number) => 2 + 11 * line;

/** The level of one of several things that are centred together on `centre`. */
const spread = (centre: number, at: number, count: number, pitch: number) =>
  centre + (at - (count - 1) / 2) * pitch;

/** Supply lines on the left, tapped through steel pipes to the loads. It is 170 by 160. */
export function pipingParts({ supply, way }: Piping) {
  const pipes = pipesOf(way);
  const conductors = pipes.flat();
  const loads = unique(conductors.map(loadOf));
  const loadLevel = (load: string) =>
    spread(MIDDLE, loads.indexOf(load), loads.length, LOAD_HEIGHT + 6);
  const pipeLevel = (conductor: string) => {
    const pipe = pipes.findIndex(one => one.includes(conductor));
    const centre = spread(MIDDLE, pipe, pipes.length, PIPE_GAP);
    return spread(centre, conductors.indexOf(conductor), conductors.length, PITCH);
  };
  const terminalLevel = (conductor: string) => {
    const mates = conductors.filter(one => loadOf(one) === loadOf(conductor));
    return spread(loadLevel(loadOf(conductor)), mates.indexOf(conductor), mates.length, PITCH);
  };
  const lowest = Math.max(...conductors.map(pipeLevel));

  return [
    caption([0, 13], { label: `${supply} 電源`, side: 'right', size: SIZE }),
    (supply === '1φ2W' ? [1, 2] : [1, 2, 3]).map(line => wire([busX(line), 26], [busX(line), 148])),
    pipes.map(pipe => {
      const top = Math.min(...pipe.map(pipeLevel));
      return rect(52, top - 7, 52, PITCH * (pipe.length - 1) + 14, { fill: '#DDE2E6' });
    }),
    conductors.map(conductor => {
      const x = busX(Number(conductor.slice(1)));
      const [y, end] = [pipeLevel(conductor), terminalLevel(conductor)];
      return [junction([x, y]), wire([x, y], [110, y], [134, end], [141, end])];
    }),
    loads.map(load =>
      loadBox([141, loadLevel(load) - LOAD_HEIGHT / 2], LOAD_HEIGHT, `負荷${load}`, 24),
    ),
    caption([78, lowest + 18], { label: '金属管', size: SIZE }),
  ];
}
