import { caption, wire } from '../circuit';
import { lineArt, place } from '../svg';
import type { Point, Svg } from '../svg';
import { drawSymbol, symbolBox } from '../symbols';
import type { Sign } from '../symbols';
import { isPilot } from './types';
import type { Mounted } from './types';

const GROUPS = ['ア', 'イ', 'ウ'];
const BOX = [130, 58] as const;
const LAMP_X = 250;
const LAMP_LEVELS = [[58], [24, 58], [24, 58, 92]];
const GANG_TOP = 104;
const ENLARGED = 1.4;

const signOf = (device: Mounted): Sign =>
  isPilot(device) ? { kind: 'pilot_lamp' } : { kind: device, wall: 'w' };

/** The devices of one frame as a plan shows them, with their joint box and lights. */
export function singleLine(devices: readonly Mounted[]): Svg {
  const symbol = (sign: Sign, at: Point) => place(at, drawSymbol(sign), { scale: ENLARGED });
  const switchesIn = (some: readonly Mounted[]) => some.filter(one => one === 'switch').length;
  const lights = LAMP_LEVELS[switchesIn(devices) - 1]?.map((y, at) => [
    wire(BOX, [BOX[0] + 60, y], [LAMP_X, y]),
    symbol({ kind: 'ceiling_light' }, [LAMP_X, y]),
    caption([LAMP_X, y], { label: GROUPS[at], side: 'right' }, 19),
  ]);

  let bottom = GANG_TOP;
  const gang = devices.map((device, at) => {
    const height = symbolBox(signOf(device)).height * ENLARGED;
    const centre: Point = [BOX[0], bottom + height / 2];
    const grouped = device !== 'receptacle' && device !== 'always';
    bottom += height + 1;
    return [
      symbol(signOf(device), centre),
      grouped &&
        caption(
          centre,
          { label: GROUPS[switchesIn(devices.slice(0, at))], side: 'right', size: 13 },
          12,
        ),
    ];
  });

  const rise = switchesIn(devices) > 1 ? 0 : 28;
  const drawing = [
    caption([34, BOX[1]], { label: '電源\n100 V' }),
    wire([62, BOX[1]], BOX, [BOX[0], GANG_TOP]),
    lights,
    symbol({ kind: 'vvf_box' }, BOX),
    gang,
  ];
  return lineArt(340, bottom + 12 - rise, place([0, -rise], drawing));
}
