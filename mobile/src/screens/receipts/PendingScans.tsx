// PENDING(receipts)
import type { ReactNode } from 'react';

export interface PendingScansProps {
  tripId: string;
}

export function PendingScans(_props: PendingScansProps): ReactNode {
  return null;
}
