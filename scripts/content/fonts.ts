import { openSync } from 'fontkit';
import type { Font } from 'fontkit';
import { LETTERING } from '../../src/modules/drawing';

/** The whole Japanese faces, by the family name that the app uses. */
export const JAPANESE_FONTS = {
  [LETTERING.regular]:
    require.resolve('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
  [LETTERING.bold]:
    require.resolve('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'),
};

const covered = new Set((openSync(JAPANESE_FONTS[LETTERING.regular]) as Font).characterSet);

export const missingGlyphs = (text: string) =>
  [...new Set(text)].filter(one => one !== '\n' && !covered.has(one.codePointAt(0) ?? 0));
