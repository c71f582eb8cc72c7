const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The session token travels to this URL, and a path would be read as a Socket.IO namespace. */
function isValidApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl)) return false;
  const { origin, protocol, hostname } = new URL(apiUrl);
  return origin === apiUrl && (protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname));
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !isValidApiUrl(apiUrl)) {
  throw new Error(
    'EXPO_PUBLIC_API_URL must be an https origin without a trailing slash, such as ' +
      `https://mildair.example.com, received ${apiUrl}`
  );
}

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
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

module.exports = config;
