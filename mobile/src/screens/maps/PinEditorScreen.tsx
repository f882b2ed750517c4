// PENDING(maps)
import type { ReactNode } from 'react';

export interface PinEditorScreenProps {
  cardId: string;
}

export function PinEditorScreen(_props: PinEditorScreenProps): ReactNode {
  return null;
}
