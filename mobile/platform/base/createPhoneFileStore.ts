import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import RNFS from 'react-native-fs';
import NativeChecksum from '../specs/NativeChecksum';

const PARTIAL_SUFFIX = '.partial';

/** The root directory is resolved on each call, because iOS moves it when the app is updated. */
export function createPhoneFileStore(
  directoryName: string,
  { isBackedUp }: { isBackedUp: boolean },
): FileStore {
  const getDirectory = (): string => `${RNFS.DocumentDirectoryPath}/${directoryName}`;
  const getPath = (fileId: string): string => `${getDirectory()}/${encodeURIComponent(fileId)}`;
  const hasFile = (fileId: string): Promise<boolean> => RNFS.exists(getPath(fileId));

  return {
    hasFile,
    calculateCrc32: bytes => NativeChecksum.calculateCrc32(fromByteArray(bytes)),
    async writeFile(fileId, bytes) {
      const path = getPath(fileId);
      await RNFS.mkdir(getDirectory(), { NSURLIsExcludedFromBackupKey: !isBackedUp });
      try {
        await RNFS.writeFile(path + PARTIAL_SUFFIX, fromByteArray(bytes), 'base64');
        await deletePath(path);
        await RNFS.moveFile(path + PARTIAL_SUFFIX, path);
      } finally {
        await deletePath(path + PARTIAL_SUFFIX);
      }
    },
    readFile: async fileId =>
      (await hasFile(fileId)) ? toByteArray(await RNFS.readFile(getPath(fileId), 'base64')) : null,
    getFileUri: async fileId => ((await hasFile(fileId)) ? `file://${getPath(fileId)}` : null),
    async listFileIds() {
      const fileNames = (await RNFS.exists(getDirectory()))
        ? await RNFS.readdir(getDirectory())
        : [];
      return fileNames
        .filter(fileName => !fileName.endsWith(PARTIAL_SUFFIX))
        .map(decodeURIComponent);
    },
    deleteFile: fileId => deletePath(getPath(fileId)),
    deleteAllFiles: () => deletePath(getDirectory()),
  };
}

/** Deletes a file or a directory tree. Succeeds when it is absent. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
