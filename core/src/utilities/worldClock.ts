import { tzOffset } from '@date-fns/tz/tzOffset';
import { getLocalDateTime } from '../foundation/time/calendarDates';

const DAYTIME_START = '06:00';
const DAYTIME_END = '19:00';

export interface ZoneTime {
  /** `YYYY-MM-DDTHH:mm` in the zone. */
  localDateTime: string;
  /** Positive when the zone is ahead of the device. */
  offsetMinutes: number;
  isDaytime: boolean;
}

/** Null when `timeZone` is absent, or unknown to this device's time zone database. */
export function getZoneTime(
  timeZone: string | null | undefined,
  timeMs: number,
  deviceTimeZone: string,
): ZoneTime | null {
  const instant = new Date(timeMs);
  const offsetMinutes = timeZone
    ? tzOffset(timeZone, instant) - tzOffset(deviceTimeZone, instant)
    : NaN;
  if (!timeZone || Number.isNaN(offsetMinutes)) {
    return null;
  }
  const localDateTime = getLocalDateTime(timeMs, timeZone);
  const time = localDateTime.slice(-5);
  return { localDateTime, offsetMinutes, isDaytime: time >= DAYTIME_START && time < DAYTIME_END };
}
