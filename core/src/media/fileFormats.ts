import { findLastText, hasTextAt } from './asciiBytes';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'avif' | 'heif';
export type FileFormat = ImageFormat | 'pdf' | 'zip' | 'unknown';

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_BYTE_COUNT = 1024;

const SIGNATURES: [format: FileFormat, offset: number, text: string][] = [
  ['jpeg', 0, '\xff\xd8\xff'],
  ['png', 0, '\x89PNG'],
  ['webp', 8, 'WEBP'],
  ['gif', 0, 'GIF8'],
  ['avif', 4, 'ftypavi'],
  ['heif', 4, 'ftyphe'],
  ['heif', 4, 'ftypmif1'],
  ['zip', 0, 'PK\x03\x04'],
];

/** Reads the content only: files from other apps often have no extension, or a wrong one. */
export function detectFormat(bytes: Uint8Array): FileFormat {
  const signature = SIGNATURES.find(([, offset, text]) => hasTextAt(bytes, offset, text));
  if (signature) {
    return signature[0];
  }
  return findLastText(bytes.subarray(0, HEADER_BYTE_COUNT), '%PDF-') >= 0 ? 'pdf' : 'unknown';
}

export function isImageFormat(format: FileFormat): format is ImageFormat {
  return format !== 'pdf' && format !== 'zip' && format !== 'unknown';
}
