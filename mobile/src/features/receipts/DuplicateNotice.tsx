import type { ExpenseContext, ExpenseDraft } from '@stopfolio/core/budget/expenseDraft';
import { findDuplicateExpense } from '@stopfolio/core/extraction/receipts/scans/receiptExpense';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useAppNavigation } from '../../routes/useAppNavigation';

export interface DuplicateNoticeProps {
  draft: ExpenseDraft;
  context: ExpenseContext;
}

export function DuplicateNotice({ draft, context }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter();
  // The expense that this review saves must not appear as its own duplicate.
  const [earlierIds] = useState(() => new Set(context.budget.expenses.map(({ id }) => id)));
  const duplicate = findDuplicateExpense(draft, context);
  if (!duplicate || !earlierIds.has(duplicate.id)) {
    return null;
  }
  const { amount, currency, date, tripId } = duplicate.data;
  return (
    <Notice
      tone="warning"
      message={t('review.duplicate', {
        amount: formatMoney(amount, currency),
        date: formatDate(date),
      })}
      action={{
        label: t('review.openDuplicate'),
        onPress: () => navigation.navigate('ExpenseEditor', { tripId, expenseId: duplicate.id }),
      }}
    />
  );
}
