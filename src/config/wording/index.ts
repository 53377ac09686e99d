import { createContext, useContext } from 'react';
import * as answering from './answering';
import * as coaching from './coaching';
import * as common from './common';
import * as exams from './exams';
import * as learning from './learning';
import * as records from './records';
import * as trouble from './trouble';

export type Language = 'ja' | 'en';

const CATALOGUE = {
  ...answering,
  ...coaching,
  ...common,
  ...exams,
  ...learning,
  ...records,
  ...trouble,
};

export type Wording = { [Part in keyof typeof CATALOGUE]: (typeof CATALOGUE)[Part]['ja'] } & {
  language: Language;
};

function wordingIn(language: Language) {
  const parts = Object.entries(CATALOGUE).map(([part, versions]) => [part, versions[language]]);
  return { ...Object.fromEntries(parts), language } as Wording;
}

export const WORDINGS = { ja: wordingIn('ja'), en: wordingIn('en') };

export const WordingContext = createContext(WORDINGS.ja);

export const useWording = () => useContext(WordingContext);
