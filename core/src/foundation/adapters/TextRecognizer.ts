import type { FileStore } from './FileStore';
import type { Quadrilateral } from '../geometry';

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

export interface TextRecognizer {
  /** Stores what a later scan needs offline. Absent where the models are part of the app. */
  cacheModels?(): Promise<void>;
  /** Loads the engine ahead of a likely scan. */
  preloadEngine?(): Promise<void>;
  /** An engine that can be interrupted rejects soon after `request.signal` aborts. */
  recognizeText(request: RecognitionRequest): Promise<TextBox[]>;
}
