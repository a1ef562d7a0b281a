const tsx = require('tsx/cjs/api');

const { createMetroConfig } = require('../createMetroConfig');

const { addPrintEndpoint } = tsx.require('../node/printEndpoint.ts', __filename);

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = config;
