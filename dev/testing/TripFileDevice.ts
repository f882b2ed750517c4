import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import type { RecordEnvelope } from '@stopfolio/core/records/recordTypes';
import { settingsSchema } from '@stopfolio/core/settings/settings';
import { queryEnvelopes } from '@stopfolio/core/storage/recordRows';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import {
  createTripFile,
  loadBackupContent,
} from '@stopfolio/core/exchange/trip-file/createTripFile';
import type { TripFileContent } from '@stopfolio/core/exchange/trip-file/tripFileFormat';
import {
  importTripFile,
  type ImportOptions,
  type ImportResult,
} from '@stopfolio/core/exchange/trip-file/importTripFile';
import { openTripFile } from '@stopfolio/core/exchange/trip-file/openTripFile';
import {
  previewImport,
  type ImportPreview,
} from '@stopfolio/core/exchange/trip-file/previewImport';
import {
  DEFAULT_SHARE_SELECTION,
  loadShareableRecords,
  loadSharedDeletions,
  selectSharedRecords,
  type ShareSelection,
} from '@stopfolio/core/exchange/trip-file/selectSharedRecords';
import { readOutgoingFile } from '../fakes/FakeFileSharer';
import { InMemoryFileStore } from '../fakes/InMemoryFileStore';
import { createStoreFixture } from './storeFixtures';

/** An install without screens, which exports and imports files as bytes. */
export class TripFileDevice {
  constructor(
    readonly store: RecordStore,
    readonly mediaFiles = new InMemoryFileStore(),
  ) {}

  async exportTrip(tripId: string, choices: Partial<ShareSelection> = {}): Promise<Uint8Array> {
    const selection = { ...DEFAULT_SHARE_SELECTION, ...choices };
    const records = await loadShareableRecords(this.store, tripId);
    return this.exportContent({
      scope: 'trip',
      records: selectSharedRecords(records, tripId, selection),
      deletions: await loadSharedDeletions(this.store, tripId, selection),
    });
  }

  async exportBackup(): Promise<Uint8Array> {
    return this.exportContent(await loadBackupContent(this.store, settingsSchema.parse({})));
  }

  async previewFile(bytes: Uint8Array): Promise<ImportPreview> {
    return previewImport(this.store, this.mediaFiles, await openTripFile(wrapBytes('trip', bytes)));
  }

  async importFile(bytes: Uint8Array, options?: ImportOptions): Promise<ImportResult> {
    const tripFile = await openTripFile(wrapBytes('trip', bytes));
    return importTripFile(this.store, this.mediaFiles, tripFile, options);
  }

  listEnvelopes(): Promise<RecordEnvelope[]> {
    return queryEnvelopes(this.store.database, 'ORDER BY id');
  }

  private exportContent(content: TripFileContent): Promise<Uint8Array> {
    return readOutgoingFile(
      createTripFile(content, {
        title: 'trip',
        timeMs: this.store.clock.getTimeMs(),
        mediaFiles: this.mediaFiles,
      }),
    );
  }
}

export async function createTripFileDevice(): Promise<TripFileDevice> {
  return new TripFileDevice((await createStoreFixture()).store);
}
