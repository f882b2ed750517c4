import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { hours, minutes } from '@nestjs/throttler';
import { exhaustMap, interval, merge, timer, type Subscription } from 'rxjs';
import { AccountDeletionService } from '../account/account-deletion.service';
import { ServerClock } from '../app.dependencies';
import { SessionRepository } from '../auth/session.repository';
import { describeError } from '../common/describe-error';
import { MediaSweepService } from '../media/media-sweep.service';
import { MediaStorage } from '../media/media.storage';
import { SyncService } from '../sync/sync.service';

const FIRST_RUN_DELAY_MS = minutes(10);
const RUN_INTERVAL_MS = hours(6);
const DELETION_RETRY_INTERVAL_MS = minutes(1);

/**
 * Removes expired sessions, tombstones, unused files and what deleted accounts left. Safe to run in
 * several processes.
 */
@Injectable()
export class MaintenanceService implements OnApplicationBootstrap, OnModuleDestroy {
  private schedule?: Subscription;

  constructor(
    private readonly sessionRepository: SessionRepository,
    private readonly deletionService: AccountDeletionService,
    private readonly syncService: SyncService,
    private readonly mediaStorage: MediaStorage,
    private readonly mediaSweepService: MediaSweepService,
    private readonly clock: ServerClock,
  ) {}

  onApplicationBootstrap(): void {
    this.schedule = merge(
      timer(FIRST_RUN_DELAY_MS, RUN_INTERVAL_MS).pipe(
        exhaustMap(() => this.runMaintenance().catch(logError)),
      ),
      interval(DELETION_RETRY_INTERVAL_MS).pipe(
        exhaustMap(() => this.deletionService.resumeDeletions().catch(logError)),
      ),
    ).subscribe();
  }

  onModuleDestroy(): void {
    this.schedule?.unsubscribe();
  }

  async runMaintenance(): Promise<void> {
    await this.deletionService.resumeDeletions();
    await this.sessionRepository.deleteExpiredSessions(this.clock.getTimeMs());
    for (const accountId of await this.syncService.listAccountIdsToPurge()) {
      await this.syncService.purgeAccount(accountId).catch(logError);
    }
    for (const accountId of await this.mediaStorage.listAccountIds()) {
      await this.mediaSweepService.sweepAccount(accountId).catch(logError);
    }
  }
}

function logError(error: unknown): void {
  Logger.error(describeError(error), 'Maintenance');
}
