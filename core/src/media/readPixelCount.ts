import { findLastText, hasTextAt } from './asciiBytes';
import type { ImageFormat } from './fileFormats';

const JPEG_START_OF_SCAN = 0xda;
const JPEG_START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const HEIF_HEADER_BYTE_COUNT = 64 * 1024;

const READERS: Record<ImageFormat, (bytes: Uint8Array, view: DataView) => number> = {
  jpeg: readJpegPixelCount,
  png: (bytes, view) =>
    findLastText(bytes, 'IEND') < 0 ? 0 : view.getUint32(16) * view.getUint32(20),
  gif: (_bytes, view) => view.getUint16(6, true) * view.getUint16(8, true),
  webp: readWebpPixelCount,
  avif: readHeifPixelCount,
  heif: readHeifPixelCount,
};

/** Reads the header without decoding. Returns 0 when the file is evidently truncated. */
export function readPixelCount(bytes: Uint8Array, format: ImageFormat): number {
  try {
    return READERS[format](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch {
    // The header ends before the field that was read.
    return 0;
  }
}

function readJpegPixelCount(bytes: Uint8Array, view: DataView): number {
  let pixelCount = 0;
  let offset = 2;
  while (offset >= 0) {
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

function readWebpPixelCount(bytes: Uint8Array, view: DataView): number {
  if (view.getUint32(4, true) + 8 > bytes.length) {
    return 0;
  }
  if (hasTextAt(bytes, 12, 'VP8X')) {
    return ((view.getUint32(24, true) & 0xffffff) + 1) * ((view.getUint32(26, true) >>> 8) + 1);
  }
  if (hasTextAt(bytes, 12, 'VP8L')) {
    const sizeBits = view.getUint32(21, true);
    return ((sizeBits & 0x3fff) + 1) * (((sizeBits >> 14) & 0x3fff) + 1);
  }
  return (view.getUint16(26, true) & 0x3fff) * (view.getUint16(28, true) & 0x3fff);
}

/** The image, its tiles and its thumbnail each have an `ispe` box; the largest is the image's. */
function readHeifPixelCount(bytes: Uint8Array, view: DataView): number {
  let pixelCount = 0;
  let offset = findLastText(bytes.subarray(0, HEIF_HEADER_BYTE_COUNT), 'ispe\0');
  while (offset >= 0) {
    pixelCount = Math.max(pixelCount, view.getUint32(offset + 8) * view.getUint32(offset + 12));
    offset = findLastText(bytes.subarray(0, offset), 'ispe\0');
  }
  return pixelCount;
}
