export type MediaErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'tooManyPixels'
  | 'unsupportedFormat'
  | 'imageRequired'
  | 'unsupportedHeif'
  | 'corruptImage'
  | 'corruptPdf';

/** A file was refused. Nothing was written. */
export class MediaError extends Error {
  override readonly name = 'MediaError';

  constructor(
    readonly code: MediaErrorCode,
    message: string,
  ) {
    super(message);
  }
}
