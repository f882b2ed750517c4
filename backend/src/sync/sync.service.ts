import { HttpStatus, Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import type { PullResponse, PushRequest, PushResponse } from '@stopfolio/core/sync/protocol';
import * as z from 'zod';
import { ServerClock, ServerConfig } from '../app.dependencies';
import { ApiException } from '../common/api-exception';
import { issueTimestamp } from './change-timestamps';
import { ChangeChannel } from './change.channel';
import { PushBatch } from './push-batch';
import { parseVersion, type Rejection, type StoredVersion, type Version } from './record-versions';
import {
  LOG_ENTRY_BYTE_COUNT,
  SyncRepository,
  type AccountTransaction,
  type PageLimits,
} from './sync.repository';

export const PAGE_LIMITS: PageLimits = {
  recordCount: LIMITS.syncRequestRecordCount,
  byteCount: LIMITS.syncRequestByteCount,
};

const reportedKeySchema = z.object({ type: z.string(), id: z.string() });

/** Responses are JSON text: stored records are spliced in without being parsed. */
@Injectable()
export class SyncService {
  constructor(
    private readonly repository: SyncRepository,
    private readonly channel: ChangeChannel,
    private readonly config: ServerConfig,
    private readonly clock: ServerClock,
  ) {}

  pushRecords(
    accountId: string,
    { records: inputs, checkpoint, omitEcho }: PushRequest,
  ): Promise<string> {
    const results = inputs.map(parseVersion);
    return this.runTransaction(accountId, async transaction => {
      await assertCheckpoint(transaction, checkpoint);
      await this.purgeTombstones(transaction);
      const previousCheckpoint = transaction.state.checkpoint;
      const batch = new PushBatch(
        transaction,
        this.clock.getTimeMs(),
        this.config.accountByteLimit,
      );
      await batch.loadVersions(results.filter(result => 'record' in result));
      const rejected = results.flatMap((result, index) => {
        const rejection = 'record' in result ? batch.applyVersion(result) : result;
        return rejection
          ? [{ index, ...reportedKeySchema.safeParse(inputs[index]).data, ...rejection }]
          : [];
      });
      const { stored, purged } = await batch.saveChanges();
      const { joinedJson, confirmed } = separateEchoes(stored, omitEcho ? results : []);
      return serializeResponse<PushResponse>(joinedJson, {
        confirmed,
        purged,
        rejected,
        checkpoint: transaction.state.checkpoint,
        previousCheckpoint,
      });
    });
  }

  pullRecords(
    accountId: string,
    since: number,
    checkpoint: number,
  ): Promise<{ json: string; hasChanges: boolean }> {
    return this.runTransaction(accountId, async transaction => {
      await assertCheckpoint(transaction, checkpoint);
      await this.purgeTombstones(transaction);
      const { state } = transaction;
      const hasChanges = since < state.checkpoint;
      const { joinedJson, nextCursor } = hasChanges
        ? await transaction.readRecordPage(since, PAGE_LIMITS)
        : { joinedJson: '', nextCursor: null };
      const json = serializeResponse<PullResponse>(joinedJson, {
        cursor: nextCursor ?? state.checkpoint,
        hasMore: nextCursor !== null,
        purgedThrough: state.purgedThrough,
        checkpoint: state.checkpoint,
      });
      return { json, hasChanges };
    });
  }

  listAccountIdsToPurge(): Promise<string[]> {
    return this.repository.listAccountIdsWithTombstones(this.getPurgeThreshold());
  }

  async purgeAccount(accountId: string): Promise<void> {
    if (await this.runTransaction(accountId, transaction => this.purgeTombstones(transaction))) {
      await this.purgeAccount(accountId);
    }
  }

  /** Counts the checkpoint that the transaction logs, and publishes the change. */
  private async runTransaction<Result>(
    accountId: string,
    action: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { result, hasChanged } = await this.repository.runTransaction(
      accountId,
      async transaction => {
        const { state } = transaction;
        const { checkpoint } = state;
        const outcome = {
          result: await action(transaction),
          hasChanged: state.checkpoint !== checkpoint,
        };
        state.byteCount += outcome.hasChanged ? LOG_ENTRY_BYTE_COUNT : 0;
        return outcome;
      },
    );
    if (hasChanged) {
      this.channel.publishChange(accountId);
    }
    return result;
  }

  /** Resolves to whether it purged any. */
  private async purgeTombstones(transaction: AccountTransaction): Promise<boolean> {
    const purge = await transaction.deleteTombstones(this.getPurgeThreshold());
    if (purge) {
      const { state } = transaction;
      issueTimestamp(state, this.clock.getTimeMs());
      state.purgedThrough = Math.max(state.purgedThrough, purge.maxChangedAt);
      state.byteCount -= purge.byteCount;
      state.needsMediaSweep = true;
    }
    return purge !== null;
  }

  private getPurgeThreshold(): number {
    return this.clock.getTimeMs() - days(LIMITS.tombstoneDayCount);
  }
}

async function assertCheckpoint(
  transaction: AccountTransaction,
  checkpoint: number,
): Promise<void> {
  const isCurrent = checkpoint === 0 || checkpoint === transaction.state.checkpoint;
  if (!isCurrent && !(await transaction.hasCheckpoint(checkpoint))) {
    throw new ApiException(
      HttpStatus.GONE,
      'unknown_checkpoint',
      `checkpoint (${checkpoint}) was not issued by this database: push every record again`,
    );
  }
}

/** A record that is stored exactly as in `pushed` needs only its timestamp sent back. */
function separateEchoes(
  stored: StoredVersion[],
  pushed: (Version | Rejection)[],
): { joinedJson: string; confirmed: PushResponse['confirmed'] } {
  const indexes = new Map(
    pushed.map((result, index) => ['record' in result && result.record, index]),
  );
  return {
    joinedJson: stored
      .filter(({ record }) => !indexes.has(record))
      .map(({ json }) => json)
      .join(),
    confirmed: stored.flatMap(({ record, changedAt }) => {
      const index = indexes.get(record);
      return index === undefined ? [] : { index, changedAt };
    }),
  };
}

function serializeResponse<Body>(joinedJson: string, fields: Omit<Body, 'records'>): string {
  return `{"records":[${joinedJson}],${JSON.stringify(fields).slice(1)}`;
}
