import type { CardData } from '@stopfolio/core/cards/cardTimes';
import {
  FLIGHT_STATUS_KEY_PREFIX,
  type CachedFlightStatus,
} from '@stopfolio/core/flights/flightStatusCache';
import {
  findLastFlightStatus,
  type LastFlightStatus,
} from '@stopfolio/core/flights/lastFlightStatus';
import { useCallback } from 'react';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Returns a function that finds a card's last known status on this device. It makes no request. */
export function useFlightStatusFinder(): (card: CardData) => LastFlightStatus | undefined {
  const statuses = useStoreQuery({
    key: ['flightStatuses'],
    localKeyPrefixes: [FLIGHT_STATUS_KEY_PREFIX],
    read: store => store.listLocalValues<CachedFlightStatus>(FLIGHT_STATUS_KEY_PREFIX),
  });
  return useCallback(card => statuses && findLastFlightStatus(card, statuses), [statuses]);
}
