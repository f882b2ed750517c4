import { strFromU8 } from 'fflate';
import type * as z from 'zod';
import type { IncomingFile } from '../../foundation/adapters/IncomingFile';
import { JsonScanner } from '../../foundation/JsonScanner';
import { LIMITS } from '../../foundation/limits';
import { assertReadable, TripFileError } from './TripFileError';
import {
  assertRecordCount,
  assertTextSize,
  assertUnpackedSize,
  fileRecordSchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  TRIP_FILE_VERSION,
  versionSchema,
  type FileRecord,
  type Manifest,
} from './tripFileFormat';
import { validateRecords } from './validateRecords';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip/readZip';

/** A file whose records are valid. Its media has not been read yet. */
export interface OpenedTripFile {
  file: IncomingFile;
  manifest: Manifest;
  records: FileRecord[];
  /** By media id. */
  mediaEntries: Map<string, ZipEntry>;
}

// A file that was unpacked and zipped again has its entries inside a directory.
const RECORD_ENTRY_PATTERN = /(?:^|[/\\])records[/\\]\d+\.jsonl$/;
const MEDIA_ENTRY_PATTERN = /(?:^|[/\\])media[/\\]([\da-f-]{36})\.[a-z]+$/i;

/** Reads and validates the manifest and the records. Throws `TripFileError`; writes nothing. */
export async function openTripFile(file: IncomingFile): Promise<OpenedTripFile> {
  const entries = await listZipEntries(file);
  const manifest = await readManifest(file, entries);
  assertRecordCount(manifest.scope, manifest.recordCount);
  assertUnpackedSize(
    manifest.scope,
    entries.reduce((sum, entry) => sum + entry.size, 0),
  );

  const recordEntries = entries.filter(({ name }) => RECORD_ENTRY_PATTERN.test(name));
  const packedByteCount =
    manifest.scope === 'backup'
      ? Math.min(
          file.byteCount,
          recordEntries.reduce((sum, entry) => sum + entry.compressedSize, 0),
        )
      : 0;
  assertTextSize(
    { byteCount: recordEntries.reduce((sum, entry) => sum + entry.size, 0) },
    packedByteCount,
  );
  const readEntryText = createTextReader(file, packedByteCount);

  const records: FileRecord[] = [];
  const mediaEntries = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const [, mediaId] = MEDIA_ENTRY_PATTERN.exec(entry.name) ?? [];
    if (mediaId) {
      assertEntrySize(entry);
      mediaEntries.set(mediaId, entry);
    } else if (RECORD_ENTRY_PATTERN.test(entry.name)) {
      for (const [line] of (await readEntryText(entry)).matchAll(/\S[^\n]*/g)) {
        assertReadable(
          line.length <= LIMITS.recordByteCount,
          `record length (${line.length}) exceeds the limit (${LIMITS.recordByteCount})`,
        );
        assertReadable(
          records.length < manifest.recordCount,
          `file has more records than recordCount (${manifest.recordCount})`,
        );
        records.push(parseJson(fileRecordSchema, line));
      }
    }
  }
  assertReadable(
    records.length === manifest.recordCount,
    `file has ${records.length} of recordCount (${manifest.recordCount}) records`,
  );
  validateRecords(records, manifest.scope);
  return { file, manifest, records, mediaEntries };
}

async function readManifest(file: IncomingFile, entries: ZipEntry[]): Promise<Manifest> {
  const entry = entries.find(({ name }) => name.split(/[/\\]/).at(-1) === MANIFEST_ENTRY_NAME);
  assertReadable(entry, `entry (${MANIFEST_ENTRY_NAME}) is missing`);
  const text = (await createTextReader(file)(entry)).trim();
  const { version } = parseJson(versionSchema, text);
  if (version > TRIP_FILE_VERSION) {
    throw new TripFileError(
      'newerTripFile',
      `version (${version}) exceeds the supported version (${TRIP_FILE_VERSION})`,
    );
  }
  return parseJson(manifestSchema, text);
}

/** The reader counts the values of all its entries before they are parsed. */
function createTextReader(
  file: IncomingFile,
  packedByteCount?: number,
): (entry: ZipEntry) => Promise<string> {
  const scanner = new JsonScanner();
  return async entry => {
    assertEntrySize(entry);
    const bytes = await readZipEntry(file, entry);
    scanner.scanChunk(bytes);
    assertTextSize(scanner, packedByteCount);
    return convertParseError(() => strFromU8(bytes));
  };
}

function assertEntrySize({ name, size }: ZipEntry): void {
  const limit = LIMITS.mediaByteCount;
  if (size > limit) {
    throw new TripFileError(
      'tripFileEntryTooLarge',
      `size (${size}) of entry (${name}) exceeds the limit (${limit})`,
      { limit: limit / 1024 ** 2 },
    );
  }
}

function parseJson<Output>(schema: z.ZodType<Output>, text: string): Output {
  return convertParseError(() => schema.parse(JSON.parse(text)));
}

function convertParseError<Result>(parseContent: () => Result): Result {
  try {
    return parseContent();
  } catch (error) {
    throw new TripFileError('unreadableTripFile', `entry content is not valid: ${error}`);
  }
}
