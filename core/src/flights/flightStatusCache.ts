import type { ApiClient } from '../api/ApiClient';
import type { RecordStore } from '../storage/RecordStore';
import { flightStatusSchema, type FlightQuery, type FlightStatus } from './flightStatus';

export const FLIGHT_STATUS_KEY_PREFIX = 'flights.status/';

export interface CachedFlightStatus extends FlightStatus {
  checkedAtMs: number;
}

/** Keyed by flight, so a rebooked card never shows the status of its former flight. */
export function getFlightStatusKey({ number, date }: FlightQuery): string {
  return `${FLIGHT_STATUS_KEY_PREFIX}${number}/${date}`;
}

/** Sends only the number and date. On failure it rejects and keeps the cached status. */
export async function checkFlightStatus(
  store: RecordStore,
  apiClient: ApiClient,
  { number, date }: FlightQuery,
): Promise<void> {
  const query = { number, date };
  const response = await apiClient.requestJson({
    purpose: 'flightStatus',
    path: '/flights/status',
    query,
  });
  const status: CachedFlightStatus = {
    ...flightStatusSchema.parse(response),
    checkedAtMs: store.clock.getTimeMs(),
  };
  await store.setLocalValue(getFlightStatusKey(query), status);
}
