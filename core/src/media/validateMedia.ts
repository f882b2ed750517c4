import { imageMeta } from 'image-meta';
import { LIMITS } from '../limits';
import { findLastText } from './asciiBytes';
import type { ImageFormat } from './fileFormats';
import { MediaError } from './MediaError';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const IMAGE_HEADER_BYTE_COUNT = 256 * 1024;

/** Checks the header, so that an oversized or truncated image is refused before it is decoded. */
export function validateImage(bytes: Uint8Array, format: ImageFormat): void {
  const pixelCount = format === 'jpeg' ? readJpegPixelCount(bytes) : readPixelCount(bytes);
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

function readPixelCount(bytes: Uint8Array): number {
  try {
    const { width = 0, height = 0 } = imageMeta(bytes.subarray(0, IMAGE_HEADER_BYTE_COUNT));
    return width * height;
  } catch {
    return 0;
  }
}

/** Returns 0 for a truncated file. image-meta would copy the whole file once per segment. */
function readJpegPixelCount(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let pixelCount = 0;
  let offset = 2;
  while (offset >= 0 && offset + 9 < bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (marker === JPEG_START_OF_SCAN) {
      return findLastText(bytes.subarray(offset), '\xff\xd9') < 0 ? 0 : pixelCount;
    }
    if (JPEG_START_OF_FRAME_MARKERS.includes(marker)) {
      pixelCount = Math.max(pixelCount, view.getUint16(offset + 5) * view.getUint16(offset + 7));
    }
    const isPadding = marker === 0xff;
    offset = bytes.indexOf(0xff, offset + (isPadding ? 1 : 2 + view.getUint16(offset + 2)));
  }
  return 0;
}
