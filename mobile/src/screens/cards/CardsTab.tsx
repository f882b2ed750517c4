// PENDING(cards)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface CardsTabProps {
  trip: Trip;
}

export function CardsTab(_props: CardsTabProps): ReactNode {
  return null;
}
