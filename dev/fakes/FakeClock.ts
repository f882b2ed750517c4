import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';

/** A clock that moves only when a test sets it. */
export class FakeClock implements Clock {
  timeMs: number;
  timeZone: string;

  constructor(isoInstant = '2027-05-01T10:00:00Z', timeZone = 'UTC') {
    this.timeMs = Date.parse(isoInstant);
    this.timeZone = timeZone;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}
