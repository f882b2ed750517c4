import type { Budget } from '@stopfolio/core/budget/loadBudget';
import { listActiveTravelers } from '@stopfolio/core/budget/travelers';
import { splitExpensesEqually } from '@stopfolio/core/budget/unsplitExpenses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useQuestion } from '../../components/Question';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';

export function UnsplitNotice({ budget, count }: { budget: Budget; count: number }): ReactNode {
  const { t } = useTranslation('budget', { keyPrefix: 'unsplit' });
  const { store } = useServices();
  const { questionSheet, askQuestion } = useQuestion();
  const splitExpenses = useAction(async () => {
    const payerId = await askQuestion({
      title: t('title'),
      message: t('message'),
      choices: listActiveTravelers(budget.travelers).map(({ id, data }) => ({
        value: id,
        label: data.name,
        variant: 'tinted',
      })),
    });
    await (payerId && splitExpensesEqually(store, budget, payerId));
  });
  return (
    <>
      <Notice
        tone="warning"
        message={t('notice', { count })}
        action={{ label: t('action', { count }), onPress: splitExpenses }}
      />
      {questionSheet}
    </>
  );
}
