import { calculateDailyAverage, type BudgetTotals } from '@stopfolio/core/budget/calculateTotals';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import FileDown from 'lucide-react-native/icons/file-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useToday } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { CATEGORY_ICONS } from './categoryIcons';
import { SpendingTarget } from './SpendingTarget';
import { useCsvExport, useScanAction } from './useBudgetActions';

export interface BudgetSummaryProps {
  trip: Trip;
  budget: Budget;
  totals: BudgetTotals;
  onOpenTravelers: () => void;
}

export function BudgetSummary({
  trip,
  budget,
  totals,
  onOpenTravelers,
}: BudgetSummaryProps): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const scanReceipt = useScanAction(trip);
  const exportCsv = useCsvExport(trip, budget);
  const { homeCurrency } = budget;
  const dailyAverage = calculateDailyAverage(totals, trip, useToday());
  const captionParts = [
    t('summary.expenseCount', { count: budget.expenses.length }),
    dailyAverage && t('summary.dailyAverage', { amount: formatMoney(dailyAverage, homeCurrency) }),
  ];
  const [unconvertedExpense] = totals.unconvertedExpenses;
  return (
    <>
      <Panel>
        <Column gap="xxs">
          <AppText variant="label" color="textSecondary">
            {t('summary.total')}
          </AppText>
          <AppText variant="keyFigure" testID="budget-total">
            {formatMoney(totals.total, homeCurrency)}
          </AppText>
          <AppText variant="caption">{joinCaptionParts(...captionParts)}</AppText>
        </Column>
        <Row>
          <Column fills>
            <PillButton
              variant="tinted"
              icon={ScanLine}
              label={t('scanReceipt')}
              onPress={scanReceipt}
            />
          </Column>
          <IconButton
            icon={Users}
            tone="neutral"
            label={t('travelers.title')}
            onPress={onOpenTravelers}
          />
          <IconButton icon={FileDown} tone="neutral" label={t('exportCsv')} onPress={exportCsv} />
        </Row>
        {totals.categoryTotals.map(({ category, amount, fraction }) => (
          <Row key={category} gap="md">
            <Icon glyph={CATEGORY_ICONS[category]} />
            <Column fills gap="xs">
              <Row justify="space-between">
                <AppText variant="label">{t(`categories.${category}`)}</AppText>
                <AppText variant="caption">{formatMoney(amount, homeCurrency)}</AppText>
              </Row>
              <ProgressBar label={t(`categories.${category}`)} fraction={fraction} />
            </Column>
          </Row>
        ))}
        <SpendingTarget trip={trip} budget={budget} total={totals.total} />
      </Panel>
      {unconvertedExpense && (
        <Notice
          tone="warning"
          message={t('summary.unconverted', { count: totals.unconvertedExpenses.length })}
          action={{
            label: t('summary.enterRate'),
            onPress: () =>
              navigation.navigate('ExpenseEditor', {
                tripId: trip.id,
                expenseId: unconvertedExpense.id,
              }),
          }}
        />
      )}
    </>
  );
}
