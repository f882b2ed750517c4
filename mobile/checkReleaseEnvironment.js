// Gradle and Xcode run this before they bundle a release. It reads the file that react-native-config does.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const environmentPath = path.resolve(__dirname, process.env.ENVFILE || '.env');
const { SERVER_URL } = existsSync(environmentPath)
  ? parseEnv(readFileSync(environmentPath, 'utf8'))
  : {};

if (
  SERVER_URL &&
  !/^https:\/\/(?!localhost(:|\/|$)|127\.|\[::1\]|10\.0\.2\.2\b)/i.test(SERVER_URL)
) {
  process.stderr.write(
    `error: SERVER_URL (${SERVER_URL}) in ${environmentPath} must be empty or a public https origin in a release build\n`,
  );
  process.exitCode = 1;
}
