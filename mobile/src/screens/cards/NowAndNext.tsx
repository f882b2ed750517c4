// PENDING(cards)
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface NowAndNextProps {
  trip: Trip;
}

export function NowAndNext(_props: NowAndNextProps): ReactNode {
  return null;
}
