const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { readFirebaseOptions } = tsx.require('./services/firebase/options.ts', __filename);

// Every release bundle loads this file, so a missing variable fails the build, not the launch.
readFirebaseOptions();

module.exports = getDefaultConfig(__dirname);
