import { parseMarkup, plainText } from '../text';
import { element, INK } from './svg';
import type { Svg } from './svg';

/** One family name a weight, as the app registers them. */
export const LETTERING = { regular: 'BIZUDPGothic-Regular', bold: 'BIZUDPGothic-Bold' } as const;

export interface LabelStyle {
  size?: number;
  anchor?: 'start' | 'middle' | 'end';
  bold?: boolean;
  fill?: string;
}

const SCRIPT_SIZE = 0.72;
const SCRIPT_DROP = { sub: 0.22, sup: -0.38 };

export const escapeXml = (text: string) =>
  text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);

function withScripts(text: string, size: number): Svg[] {
  let drop = 0;
  return parseMarkup(text).map(piece => {
    const script = piece.kind === 'sub' || piece.kind === 'sup' ? piece.kind : undefined;
    const [first] = 'inner' in piece ? piece.inner : [piece];
    const dy = (script ? SCRIPT_DROP[script] * size : 0) - drop;
    drop += dy;
    return element(
      'tspan',
      { dy: dy || undefined, fontSize: script && size * SCRIPT_SIZE },
      escapeXml(first?.kind === 'text' ? first.text : ''),
    );
  });
}

/** One line of text, centred on `y`. It may hold `X_{L}` and `10^{6}`. */
export function label(x: number, y: number, text: string, style: LabelStyle = {}): Svg {
  const { size = 14, anchor = 'middle', bold = false, fill = INK } = style;
  return element(
    'text',
    {
      x,
      y: y + size * 0.37,
      fontFamily: bold ? LETTERING.bold : LETTERING.regular,
      fontSize: size,
      textAnchor: anchor,
      fill,
      stroke: 'none',
    },
    text.includes('{') ? withScripts(text, size) : escapeXml(text),
  );
}

/** Roughly how wide `label` sets a text, erring on the wide side. */
export const labelWidth = (text: string, size: number) =>
  [...plainText(text)].reduce((width, character) => {
    if (/[ .,:()\-Iijl\u00a0]/.test(character)) return width + 0.4;
    return width + (/[MWm%]/.test(character) || character > '\u00ff' ? 1 : 0.77);
  }, 0) * size;
