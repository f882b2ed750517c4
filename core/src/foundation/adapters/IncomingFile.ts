/** A file from outside the app: picked, dropped, pasted or opened by the system. */
export interface IncomingFile {
  name: string;
  byteCount: number;
  /** Reads at most `length` bytes from `offset`, so that a large file is never held whole. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  releaseFile(): Promise<void>;
}

/** `system` is the operating system's file open; `page` is a drop or a paste. */
export type IncomingFileSource = 'system' | 'page';

export interface IncomingFileListener {
  onFiles: (files: IncomingFile[], source: IncomingFileSource) => void;
  onError: () => void;
}
