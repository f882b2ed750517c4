import { execFileSync } from 'node:child_process';
import { MOBILE_DIRECTORY } from './bundlePaths';

/** Runs a `react-native` command in mobile/ and returns its output. Throws when it fails. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), command, ...flags],
    {
      cwd: MOBILE_DIRECTORY,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
