import { loadExpenseContext, type ExpenseContext } from '@stopfolio/core/budget/expenseDraft';
import { RATE_CACHE_KEY } from '@stopfolio/core/rates/rateCache';
import type { Traveler, Trip } from '@stopfolio/core/records/recordTypes';
import { useTranslation } from 'react-i18next';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** The trip's budget with its stops and rates. Undefined only during the first read. */
export function useExpenseContext(trip: Trip): ExpenseContext | undefined {
  const context = useStoreQuery({
    key: ['expenseContext', trip.id, trip.versionId],
    recordTypes: ['expense', 'traveler', 'settlementPayment', 'fixedRate', 'stop'],
    localKeyPrefixes: [RATE_CACHE_KEY],
    keepsPreviousResult: true,
    read: store => loadExpenseContext(store, trip),
  });
  return context?.trip.id === trip.id ? context : undefined;
}

/** Returns a function that names a traveler, also one whose record has not synced yet. */
export function useTravelerNames(travelers: Traveler[]): (travelerId: string) => string {
  const { t } = useTranslation('budget');
  return travelerId =>
    travelers.find(({ id }) => id === travelerId)?.data.name ?? t('travelers.unknown');
}
