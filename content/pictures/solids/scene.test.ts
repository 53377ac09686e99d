import { circle } from '../../../src/modules/drawing';
import { block, grown, matte, oblong, print, scene, turn } from '.';

const OVERHEAD = { yaw: 0, pitch: 90, shadow: false };

test('a solid is fitted to its frame', () => {
  const frame = { x: 10, y: 20, width: 200, height: 200 };
  const svg = scene({ ...OVERHEAD, frame }, block([40, 10, 5], matte('grey')));
  const reaches = [...svg.matchAll(/ d="M([^Z]+)Z/g)].flatMap(found => found[1].split(' '));
  expect(svg).toContain('translate(110 120)');
  expect(new Set(reaches)).toEqual(new Set(['100', '-100', '25', '-25']));
});

test('a print shows from the front only', () => {
  const spot = print([0, 0, 0], circle(0, 0, 1));
  expect(scene(OVERHEAD, spot)).toContain('<circle');
  expect(scene(OVERHEAD, turn('x', 180, spot))).not.toContain('<circle');
});

test('an outline shrinks by the same distance on every side', () => {
  for (const [x, y] of grown(oblong(20, 10), -2)) {
    expect(Math.abs(x)).toBeCloseTo(8);
    expect(Math.abs(y)).toBeCloseTo(3);
  }
});
