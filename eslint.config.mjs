import js from '@eslint/js';
import compat from 'eslint-plugin-compat';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const APP_FILES = ['core/src/**', 'mobile/{src,platform}/**', 'mobile/index.ts', 'frontend/src/**'];
const NETWORK_MESSAGE =
  'Use ApiClient (core/src/api): it is the only network interface of the app.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
  'importScripts',
];

const DATABASE_SELECTORS = [
  "MemberExpression[property.name='database'][object.name!='adapters']",
  'MemberExpression[property.name=/^(queryRows|executeBatch|statements)$/]',
  'ObjectPattern > Property[key.name=/^(database|queryRows|executeBatch|statements)$/]',
  'ImportDeclaration[source.value=/storage.recordRows$/]',
];

const forbidWorkspaces = (...names) => ({
  regex: `^(@stopfolio/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run frontend → mobile/src → core ← backend, and only tests import dev.',
});
const networkLibraries = {
  regex: '^(axios|ky|superagent|cross-fetch|ws)(/|$)',
  message: NETWORK_MESSAGE,
};
const packageRoots = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import the single function or icon: Metro does not tree-shake.',
};
const platformLibraries = { regex: '^(react|@react|node:)', message: 'core is plain TypeScript.' };
const phoneLibraries = {
  regex:
    '^(@notifee/|@react-native-|@shopify/react-native-skia|(@stopfolio/mobile/|(\\.\\./)+)platform/|react-native-(?!(gesture-handler|reanimated|worklets|safe-area-context|screens|svg|ui-datepicker|zoom-toolkit|web)(/|$)))',
  message: 'Only mobile/platform imports a phone-only library.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const coreRestrictions = [
  forbidWorkspaces('mobile', 'frontend', 'backend', 'dev', 'e2e'),
  platformLibraries,
  packageRoots,
];
const mobileRestrictions = [
  forbidWorkspaces('frontend', 'backend', 'dev', 'e2e'),
  networkLibraries,
  packageRoots,
];

export default typescript.config(
  { ignores: ['**/dist/', '**/build/', '**/test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['{mobile,frontend,dev}/**/*.{ts,tsx}'], ...reactHooks.configs['recommended-latest'] },
  // The supported browsers are the `browserslist` of frontend/package.json.
  {
    files: ['frontend/src/**'],
    ignores: TEST_FILES,
    ...compat.configs['flat/recommended'],
    settings: { lintAllEsApis: true },
  },
  { files: ['mobile/src/**/*.tsx'], ignores: TEST_FILES, ...i18next.configs['flat/recommended'] },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        { name: 'structuredClone', message: 'Hermes has no structuredClone.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['window', 'self', 'global', 'globalThis'].flatMap(object =>
          NETWORK_GLOBALS.map(property => ({ object, property, message: NETWORK_MESSAGE })),
        ),
        ...['sendBeacon', 'downloadFile', 'uploadFiles', 'prefetch'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        { property: 'createWritable', message: 'Safari 18 lacks it. Use writePrivateFile.' },
        { property: 'getTextContent', message: 'It fails in Safari. Use readTextItems.' },
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'core/src/{storage,sync}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...DATABASE_SELECTORS.map(selector => ({
          selector,
          message: 'Only core/src/storage and core/src/sync run SQL. Add a typed query there.',
        })),
      ],
    },
  },
  restrictImports(['core/src/**'], [...coreRestrictions, networkLibraries]),
  restrictImports(['core/src/api/ApiClient.ts'], coreRestrictions),
  restrictImports(['mobile/src/**'], [...mobileRestrictions, phoneLibraries]),
  restrictImports(['mobile/platform/**', 'mobile/index.ts'], mobileRestrictions),
  restrictImports(
    ['frontend/src/**'],
    [forbidWorkspaces('backend', 'dev', 'e2e'), networkLibraries, phoneLibraries, packageRoots],
  ),
  restrictImports(['backend/src/**'], [forbidWorkspaces('mobile', 'frontend', 'dev', 'e2e')]),
);
