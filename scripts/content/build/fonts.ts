import { readFileSync } from 'node:fs';
import { faces } from '../../../src/theme/type';
import { filesIn, fromRoot } from '../../paths';
import { JAPANESE_FONTS } from '../fonts';

const range = (first: string, last: string) =>
  Array.from({ length: last.charCodeAt(0) - first.charCodeAt(0) + 1 }, (_, at) =>
    String.fromCharCode(first.charCodeAt(0) + at),
  ).join('');

const ASCII = range(' ', '~');
/** What is typed into search, and what code makes from a number. */
const ALWAYS = ASCII + range('ぁ', 'ん') + range('ァ', 'ヶ') + range('①', '⑳') + '\u00a0…©';

/** The app's wording and the drills' templates are in its source. */
export const appText = () =>
  filesIn('src', /(?<!\.test)\.tsx?$/)
    .map(file => readFileSync(fromRoot(file), 'utf8'))
    .join('');

/** Each face that ships, cut down to the characters that the app can show. */
export function fontCuts(contentText: string) {
  const characters = [...new Set(ALWAYS + appText() + contentText)].sort().join('');
  return [
    ...Object.entries(JAPANESE_FONTS).map(([face, file]) => ({ face, file, characters })),
    {
      face: faces.numeral,
      file: require.resolve('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
      characters: `${ASCII}–—`,
    },
  ];
}
