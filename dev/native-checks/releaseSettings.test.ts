import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MOBILE_DIRECTORY } from '../phone-bundles/bundlePaths';

const readSource = path => readFileSync(join(MOBILE_DIRECTORY, path), 'utf8');

test.each([
  [readSource('.env.example'), 1],
  ['SERVER_URL=http://trips.example.com', 1],
  ['SERVER_URL="https://localhost:3001"', 1],
  ['SERVER_URL=https://trips.example.com', 0],
  ['SERVER_URL=', 0],
])("Xcode's release check on environment %# exits with its code", (text, expectedCode) => {
  const directory = mkdtempSync(join(tmpdir(), 'stopfolio-environment-'));
  writeFileSync(join(directory, '.env'), text);
  const { status } = spawnSync(
    'bash',
    [
      require.resolve('react-native/scripts/xcode/with-environment.sh'),
      join(MOBILE_DIRECTORY, 'ios/check-release-environment.sh'),
    ],
    { env: { ...process.env, ENVFILE: join(directory, '.env'), PODS_ROOT: directory } },
  );
  rmSync(directory, { recursive: true });
  expect(status).toBe(expectedCode);
});

test('both release builds run that check', () => {
  expect(readSource('android/app/build.gradle')).toMatch(
    /preReleaseBuild.*dependsOn checkReleaseEnvironment/,
  );
  expect(readSource('ios/Stopfolio.xcodeproj/project.pbxproj')).toContain(
    'check-release-environment.sh',
  );
});

test.each(['xml-v28/backup_rules.xml', 'xml/data_extraction_rules.xml'])(
  '%s backs up the write-ahead log with the database',
  path => {
    const rules = readSource(`android/app/src/main/res/${path}`).match(
      /<include domain="database".*/g,
    );
    const logRules = rules.filter(rule => rule.includes('-wal'));
    expect(logRules.map(rule => rule.replace('-wal', ''))).toEqual(
      rules.filter(rule => !logRules.includes(rule)),
    );
  },
);
