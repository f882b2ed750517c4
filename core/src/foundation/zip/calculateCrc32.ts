import CRC32 from 'crc-32';
import type { ChecksumProvider } from '../adapters/FileStore';

/** The result is unsigned. */
export async function calculateCrc32(
  bytes: Uint8Array,
  platform?: ChecksumProvider,
): Promise<number> {
  return platform?.calculateCrc32?.(bytes) ?? CRC32.buf(bytes) >>> 0;
}
