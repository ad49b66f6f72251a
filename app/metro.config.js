const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// For the browser's font.
config.resolver.assetExts.push('woff2');

module.exports = config;
