import { HttpStatus, Injectable } from '@nestjs/common';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import {
  CIPHERTEXT_PREFIX,
  hasCiphertextPrefix,
  OVERHEAD_BYTE_COUNT,
} from '@stopfolio/core/sync/ciphertext';
import type { PlaintextReport } from '@stopfolio/core/sync/protocol';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { ServerClock, ServerConfig } from '../app.dependencies';
import { ApiException } from '../common/api-exception';
import { isDatabaseOutage } from '../database/is-database-outage';
import { SyncRepository, type AccountTransaction, type MediaRow } from '../sync/sync.repository';
import { getChargedByteCount } from './get-charged-byte-count';
import { MediaStorage } from './media.storage';
import { UploadSlots } from './upload-slots';

export interface MediaStream<Stream> {
  stream: Stream;
  /** For an upload, the declared length, or 0 when it is not known. */
  byteCount: number;
}

@Injectable()
export class MediaService {
  constructor(
    private readonly repository: SyncRepository,
    private readonly storage: MediaStorage,
    private readonly uploadSlots: UploadSlots,
    private readonly config: ServerConfig,
    private readonly clock: ServerClock,
  ) {}

  /** Streams to a new file, then points the media id at it. Resolves to the stored byte count. */
  async storeMedia(
    accountId: string,
    mediaId: string,
    upload: MediaStream<AsyncIterable<Uint8Array>>,
  ): Promise<number> {
    const id = mediaId.toLowerCase();
    assertMediaSize(upload.byteCount);
    await this.repository.runTransaction(accountId, transaction =>
      this.checkCapacity(transaction, id, upload.byteCount),
    );
    const row = {
      id,
      fileName: randomUUID(),
      byteCount: 0,
      uploadedAt: this.clock.getTimeMs(),
      isEncrypted: true,
    };
    let unusedFileName: string | undefined = row.fileName;
    try {
      await this.uploadSlots.runUpload(accountId, upload.byteCount, () =>
        this.storage.writeFile(accountId, row.fileName, countChunks(upload.stream, row)),
      );
      unusedFileName = await this.repository.runTransaction(accountId, async transaction => {
        const replaced = await this.checkCapacity(transaction, id, row.byteCount);
        transaction.state.byteCount += getChargedByteCount(row) - getChargedByteCount(replaced);
        transaction.state.needsMediaSweep = true;
        await transaction.saveMedia(row);
        return replaced?.fileName;
      });
    } catch (error) {
      // The commit may have succeeded although its answer was lost.
      unusedFileName = isDatabaseOutage(error) ? undefined : unusedFileName;
      throw error;
    } finally {
      if (unusedFileName) {
        // The sweep removes any file that no row names.
        await this.storage.deleteFile(accountId, unusedFileName).catch(() => undefined);
      }
    }
    return row.byteCount;
  }

  async openMedia(accountId: string, mediaId: string): Promise<MediaStream<Readable>> {
    const [row] = await this.listMedia(accountId, [mediaId]);
    const stream = row && (await this.storage.openFile(accountId, row.fileName));
    if (!stream) {
      throw new ApiException(
        HttpStatus.NOT_FOUND,
        'media_not_found',
        `no file has id (${mediaId})`,
      );
    }
    return { stream, byteCount: row.byteCount };
  }

  /** A file that is stored only as plaintext counts as missing. */
  async findMissingMediaIds(accountId: string, mediaIds: string[]): Promise<string[]> {
    const rows = (await this.listMedia(accountId, mediaIds)).filter(row => row.isEncrypted);
    const storedIds = new Set(await this.listStoredIds(accountId, rows));
    return mediaIds.filter(mediaId => !storedIds.has(mediaId.toLowerCase()));
  }

  async reportPlaintext(accountId: string): Promise<PlaintextReport> {
    const { recordCount, rows } = await this.repository.runTransaction(
      accountId,
      async transaction => ({
        recordCount: await transaction.countPlaintextRecords(),
        rows: (await transaction.listMedia()).filter(row => !row.isEncrypted),
      }),
    );
    return { recordCount, mediaIds: await this.listStoredIds(accountId, rows) };
  }

  /** After a restore, the database may name a file that the media directory lacks. */
  private async listStoredIds(accountId: string, rows: MediaRow[]): Promise<string[]> {
    const storedIds: string[] = [];
    for (const { id, fileName } of rows) {
      if ((await this.storage.getWriteTimeMs(accountId, fileName)) !== null) {
        storedIds.push(id);
      }
    }
    return storedIds;
  }

  private listMedia(accountId: string, mediaIds: string[]): Promise<MediaRow[]> {
    return this.repository.runTransaction(accountId, transaction =>
      transaction.listMedia(mediaIds.map(mediaId => mediaId.toLowerCase())),
    );
  }

  /** Throws unless the file fits the account. Resolves to the row that it would replace. */
  private async checkCapacity(
    transaction: AccountTransaction,
    mediaId: string,
    byteCount: number,
  ): Promise<MediaRow | undefined> {
    const [replaced] = await transaction.listMedia([mediaId]);
    const { accountByteLimit } = this.config;
    const addedByteCount = getChargedByteCount({ byteCount }) - getChargedByteCount(replaced);
    const encryptsReplaced =
      replaced?.isEncrypted === false && byteCount <= replaced.byteCount + OVERHEAD_BYTE_COUNT;
    if (!encryptsReplaced && transaction.state.byteCount + addedByteCount > accountByteLimit) {
      throw new ApiException(
        HttpStatus.PAYLOAD_TOO_LARGE,
        'account_full',
        `the account would exceed its limit (${accountByteLimit} bytes)`,
      );
    }
    return replaced;
  }
}

async function* countChunks(
  chunks: AsyncIterable<Uint8Array>,
  counter: { byteCount: number },
): AsyncIterable<Uint8Array> {
  let prefix = Buffer.alloc(0);
  for await (const chunk of chunks) {
    if (prefix.length < CIPHERTEXT_PREFIX.length) {
      prefix = Buffer.concat([prefix, chunk.subarray(0, CIPHERTEXT_PREFIX.length)]);
      assertCiphertext(prefix.length < CIPHERTEXT_PREFIX.length || hasCiphertextPrefix(prefix));
    }
    counter.byteCount += chunk.byteLength;
    assertMediaSize(counter.byteCount);
    yield chunk;
  }
  assertCiphertext(hasCiphertextPrefix(prefix));
}

function assertCiphertext(isCiphertext: boolean): void {
  if (!isCiphertext) {
    throw new ApiException(
      HttpStatus.BAD_REQUEST,
      'media_not_encrypted',
      'the request body must be ciphertext',
    );
  }
}

function assertMediaSize(byteCount: number): void {
  if (byteCount > LIMITS.mediaByteCount + OVERHEAD_BYTE_COUNT) {
    throw new ApiException(
      HttpStatus.PAYLOAD_TOO_LARGE,
      'media_too_large',
      `the file exceeds the limit (${LIMITS.mediaByteCount} bytes)`,
    );
  }
}
