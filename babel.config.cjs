const inlineSettings = [
  'transform-inline-environment-variables',
  { include: ['FOOTROUND_SERVER_URL'] },
];

module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.FOOTROUND_SERVER_URL);
  const release = !api.env(['development', 'test']);
  if (release && !/^https:\/\/[^\s/]\S*$/.test(serverUrl)) {
    throw new Error(
      'A release build needs FOOTROUND_SERVER_URL set to an https:// address.',
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      // Tests set the environment as they run.
      ...(api.env('test') ? [] : [inlineSettings]),
    ],
  };
};
