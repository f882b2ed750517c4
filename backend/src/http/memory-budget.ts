import { LIMITS } from '@stopfolio/core/foundation/limits';
import { createBusyException } from '../common/api-exception';

const MAX_CLIENT_BYTE_COUNT = 2 * LIMITS.syncRequestByteCount;
const MAX_TOTAL_BYTE_COUNT = 5 * LIMITS.syncRequestByteCount;
/** An everyday request is smaller, and passes while others have taken the whole budget. */
const SMALL_BYTE_COUNT = 64 * 1024;
const STALL_DURATION_MS = 30_000;

export interface Reservation {
  /** Sets the size of the reservation. Throws a 503 when the budget has no room for it. */
  reserveBytes(byteCount: number): void;
  releaseBytes(): void;
}

/** Bounds the request bodies and unsent responses that are in memory, per client and in total. */
export class MemoryBudget {
  private totalByteCount = 0;
  private readonly clientByteCounts = new Map<string, number>();
  /** When each large reservation began, keyed by the function that aborts its request. */
  private readonly startTimesMs = new Map<() => void, number>();

  openReservation(clientKey: string, abortRequest: () => void): Reservation {
    let reservedByteCount = 0;
    const countOtherBytes = (): number =>
      (this.clientByteCounts.get(clientKey) ?? 0) - reservedByteCount;
    const setByteCount = (byteCount: number): void => {
      const clientByteCount = countOtherBytes() + byteCount;
      if (clientByteCount > 0) {
        this.clientByteCounts.set(clientKey, clientByteCount);
      } else {
        this.clientByteCounts.delete(clientKey);
      }
      if (byteCount <= SMALL_BYTE_COUNT) {
        this.startTimesMs.delete(abortRequest);
      } else if (!this.startTimesMs.has(abortRequest)) {
        this.startTimesMs.set(abortRequest, performance.now());
      }
      this.totalByteCount += byteCount - reservedByteCount;
      reservedByteCount = byteCount;
    };
    return {
      reserveBytes: byteCount => {
        const isServerFull =
          byteCount > SMALL_BYTE_COUNT &&
          this.totalByteCount - reservedByteCount >= MAX_TOTAL_BYTE_COUNT;
        const isFull = isServerFull || countOtherBytes() >= MAX_CLIENT_BYTE_COUNT;
        if (isFull && byteCount > reservedByteCount) {
          this.abortStalledRequests();
          throw createBusyException('too many large requests are in progress');
        }
        setByteCount(byteCount);
      },
      releaseBytes: () => setByteCount(0),
    };
  }

  /** Makes room for the retry, so that clients that stop sending or reading cannot keep it all. */
  private abortStalledRequests(): void {
    for (const [abortRequest, startTimeMs] of this.startTimesMs) {
      if (performance.now() - startTimeMs > STALL_DURATION_MS) {
        abortRequest();
      }
    }
  }
}
