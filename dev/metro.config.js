const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro neither resolves nor watches a file outside this root unless it is listed here.
config.watchFolders = ['src', 'assets', 'node_modules'].map(directoryName =>
  path.join(__dirname, '..', directoryName)
);

module.exports = config;
