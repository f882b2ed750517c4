import type { DocumentDecoder } from '../../foundation/adapters/DocumentDecoder';
import { detectFormat } from '../../media/fileFormats';
import type { Barcode } from '../../records/cardTraveler';
import { readBoardingPass } from './barcodes/boardingPass';
import { selectTicketBarcodes } from './barcodes/ticketBarcodes';
import { rethrowAs } from './model/ImportError';
import { decodeValidPdf } from './pages/decodeValidPdf';

export interface TicketBarcode {
  barcode: Barcode;
  /** The passenger of a boarding pass; empty for any other barcode. */
  name: string;
  legs: { flightNumber: string; originCode: string; seat: string }[];
}

/** The result holds no date, so any year serves. */
const REFERENCE_DATE = '2000-01-01';

/** The barcodes of a stored PDF or image, for a ticket that is attached to a card. It is free. */
export async function readTicketBarcodes(
  decoder: DocumentDecoder,
  bytes: Uint8Array,
): Promise<TicketBarcode[]> {
  const barcodes =
    detectFormat(bytes) === 'pdf'
      ? (await decodeValidPdf(decoder, bytes)).flatMap(page => page.barcodes)
      : await decoder.decodeBarcodes(bytes).catch(rethrowAs('decoderFailed'));
  return selectTicketBarcodes(barcodes).map(barcode => {
    const flights = readBoardingPass(barcode, REFERENCE_DATE);
    const legs = flights.map(({ fields, travelers }) => ({
      flightNumber: fields.flightNumber?.value ?? '',
      originCode: fields.originCode?.value ?? '',
      seat: travelers[0]?.seat ?? '',
    }));
    return { barcode, name: flights[0]?.travelers[0]?.name ?? '', legs };
  });
}
