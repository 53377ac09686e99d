const TIERS = ['atoms', 'molecules', 'organisms', 'templates'];

/** What each folder of src/ may import from src/, besides itself. */
const LAYERS = {
  modules: [],
  theme: [],
  platform: [],
  config: ['modules'],
  services: ['modules'],
  components: ['modules', 'theme', 'config'],
  context: ['modules', 'theme', 'config', 'platform', 'components'],
  hooks: ['modules', 'config', 'platform', 'context', 'navigation/routes.ts'],
  screens: [
    'modules',
    'theme',
    'config',
    'platform',
    'components',
    'context',
    'hooks',
    'navigation/routes.ts',
  ],
  navigation: ['modules', 'theme', 'config', 'components', 'screens'],
};

const SCREENS = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const only = (folder, name, allowed) => ({
  target: `${folder}/${name}`,
  from: folder,
  except: [name, ...allowed],
});
const ladder = (folder, names) => names.map((name, at) => only(folder, name, names.slice(0, at)));

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => only('src', layer, allowed)),
  ...ladder('src/components', TIERS),
  ...SCREENS.map(screen => only('src/screens', screen, [])),
  {
    target: ['src', 'App.tsx', 'index.js'],
    from: ['dev', 'test', 'e2e', 'bench', 'content', 'scripts'],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'assets', 'test-results', '!.eslintrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  overrides: [
    { files: ['e2e/**', 'bench/**'], env: { browser: true, node: true, es2021: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: '*.test.*',
      rules: {
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Alert', 'ToastAndroid'],
            message: 'It does nothing in a browser.',
          },
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Math', property: 'random', message: 'Take a Random.' },
          { object: 'Date', property: 'now', message: 'Take the Clock.' },
          { property: 'toSorted', message: 'Hermes lacks it.' },
          { property: 'absoluteFillObject', message: 'Only a browser has it.' },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: '*.web.*',
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'location', 'navigator', 'fetch'],
      },
    },
    {
      files: ['src/modules/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
      },
    },
  ],
};
