const BLOCK_BYTE_COUNT = 4096;

/** What a file counts towards its account's limit: whole disk blocks. */
export function getChargedByteCount(file: { byteCount: number } | undefined): number {
  return Math.ceil((file?.byteCount ?? 0) / BLOCK_BYTE_COUNT) * BLOCK_BYTE_COUNT;
}
