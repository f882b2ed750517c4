import type { ThrottlerStorage } from '@nestjs/throttler';
import { LRUCache } from 'lru-cache';
import type { ServerClock } from '../app.dependencies';

const MAX_COUNTER_COUNT = 50_000;

export interface RateCounter {
  count: number;
  readonly startTimeMs: number;
}

/** Fixed-window counters. Unlike the throttler's own storage, they take bounded memory. */
export class RateCounters implements ThrottlerStorage {
  private readonly counters = new LRUCache<string, RateCounter>({ max: MAX_COUNTER_COUNT });

  constructor(private readonly clock: ServerClock) {}

  /** The counter of the current window, which the caller changes in place. */
  getCounter(key: string, windowMs: number): RateCounter {
    const timeMs = this.clock.getTimeMs();
    let counter = this.counters.get(key);
    if (!counter || Math.abs(timeMs - counter.startTimeMs) >= windowMs) {
      counter = { count: 0, startTimeMs: timeMs };
      this.counters.set(key, counter);
    }
    return counter;
  }

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const counter = this.getCounter(key, windowMs);
    const totalHits = ++counter.count;
    const timeToExpire = Math.ceil(
      (counter.startTimeMs + windowMs - this.clock.getTimeMs()) / 1000,
    );
    return {
      totalHits,
      timeToExpire,
      isBlocked: totalHits > limit,
      timeToBlockExpire: timeToExpire,
    };
  }
}
