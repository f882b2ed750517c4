// PENDING(lead)
import type { ReactNode } from 'react';

export interface ConflictNoticeProps {
  recordId: string;
}

export function ConflictNotice(_props: ConflictNoticeProps): ReactNode {
  return null;
}
