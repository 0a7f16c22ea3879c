const { getDefaultConfig } = require('expo/metro-config');

// Both entry points use this file, each from its own folder.
const config = getDefaultConfig(process.cwd());

// The engine's parts ship as assets.
config.resolver.assetExts.push('bin');

// The address is compiled in, and Metro's cache would otherwise keep the last build's.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
