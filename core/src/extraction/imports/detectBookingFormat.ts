import { strFromU8 } from 'fflate';
import { detectFormat, isImageFormat } from '../../media/fileFormats';
import type { BookingFormat } from './model/FoundBooking';
import { openPassArchive } from './pass/passArchive';
import { findUtf16Encoding } from './values/findUtf16Encoding';

export const SAMPLE_BYTE_COUNT = 16_384;
/** Control characters that no text has. Escape is used by ISO-2022-JP. */
// eslint-disable-next-line no-control-regex
const BINARY_PATTERN = /[\0-\x08\x10-\x19]/;
const HEADER_LINE_PATTERN = /^(?:[!-9;-~]+:|[ \t]|From )/;
const TRANSPORT_HEADER_PATTERN =
  /^(?:mime-version|content-type|received|message-id|return-path|delivered-to):/im;

/** Reads the content only, since apps rename what they share. Rejects for a damaged archive. */
export async function detectBookingFormat(bytes: Uint8Array): Promise<BookingFormat | null> {
  const format = detectFormat(bytes);
  if (format === 'zip') {
    const { passEntry, bundledEntries } = await openPassArchive(bytes);
    return passEntry ? 'pass' : bundledEntries.length > 0 ? 'passBundle' : null;
  }
  if (isImageFormat(format)) {
    return 'image';
  }
  const rawSample = strFromU8(bytes.subarray(0, SAMPLE_BYTE_COUNT), true);
  const isUtf16 = findUtf16Encoding(bytes) !== undefined;
  const sample = (
    isUtf16 ? rawSample.slice(2).replaceAll('\0', '') : rawSample.replace(/^\xef\xbb\xbf/, '')
  ).trimStart();
  if (!isUtf16 && isMail(sample)) {
    return 'mail';
  }
  if (format === 'pdf') {
    return 'pdf';
  }
  if (!isUtf16 && BINARY_PATTERN.test(sample)) {
    return null;
  }
  if (/^BEGIN:VCALENDAR/i.test(sample)) {
    return 'calendar';
  }
  return sample.startsWith('<') &&
    /<(?:!doctype html|html|head|meta|body|table|div|p|script)\b/i.test(sample)
    ? 'html'
    : 'text';
}

/** "From: Lisbon" begins a ticket, and a copied mail has headers that no mail program wrote. */
function isMail(sample: string): boolean {
  const [header = '', body] = sample.split(/\r?\n\r?\n/, 2);
  const lines = header.split('\n');
  if (TRANSPORT_HEADER_PATTERN.test(header)) {
    return HEADER_LINE_PATTERN.test(header);
  }
  return (
    body !== undefined &&
    /^from:.*@/im.test(header) &&
    lines.every(line => /^(?:from|to|cc|date|subject|reply-to|x-[\w-]+):|^[ \t]/i.test(line))
  );
}
