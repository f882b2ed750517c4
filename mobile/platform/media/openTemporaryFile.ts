import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { toByteArray } from 'react-native-quick-base64';
import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import { deletePath } from '../base/createPhoneFileStore';

/** react-native-fs does not percent-decode. */
export function convertFileUrlToPath(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}

/** Takes ownership of the file: releasing it deletes it. */
export async function openTemporaryFile(path: string, name = ''): Promise<IncomingFile> {
  const byteCount = Number((await RNFS.stat(path)).size);
  return {
    name,
    byteCount,
    async readBytes(offset, length) {
      const readLength = Math.min(length, byteCount - offset);
      return readLength > 0
        ? toByteArray(await RNFS.read(path, readLength, offset, 'base64'))
        : new Uint8Array();
    },
    releaseFile: () => deletePath(path),
  };
}

/** A path in the cache directory, which no backup includes and which the app's clean-up empties. */
export function createTemporaryPath(): string {
  return `${RNFS.CachesDirectoryPath}/incoming-${createUuid()}`;
}
