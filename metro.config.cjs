const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the URL, so a file cached under another one is stale.
  cacheVersion: `server=${process.env.FOOTROUND_SERVER_URL ?? ''}`,
});
