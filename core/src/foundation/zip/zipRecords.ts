import { assertWellFormed } from './ZipError';

// The records of the ZIP specification (PKWARE APPNOTE 4.3) that `readZip` decodes. The library
// table in docs/architecture.md says why no library reads them.

export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
export const ZIP64_FIELD_ID = 1;

export interface ZipRecord<Field extends string> {
  byteCount: number;
  decode(bytes: Uint8Array, offset?: number): Record<Field, number>;
  isAt(bytes: Uint8Array, offset: number): boolean;
}

export function readLittleEndian(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** `fieldSizes` gives each little-endian field's size in bytes, in order. */
function defineRecord<Field extends string>(
  signature: number[],
  fieldSizes: Record<Field, number>,
): ZipRecord<Field> {
  let byteCount = signature.length;
  const fields = (Object.entries(fieldSizes) as [Field, number][]).map(([name, size]) => {
    byteCount += size;
    return { name, size, offset: byteCount - size };
  });
  const isAt = (bytes: Uint8Array, offset: number): boolean =>
    offset + byteCount <= bytes.length &&
    signature.every((byte, index) => bytes[offset + index] === byte);
  return {
    byteCount,
    isAt,
    decode(bytes, start = 0) {
      assertWellFormed(
        isAt(bytes, start),
        `ZIP record with signature (${signature.join(' ')}) is missing`,
      );
      const values = {} as Record<Field, number>;
      for (const { name, size, offset } of fields) {
        values[name] = readLittleEndian(bytes, start + offset, size);
      }
      return values;
    },
  };
}

const ENTRY_FIELD_SIZES = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  time: 2,
  date: 2,
  checksum: 4,
  compressedSize: 4,
  size: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineRecord([0x50, 0x4b, 3, 4], ENTRY_FIELD_SIZES);
export const DIRECTORY_HEADER = defineRecord([0x50, 0x4b, 1, 2], {
  versionMadeBy: 2,
  ...ENTRY_FIELD_SIZES,
  commentLength: 2,
  diskNumber: 2,
  attributes: 6,
  headerOffset: 4,
});
export const ZIP64_END = defineRecord([0x50, 0x4b, 6, 6], {
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskNumbers: 8,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});
export const ZIP64_END_LOCATOR = defineRecord([0x50, 0x4b, 6, 7], {
  diskNumber: 4,
  endOffset: 8,
  diskCount: 4,
});
export const DIRECTORY_END = defineRecord([0x50, 0x4b, 5, 6], {
  diskNumbers: 4,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});
