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

/** A JPEG sized for print, or null when the device lacks the image. */
export async function loadPrintImage(
  { mediaFiles, imageProcessor }: MediaDependencies,
  mediaId: string,
): Promise<Uint8Array | null> {
  const bytes = await mediaFiles.readFile(mediaId);
  const image = bytes && (await imageProcessor.decodeImage(bytes));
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
