import { strToU8 } from 'fflate';
import PostalMime from 'postal-mime';
import { concatenateBytes } from '../../../foundation/concatenateBytes';
import { assertMarkupSize } from '../model/ImportError';
import { findUtf16Encoding } from './findUtf16Encoding';

/** `ImportAdapters.loadTextDecoding` provides it on Hermes. */
declare const TextDecoder: new (encoding: string) => { decode(bytes: Uint8Array): string };

/** Decodes a file as the mail parser decodes a body, which honors an HTML file's own charset. */
export async function decodeText(
  bytes: Uint8Array,
  subtype: 'plain' | 'html' = 'plain',
): Promise<string> {
  assertMarkupSize(bytes.length);
  const encoding = findUtf16Encoding(bytes);
  if (encoding) {
    return new TextDecoder(encoding).decode(bytes);
  }
  const header = strToU8(`Content-Type: text/${subtype}\n\n`);
  const { html, text } = await PostalMime.parse(concatenateBytes([header, bytes]));
  return html ?? text ?? '';
}
