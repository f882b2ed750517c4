import { imageDimensionsFromData } from 'image-dimensions';
import { LIMITS } from '../foundation/limits';
import { findLastText } from './asciiBytes';
import type { ImageFormat } from './fileFormats';
import { MediaError } from './MediaError';

const JPEG_START_OF_SCAN = 0xda;

/** Checks the header, so that an oversized or truncated image is refused before it is decoded. */
export function validateImage(bytes: Uint8Array, format: ImageFormat): void {
  const size = isTruncated(bytes, format) ? undefined : imageDimensionsFromData(bytes);
  const pixelCount = size ? size.width * size.height : 0;
  if (pixelCount > LIMITS.imagePixelCount) {
    throw new MediaError(
      'tooManyPixels',
      `pixel count (${pixelCount}) exceeds the limit (${LIMITS.imagePixelCount})`,
    );
  }
  if (pixelCount === 0) {
    throw new MediaError('corruptImage', `${format} data is truncated or has no dimensions`);
  }
}

/** Decoders accept a truncated file and leave the rest of the picture blank. */
function isTruncated(bytes: Uint8Array, format: ImageFormat): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (format) {
    case 'jpeg':
      return findLastText(bytes.subarray(findJpegScanOffset(view)), '\xff\xd9') < 0;
    case 'png':
      return findLastText(bytes, 'IEND') < 0;
    case 'webp':
      return view.getUint32(4, true) + 8 > bytes.length;
    default:
      return false;
  }
}

/** Skips the metadata, whose thumbnail has an end marker too. Without a scan, returns the length. */
function findJpegScanOffset(view: DataView): number {
  for (let offset = 2; offset + 4 <= view.byteLength;) {
    const marker = view.getUint8(offset + 1);
    const isSegment = view.getUint8(offset) === 0xff && marker !== 0xff;
    if (isSegment && marker === JPEG_START_OF_SCAN) {
      return offset;
    }
    offset += isSegment ? 2 + view.getUint16(offset + 2) : 1;
  }
  return view.byteLength;
}

export function validatePdf(bytes: Uint8Array): void {
  const endOffset = findLastText(bytes, '%%EOF');
  // A linearized or updated file has several end markers; no object may follow the last.
  const isComplete = endOffset >= 0 && findLastText(bytes.subarray(endOffset), ' obj') < 0;
  if (!isComplete || findLastText(bytes, '/Root') < 0 || findLastText(bytes, 'endobj') < 0) {
    throw new MediaError('corruptPdf', 'PDF data is truncated or has no document catalog');
  }
}
