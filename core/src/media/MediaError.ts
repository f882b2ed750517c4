import { LIMITS } from '../foundation/limits';
import { ValidationError } from '../foundation/validation/ValidationError';

export type MediaErrorCode =
  | 'emptyFile'
  | 'unloadedPhoto'
  | 'fileTooLarge'
  | 'tooManyPixels'
  | 'unsupportedFormat'
  | 'imageRequired'
  | 'unsupportedHeif'
  | 'corruptImage'
  | 'corruptPdf'
  | 'lockedPdf';

const MESSAGE_VALUES = {
  megabyteLimit: LIMITS.mediaByteCount / 2 ** 20,
  megapixelLimit: LIMITS.imagePixelCount / 1e6,
};

/** A file was refused. Nothing was written. */
export class MediaError extends ValidationError {
  constructor(
    readonly code: MediaErrorCode,
    message: string,
  ) {
    super([{ field: 'file', code, message, values: MESSAGE_VALUES }]);
  }
}
