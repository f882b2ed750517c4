import type { IncomingFile } from '../foundation/adapters/IncomingFile';
import { consumeFile } from './importAttachment';

/** Presents pasted text or a stored file to the code that reads incoming files. */
export function wrapBytes(name: string, bytes: Uint8Array): IncomingFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    releaseFile: async () => {},
  };
}

/** A copy that can be read more than once. A file that is refused stays as it is, to be reported. */
export function retainFile(file: IncomingFile): Promise<IncomingFile> {
  return consumeFile(file).then(
    bytes => wrapBytes(file.name, bytes),
    () => file,
  );
}
