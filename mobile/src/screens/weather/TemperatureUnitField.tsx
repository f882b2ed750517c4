// PENDING(maps)
import type { ReactNode } from 'react';

export function TemperatureUnitField(): ReactNode {
  return null;
}
