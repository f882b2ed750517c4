// PENDING(budget)
import type { ReactNode } from 'react';

export interface ExpenseEditorScreenProps {
  tripId: string;
  expenseId?: string;
}

export function ExpenseEditorScreen(_props: ExpenseEditorScreenProps): ReactNode {
  return null;
}
