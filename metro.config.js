const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

// An import of a fake, a test login or server code fails the production bundle.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['dev', 'server'].map(createDirectoryPattern),
];

// The URL is inlined into cached modules, so a bundle could otherwise call an earlier build's server.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
