export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** A file that leaves the app. Its content is streamed, so that it is never held whole. */
export interface OutgoingFile {
  /** From `buildFileName`. */
  name: string;
  mimeType: string;
  writeContent(appendBytes: AppendBytes): Promise<void>;
}

export type ShareOutcome = 'shared' | 'downloaded' | 'copied' | 'cancelled';

export interface FileSharer {
  /** Opens the share sheet on a phone and starts a download in a browser. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  /** Opens the share sheet on a phone and writes to the clipboard in a browser. */
  shareText(text: string): Promise<ShareOutcome>;
}

/** How long a receiver has to read an exported file before the app deletes its copy. */
export const TEMPORARY_FILE_LIFETIME_MS = 10 * 60 * 1000;
