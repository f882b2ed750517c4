// PENDING(sharing)
import type { ReactNode } from 'react';

export function ImportTripButton(): ReactNode {
  return null;
}
