export function hasTextAt(bytes: Uint8Array, offset: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/** The offset of the last occurrence of the Latin-1 `text`, or -1. */
export function findLastText(bytes: Uint8Array, text: string): number {
  const firstByte = text.charCodeAt(0);
  let offset = bytes.lastIndexOf(firstByte);
  while (offset >= 0 && !hasTextAt(bytes, offset, text)) {
    offset = offset === 0 ? -1 : bytes.lastIndexOf(firstByte, offset - 1);
  }
  return offset;
}
