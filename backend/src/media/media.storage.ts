import type { Readable } from 'node:stream';

/** Holds the bytes of media files. A file is visible to clients only once a row names it. */
export abstract class MediaStorage {
  /** The room for uploads, which leaves a reserve for whatever shares the disk. */
  abstract getAvailableByteCount(): Promise<number>;
  /** Resolves once the file is durable. After a rejection, a partial file may remain. */
  abstract writeFile(
    accountId: string,
    fileName: string,
    chunks: AsyncIterable<Uint8Array>,
  ): Promise<void>;
  /** Resolves to null when the file is absent. */
  abstract openFile(accountId: string, fileName: string): Promise<Readable | null>;
  /** The time of the last write, or null when the file is absent. */
  abstract getWriteTimeMs(accountId: string, fileName: string): Promise<number | null>;
  abstract listAccountIds(): Promise<string[]>;
  abstract listFileNames(accountId: string): Promise<string[]>;
  /** Succeeds when the file is absent. */
  abstract deleteFile(accountId: string, fileName: string): Promise<void>;
  abstract deleteAccountFiles(accountId: string): Promise<void>;
}
