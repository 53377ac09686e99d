const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** One configuration for every entry point in the repository. It swaps no module. */
module.exports = function metroConfig(project) {
  const config = getDefaultConfig(project);
  // In a browser, expo-sqlite is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  config.watchFolders = [path.dirname(__dirname)];
  return config;
};
