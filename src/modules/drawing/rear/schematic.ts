import { acSource, caption, junction, lamp, openSwitch, wire } from '../circuit';
import { group, lineArt, STRESS } from '../svg';
import type { Children, Svg } from '../svg';
import { drawSymbol } from '../symbols';
import type { Mounted } from './types';

const [LIVE, SWITCHED, LOAD, NEUTRAL] = [28, 82, 126, 150];
const SOURCE_X = 24;

const SPANS: Record<Mounted, [top: number, bottom: number]> = {
  switch: [LIVE, NEUTRAL],
  receptacle: [LIVE, NEUTRAL],
  always: [LIVE, NEUTRAL],
  whenOn: [SWITCHED, NEUTRAL],
  whenOff: [LIVE, SWITCHED],
};

const named = (label: string) => ({ label, side: 'right', size: 13 }) as const;

function branch(device: Mounted, x: number): Children {
  if (device === 'switch') {
    return [
      openSwitch([x, SWITCHED], [x, LIVE], named('スイッチ')),
      group({ stroke: STRESS, strokeWidth: 3 }, wire([x, SWITCHED - 14], [x, LOAD])),
      caption([x, 100], { ...named('赤'), colour: STRESS }),
      wire([x, LOAD], [x, NEUTRAL]),
      lamp([x, LOAD - 10], [x, LOAD + 10], named('負荷')),
    ];
  }
  if (device === 'receptacle') {
    return [
      wire([x, LIVE], [x, NEUTRAL]),
      drawSymbol({ kind: 'receptacle_ceiling' }, [x, SWITCHED]),
      caption([x + 7, SWITCHED], named('コンセント')),
      caption([x, 104], named('W')),
    ];
  }
  const [top, bottom] = SPANS[device];
  return lamp([x, top], [x, bottom], named('表示灯'));
}

/** The circuit that the devices of one frame are to make. A pilot lamp's switch comes last. */
export function rearSchematic(devices: readonly Mounted[]): Svg {
  const xOf = (at: number) => (devices.length > 2 ? 76 + at * 88 : 110 + at * 124);
  const end = xOf(devices.length - 1);
  const tap = (x: number, y: number) =>
    y === SWITCHED ? [wire([x, y], [end, y]), junction([end, y])] : x < end && junction([x, y]);
  return lineArt(
    340,
    178,
    acSource([SOURCE_X, LIVE], [SOURCE_X, NEUTRAL]),
    [LIVE, NEUTRAL].map(y => wire([SOURCE_X, y], [end, y])),
    caption([SOURCE_X - 7, LIVE - 14], named('黒（非接地側）')),
    caption([SOURCE_X - 7, NEUTRAL + 14], named('白（接地側）')),
    devices.map((device, at) => branch(device, xOf(at))),
    devices.map((device, at) => SPANS[device].map(y => tap(xOf(at), y))),
  );
}
