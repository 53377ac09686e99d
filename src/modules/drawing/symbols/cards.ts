import { group, lineArt, path, place } from '../svg';
import type { Children, Svg } from '../svg';
import { bladeFace } from './blades';
import { drawSymbol, suffixesOf, symbolBox } from './catalogue';
import type { Sign } from './catalogue';
import { lettering, letteringWidth } from './glyph';
import { wireLine } from './lines';
import type { LineStyle } from './lines';
import type { Outlet } from './receptacles';

const [WIDTH, HEIGHT, MARGIN] = [170, 120, 12];
const ENLARGEMENT = 3;
const SUFFIX_SIZE = 9;
/** Every line style ends on a near-whole dash at this length: a stub would read as a dot. */
const RUN_LENGTH = 120;

const card = (drawing: Children, scale = 1) =>
  lineArt(WIDTH, HEIGHT, place([WIDTH / 2, HEIGHT / 2], drawing, { scale }));

/** A symbol and its suffixes, from x = 0 rightwards and centred on y = 0. */
function withSuffixes(sign: Sign) {
  const box = symbolBox(sign);
  const words = suffixesOf(sign);
  const lastLine = Math.max(box.height / 2 - 3, ((words.length - 1) * SUFFIX_SIZE) / 2);
  const suffixes = words.map((word, at) =>
    lettering(box.width + 2, lastLine - (words.length - 1 - at) * SUFFIX_SIZE, word, {
      size: SUFFIX_SIZE,
      anchor: 'start',
    }),
  );
  return {
    width: box.width + Math.max(0, ...words.map(word => letteringWidth(word, SUFFIX_SIZE) + 2)),
    drawing: [drawSymbol(sign, [-box.x, -box.height / 2 - box.y]), suffixes],
  };
}

/** One symbol, large, for a choice or the picture book. A companion touches it, or is wired on. */
export function symbolCard(sign: Sign, companion?: Sign, wireLength = 0): Svg {
  const main = withSuffixes(sign);
  const second = companion && withSuffixes(companion);
  const width = main.width + wireLength + (second?.width ?? 0);
  const row = [
    main.drawing,
    wireLength > 0 && path(`M${main.width} 0h${wireLength}`, { strokeWidth: 1.1 }),
    second && place([main.width + wireLength, 0], second.drawing),
  ];
  return card(place([-width / 2, 0], row), Math.min(ENLARGEMENT, (WIDTH - MARGIN * 2) / width));
}

/** A length of run, with its label above and a slash for each of its `wires`. */
export function lineCard(style: LineStyle, text = '', wires = 0): Svg {
  const y = text ? 9 : 0;
  const size = Math.min(15, 110 / letteringWidth(text, 1));
  const slashes = Array.from({ length: wires }, (_, at) =>
    path(`M${(at - wires / 2) * 6} ${y + 7}l6-14`, { strokeWidth: 1.2 }),
  );
  return card(
    [
      wireLine(
        [
          [-RUN_LENGTH / 2, y],
          [RUN_LENGTH / 2, y],
        ],
        style,
      ),
      slashes,
      text && lettering(0, -7, text, { size }),
    ],
    1.3,
  );
}

export const bladeCard = (outlet: Outlet): Svg =>
  card(group({ strokeWidth: 2.2 }, bladeFace(outlet)));
