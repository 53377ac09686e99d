import { useState } from 'react';

const USUAL_FONT_SIZE = 16;

/** A browser's text-size setting shows in the size of the root element. */
export const useSystemTextScale = () =>
  useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
  )[0];

/** A page cannot tell, and react-native-web always answers yes. */
export const useScreenReader = () => false;

export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
