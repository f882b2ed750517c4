import type { BudgetTotals } from '@stopfolio/core/budget/calculateTotals';
import type { Budget } from '@stopfolio/core/budget/loadBudget';
import type { Expense } from '@stopfolio/core/records/recordTypes';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { ExpenseRow } from './ExpenseRow';

export interface ExpenseListProps {
  budget: Budget;
  totals: BudgetTotals;
  /** False leaves only the header, which stays mounted and keeps the keyboard focus. */
  showsRows: boolean;
  header: ReactElement | null;
}

/** A date heading or an expense. */
type ExpenseListItem = string | Expense;

export function ExpenseList({ budget, totals, showsRows, header }: ExpenseListProps): ReactNode {
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const items = useMemo(() => insertDateHeadings(budget.expenses), [budget]);

  function renderDateHeading(date: string): ReactElement {
    const total = totals.totalsByDate.get(date);
    return (
      <Section
        title={formatDate(date, 'weekday')}
        trailing={
          total ? (
            <AppText variant="caption">{formatMoney(total, budget.homeCurrency)}</AppText>
          ) : null
        }
      />
    );
  }

  return (
    <VirtualList
      data={showsRows ? items : []}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          renderDateHeading(item)
        ) : (
          <ExpenseRow expense={item} budget={budget} />
        )
      }
    />
  );
}

function insertDateHeadings(expenses: Expense[]): ExpenseListItem[] {
  return expenses.flatMap((expense, index) =>
    expense.data.date === expenses[index - 1]?.data.date ? [expense] : [expense.data.date, expense],
  );
}
