const fs = require('node:fs');
const path = require('node:path');
const hermesLacks = require('./test/hermes/lacks.cjs');

// Each layer may import only those after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['store', 'api'],
  ['device'],
  ['styles', 'utils'],
];

const layerZones = layers.flatMap((layer, depth) =>
  layer.flatMap(name =>
    layers
      .slice(0, depth + 1)
      .flat()
      .filter(other => other !== name)
      .map(other => ({ target: `./src/${name}`, from: `./src/${other}` })),
  ),
);

const screensFolder = path.join(__dirname, 'src/screens');
const screenZones = fs.readdirSync(screensFolder).map(area => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Screen areas navigate to each other. Share it in components/.',
}));

const zones = [
  ...layerZones,
  ...screenZones,
  {
    target: './src/components/common',
    from: ['./src/sync', './src/store', './src/api'],
    message: 'Common parts take props only.',
  },
  { target: './domain', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  {
    target: ['./App.jsx', './index.js', './src', './server', './domain'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code works without dev/, test/ and bench/.',
  },
];

const tests = ['**/*.test.js', '**/*.test.jsx', '__tests__/**', 'test/**'];

const notOnPhones = {
  message: 'Hermes lacks this, so it would fail on a phone.',
};
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...hermesLacks.globals.map(name => ({ name, ...notOnPhones })),
    { name: 'URL', message: 'React Native’s URL only imitates the standard.' },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(hermesLacks.statics).flatMap(([object, names]) =>
      names.map(property => ({ object, property, ...notOnPhones })),
    ),
    ...[...new Set(Object.values(hermesLacks.methods).flat())].map(
      property => ({ property, ...notOnPhones }),
    ),
  ],
  'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'coverage/', '!.eslintrc.cjs', '!.ci'],
  rules: {
    'import/extensions': ['error', 'ignorePackages'],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
      rules: {
        'no-unused-vars': [
          'error',
          { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
        ],
      },
    },
    {
      files: ['*.js', '*.jsx'],
      excludedFiles: tests,
      rules: { 'import/no-restricted-paths': ['error', { zones }] },
    },
    {
      files: ['./App.jsx', './index.js', 'src/**', 'domain/**'],
      excludedFiles: tests,
      rules: hermesRules,
    },
    {
      files: ['domain/**'],
      excludedFiles: tests,
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='moment'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Rules have no clock. Take the time as an argument.',
          },
        ],
      },
    },
    {
      files: ['*.cjs', '.ci/**', 'server/**', 'dev/**', 'bench/**', 'e2e/**'],
      env: { node: true },
    },
    { files: ['dev/preview/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: tests, env: { node: true, jest: true } },
  ],
};
