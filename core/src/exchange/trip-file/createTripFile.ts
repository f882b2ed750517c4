import { strToU8 } from 'fflate';
import type { FileStore } from '../../foundation/adapters/FileStore';
import type { OutgoingFile } from '../../foundation/adapters/FileSharer';
import { listScans } from '../../extraction/receipts/scans/receiptScans';
import { JsonScanner } from '../../foundation/JsonScanner';
import { listBatches } from '../incomingBatches';
import { buildFileName } from '../outgoingFiles';
import { detectFormat } from '../../media/fileFormats';
import type { Settings } from '../../settings/settings';
import { listEnvelopes } from '../../storage/envelopeQueries';
import type { RecordStore } from '../../storage/RecordStore';
import { listContentMediaIds } from './fileRecords';
import {
  assertRecordCount,
  assertTextSize,
  assertUnpackedSize,
  MANIFEST_ENTRY_NAME,
  portableSettingsSchema,
  TRIP_FILE_EXTENSION,
  TRIP_FILE_MIME_TYPE,
  TRIP_FILE_VERSION,
  type FileRecord,
  type Manifest,
  type TripFileContent,
} from './tripFileFormat';
import { ZipWriter } from './zip/ZipWriter';

export interface TripFileOptions {
  title: string;
  timeMs: number;
  mediaFiles: FileStore;
  /** Receives the written part of the media, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** In characters. An entry ends with the record that passes it. */
const RECORD_ENTRY_LENGTH = 1_000_000;

/** Every record of the device, including "Recently deleted" and those of a newer release. */
export async function loadBackupContent(
  store: RecordStore,
  settings: Settings,
): Promise<TripFileContent> {
  return {
    scope: 'backup',
    settings: portableSettingsSchema.parse(settings),
    records: await listEnvelopes(store),
    scans: (await listScans(store)).map(({ tripId, image, originalImage }) => ({
      tripId,
      image: originalImage ?? image,
    })),
    waitingFiles: (await listBatches(store)).flatMap(({ attachments }) => attachments),
  };
}

/** Media is read one file at a time. A file that the device lacks is left out. */
export function createTripFile(
  content: TripFileContent,
  { title, timeMs, mediaFiles, onProgress }: TripFileOptions,
): OutgoingFile {
  const { scope, records, ...manifestFields } = content;
  assertRecordCount(scope, records.length);
  const manifest: Manifest = {
    format: 'stopfolio',
    version: TRIP_FILE_VERSION,
    scope,
    exportedAt: new Date(timeMs).toISOString(),
    recordCount: records.length,
    ...manifestFields,
  };
  return {
    name: buildFileName(title, TRIP_FILE_EXTENSION),
    mimeType: TRIP_FILE_MIME_TYPE,
    async writeContent(appendBytes) {
      const writer = new ZipWriter(appendBytes, mediaFiles);
      let unpackedByteCount = 0;
      const addEntry: ZipWriter['addEntry'] = (name, bytes, encoding) => {
        unpackedByteCount += bytes.length;
        assertUnpackedSize(scope, unpackedByteCount);
        return writer.addEntry(name, bytes, encoding);
      };

      await addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest, null, 2)), 'deflated');
      let entryNumber = 1;
      const scanner = new JsonScanner();
      for (const lines of serializeRecords(records)) {
        const bytes = strToU8(lines);
        if (scope === 'trip') {
          scanner.scanChunk(bytes);
          assertTextSize(scanner);
        }
        await addEntry(`records/${entryNumber++}.jsonl`, bytes, 'deflated');
      }
      const mediaIds = listContentMediaIds(content);
      for (const [index, mediaId] of mediaIds.entries()) {
        const bytes = await mediaFiles.readFile(mediaId);
        if (bytes) {
          await addEntry(`media/${mediaId}.${detectFormat(bytes)}`, bytes, 'stored');
        }
        onProgress?.((index + 1) / mediaIds.length);
      }
      await writer.finishArchive();
    },
  };
}

function* serializeRecords(records: FileRecord[]): Generator<string> {
  let lines = '';
  for (const {
    type,
    id,
    updatedAt,
    versionId,
    ancestors,
    revision,
    deleted,
    data,
    stamps,
  } of records) {
    lines += `${JSON.stringify({ type, id, updatedAt, versionId, ancestors, revision, deleted, data, stamps })}\n`;
    if (lines.length >= RECORD_ENTRY_LENGTH) {
      yield lines;
      lines = '';
    }
  }
  if (lines) {
    yield lines;
  }
}
