const path = require('node:path');

const { createMetroConfig } = require('../metro.base');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
