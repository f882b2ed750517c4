// PENDING(budget)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface TripUtilitiesScreenProps {
  trip: Trip;
}

export function TripUtilitiesScreen(_props: TripUtilitiesScreenProps): ReactNode {
  return null;
}
