const { getDefaultConfig } = require('expo/metro-config');

// Both entry points use this file, each from its own folder.
const config = getDefaultConfig(process.cwd());

// The engine's parts ship as assets.
config.resolver.assetExts.push('bin');

module.exports = config;
