import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Runs each `<name><suffix>` file of `directory` in its own process, in name order. Command-line
 * arguments select names; without any, all run. Those in the form `--option=value` are passed on.
 */
export function runModules(directory: string, suffix: string): void {
  const availableNames = readdirSync(directory)
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => fileName.slice(0, -suffix.length));
  const options = process.argv.slice(2).filter(argument => argument.startsWith('--'));
  const names = process.argv.slice(2).filter(argument => !options.includes(argument));
  for (const name of names.length > 0 ? names : availableNames) {
    if (!availableNames.includes(name)) {
      throw new Error(`name (${name}) must be one of: ${availableNames.join(', ')}`);
    }
    console.log(`\n## ${name}`);
    execFileSync(
      process.execPath,
      ['--expose-gc', '--import', 'tsx', join(directory, name + suffix), ...options],
      { stdio: 'inherit' },
    );
  }
}
