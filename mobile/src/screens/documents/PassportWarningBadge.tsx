// PENDING(media)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface PassportWarningBadgeProps {
  trip: Trip;
}

export function PassportWarningBadge(_props: PassportWarningBadgeProps): ReactNode {
  return null;
}
