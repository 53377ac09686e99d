/** Content text is plain but for `**bold**`, `X_{L}`, `10^{6}`, `√{R²+X²}` and `{a}/{b}`. */
export type Piece =
  | { kind: 'text'; text: string }
  | { kind: 'bold' | 'sub' | 'sup' | 'root'; inner: Piece[] }
  | { kind: 'fraction'; above: Piece[]; below: Piece[] };

const OPENERS = { '**': 'bold', '_{': 'sub', '^{': 'sup', '√{': 'root' } as const;
const TOKEN = /(\*\*|[_^√]\{|\}\/\{|[{}])/;

const isOpener = (token: string): token is keyof typeof OPENERS => token in OPENERS;

export function parseMarkup(text: string): Piece[] {
  const tokens = text.split(TOKEN).filter(Boolean);

  function readUntil(closer?: string): Piece[] {
    const pieces: Piece[] = [];
    for (let token = tokens.shift(); token && token !== closer; token = tokens.shift()) {
      if (isOpener(token)) {
        pieces.push({ kind: OPENERS[token], inner: readUntil(token === '**' ? '**' : '}') });
      } else if (token === '{') {
        pieces.push({ kind: 'fraction', above: readUntil('}/{'), below: readUntil('}') });
      } else {
        pieces.push({ kind: 'text', text: token });
      }
    }
    return pieces;
  }

  return readUntil();
}

/** For display: a bare √3 gets its bar, and no line breaks between a number and its unit. */
export const typeset = (text: string) =>
  text.replace(/√(\d+)/g, '√{$1}').replace(/(\d) (?=[\dA-Za-zΩμ%℃本個倍])/g, '$1\u00a0');

const bracketed = (text: string) => (/^(\d+(\.\d+)?|.[²³]?|√\d+)$/.test(text) ? text : `(${text})`);

function spell(pieces: Piece[]): string {
  return pieces
    .map(piece => {
      switch (piece.kind) {
        case 'text':
          return piece.text;
        case 'fraction':
          return `${bracketed(spell(piece.above))}/${bracketed(spell(piece.below))}`;
        case 'root':
          return `√${bracketed(spell(piece.inner))}`;
        case 'sup':
          return `^${bracketed(spell(piece.inner))}`;
        default:
          return spell(piece.inner);
      }
    })
    .join('');
}

/** The text on one baseline, for excerpts, search and screen readers. */
export const plainText = (text: string) => spell(parseMarkup(text));

/** Whether every mark that opens is closed, and every fraction has both its halves. */
export function isWellFormed(text: string): boolean {
  const count = (mark: string) => text.split(mark).length - 1;
  return count('**') % 2 === 0 && count('{') === count('}') && !/[{}]|\/\(\)/.test(plainText(text));
}
