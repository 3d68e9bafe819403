// These ship as ES modules or as untranspiled React Native source.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@op-engineering',
  '@noble',
  '@reduxjs',
  'react-redux',
  'immer',
  'p-limit',
  'yocto-queue',
  'uuid',
  'uqr',
  // What pdfkit stands on.
  'fontkit',
  'brotli',
  'dfa',
  'unicode-(properties|trie)',
  'linebreak',
];

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/(bench|\\.dev)/'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      transform: {
        '\\.m?js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            plugins: ['babel-plugin-transform-import-meta'],
          },
        ],
      },
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.jsx'],
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.js'],
      transform: { '\\.(mjs|jsx?)$': 'babel-jest' },
    },
  ],
};
