const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** React is used on every render, and Expo sets up globals when it is imported. */
const RUN_AT_ONCE = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native', 'expo'];

/** One configuration for every entry point in the repository. It swaps no module. */
module.exports = function metroConfig(project) {
  const config = getDefaultConfig(project);
  // In a browser, expo-sqlite is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  config.watchFolders = [path.dirname(__dirname)];
  // A module is run when it is first used, so start-up pays only for Home.
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: RUN_AT_ONCE,
    },
  });
  return config;
};
