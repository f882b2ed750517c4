import type { FileStore } from './FileStore';
import type { Quadrilateral, Size } from '../geometry';

/** Top left, top right, bottom right and bottom left as the text is read, in image pixels. */
export type TextCorners = Quadrilateral;

/** A word, a phrase or a whole line: the parser rebuilds rows from the geometry. */
export interface TextBox {
  text: string;
  corners: TextCorners;
  /** From 0 to 1. ML Kit and Vision report none. */
  confidence?: number;
}

export interface RecognitionRequest {
  files: Pick<FileStore, 'readFile' | 'getFileUri'>;
  /** Id of a JPEG or PNG image in `files`. */
  fileId: string;
  /** ISO 3166 code of the current stop. It selects the script on engines that need one. */
  countryCode: string | null;
  signal: { readonly aborted: boolean };
  /** Receives increasing fractions from 0 to 1. Engines that cannot tell never call it. */
  onProgress(fraction: number): void;
}

export interface StoredImage extends Size {
  fileId: string;
}

export interface DownloadPolicy {
  isAllowed(): boolean;
  recordDownload(sizes: { sentByteCount: number; receivedByteCount: number }): void;
}

/** The engine is not on this device, and cannot be downloaded now. */
export class MissingModelError extends Error {
  override readonly name = 'MissingModelError';
}

export interface TextRecognizer {
  /** Nothing is downloaded before this call. Absent where the app has the models. */
  setDownloadPolicy?(policy: DownloadPolicy): void;
  /** Stores what a scan in these countries needs offline. Absent where the app has the models. */
  cacheModels?(countryCodes: string[]): Promise<void>;
  /** Loads the engine ahead of a likely scan. */
  preloadEngine?(): Promise<void>;
  /**
   * Starts on a picture while it is being stored. `recognizeText` then takes over the work.
   * `storedImage` resolves to null if the picture is not stored after all.
   */
  beginRecognition?(bytes: Uint8Array, storedImage: Promise<StoredImage | null>): void;
  /** An engine that can be interrupted rejects soon after `request.signal` aborts. */
  recognizeText(request: RecognitionRequest): Promise<TextBox[]>;
}
