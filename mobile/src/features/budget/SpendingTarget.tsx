import { findSeparatorDoubt } from '@stopfolio/core/budget/amountDoubts';
import { removeSign } from '@stopfolio/core/budget/expenseDraft';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import { calculateTargetProgress, saveSpendingTarget } from '@stopfolio/core/budget/spendingTarget';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { useToday } from '../../hooks/useCurrentTime';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useServices } from '../../services/useServices';
import { AmountSheet } from './AmountSheet';

export function SpendingTarget({
  trip,
  budget,
  total,
}: {
  trip: Trip;
  budget: Budget;
  total: string;
}): ReactNode {
  const { t } = useTranslation(['budget', 'common', 'fields']);
  const { store } = useServices();
  const formatMoney = useMoneyFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const currency = budget.homeCurrency;
  const progress = calculateTargetProgress(trip, budget, total, useToday());
  const formatAmount = (amount: string): string => formatMoney(removeSign(amount), currency);
  const isExceeded = Number(progress?.remainder) < 0;
  return (
    <>
      {progress ? (
        <ListRow
          icon={Target}
          tone={isExceeded ? 'warning' : undefined}
          title={t(isExceeded ? 'target.exceeded' : 'target.left', {
            amount: formatAmount(progress.remainder),
            target: formatAmount(progress.target),
          })}
          caption={
            progress.dailyRemainder &&
            t('target.daily', { amount: formatAmount(progress.dailyRemainder) })
          }
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <PillButton
          variant="text"
          icon={Target}
          label={t('target.set')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <AmountSheet
          title={t('fields:trip.spendingTarget')}
          label={t('target.amount', { currency })}
          help={t('target.help')}
          saveLabel={t('common:save')}
          initialAmount={progress?.target ?? ''}
          listDoubts={(text, locale) => findSeparatorDoubt(text, currency, locale)}
          saveAmount={text => saveSpendingTarget(store, trip, text)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
