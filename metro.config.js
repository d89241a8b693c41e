const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Directories whose files change often and hold nothing for the phone. */
const UNWATCHED_DIRECTORIES = [
  '.dev',
  'build',
  'screenshots',
  'server',
  'test-results',
];

const { WATTKEEP_SERVER_URL, WATTKEEP_STATION_URL } = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

function assertReleaseSettings() {
  if (!/^https:\/\/\S*[^\s/]$/.test(WATTKEEP_SERVER_URL)) {
    throw new Error(
      `A release build needs WATTKEEP_SERVER_URL set to an https address without a trailing slash; got ${WATTKEEP_SERVER_URL}`,
    );
  }
  if (WATTKEEP_STATION_URL !== undefined) {
    throw new Error(
      `A release build needs WATTKEEP_STATION_URL unset; got ${WATTKEEP_STATION_URL}`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the addresses into index.js, so a change must invalidate the cache.
  cacheVersion: `${WATTKEEP_SERVER_URL} ${WATTKEEP_STATION_URL}`,
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
  transformer: {
    getTransformOptions(entryFiles, options) {
      if (!options.dev) {
        assertReleaseSettings();
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options);
    },
  },
});
