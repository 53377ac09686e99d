/** Flows run as each phone would bundle them, with the real sheet, gestures and navigation. */
function phone(platform) {
  const preset = `jest-expo/${platform}`;
  const [untransformed, ...others] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/test/flows'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/flows/setUp.js'],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@gorhom|react-error-boundary|'),
      ...others,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/content', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
