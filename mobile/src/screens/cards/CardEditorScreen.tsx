// PENDING(cards)
import type { ReactNode } from 'react';

export interface CardEditorScreenProps {
  tripId: string;
  cardId?: string;
}

export function CardEditorScreen(_props: CardEditorScreenProps): ReactNode {
  return null;
}
