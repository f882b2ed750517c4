// PENDING(cards)
import type { ReactNode } from 'react';

export interface CardDetailScreenProps {
  cardId: string;
}

export function CardDetailScreen(_props: CardDetailScreenProps): ReactNode {
  return null;
}
