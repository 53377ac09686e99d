import { openSync } from 'fontkit';
import sharp from 'sharp';
import { filesIn, fromRoot } from '../../scripts/paths';
import { faces } from '../../src/theme/type';

test('no figure is longer than the 2048 px past which Android halves it', async () => {
  const figures = filesIn('assets/figures', /\.png$/);
  const sizes = await Promise.all(
    figures.map(async file => {
      const { width, height } = await sharp(fromRoot(file)).metadata();
      return { file, longest: Math.max(width, height) };
    }),
  );
  expect(figures).not.toEqual([]);
  expect(sizes.filter(({ longest }) => longest > 2048)).toEqual([]);
}, 30_000);

test('no two images get the same name in an Android release', () => {
  const names = filesIn('assets', /\.png$/).map(file =>
    file
      .toLowerCase()
      .replaceAll('/', '_')
      .replace(/[^a-z\d_]/g, ''),
  );
  expect(names.filter((name, at) => names.indexOf(name) !== at)).toEqual([]);
});

// Android finds a linked font by its file's name, and iOS by its PostScript name.
test.each(Object.values(faces))('both platforms find the font %s', face => {
  expect(openSync(fromRoot(`assets/fonts/${face}.ttf`)).postscriptName).toBe(face);
});
