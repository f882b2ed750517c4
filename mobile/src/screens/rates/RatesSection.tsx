// PENDING(budget)
import type { ReactNode } from 'react';

export function RatesSection(): ReactNode {
  return null;
}
