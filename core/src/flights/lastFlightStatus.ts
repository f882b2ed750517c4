import { getWallClockMs } from '../foundation/time/localDateTimes';
import type { Card, RecordData } from '../records/recordTypes';
import { findFlightQuery, selectFlightLegs } from './flightLegs';
import type { FlightLeg } from './flightStatus';
import { getFlightStatusKey, type CachedFlightStatus } from './flightStatusCache';

/** The cached status of a card's first leg. */
export type LastFlightStatus = FlightLeg & Omit<CachedFlightStatus, 'legs'>;

/** `statuses` holds the local values under `FLIGHT_STATUS_KEY_PREFIX`. */
export function findLastFlightStatus(
  card: RecordData<'card'>,
  statuses: Map<string, CachedFlightStatus>,
): LastFlightStatus | undefined {
  const query = card.type === 'flight' && !card.cancelled ? findFlightQuery(card) : null;
  const status = query ? statuses.get(getFlightStatusKey(query)) : undefined;
  const leg = status && selectFlightLegs(status.legs, card)[0];
  return leg && { ...leg, checkedAtMs: status.checkedAtMs, attribution: status.attribution };
}

export function getDepartureDelayMs(status: LastFlightStatus | undefined): number {
  const { scheduledAt, expectedAt } = status?.departure ?? {};
  return scheduledAt && expectedAt
    ? Math.max(0, getWallClockMs(expectedAt) - getWallClockMs(scheduledAt))
    : 0;
}

/** The card's data with the reported terminal and gate, unless the user has entered theirs since. */
export function applyFlightStatus(
  { data, updatedAt }: Card,
  status: LastFlightStatus | undefined,
): RecordData<'card'> {
  if (!status) {
    return data;
  }
  const chooseValue = (field: 'terminal' | 'gate'): string =>
    data[field] && Date.parse(updatedAt) > status.checkedAtMs
      ? data[field]
      : status.departure[field] || data[field];
  return { ...data, terminal: chooseValue('terminal'), gate: chooseValue('gate') };
}
