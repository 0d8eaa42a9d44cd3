const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro's cache key omits inlined variables, so a build could otherwise keep an earlier address.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
