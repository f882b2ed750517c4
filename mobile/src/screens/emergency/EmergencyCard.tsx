// PENDING(cards)
import type { ReactNode } from 'react';

export interface EmergencyCardProps {
  onClose: () => void;
}

export function EmergencyCard(_props: EmergencyCardProps): ReactNode {
  return null;
}
