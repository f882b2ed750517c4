import { listUnbudgetedCards } from '@stopfolio/core/budget/cardExpenses';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { findRecords } from '@stopfolio/core/storage/recordQueries';
import Tickets from 'lucide-react-native/icons/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useAddCardExpenses } from './useAddCardExpenses';

export function UnbudgetedCardsNotice({ trip, budget }: { trip: Trip; budget: Budget }): ReactNode {
  const { t } = useTranslation('budget', { keyPrefix: 'cardPrices' });
  const addExpenses = useAddCardExpenses();
  const pricedCards = useStoreQuery({
    key: ['pricedCards', trip.id],
    recordTypes: ['card'],
    read: store =>
      findRecords(store, {
        types: ['card'],
        tripId: trip.id,
        deleted: false,
        filledField: 'price',
      }),
  });
  const cards = listUnbudgetedCards((pricedCards ?? []) as Card[], budget.expenses);
  return (
    cards.length > 0 && (
      <Notice
        tone="raised"
        icon={Tickets}
        message={t('notice', { count: cards.length })}
        action={{ label: t('add'), onPress: () => addExpenses(trip, cards) }}
      />
    )
  );
}
