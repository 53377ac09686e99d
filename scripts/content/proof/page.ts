import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import type { ImageRef, PlanView } from '../../../src/modules/bank';
import { escapeXml, LETTERING } from '../../../src/modules/drawing';
import { JAPANESE_FONTS } from '../fonts';
import type { Content } from '../load';
import { planCrop } from '../planCrop';
import { toPng } from '../png';
import type { Entry } from './entries';
import { entryHtml } from './html';

async function fontFaces(text: string): Promise<string[]> {
  return Promise.all(
    Object.entries(JAPANESE_FONTS).map(async ([family, file]) => {
      const face = await subsetFont(readFileSync(file), text, { targetFormat: 'sfnt' });
      const weight = family === LETTERING.bold ? 700 : 400;
      const source = `url(data:font/ttf;base64,${face.toString('base64')})`;
      return `@font-face{font-family:'BIZ UDPGothic';font-weight:${weight};src:${source}}`;
    }),
  );
}

/** One self-contained page. An image that recurs is embedded once, as a class. */
export async function proofPage(entries: Entry[], content: Content, blind: boolean) {
  const images = new Map<string, { name: string; png: Promise<Buffer> }>();
  const draw = (source: ImageRef | PlanView) =>
    typeof source === 'string'
      ? toPng({ svg: content.gallery.drawings.get(source) ?? source })
      : toPng(planCrop(source, content.drawnPlans));

  function image(source?: ImageRef | PlanView): string {
    if (!source) return '';
    const key = JSON.stringify(source);
    const known = images.get(key) ?? { name: `i${images.size}`, png: draw(source) };
    images.set(key, known);
    return `<img class="${known.name}" alt="">`;
  }

  // An id names the skill or the picture, so a blind reader gets only a serial number.
  const articles = entries.map((entry, at) =>
    entryHtml(entry, blind && entry.kind !== 'question' ? `No. ${at + 1}` : entry.id, {
      blind,
      image,
    }),
  );
  const sheets = content.drawnPlans
    .filter(({ plan }) =>
      entries.some(one => 'question' in one && one.question.plan?.sheet === plan.id),
    )
    .map(
      ({ plan, svg }) => `<p>${escapeXml([plan.title, ...plan.notes].join('\n'))}</p>${image(svg)}`,
    );
  const body = `<main>${articles.join('\n')}</main><footer>${sheets.join('\n')}</footer>`;

  const styles = [
    readFileSync(require.resolve('./page.css'), 'utf8'),
    ...(await fontFaces(body)),
    ...(await Promise.all(
      [...images.values()].map(
        async ({ name, png }) =>
          `.${name}{content:url(data:image/png;base64,${(await png).toString('base64')})}`,
      ),
    )),
  ];
  return `<!doctype html><html lang="ja"><meta charset="utf-8"><title>Tsuden 校正刷り</title><style>${styles.join('\n')}</style>${body}</html>`;
}
