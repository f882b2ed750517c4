// PENDING(sync)
import type { ReactNode } from 'react';

export interface OfflineReadinessProps {
  tripId: string;
}

export function OfflineReadiness(_props: OfflineReadinessProps): ReactNode {
  return null;
}
