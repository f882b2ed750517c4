// PENDING(budget)
import type { ReactNode } from 'react';

export function EntitlementTask(): ReactNode {
  return null;
}
