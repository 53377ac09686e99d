const NEGATIVE = [
  '誤っている',
  '不適切な',
  '適切でない',
  '正しくない',
  '使用されていない',
  '使用されることのない',
  '(?:使用|施設|施工|省略|従事|測定|販売)?できない',
  '(?:使用|適合|該当)しない',
  '必要(?:の|が|で)ない',
  '必要としない',
  '含まれない',
  '適用を受けない',
].join('|');
const POSITIVE = '正しい|最も適切な|適切な|使用されている';
const ASKED = '(?=もの|の?は|組合せ|[^，。\\n]{1,16}は。)';

const POLARITY = new RegExp(`(?:${NEGATIVE}|${POSITIVE})${ASKED}`, 'g');
const WHOLLY_NEGATIVE = new RegExp(`^(?:${NEGATIVE})$`);

/** The last phrase before は。 that says whether the right or the wrong choice is wanted. */
function polarityOf(stem: string) {
  const asked = stem.slice(0, stem.lastIndexOf('は。') + 2);
  const sentenceStart = asked.lastIndexOf('。', asked.length - 2);
  return [...asked.matchAll(POLARITY)].filter(match => match.index > sentenceStart).at(-1);
}

export const isNegativeStem = (stem: string) => WHOLLY_NEGATIVE.test(polarityOf(stem)?.[0] ?? '');

/** Sets 誤っている and its kin in bold, as the real paper does, unless the writer chose the bold. */
export function stressPolarity(stem: string): string {
  const match = stem.includes('**') ? undefined : polarityOf(stem);
  if (!match) return stem;
  return `${stem.slice(0, match.index)}**${match[0]}**${stem.slice(match.index + match[0].length)}`;
}
