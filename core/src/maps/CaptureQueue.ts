import type { ApiClient } from '../api/ApiClient';
import type { Card } from '../records/recordTypes';
import { RetryingTask } from '../foundation/async/RetryingTask';
import { geocodeCard, listCardsToGeocode, recordGeocodeFailures } from './cardLocations';
import type { Coordinates } from '../foundation/coordinates';
import { isServiceAbsent } from './isServiceAbsent';
import {
  getCardSnapshotKey,
  saveSnapshot,
  TILES_ABSENT_KEY,
  type SnapshotDependencies,
} from './mapSnapshots';
import { listMappableCards, listUncapturedPositions } from './missingMaps';
import { listStopsToLocate, locateStop } from './stopLocations';
import { STREET_ZOOM } from './viewport';
import type { Size } from '../foundation/geometry';

/** The backlog is sorted again after each batch, so a card saved meanwhile waits for one at most. */
const BATCH_SIZE = 5;
const CHANGE_DEBOUNCE_MS = 200;

export interface CaptureQueueOptions extends Pick<SnapshotDependencies, 'store' | 'snapshotFiles'> {
  /** Null when stops and addresses must not be looked up. */
  apiClient: ApiClient | null;
  /** Null when no street map is available. */
  captureSnapshot: SnapshotDependencies['captureSnapshot'] | null;
  imageSize: Size;
}

/** Locates stops and cards' addresses, and saves each card's street map, however they arrived. */
export class CaptureQueue {
  private cards: Promise<Card[]> | null = null;
  private isStopped = false;
  private attemptCount = 0;
  /** Sends a failed position to the back, so that one outside the tile set blocks no other. */
  private readonly attemptNumbers = new Map<string, number>();
  private readonly stopLocationTask = new RetryingTask(
    () => this.locateStopBatch(),
    () => {},
  );
  private readonly geocodeTask = new RetryingTask(
    () => this.geocodeBatch(),
    () => {},
  );
  private readonly captureTask = new RetryingTask(
    () => this.captureBatch(),
    () => {},
  );
  private readonly unsubscribe: () => void;

  constructor(private readonly options: CaptureQueueOptions) {
    this.unsubscribe = options.store.subscribeToChanges(({ recordTypes }) => {
      if (recordTypes.has('stop')) {
        this.stopLocationTask.scheduleRun(CHANGE_DEBOUNCE_MS);
      }
      if (recordTypes.has('card')) {
        this.cards = null;
        this.geocodeTask.scheduleRun(CHANGE_DEBOUNCE_MS);
        this.captureTask.scheduleRun(CHANGE_DEBOUNCE_MS);
      }
    });
  }

  /** Resolves when the backlog is done or has failed; a failure is retried with backoff. */
  async processBacklog(): Promise<void> {
    // Stops come first, because a stop's position narrows the search for its cards' addresses.
    await this.stopLocationTask.runNow();
    await Promise.all([this.geocodeTask.runNow(), this.captureTask.runNow()]);
    await this.captureTask.runNow();
  }

  async stopQueue(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    await Promise.all(
      [this.stopLocationTask, this.geocodeTask, this.captureTask].map(task => task.cancelRuns()),
    );
  }

  private listCards(): Promise<Card[]> {
    this.cards ??= listMappableCards(this.options.store).catch((error: unknown) => {
      this.cards = null;
      throw error;
    });
    return this.cards;
  }

  private async locateStopBatch(): Promise<void> {
    const { store, apiClient } = this.options;
    if (apiClient) {
      await this.runBatch(this.stopLocationTask, await listStopsToLocate(store), stop =>
        locateStop(store, apiClient, stop),
      );
    }
  }

  private async geocodeBatch(): Promise<void> {
    const { store, apiClient } = this.options;
    if (!apiClient) {
      return;
    }
    const cards = await listCardsToGeocode(store, await this.listCards());
    await this.runBatch(
      this.geocodeTask,
      cards,
      card => geocodeCard(store, apiClient, card),
      () => recordGeocodeFailures(store, cards, 'serviceAbsent'),
    );
  }

  private async captureBatch(): Promise<void> {
    const { store, snapshotFiles, captureSnapshot, imageSize } = this.options;
    if (!captureSnapshot) {
      return;
    }
    const positions = await listUncapturedPositions(store, await this.listCards());
    const getAttemptNumber = (position: Coordinates): number =>
      this.attemptNumbers.get(getCardSnapshotKey(position)) ?? 0;
    await this.runBatch(
      this.captureTask,
      positions.sort((left, right) => getAttemptNumber(left) - getAttemptNumber(right)),
      async center => {
        this.attemptNumbers.set(getCardSnapshotKey(center), ++this.attemptCount);
        await saveSnapshot({ store, snapshotFiles, captureSnapshot }, getCardSnapshotKey(center), {
          viewport: { center, zoom: STREET_ZOOM, ...imageSize },
          route: [],
        });
        if (await store.getLocalValue(TILES_ABSENT_KEY)) {
          await store.setLocalValue(TILES_ABSENT_KEY, null);
        }
      },
      () => store.setLocalValue(TILES_ABSENT_KEY, true),
    );
  }

  private async runBatch<Item>(
    task: RetryingTask,
    backlog: Item[],
    processItem: (item: Item) => Promise<void>,
    onServiceAbsent?: () => Promise<void>,
  ): Promise<void> {
    try {
      for (const item of backlog.slice(0, BATCH_SIZE)) {
        if (!this.isStopped) {
          await processItem(item);
        }
      }
    } catch (error) {
      if (isServiceAbsent(error)) {
        return onServiceAbsent?.();
      }
      throw error;
    }
    if (backlog.length > BATCH_SIZE && !this.isStopped) {
      void task.runNow();
    }
  }
}
