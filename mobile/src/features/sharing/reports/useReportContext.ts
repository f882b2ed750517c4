import type { ReportContext } from '@stopfolio/core/exchange/reports/ReportContext';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useCurrentTime';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { getFieldLabel } from '../../../i18n/getFieldLabel';
import { useServices } from '../../../services/useServices';
import { useCardFormatters } from '../../cards/useCardFormatters';

export function useReportContext(): ReportContext {
  const { t } = useTranslation(['sharing', 'cards', 'budget']);
  const { store, adapters, formatters } = useServices();
  const cardFormatters = useCardFormatters();
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  return {
    store,
    media: adapters,
    today,
    formatters: { ...formatters, ...cardFormatters, formatMoney },
    labels: {
      getText: (key, values) => t(`report.${key}`, { ...values }),
      getCardFieldLabel: (card, fieldName) => getFieldLabel('card', fieldName, card),
      getCardTypeLabel: type => t(`cards:types.${type}`),
      getTransportModeLabel: mode => t(`cards:modes.${mode}`),
      getCategoryLabel: category => t(`budget:categories.${category}`),
      getDayLabel: dayNumber => t('cards:dayNumber', { dayNumber }),
      getNightCountLabel: count => t('cards:nights', { count }),
      getExpenseCountLabel: count => t('counts.expense', { count }),
      unscheduledHeading: t('cards:unscheduled'),
    },
  };
}
