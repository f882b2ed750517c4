import type { DecodedPage, DocumentDecoder } from '../../../foundation/adapters/DocumentDecoder';
import { MediaError } from '../../../media/MediaError';
import { validatePdf } from '../../../media/validateMedia';
import { ImportError, rethrowAs } from '../model/ImportError';

export async function decodeValidPdf(
  decoder: Pick<DocumentDecoder, 'decodePdf'>,
  bytes: Uint8Array,
): Promise<DecodedPage[]> {
  validatePdf(bytes);
  const pdf = await decoder.decodePdf(bytes).catch(rethrowAs('decoderFailed'));
  if ('pages' in pdf) {
    return pdf.pages;
  }
  const message = `PDF data (${bytes.length} bytes) could not be read: ${pdf.defect}`;
  throw pdf.defect === 'tooManyPages'
    ? new ImportError(pdf.defect, message)
    : new MediaError(pdf.defect, message);
}
