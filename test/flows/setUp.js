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
