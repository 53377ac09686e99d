import { renderAsync, Resvg } from '@resvg/resvg-js';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Region } from '../../src/modules/bank';
import { cropped, INK, LETTERING, PAPER, PICTURE_GROUND, viewOf } from '../../src/modules/drawing';
import type { Svg } from '../../src/modules/drawing';
import { perKey } from '../../src/modules/memo';
import { fromRoot } from '../paths';
import { digest } from './digest';
import { JAPANESE_FONTS } from './fonts';

/** A drawing to be made into a PNG. */
export interface Print {
  svg: Svg;
  /** Only this part of it, with `overlay` drawn on top. */
  view?: Region;
  overlay?: Svg;
  /** In pixels, in place of the usual scale. */
  width?: number;
}

const CACHE = fromRoot('node_modules/.cache/tsuden');

/** Android halves an image whose longer side is past this. */
const LONGEST_SIDE = 2048;

/** Pixels to a unit, and the palette. Together they keep a phone's bundle within 15 MB. */
const BLACK_INK = { scale: 3, colours: 4 };
const COLOURED_INK = { scale: 2.25, colours: 16, quality: 60 };
const ILLUSTRATION = { scale: 2, quality: 75 };

const A_COLOUR = new RegExp(`"(?!${INK}|${PAPER})#`);

function settingsOf({ svg, view = viewOf(svg), width }: Print) {
  const ink = A_COLOUR.test(svg) ? COLOURED_INK : BLACK_INK;
  const { scale, ...palette } = svg.includes(PICTURE_GROUND) ? ILLUSTRATION : ink;
  const widest = LONGEST_SIDE * Math.min(1, view.width / view.height);
  return { palette, pixels: Math.floor(Math.min(width ?? view.width * scale, widest)) };
}

/** resvg finds a face by its weight, where the app finds it by name. */
function forResvg(svg: Svg) {
  const fontFiles = svg.includes('<text') ? Object.values(JAPANESE_FONTS) : [];
  return {
    source: svg.replaceAll(`font-family="${LETTERING.bold}"`, 'font-weight="700"'),
    font: { loadSystemFonts: false, fontFiles, defaultFontFamily: 'BIZ UDPGothic' },
  };
}

/** Lettering as paths. Setting a plan's takes over a second, so all its crops and tiles share it. */
const outlined = perKey((svg: Svg): Svg => {
  const { source, font } = forResvg(svg);
  return new Resvg(source, { font }).toString().replace(/ width="[^"]*" height="[^"]*"/, '');
});

function partOf({ svg, view, overlay }: Print): Svg {
  if (!view) return svg;
  const marks = overlay ? outlined(overlay).replace(/<\/?svg[^>]*>/g, '') : '';
  return cropped(outlined(svg), view).replace('</svg>', `${marks}</svg>`);
}

async function draw(print: Print): Promise<Buffer> {
  const { palette, pixels } = settingsOf(print);
  const { source, font } = forResvg(partOf(print));
  const image = await renderAsync(source, {
    background: PAPER,
    fitTo: { mode: 'width', value: pixels },
    font,
  });
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, ...palette, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

export const recipeOf = (print: Print) =>
  JSON.stringify([print.svg, print.view, print.overlay, settingsOf(print)]);

/** An opaque PNG. It is drawn once, then read from a cache. */
export async function toPng(print: Print): Promise<Buffer> {
  const cached = `${CACHE}/${digest(recipeOf(print))}.png`;
  if (existsSync(cached)) return readFile(cached);

  const png = await draw(print);
  await mkdir(CACHE, { recursive: true });
  await writeFile(cached, png);
  return png;
}
