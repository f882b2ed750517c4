// PENDING(maps)
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface CurrentWeatherBadgeProps {
  stop: Stop;
}

export function CurrentWeatherBadge(_props: CurrentWeatherBadgeProps): ReactNode {
  return null;
}
