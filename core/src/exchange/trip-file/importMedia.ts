import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../foundation/adapters/FileStore';
import { LIMITS } from '../../foundation/limits';
import { calculateCrc32 } from '../../foundation/zip/calculateCrc32';
import { detectFormat, isImageFormat } from '../../media/fileFormats';
import { MediaError } from '../../media/MediaError';
import { validateImage, validatePdf } from '../../media/validateMedia';
import { findOriginalFormat } from '../../records/attachment';
import { listAttachments, listContentMediaIds } from './fileRecords';
import type { OpenedTripFile } from './openTripFile';
import { TripFileError } from './TripFileError';
import { readZipEntry } from './zip/readZip';

/** Filled in while media is written, so that a failed import can undo it. */
export interface MediaImport {
  writtenIds: string[];
  /** New ids of the files whose id the device uses for other content. */
  replacedIds: Map<string, string>;
  /** Entries that are damaged, or are neither a whole image nor a whole PDF. */
  skippedIds: string[];
}

/** Stores the files that the records name, one at a time. It never overwrites a file. */
export async function importMedia(
  { file, manifest, records, mediaEntries }: OpenedTripFile,
  mediaFiles: FileStore,
  mediaImport: MediaImport,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const referencedIds = new Set(listContentMediaIds({ ...manifest, records }));
  const originalIds = new Set(
    records
      .flatMap(listAttachments)
      .filter(findOriginalFormat)
      .map(({ mediaId }) => mediaId),
  );
  const entries = [...mediaEntries].filter(([mediaId]) => referencedIds.has(mediaId));
  for (const [index, [mediaId, entry]] of entries.entries()) {
    const storedBytes = await mediaFiles.readFile(mediaId);
    if (
      storedBytes?.length !== entry.size ||
      (await calculateCrc32(storedBytes, mediaFiles)) !== entry.checksum
    ) {
      const bytes = await readZipEntry(file, entry, mediaFiles).catch(ignoreDamage);
      if (bytes && isValidMedia(bytes, originalIds.has(mediaId))) {
        const fileId = storedBytes ? createUuid() : mediaId;
        mediaImport.writtenIds.push(fileId);
        await mediaFiles.writeFile(fileId, bytes);
        if (storedBytes) {
          mediaImport.replacedIds.set(mediaId, fileId);
        }
      } else if (!storedBytes) {
        mediaImport.skippedIds.push(mediaId);
      }
    }
    onProgress?.((index + 1) / entries.length);
  }
}

function ignoreDamage(error: unknown): null {
  if (error instanceof TripFileError) {
    return null;
  }
  throw error;
}

function isValidMedia(bytes: Uint8Array, isBookingFile: boolean): boolean {
  const format = detectFormat(bytes);
  if (isBookingFile && !isImageFormat(format)) {
    return true;
  }
  try {
    if (isImageFormat(format)) {
      validateImage(bytes, format);
    } else {
      validatePdf(bytes);
    }
    return isImageFormat(format) || format === 'pdf';
  } catch (error) {
    if (error instanceof MediaError && error.code === 'tooManyPixels') {
      throw new TripFileError('tripFileImageTooLarge', error.message, {
        limit: LIMITS.imagePixelCount / 1e6,
      });
    }
    return false;
  }
}
