// PENDING(maps)
import type { Card } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface FlightStatusPanelProps {
  card: Card;
}

export function FlightStatusPanel(_props: FlightStatusPanelProps): ReactNode {
  return null;
}
