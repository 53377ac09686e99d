module.exports = {
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/content', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
