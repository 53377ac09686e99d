import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

// Hermes lacks it.
delete Array.prototype.toSorted;

// Jest has no native views, which the sheet says each time that it opens.
const { warn } = console;
console.warn = (...parts) => /scrollable node handle/.test(parts[0]) || warn(...parts);
