import { Inflate, strFromU8 } from 'fflate';
import type { ChecksumProvider } from '../adapters/FileStore';
import type { IncomingFile } from '../adapters/IncomingFile';
import { calculateCrc32 } from './calculateCrc32';
import { assertWellFormed, ZipError } from './ZipError';
import {
  DEFLATE_METHOD,
  DIRECTORY_END,
  DIRECTORY_HEADER,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  readLittleEndian,
  STORED_METHOD,
  ZIP64_END,
  ZIP64_END_LOCATOR,
  ZIP64_FIELD_ID,
} from './zipRecords';

export type ZipSource = Pick<IncomingFile, 'byteCount' | 'readBytes'>;

export interface ZipEntry {
  /** A key for look-ups. It is never used as a path. */
  name: string;
  method: number;
  checksum: number;
  /** As declared; `readZipEntry` enforces it. */
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const MAX_DIRECTORY_BYTE_COUNT = 64 * 1024 * 1024;
/** Deflate expands by at most 1,032 times, so one step adds at most 17 MB. */
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 64 * 1024;

/** Reads the central directory only. */
export async function listZipEntries(file: ZipSource): Promise<ZipEntry[]> {
  const { entryCount, directoryOffset, directorySize } = await readDirectoryEnd(file);
  assertWellFormed(
    directorySize <= MAX_DIRECTORY_BYTE_COUNT,
    `directorySize (${directorySize}) is too large`,
  );
  const directory = await readRange(file, directoryOffset, directorySize);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const header = DIRECTORY_HEADER.decode(directory, offset);
    const { method, checksum, size, compressedSize, headerOffset } = header;
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + header.nameLength;
    const name = strFromU8(directory.subarray(nameOffset, extraOffset), true);
    const entry = { name, method, checksum, size, compressedSize, headerOffset };
    applyZip64Field(entry, directory.subarray(extraOffset, extraOffset + header.extraLength));
    entries.push(entry);
    offset = extraOffset + header.extraLength + header.commentLength;
  }
  assertWellFormed(
    entries.length === entryCount,
    `directory has ${entries.length} of ${entryCount} entries`,
  );
  return entries;
}

/** Holds `entry.size` bytes in memory, so the caller must check that size first. */
export async function readZipEntry(
  file: ZipSource,
  entry: ZipEntry,
  platform?: ChecksumProvider,
): Promise<Uint8Array> {
  const { name, method, size, compressedSize, headerOffset } = entry;
  assertWellFormed(
    method === STORED_METHOD || method === DEFLATE_METHOD,
    `method (${method}) of entry (${name}) is not supported`,
  );
  assertWellFormed(
    compressedSize <= size + MAX_DEFLATE_OVERHEAD_BYTE_COUNT,
    `compressedSize (${compressedSize}) of entry (${name}) exceeds its size (${size})`,
  );
  const { nameLength, extraLength } = LOCAL_HEADER.decode(
    await readRange(file, headerOffset, LOCAL_HEADER.byteCount),
  );
  const data = await readRange(
    file,
    headerOffset + LOCAL_HEADER.byteCount + nameLength + extraLength,
    compressedSize,
  );
  const content = method === DEFLATE_METHOD ? inflateEntry(data, entry) : data;
  assertWellFormed(
    content.length === size && (await calculateCrc32(content, platform)) === entry.checksum,
    `entry (${name}) does not match its checksum`,
  );
  return content;
}

async function readDirectoryEnd(
  file: ZipSource,
): Promise<Record<'entryCount' | 'directoryOffset' | 'directorySize', number>> {
  const tailByteCount = Math.min(
    file.byteCount,
    ZIP64_END_LOCATOR.byteCount + DIRECTORY_END.byteCount + MAX_UINT16,
  );
  const tail = await readRange(file, file.byteCount - tailByteCount, tailByteCount);
  let endOffset = tail.length - DIRECTORY_END.byteCount;
  while (endOffset > 0 && !DIRECTORY_END.isAt(tail, endOffset)) {
    endOffset--;
  }
  const locatorOffset = endOffset - ZIP64_END_LOCATOR.byteCount;
  if (!ZIP64_END_LOCATOR.isAt(tail, locatorOffset)) {
    return DIRECTORY_END.decode(tail, endOffset);
  }
  const locator = ZIP64_END_LOCATOR.decode(tail, locatorOffset);
  return ZIP64_END.decode(await readRange(file, locator.endOffset, ZIP64_END.byteCount));
}

/** The ZIP64 extra field holds, in this order, each value that its 32-bit field could not. */
function applyZip64Field(entry: ZipEntry, extraFields: Uint8Array): void {
  let offset = 0;
  while (
    offset < extraFields.length &&
    readLittleEndian(extraFields, offset, 2) !== ZIP64_FIELD_ID
  ) {
    offset += 4 + readLittleEndian(extraFields, offset + 2, 2);
  }
  for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[field] === MAX_UINT32 && offset + 12 <= extraFields.length) {
      entry[field] = readLittleEndian(extraFields, offset + 4, 8);
      offset += 8;
    }
  }
}

/** Stops as soon as the output exceeds the declared size, where `set` throws. */
function inflateEntry(data: Uint8Array, { name, size }: ZipEntry): Uint8Array {
  const content = new Uint8Array(size);
  let byteCount = 0;
  const inflater = new Inflate(chunk => {
    content.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += INFLATE_STEP_BYTE_COUNT) {
      const endOffset = offset + INFLATE_STEP_BYTE_COUNT;
      inflater.push(data.subarray(offset, endOffset), endOffset >= data.length);
    }
  } catch (error) {
    throw new ZipError(`entry (${name}) does not inflate to its size (${size}): ${error}`);
  }
  return content.subarray(0, byteCount);
}

async function readRange(file: ZipSource, offset: number, length: number): Promise<Uint8Array> {
  assertWellFormed(
    offset + length <= file.byteCount,
    `range (${offset} + ${length}) exceeds byteCount (${file.byteCount})`,
  );
  // A phone's file API reads a length of 0 as "to the end".
  return length === 0 ? new Uint8Array() : file.readBytes(offset, length);
}
