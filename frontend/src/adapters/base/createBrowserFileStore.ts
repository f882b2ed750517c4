import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import {
  deleteDirectory,
  ignoreNotFound,
  openDirectory,
  TEMPORARY_DIRECTORY_NAME,
  type MovableFileHandle,
} from './privateFileSystem';
import { writePrivateFile } from './writePrivateFile';

export function createBrowserFileStore(directoryName: string): FileStore {
  const objectUrls = new Map<string, string>();

  /** An empty file is what an earlier release left of an interrupted write, and counts as absent. */
  async function findFile(fileId: string): Promise<File | null> {
    const directory = await openDirectory(directoryName);
    const file = await directory
      .getFileHandle(fileId)
      .then(handle => handle.getFile())
      .catch(ignoreNotFound);
    return file?.size ? file : null;
  }

  function revokeObjectUrl(fileId: string): void {
    URL.revokeObjectURL(objectUrls.get(fileId) ?? '');
    objectUrls.delete(fileId);
  }

  return {
    async writeFile(fileId, bytes) {
      const handle = await writePrivateFile(
        TEMPORARY_DIRECTORY_NAME,
        crypto.randomUUID(),
        appendBytes => appendBytes(bytes),
      );
      const directory = await openDirectory(directoryName);
      await directory.removeEntry(fileId).catch(ignoreNotFound);
      await (handle as MovableFileHandle).move(directory, fileId);
      revokeObjectUrl(fileId);
    },
    async readFile(fileId) {
      const file = await findFile(fileId);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    hasFile: async fileId => (await findFile(fileId)) !== null,
    async getFileUri(fileId) {
      const file = objectUrls.has(fileId) ? null : await findFile(fileId);
      if (file && !objectUrls.has(fileId)) {
        objectUrls.set(fileId, URL.createObjectURL(file));
      }
      return objectUrls.get(fileId) ?? null;
    },
    async listFileIds() {
      const fileIds: string[] = [];
      for await (const handle of (await openDirectory(directoryName)).values()) {
        if (
          handle.kind === 'file' &&
          !handle.name.endsWith('.crswap') &&
          (await handle.getFile().catch(ignoreNotFound))?.size
        ) {
          fileIds.push(handle.name);
        }
      }
      return fileIds;
    },
    async deleteFile(fileId) {
      revokeObjectUrl(fileId);
      await (await openDirectory(directoryName)).removeEntry(fileId).catch(ignoreNotFound);
    },
    async deleteAllFiles() {
      [...objectUrls.keys()].forEach(revokeObjectUrl);
      await deleteDirectory(directoryName);
    },
  };
}
