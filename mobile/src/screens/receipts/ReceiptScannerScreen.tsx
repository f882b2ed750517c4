// PENDING(receipts)
import type { ReactNode } from 'react';

export interface ReceiptScannerScreenProps {
  tripId: string;
}

export function ReceiptScannerScreen(_props: ReceiptScannerScreenProps): ReactNode {
  return null;
}
