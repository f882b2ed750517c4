import {
  TEMPORARY_FILE_LIFETIME_MS,
  type FileSharer,
} from '@stopfolio/core/foundation/adapters/FileSharer';
import { ignoreNotFound, openDirectory, TEMPORARY_DIRECTORY_NAME } from '../base/privateFileSystem';
import { writePrivateFile } from '../base/writePrivateFile';

export const browserFileSharer: FileSharer = {
  /** The content passes through a temporary file, so that its size is not limited by memory. */
  async shareFile({ name, mimeType, writeContent }) {
    const directory = await openDirectory(TEMPORARY_DIRECTORY_NAME);
    const handle = await writePrivateFile(
      TEMPORARY_DIRECTORY_NAME,
      crypto.randomUUID(),
      writeContent,
    );
    const url = URL.createObjectURL(new Blob([await handle.getFile()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    // A page cannot observe the end of a download.
    setTimeout(() => {
      URL.revokeObjectURL(url);
      void directory.removeEntry(handle.name).catch(ignoreNotFound);
    }, TEMPORARY_FILE_LIFETIME_MS);
    return 'downloaded';
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
