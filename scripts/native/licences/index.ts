import { readdirSync, readFileSync } from 'node:fs';
import { fromRoot } from '../../paths';
import { packageName } from '../packages';

export const LICENCES_FILE = 'assets/licences.json';

export interface Licence {
  name: string;
  licence: string;
  text: string;
}

const read = (file: string) =>
  readFileSync(fromRoot(file), 'utf8')
    .split('\n')
    .map(line => line.trim())
    .join('\n')
    .trim();

const kept = (name: string) => read(`scripts/native/licences/${name}.txt`);
const mit = (holder: string) => `Copyright (c) ${holder}\n\n${kept('MIT')}`;
const ofFont = (family: string) => read(`node_modules/@expo-google-fonts/${family}/LICENSE_FONT`);

const META = read('node_modules/react-native/LICENSE');

/** Packages that are published without their licence file. */
const MISSING_TEXTS: [RegExp, string][] = [
  [/^(@react-native\/|metro-runtime$)/, META],
  [/^fast-base64-decode$/, kept('MIT')],
];

export function licenceOfPackage(folder: string): Licence {
  const name = packageName(folder);
  const file = readdirSync(fromRoot(folder)).find(one => /^licen[cs]e/i.test(one));
  const text = file
    ? read(`${folder}/${file}`)
    : MISSING_TEXTS.find(([names]) => names.test(name))?.[1];
  if (!text)
    throw new Error(
      `${name} has no licence file. Give its text in scripts/native/licences/index.ts.`,
    );
  return { name, licence: JSON.parse(read(`${folder}/package.json`)).license, text };
}

/** One entry, so that the long text is stored once. */
const APACHE_LIBRARIES =
  'AndroidX, Apache Commons, fast_float, fbjni, Folly, Gson, Kotlin, Material Components, OkHttp, Okio, SoLoader';

const OTHERS = [
  ['BIZ UDPGothic', 'OFL-1.1', ofFont('biz-udpgothic')],
  ['Bricolage Grotesque', 'OFL-1.1', ofFont('bricolage-grotesque')],
  [APACHE_LIBRARIES, 'Apache-2.0', kept('Apache-2.0')],
  ['Brotli', 'MIT', mit('2009, 2010, 2013-2015 by the Brotli Authors')],
  ['double-conversion', 'BSD-3-Clause', kept('double-conversion')],
  ['fmt', 'MIT', mit('2012 - present, Victor Zverovich and {fmt} contributors')],
  ['Fresco', 'MIT', META],
  ['glog', 'BSD-3-Clause', kept('glog')],
  ['Hermes', 'MIT', META],
  ['SocketRocket', 'BSD-3-Clause', kept('SocketRocket')],
  ['SQLite', 'Public domain', kept('SQLite')],
  [
    'web-streams-polyfill',
    'MIT',
    mit('2024 Mattias Buelens, Diwank Singh Tomer and other contributors'),
  ],
  ['Yoga', 'MIT', META],
] as const;

/** What ships without being a package of its own: fonts, and libraries inside React Native and Expo. */
export const OTHER_LICENCES: Licence[] = OTHERS.map(([name, licence, text]) => ({
  name,
  licence,
  text,
}));
