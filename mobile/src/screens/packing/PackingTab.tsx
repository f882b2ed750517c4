// PENDING(lead)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface PackingTabProps {
  trip: Trip;
}

export function PackingTab(_props: PackingTabProps): ReactNode {
  return null;
}
