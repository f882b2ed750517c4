import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

test.each([
  '--count 25',
  '--count 2 --first 1 --http memory',
  '--count 1 --first 3 --http PostgreSQL',
])('three devices with faults converge with no value lost (%s)', options => {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['-r', '@swc-node/register', join(__dirname, 'main.ts'), ...options.split(' ')],
    { cwd: join(__dirname, '../..'), encoding: 'utf8', timeout: 120_000 },
  );
  expect(stdout + stderr).toMatch(/^\d+ seeds, [1-9]\d* edits, 0 failed$/m);
});
