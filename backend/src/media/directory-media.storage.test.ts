import { statfs } from 'node:fs/promises';
import { DirectoryMediaStorage } from './directory-media.storage';

jest.mock('node:fs/promises');

const MEGABYTE = 1024 * 1024;

test.each([
  ['keeps 1 GB of a large disk', { blocks: 500_000, bavail: 1500 }, 476],
  ['keeps a tenth of a small disk', { blocks: 1000, bavail: 300 }, 200],
  ['has no room within the reserve', { blocks: 1000, bavail: 99 }, 0],
  ['has no room without inodes', { blocks: 1000, bavail: 900, files: 1000, ffree: 9 }, 0],
])('%s', async (_name, statistics, expectedMegabyteCount) => {
  statfs.mockResolvedValue({ bsize: MEGABYTE, files: 0, ffree: 0, ...statistics });
  expect(await new DirectoryMediaStorage('media').getAvailableByteCount()).toBe(
    expectedMegabyteCount * MEGABYTE,
  );
});
