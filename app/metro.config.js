const { getDefaultConfig } = require('expo/metro-config');

// The working directory, because the Expo projects in dev/ and bench/ use this file too.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('wasm'); // expo-sqlite's browser build

module.exports = config;
