import {
  TEMPORARY_FILE_LIFETIME_MS,
  type FileSharer,
} from '@stopfolio/core/foundation/adapters/FileSharer';
import { ignoreNotFound, openDirectory, TEMPORARY_DIRECTORY_NAME } from '../base/privateFileSystem';

export const browserFileSharer: FileSharer = {
  /** The content passes through a temporary file, so that its size is not limited by memory. */
  async shareFile({ name, mimeType, writeContent }) {
    const directory = await openDirectory(TEMPORARY_DIRECTORY_NAME);
    const handle = await directory.getFileHandle(crypto.randomUUID(), { create: true });
    const deleteFile = (): Promise<unknown> =>
      directory.removeEntry(handle.name).catch(ignoreNotFound);
    const stream = await handle.createWritable();
    try {
      await writeContent(bytes => stream.write(bytes as Uint8Array<ArrayBuffer>));
      await stream.close();
    } catch (error) {
      await stream.abort();
      await deleteFile();
      throw error;
    }
    const url = URL.createObjectURL(new Blob([await handle.getFile()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    // A page cannot observe the end of a download.
    setTimeout(() => {
      URL.revokeObjectURL(url);
      void deleteFile();
    }, TEMPORARY_FILE_LIFETIME_MS);
    return 'downloaded';
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
