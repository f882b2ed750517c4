import { listUnbudgetedCards } from '@stopfolio/core/budget/cardExpenses';
import type { Card, Expense } from '@stopfolio/core/records/recordTypes';
import { findRecords } from '@stopfolio/core/storage/recordQueries';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { useRecord, useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useAddCardExpenses } from './useAddCardExpenses';

/** Adds a card's price to the budget, or opens the expense that it has become. */
export function CardExpenseButton({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('budget', { keyPrefix: 'cardPrices' });
  const navigation = useAppNavigation();
  const addExpenses = useAddCardExpenses();
  const { tripId } = card.data;
  const trip = useRecord('trip', tripId);
  const expenses = useStoreQuery({
    key: ['cardExpenses', tripId],
    recordTypes: ['expense'],
    read: store =>
      findRecords(store, { types: ['expense'], tripId, deleted: false, filledField: 'cardId' }),
  }) as Expense[] | undefined;
  const expenseId = expenses?.find(({ data }) => data.cardId === card.id)?.id;
  if (!trip || !expenses || (!expenseId && listUnbudgetedCards([card], expenses).length === 0)) {
    return null;
  }
  return (
    <PillButton
      variant={expenseId ? 'text' : 'tinted'}
      icon={Wallet}
      label={t(expenseId ? 'open' : 'add')}
      onPress={() =>
        expenseId
          ? navigation.navigate('ExpenseEditor', { tripId, expenseId })
          : addExpenses(trip, [card])
      }
    />
  );
}
