const tsx = require('tsx/cjs/api');

const { createMetroConfig } = require('./metro.base');

const { readFirebaseOptions } = tsx.require('./services/firebase/options.ts', __filename);

// Every release bundle loads this file, so a missing variable fails the build, not the launch.
readFirebaseOptions();

module.exports = createMetroConfig(__dirname);
