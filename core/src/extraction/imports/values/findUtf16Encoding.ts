import { hasTextAt } from '../../../media/asciiBytes';

const BYTE_ORDER_MARKS = { 'utf-16le': '\xff\xfe', 'utf-16be': '\xfe\xff' };

export function findUtf16Encoding(bytes: Uint8Array): string | undefined {
  return Object.entries(BYTE_ORDER_MARKS).find(([, mark]) => hasTextAt(bytes, 0, mark))?.[0];
}
