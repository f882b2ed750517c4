import { strToU8 } from 'fflate';
import type { FileStore } from '../../foundation/adapters/FileStore';
import type { OutgoingFile } from '../../foundation/adapters/FileSharer';
import { buildFileName } from '../outgoingFiles';
import { detectFormat } from '../../media/fileFormats';
import type { Settings } from '../../settings/settings';
import { listEnvelopes } from '../../storage/envelopeQueries';
import type { RecordStore } from '../../storage/RecordStore';
import { listRecordMediaIds } from './fileRecords';
import {
  assertRecordCount,
  assertUnpackedSize,
  MANIFEST_ENTRY_NAME,
  portableSettingsSchema,
  TRIP_FILE_EXTENSION,
  TRIP_FILE_MIME_TYPE,
  TRIP_FILE_VERSION,
  type FileRecord,
  type Manifest,
} from './tripFileFormat';
import { ZipWriter } from './zip/ZipWriter';

export interface TripFileContent extends Pick<Manifest, 'scope' | 'settings'> {
  records: FileRecord[];
}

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
  };
}

/** Media is read one file at a time. A file that the device lacks is left out. */
export function createTripFile(
  { scope, settings, records }: TripFileContent,
  { title, timeMs, mediaFiles, onProgress }: TripFileOptions,
): OutgoingFile {
  assertRecordCount(scope, records.length);
  const manifest: Manifest = {
    format: 'stopfolio',
    version: TRIP_FILE_VERSION,
    scope,
    exportedAt: new Date(timeMs).toISOString(),
    recordCount: records.length,
    settings,
  };
  return {
    name: buildFileName(title, TRIP_FILE_EXTENSION),
    mimeType: TRIP_FILE_MIME_TYPE,
    async writeContent(appendBytes) {
      const writer = new ZipWriter(appendBytes);
      let unpackedByteCount = 0;
      const addEntry: ZipWriter['addEntry'] = (name, content, encoding) => {
        unpackedByteCount += content.length;
        assertUnpackedSize(scope, unpackedByteCount);
        return writer.addEntry(name, content, encoding);
      };

      await addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest, null, 2)), 'deflated');
      let entryNumber = 1;
      for (const lines of serializeRecords(records)) {
        await addEntry(`records/${entryNumber++}.jsonl`, strToU8(lines), 'deflated');
      }
      const mediaIds = [...new Set(records.flatMap(listRecordMediaIds))];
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
