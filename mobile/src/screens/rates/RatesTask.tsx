// PENDING(budget)
import type { ReactNode } from 'react';

export function RatesTask(): ReactNode {
  return null;
}
