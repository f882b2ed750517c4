// PENDING(budget)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface BudgetTabProps {
  trip: Trip;
}

export function BudgetTab(_props: BudgetTabProps): ReactNode {
  return null;
}
