const swcTransform = {
  '\\.(ts|m?js)$': [
    '@swc/jest',
    {
      jsc: {
        target: 'es2022',
        parser: { syntax: 'typescript', decorators: true },
        transform: { legacyDecorator: true, decoratorMetadata: true },
      },
    },
  ],
};
const esmOnlyCorePackages = [
  'image-dimensions',
  'mrz',
  'iso-3166',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
];
const hermesSetupFile = '<rootDir>/dev/testing/removeNonHermesApis.ts';
const modulePathIgnorePatterns = ['<rootDir>/[a-z0-9]+/(dist|build)/'];

function createNodeProject(directory, setupFiles = []) {
  return {
    displayName: directory,
    roots: [`<rootDir>/${directory}`],
    testMatch: ['**/*.test.ts'],
    transform: swcTransform,
    transformIgnorePatterns: [`node_modules/(?!${esmOnlyCorePackages.join('|')})`],
    // A global look-up inside Jest's sandbox is slow enough to dominate image processing.
    sandboxInjectedGlobals: ['Math'],
    modulePathIgnorePatterns,
    setupFiles,
  };
}

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@kayahr',
  '@formatjs',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
  ...esmOnlyCorePackages,
];

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('core', [hermesSetupFile]),
    createNodeProject('backend'),
    createNodeProject('frontend'),
    createNodeProject('dev'),
    {
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/mobile'],
      testMatch: ['**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '^.+\\.(js|mjs|ts|tsx)$': [
          'babel-jest',
          { configFile: `${__dirname}/mobile/babel.config.js` },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
      modulePathIgnorePatterns,
      setupFiles: [hermesSetupFile, '<rootDir>/dev/testing/mockNativeViews.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/configureComponentTests.js'],
    },
  ],
};
