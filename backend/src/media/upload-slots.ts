import { HttpStatus, Injectable } from '@nestjs/common';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { ApiException, createStatusException } from '../common/api-exception';
import { MediaStorage } from './media.storage';

/** A device sends three files at a time, and its abandoned uploads take a while to time out. */
const MAX_ACCOUNT_UPLOAD_COUNT = 16;
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Bounds the disk space of unfinished uploads, which no account's quota counts yet. */
@Injectable()
export class UploadSlots {
  private readonly uploads = new Set<{ accountId: string; byteCount: number }>();

  constructor(private readonly storage: MediaStorage) {}

  /** A `declaredByteCount` of 0 stands for an unknown length. */
  async runUpload(
    accountId: string,
    declaredByteCount: number,
    writeFile: () => Promise<void>,
  ): Promise<void> {
    const upload = { accountId, byteCount: declaredByteCount || LIMITS.mediaByteCount };
    const uploads = [...this.uploads.add(upload)];
    try {
      if (
        uploads.filter(other => other.accountId === accountId).length > MAX_ACCOUNT_UPLOAD_COUNT
      ) {
        throw createStatusException(
          HttpStatus.TOO_MANY_REQUESTS,
          `the account's uploads in progress exceed the limit (${MAX_ACCOUNT_UPLOAD_COUNT})`,
        );
      }
      const pendingByteCount = uploads.reduce((total, { byteCount }) => total + byteCount, 0);
      if (pendingByteCount > (await this.storage.getAvailableByteCount())) {
        throw createDiskFullException();
      }
      await writeFile();
    } catch (error) {
      const { code = '' } = error as NodeJS.ErrnoException;
      throw DISK_FULL_CODES.includes(code) ? createDiskFullException() : error;
    } finally {
      this.uploads.delete(upload);
    }
  }
}

/** A 503, so that clients keep their files queued and back off. */
export function createDiskFullException(): ApiException {
  return new ApiException(
    HttpStatus.SERVICE_UNAVAILABLE,
    'disk_full',
    'the media disk has no room for uploads',
  );
}
