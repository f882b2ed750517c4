import { detectBookingFormat, SAMPLE_BYTE_COUNT } from '../extraction/imports/detectBookingFormat';
import { readPassArchive } from '../extraction/imports/pass/passArchive';
import type { IncomingFile } from '../foundation/adapters/IncomingFile';
import { detectFormat } from '../media/fileFormats';

/** `other` covers pictures and PDFs, and whatever nothing can read. */
export type FileClass = 'trip' | 'booking' | 'text' | 'other';

/** A damaged archive is classified by its name, so that the right screen reports it. */
export async function classifyFile(file: IncomingFile): Promise<FileClass> {
  const sample = await file.readBytes(0, SAMPLE_BYTE_COUNT);
  if (/\.stopfolio$/i.test(file.name)) {
    return 'trip';
  }
  if (detectFormat(sample) === 'zip') {
    const isPass = await readPassArchive(file).then(
      ({ passEntry, bundledEntries }) => passEntry ?? bundledEntries[0],
      () => /\.pkpass(es)?$/i.test(file.name),
    );
    return isPass ? 'booking' : 'trip';
  }
  const format = sample.length > 0 && (await detectBookingFormat(sample));
  if (format === 'mail' || format === 'calendar') {
    return 'booking';
  }
  return format === 'text' || format === 'html' ? 'text' : 'other';
}
