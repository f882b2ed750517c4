// PENDING(sharing)
import type { ReactNode } from 'react';

export interface SmartPasteScreenProps {
  tripId: string;
}

export function SmartPasteScreen(_props: SmartPasteScreenProps): ReactNode {
  return null;
}
