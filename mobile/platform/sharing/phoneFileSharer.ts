import {
  TEMPORARY_FILE_LIFETIME_MS,
  type FileSharer,
  type ShareOutcome,
} from '@stopfolio/core/foundation/adapters/FileSharer';
import { fromByteArray } from 'react-native-quick-base64';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import { deletePath } from '../base/createPhoneFileStore';

let exportCount = 0;

export const phoneFileSharer: FileSharer = {
  shareFile: ({ name, mimeType, writeContent }) =>
    shareTemporaryFile(name, mimeType, path =>
      writeContent(bytes => RNFS.appendFile(path, fromByteArray(bytes), 'base64')),
    ),
  shareText: message => openShareSheet({ message }),
};

/** Lets `writeFile` create the file, opens the share sheet, and deletes the file afterwards. */
export async function shareTemporaryFile(
  name: string,
  mimeType: string,
  writeFile: (path: string) => Promise<void>,
): Promise<ShareOutcome> {
  const directory = `${getExportDirectory()}/${++exportCount}`;
  let isInUse = false;
  try {
    await deletePath(directory);
    await RNFS.mkdir(directory);
    await writeFile(`${directory}/${name}`);
    const outcome = await openShareSheet({
      url: `file://${encodeURI(directory)}/${encodeURIComponent(name)}`,
      type: mimeType,
    });
    // Android reports the choice of an app before that app has read the file.
    isInUse = Platform.OS === 'android';
    return outcome;
  } finally {
    if (isInUse) {
      setTimeout(() => void deletePath(directory), TEMPORARY_FILE_LIFETIME_MS);
    } else {
      await deletePath(directory);
    }
  }
}

/** On Android, react-native-share can serve files from the cache directory only. */
function getExportDirectory(): string {
  return `${RNFS.CachesDirectoryPath}/exports`;
}

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}
