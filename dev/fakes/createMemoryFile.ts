import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';

export function createMemoryFile(name: string, bytes: Uint8Array): IncomingFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    releaseFile: async () => {},
  };
}
