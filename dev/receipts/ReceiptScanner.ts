import type { ParsedReceipt } from '@stopfolio/core/extraction/receipts/ParsedReceipt';

export interface ScanResult extends ParsedReceipt {
  /** Whether the expense's picture is cropped or turned. */
  isCropped?: boolean;
}

export interface ReceiptScanner {
  scanImage(image: Buffer, countryCode: string | null): Promise<ScanResult>;
  stopScanner(): Promise<void>;
}
