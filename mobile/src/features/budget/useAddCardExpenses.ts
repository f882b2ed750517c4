import { addCardExpenses } from '@stopfolio/core/budget/cardExpenses';
import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { useAdditionUndo } from '../trash/useAdditionUndo';

export function useAddCardExpenses(): (trip: Trip, cards: Card[]) => Promise<void> {
  const { t } = useTranslation('budget');
  const { store } = useServices();
  const offerUndo = useAdditionUndo();
  return useAction(async (trip: Trip, cards: Card[]) => {
    const expenses = await addCardExpenses(store, trip, cards);
    if (expenses.length > 0) {
      offerUndo(t('cardPrices.added', { count: expenses.length }), expenses);
    }
  }, 'budget');
}
