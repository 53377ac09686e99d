import { dark, light } from './colours';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = pair => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
const below = (least, pairs) => pairs.filter(pair => !(contrast(pair) >= least));

describe.each(Object.entries({ light, dark }))(
  'in the %s theme',
  (_, { ink, surface, solid, mark }) => {
    it('every ink reads on every surface', () => {
      const pairs = Object.values(ink).flatMap(text =>
        Object.values(surface).map(ground => [text, ground]),
      );
      expect(below(4.5, [...pairs, ...Object.values(solid).map(Object.values)])).toEqual([]);
    });

    it('outlines and graphs stand out', () => {
      expect(
        below(3, [
          [mark.control, surface.page],
          [mark.control, surface.card],
          [mark.graph, surface.track],
        ]),
      ).toEqual([]);
    });
  },
);
