const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { addPrintEndpoint } = tsx.require('../node/printEndpoint.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = config;
