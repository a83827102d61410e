// Each folder of src/ may import only from those after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'utils',
  'types',
  'model',
  'locales',
  'assets',
].map(name => `./src/${name}`);
const aboveModel = layers.slice(0, layers.indexOf('./src/model'));

const zones = [
  ...layers
    .slice(1)
    .map((target, index) => ({target, from: layers.slice(0, index + 1)})),
  {
    target: ['./src', './App.tsx'],
    from: ['./dev', './test', './server', './bench', './scripts'],
  },
  {target: './src', from: './App.tsx'},
  {target: './server', from: ['./dev', './test', './bench', ...aboveModel]},
  {
    target: [
      ...layers.slice(0, 5),
      './src/services/!(device)/**',
      './src/services/*.ts',
      './App.tsx',
      './dev/browser',
    ],
    from: './src/services/device',
    message: "Only the phone's entry points import the device adapters.",
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {files: ['src/**', 'App.tsx'], rules: {'no-console': 'error'}},
    {
      files: ['src/{model,locales,services}/**', 'server/**'],
      excludedFiles: ['src/services/{device,map}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*']},
        ],
      },
    },
    {files: ['{server,dev,scripts,bench,test}/**'], env: {node: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
