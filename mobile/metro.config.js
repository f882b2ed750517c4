const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { execSync } = require('node:child_process');
const path = require('node:path');

const repositoryRoot = path.dirname(__dirname);

// Here, every way of bundling builds the page: Xcode, Gradle and the development server.
execSync('npm run -s build:decoder-page -w frontend', { cwd: repositoryRoot, stdio: 'inherit' });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the repository root, and core/ and dev/ are outside this directory.
  watchFolders: [repositoryRoot],
  server: { unstable_serverRoot: repositoryRoot },
});
