import { strToU8, zipSync } from 'fflate';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { readNativeSources } from '../native-checks/nativeSources';
import { REPOSITORY_ROOT } from '../phone-bundles/bundlePaths';
import { editNativeSource } from '../testing/editNativeSource';
import androidRemovals from './allowlists/androidRemovals.json';
import { auditPrivacy } from './auditPrivacy';
import { readBundle } from './bundles';
import { readNativeLibrary } from './nativeLibraries';

const sources = readNativeSources();
let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'stopfolio-audit-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

const listProblems = input =>
  Object.values(auditPrivacy({ bundles: [], libraries: [], sources, ...input })).flat();
const createManifest = permission =>
  `<manifest><uses-permission android:name="android.permission.${permission}" /></manifest>`;

function writeFiles(contents) {
  for (const path of Object.keys(contents)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), contents[path]);
  }
}

function auditBundle({ code = '', sourcePath = 'node_modules/react/index.js' }) {
  writeFiles({
    'assets/main.js': code,
    'assets/main.js.map': JSON.stringify({ sources: [join(REPOSITORY_ROOT, sourcePath)] }),
  });
  return listProblems({ bundles: [{ name: 'web', ...readBundle(directory) }] });
}

function auditLibrary(contents, name = 'react-native-share') {
  writeFiles({ 'Library.podspec': '', ...contents });
  const platforms = {
    android: { sourceDir: directory },
    ios: { podspecPath: join(directory, 'Library.podspec') },
  };
  return listProblems({ libraries: [readNativeLibrary({ name, platforms })] });
}

test('passes an allowed package, a link in a comment and a permission that the app removes', () => {
  expect(auditBundle({ code: '/*! https://licence.example.com */ run();' })).toEqual([]);
  expect(auditLibrary({ 'AndroidManifest.xml': createManifest('WRITE_EXTERNAL_STORAGE') })).toEqual(
    [],
  );
});

test('refuses a bundle that has not been built', () => {
  expect(() => readBundle(directory)).toThrow('has no source map');
});

test.each([
  ['mixpanel-browser', { sourcePath: 'node_modules/mixpanel-browser/index.js' }],
  ['@sentry/core', { sourcePath: 'node_modules/react/node_modules/@sentry/core/index.js' }],
  ['dev/fakes/FakeBilling.ts', { sourcePath: 'dev/fakes/FakeBilling.ts' }],
  ['metrics.example.net', { code: 'send(`https://Metrics.Example.net/${id}`)' }],
  ['live.example.dev', { code: 'connect("wss://live.example.dev")' }],
  ['ads.example.com', { code: 'send(scheme + "ads.example.com/pixel")' }],
  ['tracker.example', { code: 'send("https://github.com@tracker.example")' }],
  ['192.0.2.1', { code: 'send("http://192.0.2.1:8080")' }],
])('fails on %s in a bundle', (expectedEntry, bundle) => {
  expect(auditBundle(bundle)).toEqual([expect.stringContaining(`web: (${expectedEntry})`)]);
});

test('fails on an autolinked analytics package that no JavaScript imports', () => {
  expect(auditLibrary({}, '@react-native-firebase/analytics')).toEqual([
    expect.stringContaining('(@react-native-firebase/analytics)'),
  ]);
});

test.each([
  ['READ_CONTACTS', 'src/main/AndroidManifest.xml', createManifest('READ_CONTACTS')],
  [
    'RECORD_AUDIO',
    'libs/core.aar',
    zipSync({ 'AndroidManifest.xml': strToU8(createManifest('RECORD_AUDIO')) }),
  ],
  ['com.example:ads', 'build.gradle', `implementation 'com.example:ads:1.0'`],
  ['com.example:ads', 'build.gradle.kts', 'api(platform("com.example:ads:$version"))'],
  ['libs.analytics', 'build.gradle', 'implementation libs.analytics'],
  ['FirebaseAnalytics', 'Library.podspec', `s.dependency 'FirebaseAnalytics'`],
])("fails on %s in a library's %s", (expectedEntry, path, content) => {
  expect(auditLibrary({ [path]: content })).toEqual([expect.stringContaining(`${expectedEntry})`)]);
});

test.each(Object.keys(androidRemovals))('fails without the removal of %s', removal => {
  const [tagName, name] = removal.split(' ');
  const element = new RegExp(`<${tagName}\\s+android:name="${name}"[^>]+>`);
  const editedSources = editNativeSource(sources, 'AndroidManifest', element, '<!-- $& -->');
  expect(listProblems({ sources: editedSources })).toEqual([
    `AndroidManifest.xml must remove (${removal})`,
  ]);
});

test.each([
  ['READ_SMS', 'AndroidManifest', 'permission.CAMERA', 'permission.READ_SMS'],
  [
    'MetricsOptOut',
    'AndroidManifest',
    'OptOut" android:value="true"',
    'OptOut" android:value="false"',
  ],
  ['react-native-maps/Google', 'Podfile', /$/, `pod 'react-native-maps/Google'`],
  ['NSUserTrackingUsageDescription', 'Stopfolio/Info.plist', 'NSCamera', 'NSUserTracking'],
  ['must declare no tracking', 'Stopfolio/PrivacyInfo', '<false/>', '<true/>'],
  ['accessed APIs', 'Stopfolio/PrivacyInfo', 'DiskSpace', 'UserDefaults'],
])('reports %s in the %s of the app', (expectedText, pathPattern, search, replacement) => {
  const editedSources = editNativeSource(sources, pathPattern, search, replacement);
  expect(listProblems({ sources: editedSources })).toEqual([expect.stringContaining(expectedText)]);
});
