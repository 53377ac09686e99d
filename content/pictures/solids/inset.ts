import type { Region } from '../../../src/modules/bank';
import { circle, element, group, join, line, rect } from '../../../src/modules/drawing';
import type { Attributes, Children, Point, Svg } from '../../../src/modules/drawing';

const RIM = { stroke: '#FFFFFF', strokeWidth: 2.5 };

/**
 * A magnified detail in a white-rimmed window, with a leader to the spot that it enlarges.
 * A square window is drawn round. The detail is placed in the picture's own coordinates.
 */
export function inset(window: Region, spot: Point, ...detail: Children[]): Svg {
  const { x, y, width, height } = window;
  const id = `inset-${x}-${y}`;
  const pane = (style: Attributes = {}) =>
    rect(x, y, width, height, { rx: width === height ? width / 2 : 10, ...style });
  return join(
    line([spot, [x + width / 2, y + height / 2]], RIM),
    circle(...spot, 3.5, { fill: RIM.stroke }),
    element('clipPath', { id }, pane()),
    pane({ fill: '#CDE9F8' }),
    group({ clipPath: `url(#${id})` }, detail),
    pane({ fill: 'none', ...RIM }),
  );
}
