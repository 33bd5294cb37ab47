const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The server rewrites these as it runs, which would keep Metro's watcher busy.
const NOT_THE_APP = ['data', 'dist', 'test-results'];

const inFolder = name =>
  new RegExp(
    `^${path.join(__dirname, name, path.sep).replace(/[^\w/]/g, '\\$&')}`,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: NOT_THE_APP.map(inFolder)},
});
