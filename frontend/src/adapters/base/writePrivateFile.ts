import type { OutgoingFile } from '@stopfolio/core/foundation/adapters/FileSharer';
import { transfer, wrap, type Remote } from 'comlink';
import type { FileWriterApi } from './fileWriter.worker';
import { ignoreNotFound, openDirectory } from './privateFileSystem';

let writeBytes: Remote<FileWriterApi> | undefined;

/**
 * Creates a file, and removes it if `writeContent` fails. It writes through a worker's sync handle,
 * because Safari before 26 has no `createWritable`.
 */
export async function writePrivateFile(
  directoryName: string,
  fileName: string,
  writeContent: OutgoingFile['writeContent'],
): Promise<FileSystemFileHandle> {
  writeBytes ??= wrap<FileWriterApi>(
    new Worker(new URL('./fileWriter.worker.ts', import.meta.url), { type: 'module' }),
  );
  const directory = await openDirectory(directoryName);
  let byteCount = 0;
  try {
    await writeContent(bytes => {
      // WebKit writes a view's whole backing buffer, so the bytes are copied to an exact one.
      const { buffer } = new Uint8Array(bytes);
      byteCount += bytes.length;
      return writeBytes!(
        directoryName,
        fileName,
        byteCount - bytes.length,
        transfer(buffer, [buffer]),
      );
    });
  } catch (error) {
    await directory.removeEntry(fileName).catch(ignoreNotFound);
    throw error;
  }
  return directory.getFileHandle(fileName, { create: true });
}
