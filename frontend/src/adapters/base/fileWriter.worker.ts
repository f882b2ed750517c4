import { expose } from 'comlink';
import { openDirectory, type WorkerFileHandle } from './privateFileSystem';

/** Writes at `offset`, into a file that is created if it is absent. */
async function writeBytes(
  directoryName: string,
  fileName: string,
  offset: number,
  buffer: ArrayBuffer,
): Promise<void> {
  const directory = await openDirectory(directoryName);
  const handle = (await directory.getFileHandle(fileName, { create: true })) as WorkerFileHandle;
  const access = await handle.createSyncAccessHandle();
  try {
    const writtenCount = access.write(buffer, { at: offset });
    if (writtenCount !== buffer.byteLength) {
      throw new Error(`the storage quota took ${writtenCount} of ${buffer.byteLength} bytes`);
    }
    access.flush();
  } finally {
    access.close();
  }
}

export type FileWriterApi = typeof writeBytes;

expose(writeBytes);
