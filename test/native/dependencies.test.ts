import { preProcessFile } from 'typescript';
import { LICENCES_FILE, OTHER_LICENCES } from '../../scripts/native/licences';
import { linkedPackages, packageName } from '../../scripts/native/packages';
import { readJson, readText } from './files';

const { packages: locked } = readJson('package-lock.json');

test.each([
  ['expo', '57.0.26', 'the scene life cycle'],
  ['expo-modules-core', '57.0.20', 'SQLite objects that Android does not release early'],
  ['expo-sqlite', '57.0.5', 'commits that recover from a lock error'],
  ['react-native', '0.86.3', "the fix to Hermes's use of memory"],
  ['react-native-reanimated', '4.5.3', 'animations that do not jump back'],
])('%s is locked once, at %s or later, for %s', (name, floor) => {
  const copies = Object.keys(locked).filter(folder => packageName(folder) === name);
  expect(copies).toHaveLength(1);
  expect(
    locked[copies[0]].version.localeCompare(floor, 'en', { numeric: true }),
  ).toBeGreaterThanOrEqual(0);
});

test('the entry point adds `crypto` before anything can load uuid', () => {
  const [first] = preProcessFile(readText('index.js')).importedFiles;
  expect(first.fileName).toBe('react-native-get-random-values');
});

test('the licences cover the fonts and all that is linked natively', () => {
  const licences = readJson(LICENCES_FILE);
  const listed = licences.map(({ name }) => name);
  const linked = ['ios', 'android'].flatMap(linkedPackages).map(packageName);

  expect(linked).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-bootsplash']));
  expect(linked.filter(name => !listed.includes(name))).toEqual([]);
  expect(licences).toEqual(expect.arrayContaining(OTHER_LICENCES));
});
