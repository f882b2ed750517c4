import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

test.each([
  '--count 25',
  // A record that arrives by file before it syncs, and the undo of a twice-offered value.
  '--count 1 --first 280',
  '--count 1 --first 1019',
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
