const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro caches index.tsx with the URL inlined, and would ship an earlier build's server.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? config.cacheVersion;

module.exports = config;
