const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

/** The config of a dev entry in `entryDirectory`. It transforms modules as the release does. */
function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(entryDirectory, '../..')];
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
}

module.exports = { createMetroConfig };
