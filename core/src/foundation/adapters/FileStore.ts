export interface ChecksumProvider {
  /** Native code, for an engine without a JIT. */
  calculateCrc32?(bytes: Uint8Array): Promise<number>;
}

/** Immutable files addressed by UUID. No path is ever stored: iOS moves the app's directory. */
export interface FileStore extends ChecksumProvider {
  /** Atomic: a reader sees the whole file or none. */
  writeFile(fileId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file is absent. */
  readFile(fileId: string): Promise<Uint8Array | null>;
  hasFile(fileId: string): Promise<boolean>;
  /** A URI that this process can display, or null when the file is absent. Never persist it. */
  getFileUri(fileId: string): Promise<string | null>;
  listFileIds(): Promise<string[]>;
  /** Succeeds when the file is absent. */
  deleteFile(fileId: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
