import { LIMITS } from '../foundation/limits';
import { findLastText } from './asciiBytes';
import type { ImageFormat } from './fileFormats';
import { MediaError } from './MediaError';
import { readPixelCount } from './readPixelCount';

/** Checks the header, so that an oversized or truncated image is refused before it is decoded. */
export function validateImage(bytes: Uint8Array, format: ImageFormat): void {
  const pixelCount = readPixelCount(bytes, format);
  if (pixelCount > LIMITS.imagePixelCount) {
    throw new MediaError(
      'tooManyPixels',
      `pixel count (${pixelCount}) exceeds the limit (${LIMITS.imagePixelCount})`,
    );
  }
  if (!(pixelCount > 0) || (format === 'png' && findLastText(bytes, 'IEND') < 0)) {
    throw new MediaError('corruptImage', `${format} data is truncated or has no dimensions`);
  }
}

export function validatePdf(bytes: Uint8Array): void {
  const endOffset = findLastText(bytes, '%%EOF');
  // A linearized or updated file has several end markers; no object may follow the last.
  const isComplete = endOffset >= 0 && findLastText(bytes.subarray(endOffset), ' obj') < 0;
  if (!isComplete || findLastText(bytes, '/Root') < 0 || findLastText(bytes, 'endobj') < 0) {
    throw new MediaError('corruptPdf', 'PDF data is truncated or has no document catalog');
  }
}
