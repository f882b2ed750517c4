// PENDING(maps)
import type { Card } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface CardMapProps {
  card: Card;
  isReadOnly?: boolean;
}

export function CardMap(_props: CardMapProps): ReactNode {
  return null;
}
