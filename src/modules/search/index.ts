import type { Glossary } from '../course';

export interface Document<Hit> {
  hit: Hit;
  title: string;
  /** Other names for it. */
  keywords: string[];
  body: string;
}

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** One spelling for all widths, both letter cases and both kana, with or without markup. */
const spell = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ ・\-‐−–—_^{}*「」]/g, '');

const shorten = (spelt: string) => spelt.replace(/ー/g, '');
const fold = (text: string) => shorten(spell(text));

/** So few kana turn up inside unrelated words, so they count only at the start of a name. */
const FEW_KANA = /^[ぁ-ゖ]{1,2}$/;
const BODY = 3;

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

  function alsoCalled(spelt: string) {
    const folded = shorten(spelt);
    return spell(
      tradeNames.flatMap(one => (folded.includes(one.term) ? one.names : [])).join('\n'),
    );
  }

  function everyForm(spelt: string) {
    const folded = shorten(spelt);
    return ['', spelt, folded, spoken(folded)].join('\n');
  }

  /** Whether a field holds the word. リレー is told apart by its ー, where りれ would not be. */
  function finder(spelt: string) {
    const word = shorten(spelt);
    const isShort = FEW_KANA.test(word);
    const anywhere = isShort ? [spelt].filter(form => form.length > 2) : [word, spoken(word)];
    return (field: string, at: number) =>
      anywhere.some(form => field.includes(form)) || (at < BODY && field.includes(`\n${word}`));
  }

  const index = documents.map(({ hit, title, keywords, body }) => {
    const [heading = '', names = '', text = ''] = [title, keywords.join('\n'), body].map(spell);
    const fields = [`${heading}\n${alsoCalled(heading)}`, names, alsoCalled(text), text];
    return { hit, fields: fields.map(everyForm) };
  });

  /** Documents that hold every word of the query, those with it in their title first. */
  return function search(query: string): Hit[] {
    const words = query
      .split(/[\s、，,]+/)
      .map(spell)
      .filter(shorten)
      .map(finder);
    if (!words.length) return [];

    return index
      .map(({ hit, fields }) => ({
        hit,
        places: words.map(holdsWord => fields.findIndex(holdsWord)),
      }))
      .filter(({ places }) => !places.includes(-1))
      .sort((a, b) => Math.max(...a.places) - Math.max(...b.places))
      .map(({ hit }) => hit);
  };
}
