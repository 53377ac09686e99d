import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { runCommand } from '../command';
import { fromRoot } from '../paths';
import { readMark } from './mark';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Tsuden/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** In points. A launcher shows only the middle of an adaptive icon. */
const ADAPTIVE = { canvas: 108, mark: 72 };
const SPLASH = { canvas: 288, mark: 160 };
const LEGACY_ICON = 48;

async function writePng(file: string, svg: string, pixels: number, { opaque = false } = {}) {
  const options = {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  } as const;
  const image = sharp(new Resvg(svg, options).render().asPng());
  mkdirSync(fromRoot(file, '..'), { recursive: true });
  await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(fromRoot(file));
}

function writeWebSplash(svg: string) {
  const page = fromRoot('public/index.html');
  const logo = svg.replace('<svg', `<svg role="img" aria-label="Tsuden" width="${SPLASH.mark}"`);
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(/(?<=<div id="bootsplash">).*?(?=<\/div>)/s, logo),
  );
}

runCommand(async () => {
  const mark = readMark();
  await writePng('assets/brand/mark.png', mark.rounded, 136);
  writeWebSplash(mark.bare());

  // The App Store refuses an icon with an alpha channel.
  await writePng(`${IOS}/AppIcon.appiconset/icon.png`, mark.square, 1024, { opaque: true });
  for (const scale of [1, 2, 3]) {
    await writePng(
      `${IOS}/BootSplashLogo.imageset/logo@${scale}x.png`,
      mark.bare(),
      SPLASH.mark * scale,
    );
  }

  const iconRoom = ADAPTIVE.canvas / ADAPTIVE.mark;
  const resources = [
    ['mipmap', 'ic_launcher', mark.rounded, LEGACY_ICON],
    ['mipmap', 'ic_launcher_foreground', mark.bare(iconRoom), ADAPTIVE.canvas],
    ['mipmap', 'ic_launcher_monochrome', mark.silhouette(iconRoom), ADAPTIVE.canvas],
    ['drawable', 'bootsplash_logo', mark.bare(SPLASH.canvas / SPLASH.mark), SPLASH.canvas],
  ] as const;
  for (const [kind, name, svg, points] of resources) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      await writePng(`${ANDROID}/${kind}-${density}/${name}.png`, svg, points * scale);
    }
  }
  console.log('Drew the icons and splash logos from assets/brand/mark.svg.');
});
