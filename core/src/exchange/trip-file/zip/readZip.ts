// Reports a damaged archive as an unreadable trip file.
import * as zip from '../../../foundation/zip/readZip';
import { ZipError } from '../../../foundation/zip/ZipError';
import { TripFileError } from '../TripFileError';

export type ZipEntry = zip.ZipEntry;

export function listZipEntries(file: zip.ZipSource): Promise<ZipEntry[]> {
  return zip.listZipEntries(file).catch(throwTripFileError);
}

export function readZipEntry(
  ...parameters: Parameters<typeof zip.readZipEntry>
): Promise<Uint8Array> {
  return zip.readZipEntry(...parameters).catch(throwTripFileError);
}

function throwTripFileError(error: unknown): never {
  throw error instanceof ZipError ? new TripFileError('unreadableTripFile', error.message) : error;
}
