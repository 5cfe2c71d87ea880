const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Keeps the server's virtual environment out of the file watcher.
    blockList: [defaultConfig.resolver.blockList, /[\\/]\.venv[\\/]/].flat(),
  },
});
