import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { AccountRepository } from '../account/account.repository';
import { ServerClock } from '../app.dependencies';
import { SyncRepository, type AccountTransaction, type MediaRow } from '../sync/sync.repository';
import { PAGE_LIMITS } from '../sync/sync.service';
import { getChargedByteCount } from './get-charged-byte-count';
import { MediaStorage } from './media.storage';

/** Protects a file whose record, or whose own row, has not arrived yet. */
const GRACE_PERIOD_MS = days(1);
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/**
 * Deletes the files that nothing refers to. Any readable occurrence of a media id in a record,
 * tombstone or conflict is a reference: in `mediaIds`, or in the `data` of one not yet encrypted.
 */
@Injectable()
export class MediaSweepService {
  constructor(
    private readonly accountRepository: AccountRepository,
    private readonly syncRepository: SyncRepository,
    private readonly storage: MediaStorage,
    private readonly clock: ServerClock,
  ) {}

  async sweepAccount(accountId: string): Promise<void> {
    // Files of an unknown account stay: the server may have been started on the wrong database.
    if (!(await this.accountRepository.findAccount(accountId))) {
      return;
    }
    const thresholdMs = this.clock.getTimeMs() - GRACE_PERIOD_MS;
    const keptRows = await this.syncRepository.runTransaction(accountId, async transaction => {
      if (transaction.state.needsMediaSweep) {
        await deleteUnreferencedRows(transaction, thresholdMs);
      }
      return transaction.listMedia();
    });
    const keptFileNames = new Set(keptRows.map(row => row.fileName));
    const fileNames = await this.storage.listFileNames(accountId);
    for (const fileName of fileNames.filter(name => !keptFileNames.has(name))) {
      const writeTimeMs = await this.storage.getWriteTimeMs(accountId, fileName);
      if (writeTimeMs !== null && writeTimeMs <= thresholdMs) {
        await this.storage.deleteFile(accountId, fileName);
      }
    }
  }
}

async function deleteUnreferencedRows(
  transaction: AccountTransaction,
  thresholdMs: number,
): Promise<void> {
  const unreferencedRows = await listUnreferencedRows(transaction);
  const expiredRows = unreferencedRows.filter(row => row.uploadedAt <= thresholdMs);
  await transaction.deleteMedia(expiredRows.map(row => row.id));
  transaction.state.byteCount -= expiredRows.reduce(
    (total, row) => total + getChargedByteCount(row),
    0,
  );
  transaction.state.needsMediaSweep = expiredRows.length < unreferencedRows.length;
}

async function listUnreferencedRows(transaction: AccountTransaction): Promise<MediaRow[]> {
  const rowsById = new Map((await transaction.listMedia()).map(row => [row.id, row]));
  let cursor: number | null = 0;
  while (cursor !== null && rowsById.size > 0) {
    const { joinedJson, nextCursor } = await transaction.readRecordPage(cursor, PAGE_LIMITS);
    joinedJson.match(UUID_PATTERN)?.forEach(uuid => rowsById.delete(uuid.toLowerCase()));
    cursor = nextCursor;
  }
  return [...rowsById.values()];
}
