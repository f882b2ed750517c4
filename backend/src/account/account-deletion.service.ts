import { Injectable, Logger } from '@nestjs/common';
import { describeError } from '../common/describe-error';
import { MediaStorage } from '../media/media.storage';
import { AccountRepository } from './account.repository';

/** An account ends at once. The removal of its records and files is repeated until it succeeds. */
@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly repository: AccountRepository,
    private readonly mediaStorage: MediaStorage,
  ) {}

  async deleteAccount(accountId: string): Promise<void> {
    await this.repository.beginDeletion(accountId);
    await this.deleteContent(accountId);
  }

  async resumeDeletions(): Promise<void> {
    for (const accountId of await this.repository.listPendingDeletions()) {
      await this.deleteContent(accountId);
    }
  }

  private async deleteContent(accountId: string): Promise<void> {
    try {
      await this.repository.deleteRecords(accountId);
      await this.mediaStorage.deleteAccountFiles(accountId);
      await this.repository.finishDeletion(accountId);
    } catch (error) {
      Logger.error(describeError(error), 'AccountDeletion');
    }
  }
}
