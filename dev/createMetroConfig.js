const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

/** The config of a dev entry in `entryDirectory`. It transforms modules as the release does. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  // Tests write images there, and each one would trigger a refresh.
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]output[\\/](playwright|screenshots|bench)/,
  ].flat();
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
}

module.exports = { createMetroConfig };
