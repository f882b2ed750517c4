import { loadBudget } from '@stopfolio/core/budget/loadBudget';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function OpenDebtBadge({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation('budget');
  const formatMoney = useMoneyFormatter();
  const amount = useStoreQuery({
    key: ['owedAmount', trip.id, trip.versionId],
    recordTypes: ['expense', 'traveler', 'settlementPayment', 'fixedRate'],
    async read(store) {
      if ((await store.listRecords('traveler', trip.id)).length < 2) {
        return null;
      }
      const { calculateOwedAmount } = await import('@stopfolio/core/budget/settlement');
      return calculateOwedAmount(await loadBudget(store, trip));
    },
  });
  return amount ? (
    <StatusBadge
      tone="warning"
      label={t('settle.stillOwed', { amount: formatMoney(amount, trip.data.homeCurrency) })}
    />
  ) : null;
}
