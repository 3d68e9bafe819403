const inlineSettings = [
  'transform-inline-environment-variables',
  { include: ['FOOTROUND_SERVER_URL'] },
];

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Tests set the environment as they run.
    ...(api.env('test') ? [] : [inlineSettings]),
  ],
});
