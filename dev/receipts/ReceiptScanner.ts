import type { ParsedReceipt } from '@stopfolio/core/extraction/receipts/ParsedReceipt';

export interface ReceiptScanner {
  scanImage(image: Buffer, countryCode: string | null): Promise<ParsedReceipt>;
  stopScanner(): Promise<void>;
}
