import RNFS from 'react-native-fs';
import { createPhoneFileStore, deletePath } from './createPhoneFileStore';

export const phoneMediaFiles = createPhoneFileStore('media', { isBackedUp: true });
export const phoneSnapshotFiles = createPhoneFileStore('snapshots', { isBackedUp: false });

export async function deleteTemporaryFiles(): Promise<void> {
  for (const directory of new Set([RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath])) {
    // The system keeps entries of its own here, which the app may not delete.
    await Promise.allSettled((await RNFS.readDir(directory)).map(entry => deletePath(entry.path)));
  }
}
