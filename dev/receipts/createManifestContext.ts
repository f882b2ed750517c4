import type { ReceiptContext } from '@stopfolio/core/extraction/receipts/ParsedReceipt';

/** A manifest names the stop's country, but no trip. */
export function createManifestContext(countryCode: string | null): ReceiptContext {
  return { countryCode, tripDates: null, today: new Date().toISOString().slice(0, 10) };
}
