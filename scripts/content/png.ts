import { renderAsync } from '@resvg/resvg-js';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { LETTERING, PAPER, PICTURE_GROUND, viewOf } from '../../src/modules/drawing';
import type { Svg } from '../../src/modules/drawing';
import { fromRoot } from '../paths';
import { digest } from './digest';
import { JAPANESE_FONTS } from './fonts';

const CACHE = fromRoot('node_modules/.cache/tsuden');

/** Android halves an image whose longer side is past this. */
export const LONGEST_SIDE = 2048;

const LINE_ART = { scale: 3, colours: 16 };
const ILLUSTRATION = { scale: 2, colours: 256 };

/** resvg finds a face by its weight, where the app finds it by name. */
const forResvg = (svg: Svg) =>
  svg.replaceAll(`font-family="${LETTERING.bold}"`, 'font-weight="700"');

async function draw(svg: Svg, width: number, colours: number): Promise<Buffer> {
  const image = await renderAsync(forResvg(svg), {
    background: PAPER,
    fitTo: { mode: 'width', value: width },
    font: {
      loadSystemFonts: false,
      fontFiles: svg.includes('<text') ? Object.values(JAPANESE_FONTS) : [],
      defaultFontFamily: 'BIZ UDPGothic',
    },
  });
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, colours, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

/** A drawing to be made into a PNG, `width` pixels wide if that is given. */
export interface Print {
  svg: Svg;
  width?: number;
}

function settingsOf({ svg, width }: Print) {
  const view = viewOf(svg);
  const { scale, colours } = svg.includes(PICTURE_GROUND) ? ILLUSTRATION : LINE_ART;
  const widest = LONGEST_SIDE * Math.min(1, view.width / view.height);
  return [svg, Math.floor(Math.min(width ?? view.width * scale, widest)), colours] as const;
}

export const recipeOf = (print: Print) => settingsOf(print).join(' ');

/** An opaque PNG. It is drawn once, then read from a cache. */
export async function toPng(svg: Svg, width?: number): Promise<Buffer> {
  const print = { svg, width };
  const cached = `${CACHE}/${digest(recipeOf(print))}.png`;
  if (existsSync(cached)) return readFile(cached);

  const png = await draw(...settingsOf(print));
  await mkdir(CACHE, { recursive: true });
  await writeFile(cached, png);
  return png;
}
