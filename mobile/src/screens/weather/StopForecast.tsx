// PENDING(maps)
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface StopForecastProps {
  stop: Stop;
}

export function StopForecast(_props: StopForecastProps): ReactNode {
  return null;
}
