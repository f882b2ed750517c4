const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const repositoryRoot = path.dirname(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the repository root, and core/ and dev/ are outside this directory.
  watchFolders: [repositoryRoot],
  server: { unstable_serverRoot: repositoryRoot },
});
