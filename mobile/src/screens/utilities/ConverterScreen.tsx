// PENDING(budget)
import type { ReactNode } from 'react';

export interface ConverterScreenProps {
  tripId: string;
}

export function ConverterScreen(_props: ConverterScreenProps): ReactNode {
  return null;
}
