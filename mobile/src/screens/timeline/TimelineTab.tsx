// PENDING(cards)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface TimelineTabProps {
  trip: Trip;
}

export function TimelineTab(_props: TimelineTabProps): ReactNode {
  return null;
}
