const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Directories whose files change often and hold nothing for the phone. */
const UNWATCHED_DIRECTORIES = ['.dev', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
