import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Runs each `<name><suffix>` file of `directory` in its own process, in name order. Command-line
 * arguments select names; without any, all run.
 */
export function runModules(directory: string, suffix: string): void {
  const availableNames = readdirSync(directory)
    .filter(fileName => fileName.endsWith(suffix))
    .map(fileName => fileName.slice(0, -suffix.length));
  const selectedNames = process.argv.length > 2 ? process.argv.slice(2) : availableNames;
  for (const name of selectedNames) {
    if (!availableNames.includes(name)) {
      throw new Error(`name (${name}) must be one of: ${availableNames.join(', ')}`);
    }
    console.log(`\n## ${name}`);
    execFileSync(
      process.execPath,
      ['--expose-gc', '--import', 'tsx', join(directory, name + suffix)],
      { stdio: 'inherit' },
    );
  }
}
