import { deflateSync, Zip, type ZipInputFile } from 'fflate';
import type { AppendBytes } from '../../../foundation/adapters/FileSharer';
import type { ChecksumProvider } from '../../../foundation/adapters/FileStore';
import { calculateCrc32 } from '../../../foundation/zip/calculateCrc32';
import { DEFLATE_METHOD, STORED_METHOD } from '../../../foundation/zip/zipRecords';

/** The format's first day. The manifest has the time of the export. */
const ENTRY_TIME = '1980-01-01T12:00:00';
const BUFFER_BYTE_COUNT = 1024 * 1024;

/** Passes the output of fflate's `Zip` to `appendBytes`, one chunk of at most 1 MB at a time. */
export class ZipWriter {
  private readonly pendingParts: Uint8Array[] = [];
  private readonly zip = new Zip((error, part) => {
    if (error) {
      throw error;
    }
    this.pendingParts.push(part);
  });
  private buffer = new Uint8Array(BUFFER_BYTE_COUNT);
  private bufferOffset = 0;

  constructor(
    private readonly appendBytes: AppendBytes,
    private readonly platform?: ChecksumProvider,
  ) {}

  async addEntry(
    name: string,
    content: Uint8Array,
    encoding: 'deflated' | 'stored',
  ): Promise<void> {
    const isDeflated = encoding === 'deflated';
    // `Zip` would retain each `ZipDeflate` and its buffers until the archive ends.
    const entry: ZipInputFile = {
      filename: name,
      mtime: ENTRY_TIME,
      size: content.length,
      crc: await calculateCrc32(content, this.platform),
      compression: isDeflated ? DEFLATE_METHOD : STORED_METHOD,
    };
    const data = isDeflated ? deflateSync(content, { level: 3 }) : content;
    this.zip.add(entry);
    entry.ondata?.(null, data as Uint8Array<ArrayBuffer>, true);
    await this.writePendingParts();
  }

  async finishArchive(): Promise<void> {
    this.zip.end();
    await this.writePendingParts();
    await this.flushBuffer();
  }

  private async writePendingParts(): Promise<void> {
    for (let part of this.pendingParts.splice(0)) {
      while (part.length > 0) {
        const slice = part.subarray(0, BUFFER_BYTE_COUNT - this.bufferOffset);
        this.buffer.set(slice, this.bufferOffset);
        this.bufferOffset += slice.length;
        part = part.subarray(slice.length);
        if (this.bufferOffset === BUFFER_BYTE_COUNT) {
          await this.flushBuffer();
        }
      }
    }
  }

  private async flushBuffer(): Promise<void> {
    await this.appendBytes(this.buffer.subarray(0, this.bufferOffset));
    this.buffer = new Uint8Array(BUFFER_BYTE_COUNT);
    this.bufferOffset = 0;
  }
}
