import { symbolCard } from '../../src/modules/drawing/symbols';
import type { Kind } from '../../src/modules/drawing/symbols';

/** The drawings of symbols that are listed under their own kind. */
export const cardsOf = (...kinds: Kind[]) =>
  Object.fromEntries(kinds.map(kind => [`sym_${kind}`, symbolCard({ kind })]));
