import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { validate as isUuid } from 'uuid';
import type { MediaStorage } from './media.storage';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_MODE = 0o600;
// PostgreSQL may be on the same disk, and stops when it is full.
const RESERVED_DISK_FRACTION = 0.1;
const MAX_RESERVED_BYTE_COUNT = 1024 ** 3;
const RESERVED_INODE_FRACTION = 0.01;

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** Stores each file at `<root>/<accountId>/<fileName>`. Entries with other names are left alone. */
export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly root: string) {}

  assertWritable(): Promise<void> {
    return access(this.root, constants.W_OK);
  }

  async getAvailableByteCount(): Promise<number> {
    const { bsize, blocks, bavail, files, ffree } = await statfs(this.root);
    const reservedByteCount = Math.min(
      RESERVED_DISK_FRACTION * blocks * bsize,
      MAX_RESERVED_BYTE_COUNT,
    );
    return ffree < RESERVED_INODE_FRACTION * files
      ? 0
      : Math.max(bavail * bsize - reservedByteCount, 0);
  }

  async writeFile(
    accountId: string,
    fileName: string,
    chunks: AsyncIterable<Uint8Array>,
  ): Promise<void> {
    const directory = join(this.root, accountId);
    await mkdir(directory, DIRECTORY_OPTIONS);
    await writeFile(join(directory, fileName), chunks, {
      flag: 'wx',
      mode: FILE_MODE,
      flush: true,
    });
    const directoryHandle = await open(directory);
    await directoryHandle.sync().finally(() => directoryHandle.close());
  }

  async openFile(accountId: string, fileName: string): Promise<Readable | null> {
    const handle = await open(join(this.root, accountId, fileName)).catch(ignoreMissingFile);
    return handle?.createReadStream() ?? null;
  }

  async getWriteTimeMs(accountId: string, fileName: string): Promise<number | null> {
    const stats = await stat(join(this.root, accountId, fileName)).catch(ignoreMissingFile);
    return stats?.mtimeMs ?? null;
  }

  listAccountIds(): Promise<string[]> {
    return listUuidEntries(this.root);
  }

  listFileNames(accountId: string): Promise<string[]> {
    return listUuidEntries(join(this.root, accountId));
  }

  deleteFile(accountId: string, fileName: string): Promise<void> {
    return rm(join(this.root, accountId, fileName), { force: true });
  }

  deleteAccountFiles(accountId: string): Promise<void> {
    return rm(join(this.root, accountId), { force: true, recursive: true, maxRetries: 3 });
  }
}

async function listUuidEntries(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch(ignoreMissingFile);
  return names?.filter(isUuid) ?? [];
}

export async function openDirectoryMediaStorage(root: string): Promise<DirectoryMediaStorage> {
  const storage = new DirectoryMediaStorage(root);
  try {
    await mkdir(root, DIRECTORY_OPTIONS);
    await storage.assertWritable();
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY (${root}) is not writable: ${(error as Error).message}`);
  }
  return storage;
}
