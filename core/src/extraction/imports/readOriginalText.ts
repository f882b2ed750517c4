import type { OriginalFormat } from '../../records/attachment';
import type { ImportOptions } from './model/BookingReader';
import { loadReaderContext } from './readBookingFiles';
import { READERS } from './readers';

/** The content of a stored booking file as plain text, which is safe to show. */
export async function readOriginalText(
  bytes: Uint8Array,
  format: OriginalFormat,
  options: ImportOptions,
): Promise<string> {
  const context = await loadReaderContext(options);
  const readFile = await READERS[format].loadReader();
  return (await readFile(bytes, { ...context, reserveScan: () => false, reportError: () => null }))
    .text;
}
