import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import { countDaysBetween, getToday } from '@stopfolio/core/foundation/time/calendarDates';
import { millisecondsInDay } from 'date-fns/constants';

/** The real clock, moved by whole days. */
export class OffsetClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly realClock: Clock) {}

  getTimeMs(): number {
    return this.realClock.getTimeMs() + this.offsetMs;
  }

  getTimeZone(): string {
    return this.realClock.getTimeZone();
  }

  /** Null returns to the real date. */
  setToday(date: string | null): void {
    this.offsetMs = date ? countDaysBetween(getToday(this.realClock), date) * millisecondsInDay : 0;
  }
}
