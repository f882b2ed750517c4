// PENDING(receipts)
import type { ReactNode } from 'react';

export function RecognitionTask(): ReactNode {
  return null;
}
