import CRC32 from 'crc-32';
import { deflateSync, strToU8 } from 'fflate';
import type { AppendBytes } from '../../../foundation/adapters/FileSharer';
import {
  DEFLATE_METHOD,
  DIRECTORY_END,
  DIRECTORY_HEADER,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  STORED_METHOD,
  ZIP64_END,
  ZIP64_END_LOCATOR,
  ZIP64_OFFSET_FIELD,
} from './zipRecords';

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** 1 January 1980, the format's first day. The manifest has the time of the export. */
const ENTRY_DATE = 0x21;
const ZIP64_END_REMAINING_SIZE = 44;
const BUFFER_BYTE_COUNT = 1024 * 1024;

/** Writes a ZIP archive from front to back, in chunks of at most 1 MB. */
export class ZipWriter {
  private readonly directoryParts: Uint8Array[] = [];
  private entryCount = 0;
  private byteCount = 0;
  private buffer = new Uint8Array(BUFFER_BYTE_COUNT);

  constructor(private readonly appendBytes: AppendBytes) {}

  /** `name` must be ASCII. */
  async addEntry(
    name: string,
    content: Uint8Array,
    encoding: 'deflated' | 'stored',
  ): Promise<void> {
    const data = encoding === 'deflated' ? deflateSync(content, { level: 3 }) : content;
    const nameBytes = strToU8(name);
    const headerOffset = this.byteCount;
    const extraField =
      headerOffset >= MAX_UINT32 ? ZIP64_OFFSET_FIELD.encode({ headerOffset }) : new Uint8Array();
    const header = {
      versionNeeded: extraField.length > 0 ? ZIP64_VERSION : BASE_VERSION,
      method: encoding === 'deflated' ? DEFLATE_METHOD : STORED_METHOD,
      date: ENTRY_DATE,
      checksum: CRC32.buf(content) >>> 0,
      compressedSize: data.length,
      size: content.length,
      nameLength: nameBytes.length,
    };
    this.directoryParts.push(
      DIRECTORY_HEADER.encode({
        ...header,
        versionMadeBy: ZIP64_VERSION,
        extraLength: extraField.length,
        headerOffset: Math.min(headerOffset, MAX_UINT32),
      }),
      nameBytes,
      extraField,
    );
    this.entryCount++;
    await this.writeParts([LOCAL_HEADER.encode(header), nameBytes, data]);
  }

  async finishArchive(): Promise<void> {
    const { entryCount, byteCount: directoryOffset } = this;
    await this.writeParts(this.directoryParts);
    const directorySize = this.byteCount - directoryOffset;
    if (entryCount >= MAX_UINT16 || directoryOffset >= MAX_UINT32) {
      await this.writeParts([
        ZIP64_END.encode({
          remainingSize: ZIP64_END_REMAINING_SIZE,
          versionMadeBy: ZIP64_VERSION,
          versionNeeded: ZIP64_VERSION,
          diskEntryCount: entryCount,
          entryCount,
          directorySize,
          directoryOffset,
        }),
        ZIP64_END_LOCATOR.encode({ endOffset: this.byteCount, diskCount: 1 }),
      ]);
    }
    const shortEntryCount = Math.min(entryCount, MAX_UINT16);
    await this.writeParts([
      DIRECTORY_END.encode({
        diskEntryCount: shortEntryCount,
        entryCount: shortEntryCount,
        directorySize,
        directoryOffset: Math.min(directoryOffset, MAX_UINT32),
      }),
    ]);
    await this.appendBytes(this.buffer.subarray(0, this.byteCount % BUFFER_BYTE_COUNT));
  }

  private async writeParts(parts: Uint8Array[]): Promise<void> {
    for (let part of parts) {
      while (part.length > 0) {
        const bufferOffset = this.byteCount % BUFFER_BYTE_COUNT;
        const slice = part.subarray(0, BUFFER_BYTE_COUNT - bufferOffset);
        this.buffer.set(slice, bufferOffset);
        this.byteCount += slice.length;
        part = part.subarray(slice.length);
        if (bufferOffset + slice.length === BUFFER_BYTE_COUNT) {
          await this.appendBytes(this.buffer);
          this.buffer = new Uint8Array(BUFFER_BYTE_COUNT);
        }
      }
    }
  }
}
