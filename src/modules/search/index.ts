import type { Glossary } from '../course';

export interface Document<Hit> {
  hit: Hit;
  title: string;
  /** Other names for it. */
  keywords: string[];
  body: string;
}

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** One spelling for all widths, both letter cases and both kana, with or without ー and markup. */
const fold = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ ー・\-‐−–—_^{}*「」]/g, '');

/** So few kana turn up inside unrelated words, so they count only at the start of a name. */
const FEW_KANA = /^[ぁ-ゖ]{1,2}$/;

export function createSearch<Hit>(documents: readonly Document<Hit>[], glossary: Glossary) {
  const readings = new Map(
    Object.entries(glossary.readings).map(([term, kana]) => [fold(term), fold(kana)]),
  );
  const anyTerm = new RegExp(
    [...readings.keys()].sort((a, b) => b.length - a.length).join('|'),
    'g',
  );
  const spoken = (folded: string) => folded.replace(anyTerm, term => readings.get(term) ?? term);
  const tradeNames = Object.entries(glossary.tradeNames).map(([term, names]) => ({
    term: fold(term),
    names,
  }));

  const index = documents.map(({ hit, title, keywords, body }) => {
    const [heading = '', names = '', text = ''] = [title, keywords.join('\n'), body].map(fold);
    const alsoCalled = (folded: string) =>
      fold(tradeNames.flatMap(one => (folded.includes(one.term) ? one.names : [])).join('\n'));
    const fields = [`${heading}\n${alsoCalled(heading)}`, names, alsoCalled(text), text];
    return { hit, fields: fields.map(field => `\n${field}\n${spoken(field)}`) };
  });

  /** Documents that hold every word of the query, those with it in their title first. */
  return function search(query: string): Hit[] {
    const words = query
      .split(/[\s、，,]+/)
      .map(fold)
      .filter(Boolean)
      .map(word =>
        FEW_KANA.test(word) ? { forms: [`\n${word}`], depth: -1 } : { forms: [word, spoken(word)] },
      );
    if (!words.length) return [];

    return index
      .map(({ hit, fields }) => ({
        hit,
        places: words.map(({ forms, depth }) =>
          fields.slice(0, depth).findIndex(field => forms.some(form => field.includes(form))),
        ),
      }))
      .filter(({ places }) => !places.includes(-1))
      .sort((a, b) => Math.max(...a.places) - Math.max(...b.places))
      .map(({ hit }) => hit);
  };
}
