import { calculateTotals } from '@stopfolio/core/budget/calculateTotals';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { FloatingAddButton } from '../../components/FloatingAddButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedSwitch } from '../../components/SegmentedSwitch';
import { UnbudgetedCardsNotice } from '../../features/budget/UnbudgetedCardsNotice';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { PendingScans } from '../../features/receipts/PendingScans';
import { BudgetSummary } from '../../features/budget/BudgetSummary';
import { EmptyBudget } from '../../features/budget/EmptyBudget';
import { ExpenseList } from '../../features/budget/ExpenseList';
import { SettleView } from '../../features/budget/SettleView';
import { TravelersSheet } from '../../features/budget/TravelersSheet';
import { useExpenseContext } from '../../features/budget/useBudget';

const BUDGET_VIEWS = ['expenses', 'settle'] as const;

export interface BudgetTabProps {
  trip: Trip;
}

export function BudgetTab({ trip }: BudgetTabProps): ReactNode {
  const budget = useExpenseContext(trip)?.budget;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!budget) {
    return <LoadingState />;
  }
  const openTravelers = (): void => setIsSheetOpen(true);
  return (
    <>
      {budget.expenses.length + budget.payments.length === 0 ? (
        <EmptyBudget
          trip={trip}
          header={
            <>
              <PendingScans tripId={trip.id} />
              <UnbudgetedCardsNotice trip={trip} budget={budget} />
            </>
          }
          onOpenTravelers={openTravelers}
        />
      ) : (
        <BudgetPanes trip={trip} budget={budget} onOpenTravelers={openTravelers} />
      )}
      {isSheetOpen && (
        <TravelersSheet
          tripId={trip.id}
          travelers={budget.travelers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface BudgetPanesProps {
  trip: Trip;
  budget: Budget;
  onOpenTravelers: () => void;
}

function BudgetPanes(props: BudgetPanesProps): ReactNode {
  const { trip, budget } = props;
  const { t } = useTranslation('budget');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [view, setView] = useState<(typeof BUDGET_VIEWS)[number]>('expenses');
  const totals = useMemo(() => calculateTotals(budget), [budget]);
  const showsExpenses = isWide || view === 'expenses';
  const overview = (
    <Column>
      <SegmentedSwitch
        label={t('views.label')}
        options={BUDGET_VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'settle' ? (
        <SettleView {...props} />
      ) : (
        <>
          <PendingScans tripId={trip.id} />
          <UnbudgetedCardsNotice trip={trip} budget={budget} />
          <BudgetSummary {...props} totals={totals} />
        </>
      )}
    </Column>
  );
  return (
    <Row fills gap="xxs" align="stretch">
      {isWide && (
        <Column fills>
          <ScrollContent>{overview}</ScrollContent>
        </Column>
      )}
      <Column fills>
        <ExpenseList
          budget={budget}
          totals={totals}
          showsRows={showsExpenses}
          header={isWide ? null : overview}
        />
      </Column>
      {showsExpenses && (
        <FloatingAddButton
          label={t('addExpense')}
          onPress={() => navigation.navigate('ExpenseEditor', { tripId: trip.id })}
        />
      )}
    </Row>
  );
}
