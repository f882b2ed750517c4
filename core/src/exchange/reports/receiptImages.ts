import { fromByteArray } from 'base64-js';
import type { DocumentDecoder } from '../../foundation/adapters/DocumentDecoder';
import type { ImageProcessor } from '../../foundation/adapters/ImageProcessor';
import type { Attachment } from '../../records/attachment';
import { scaleSize } from '../../foundation/geometry';
import type { MediaDependencies } from '../../media/importAttachment';
import type { Expense } from '../../records/recordTypes';
import type { RecordStore } from '../../storage/RecordStore';

/** About 230 dots per inch in a column of half a page. */
const PRINT_WIDTH_PX = 800;
const PRINT_QUALITY = 0.7;

/** The pages of the scanned receipt, then the expense's own attachments. */
export async function listReceiptAttachments(
  store: RecordStore,
  { data }: Expense,
): Promise<Attachment[]> {
  const receipt = data.receiptDocId ? await store.getRecord('document', data.receiptDocId) : null;
  const attachments = [...(receipt?.data.pages ?? []), ...data.attachments];
  return [...new Map(attachments.map(attachment => [attachment.mediaId, attachment])).values()];
}

export interface PrintDependencies extends MediaDependencies {
  documentDecoder: Pick<DocumentDecoder, 'renderPdf'>;
}

/** Each page as a JPEG in Base64, sized for print. A file that is absent or damaged gives one null. */
export async function loadPrintPages(
  { mediaFiles, imageProcessor, documentDecoder }: PrintDependencies,
  { mediaId, mimeType }: Attachment,
): Promise<(string | null)[]> {
  const bytes = await mediaFiles.readFile(mediaId);
  if (bytes && mimeType === 'application/pdf') {
    return documentDecoder.renderPdf(bytes).catch(() => [null]);
  }
  const jpeg = bytes && (await scaleForPrint(imageProcessor, bytes));
  return [jpeg && fromByteArray(jpeg)];
}

async function scaleForPrint(
  imageProcessor: ImageProcessor,
  bytes: Uint8Array,
): Promise<Uint8Array | null> {
  const image = await imageProcessor.decodeImage(bytes);
  try {
    return (
      image &&
      (await image.encodeJpeg({
        size: scaleSize(image, Math.min(1, PRINT_WIDTH_PX / image.width)),
        quality: PRINT_QUALITY,
        corners: null,
      }))
    );
  } finally {
    image?.releaseImage();
  }
}
