import type { AmountDoubt } from '@stopfolio/core/budget/amountDoubts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../../components/Question';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useServices } from '../../services/useServices';

export interface AmountQuestion {
  /** The caller renders this. */
  questionSheet: ReactNode;
  /** Resolves to false when the user would rather correct an amount. */
  confirmAmounts: (listDoubts: (locale: string) => AmountDoubt[]) => Promise<boolean>;
}

export function useAmountQuestion(): AmountQuestion {
  const { t } = useTranslation('budget', { keyPrefix: 'doubts' });
  const { locale } = useServices().adapters.device;
  const formatMoney = useMoneyFormatter();
  const { questionSheet, askQuestion } = useQuestion();
  return {
    questionSheet,
    async confirmAmounts(listDoubts) {
      for (const { kind, amount, currency, limit } of listDoubts(locale)) {
        const answer = await askQuestion({
          title: t('title', { amount: formatMoney(amount, currency) }),
          message: t(kind, { limit: formatMoney(limit, currency) }),
          choices: [{ value: 'keep', label: t('keep'), variant: 'tinted' }],
          cancelLabel: t('correct'),
        });
        if (!answer) {
          return false;
        }
      }
      return true;
    },
  };
}
