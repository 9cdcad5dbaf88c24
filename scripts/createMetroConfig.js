const { getDefaultConfig } = require('expo/metro-config');

/** Builds the Metro configuration that every Expo project in this repository uses. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate a module on first use, which keeps unopened screens out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
