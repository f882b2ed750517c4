import type { LocalNotification } from '../foundation/adapters/NotificationScheduler';
import { addCalendarDays } from '../foundation/time/calendarDates';
import { getInstantMs } from '../foundation/time/localDateTimes';
import { DEPARTURE_WINDOW_MS } from './departures';
import type { Departure } from '../foundation/adapters/WidgetPublisher';
import type { UpcomingTrip } from './upcomingTrips';

const COUNTDOWN_DAY_COUNTS = [30, 14, 7, 6, 5, 4, 3, 2, 1];

export interface CountdownOptions {
  nowMs: number;
  deviceTimeZone: string;
  formatDayCount: (dayCount: number) => string;
}

/** One at 09:00 on each countdown day before a trip, and one eight hours before each departure. */
export function planCountdownNotifications(
  upcomingTrips: UpcomingTrip[],
  departures: Departure[],
  { nowMs, deviceTimeZone, formatDayCount }: CountdownOptions,
): LocalNotification[] {
  const dayNotifications = upcomingTrips.flatMap(({ trip: { id, data } }) =>
    COUNTDOWN_DAY_COUNTS.map(dayCount => {
      const date = addCalendarDays(data.startDate, -dayCount);
      return {
        id: `${id}-${dayCount}`,
        title: data.name,
        body: formatDayCount(dayCount),
        triggerAtMs: getInstantMs(`${date}T09:00`, deviceTimeZone) ?? 0,
        expiresAtMs: getInstantMs(`${date}T23:59`, deviceTimeZone) ?? 0,
        path: `/trips/${id}/cards`,
      };
    }),
  );
  const departureNotifications = departures.map(({ title, caption, departureMs, path }) => ({
    id: path,
    title,
    body: caption,
    triggerAtMs: departureMs - DEPARTURE_WINDOW_MS,
    expiresAtMs: departureMs,
    countsDownToMs: departureMs,
    path,
  }));
  return [...dayNotifications, ...departureNotifications].filter(
    ({ expiresAtMs }) => expiresAtMs > nowMs,
  );
}
