// PENDING(sharing)
import type { ReactNode } from 'react';

export function ImportTripScreen(): ReactNode {
  return null;
}
