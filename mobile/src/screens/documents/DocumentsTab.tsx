// PENDING(media)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface DocumentsTabProps {
  trip: Trip;
}

export function DocumentsTab(_props: DocumentsTabProps): ReactNode {
  return null;
}
