import { element, ellipse, join, rect, svgDocument } from './svg';
import type { Children, Svg } from './svg';

/** The one plain ground that every illustration stands on. */
export const PICTURE_GROUND = '#A9D8F0';
export const PICTURE_SIZE = { width: 320, height: 280 };

/** Each material's darkest, middle and lightest tone. */
export const MATERIALS = {
  steel: ['#5D6872', '#B4BDC4', '#F7FAFC'],
  darkSteel: ['#1E2328', '#4C555D', '#9BA5AD'],
  brass: ['#75561A', '#C9A444', '#FBEDB4'],
  copper: ['#74351A', '#C97545', '#FAD0AE'],
  black: ['#08090B', '#24272B', '#62676E'],
  grey: ['#62666A', '#A3A7AA', '#DADDDF'],
  white: ['#B4B8BC', '#EDEFF0', '#FFFFFF'],
  ivory: ['#ABA184', '#E4DCC3', '#FFFBEE'],
  red: ['#7A100E', '#D22B22', '#FF8D7C'],
  orange: ['#9A4206', '#F07A1C', '#FFC285'],
  yellow: ['#A47A00', '#F4C613', '#FFF09A'],
  green: ['#0C4423', '#218347', '#7CD39A'],
  blue: ['#0E2E6B', '#2662C4', '#8AB6FA'],
  wood: ['#6E451F', '#B9834A', '#E8C391'],
} as const;
export type Material = keyof typeof MATERIALS;

/** How light falls: on a lying or a standing cylinder, a flat face, or a dome. */
type Form = 'lying' | 'standing' | 'flat' | 'dome';

const stop = (offset: number, stopColor: string, stopOpacity?: number) =>
  element('stop', { offset, stopColor, stopOpacity });

function gradient(material: Material, form: Form): Svg {
  const [dark, middle, light] = MATERIALS[material];
  const id = `${material}-${form}`;
  if (form === 'dome') {
    const stops = [stop(0, light), stop(0.55, middle), stop(1, dark)];
    return element('radialGradient', { id, cx: '38%', cy: '32%', r: '75%' }, stops);
  }
  const towards = { x2: form === 'lying' ? 0 : 1, y2: form === 'standing' ? 0 : 1 };
  const stops =
    form === 'flat'
      ? [stop(0, light), stop(0.45, middle), stop(1, middle)]
      : [stop(0, middle), stop(0.26, light), stop(0.58, middle), stop(1, dark)];
  return element('linearGradient', { id, x1: 0, y1: 0, ...towards }, stops);
}

/** A fill lit from the upper left. `picture` adds the gradients that its parts use. */
export const shaded = (material: Material, form: Form) => `url(#${material}-${form})`;

/** The soft shadow that an object casts on the ground. */
export const groundShadow = (cx: number, cy: number, rx: number, ry: number) =>
  ellipse(cx, cy, rx, ry, { fill: 'url(#shadow)' });

const SHADOW = element('radialGradient', { id: 'shadow' }, [
  stop(0.35, '#123A52', 0.36),
  stop(1, '#123A52', 0),
]);

const SHADING = new RegExp(
  `#(?:${Object.keys(MATERIALS).join('|')})-(?:lying|standing|flat|dome)\\)`,
  'g',
);

/** A colour illustration, where the real paper has a photograph. */
export function picture(...parts: Children[]): Svg {
  const body = join(parts);
  const gradients = [...new Set(body.match(SHADING))].map(used =>
    gradient(...(used.slice(1, -1).split('-') as [Material, Form])),
  );
  return svgDocument(
    { x: 0, y: 0, ...PICTURE_SIZE },
    element('defs', {}, gradients, SHADOW),
    rect(0, 0, PICTURE_SIZE.width, PICTURE_SIZE.height, { fill: PICTURE_GROUND }),
    body,
  );
}
