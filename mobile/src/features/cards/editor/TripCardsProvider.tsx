import type { FormContext } from '@stopfolio/core/cards/cardForm';
import type { Card } from '@stopfolio/core/records/recordTypes';
import { createContext, useMemo, type ReactNode } from 'react';
import { useRecords } from '../../../hooks/useStoreQuery';

export const TripCardsContext = createContext<Omit<FormContext, 'places'>>({});

export interface TripCardsProviderProps {
  tripId: string;
  editedCard?: Card | null;
  children: ReactNode;
}

/** Lets the form below derive its stop and zones from the trip's other journeys. */
export function TripCardsProvider({
  tripId,
  editedCard,
  children,
}: TripCardsProviderProps): ReactNode {
  const cards = useRecords('card', tripId);
  const value = useMemo(
    () => ({
      otherCards: cards?.filter(({ id }) => id !== editedCard?.id).map(({ data }) => data),
      source: editedCard?.data,
    }),
    [cards, editedCard],
  );
  return cards && <TripCardsContext value={value}>{children}</TripCardsContext>;
}
