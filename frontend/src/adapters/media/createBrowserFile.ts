import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';

export function createBrowserFile(file: File): IncomingFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    releaseFile: async () => {},
  };
}
