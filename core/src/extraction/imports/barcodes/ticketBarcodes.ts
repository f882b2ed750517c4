import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import type { Barcode, BarcodeFormat } from '../../../records/cardTraveler';
import { getBarcodeText } from './boardingPass';

/** The capacity of the largest symbol, a QR code of digits. */
const MAX_MESSAGE_LENGTH = 7089;
const APP_LINK_PATTERN =
  /^https?:\/\/(?:(?:apps|itunes)\.apple|play\.google)\.|^https?:.*\/(?:apps?|download)\/?$/i;

/** Text that Latin-1 cannot hold is encoded as UTF-8. */
export function createBarcode(
  format: BarcodeFormat | undefined,
  message: unknown,
  isLatin1: boolean,
): Barcode | null {
  if (!format || typeof message !== 'string' || !message || message.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  return {
    format,
    payload: fromByteArray(strToU8(message, isLatin1 && !/[\u0100-\uffff]/.test(message))),
  };
}

/**
 * The codes of a page that admit its holder. A ticket often repeats its number as a linear code and
 * advertises with a link, so those count only where there is nothing better.
 */
export function selectTicketBarcodes(barcodes: Barcode[]): Barcode[] {
  const candidates = barcodes.filter(barcode => !APP_LINK_PATTERN.test(getBarcodeText(barcode)));
  const bestRank = Math.max(...candidates.map(rankBarcode));
  const tickets = candidates.filter(barcode => rankBarcode(barcode) === bestRank);
  return [...new Map(tickets.map(barcode => [barcode.payload, barcode])).values()];
}

export function isLink(barcode: Barcode): boolean {
  return /^(?:https?:|www\.)/i.test(getBarcodeText(barcode));
}

function rankBarcode(barcode: Barcode): number {
  if (isLink(barcode)) {
    return /\d/.test(getBarcodeText(barcode)) ? 2 : 0;
  }
  return barcode.format === 'code128' ? 1 : 3;
}
