import type { Piece } from '../../../modules/text';

/** A run up to the end of its kana or punctuation, or its space: a line may break after it. */
const PHRASE = /[^ ，。：ぁ-ん]*[ぁ-ん]*[ ，。：）]*/g;
const MAY_BREAK_AFTER = /[ ，。：ぁ-ん]$/;

export type Part =
  Exclude<Piece, { kind: 'text' }> | { kind: 'text'; text: string; bold?: boolean };

function partsOf(pieces: Piece[], bold = false): Part[] {
  return pieces.flatMap((piece): Part[] => {
    if (piece.kind === 'bold') return partsOf(piece.inner, true);
    if (piece.kind !== 'text') return [piece];
    return (piece.text.match(PHRASE) ?? [])
      .filter(Boolean)
      .map(text => ({ kind: 'text', text, bold }));
  });
}

/** Groups a line so that a break never parts a letter from its subscript or a comma from its word. */
export function phrasesOf(pieces: Piece[]): Part[][] {
  const phrases: Part[][] = [];
  for (const part of partsOf(pieces)) {
    const open = phrases.at(-1);
    const last = open?.at(-1);
    const isClosing = part.kind === 'text' && /^[，。）)²³]/.test(part.text);
    const mayBreak =
      last?.kind === 'text' ? MAY_BREAK_AFTER.test(last.text) : last?.kind === 'fraction';
    if (open && (!mayBreak || isClosing)) open.push(part);
    else phrases.push([part]);
  }
  return phrases;
}
