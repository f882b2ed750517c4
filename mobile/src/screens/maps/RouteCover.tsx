// PENDING(maps)
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface RouteCoverProps {
  stops: Stop[];
}

export function RouteCover(_props: RouteCoverProps): ReactNode {
  return null;
}
