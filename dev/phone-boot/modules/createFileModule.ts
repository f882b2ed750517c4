import { constants, existsSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { join } from 'node:path';
import type { NativeHost } from '../NativeHost';

/** The prefix of the URIs by which another Android app shares a path. */
export const CONTENT_URI_PREFIX = 'content://files';

/** Follows react-native-fs's `RNFSManager`, on real files under `rootDirectory`. */
export function createFileModule({ platform }: NativeHost, rootDirectory: string): object {
  const resolvePath = (path: string): string =>
    path.startsWith(CONTENT_URI_PREFIX)
      ? decodeURIComponent(path.slice(CONTENT_URI_PREFIX.length))
      : path;
  // `NSFileManager` refuses to replace a file.
  const copyFile = (source: string, target: string): Promise<void> =>
    files.copyFile(resolvePath(source), target, platform === 'ios' ? constants.COPYFILE_EXCL : 0);
  const describePath = async (path: string): Promise<object> => {
    const stats = await files.stat(path);
    return {
      path,
      size: stats.size,
      type: Number(stats.isDirectory()),
      ctime: stats.ctimeMs / 1000,
      mtime: stats.mtimeMs / 1000,
    };
  };
  return {
    RNFSDocumentDirectoryPath: join(rootDirectory, 'Documents'),
    RNFSCachesDirectoryPath: join(rootDirectory, 'Caches'),
    RNFSTemporaryDirectoryPath: join(rootDirectory, platform === 'ios' ? 'tmp' : 'Caches'),
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,
    addListener: () => {},
    removeListeners: () => {},
    exists: async (path: string) => existsSync(path),
    mkdir: (path: string) => files.mkdir(path, { recursive: true }),
    stat: describePath,
    readDir: async (path: string) =>
      Promise.all(
        (await files.readdir(path)).map(async name => ({
          name,
          ...(await describePath(join(path, name)).catch(() => ({}))),
        })),
      ),
    readFile: (path: string) => files.readFile(resolvePath(path), 'base64'),
    async read(path: string, length: number, position: number) {
      const handle = await files.open(path);
      const { buffer, bytesRead } = await handle
        .read(Buffer.alloc(length), 0, length, position)
        .finally(() => handle.close());
      return buffer.toString('base64', 0, bytesRead);
    },
    writeFile: (path: string, base64: string) => files.writeFile(path, base64, 'base64'),
    appendFile: (path: string, base64: string) => files.appendFile(path, base64, 'base64'),
    copyFile,
    moveFile: (source: string, target: string) =>
      copyFile(source, target).then(() => files.rm(source)),
    unlink: (path: string) => files.rm(path, { recursive: true }),
  };
}
