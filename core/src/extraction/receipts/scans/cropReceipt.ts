import { detectPageCorners } from '../../../media/edges/detectPageCorners';
import { storeImage, type MediaDependencies } from '../../../media/importAttachment';
import type { Attachment } from '../../../records/attachment';
import { selectCrop } from './printLayout';
import type { ReceiptScan } from './receiptScans';

/** Stores the picture that the expense keeps: upright, and cropped unless the user did that. */
export async function cropReceipt(
  { mediaFiles, imageProcessor }: MediaDependencies,
  { image, originalImage, layout }: Pick<ReceiptScan, 'image' | 'originalImage' | 'layout'>,
): Promise<Attachment> {
  const bytes = layout && (await mediaFiles.readFile(image.mediaId));
  const picture = bytes && (await imageProcessor.decodeImage(bytes));
  if (!layout || !picture) {
    return image;
  }
  try {
    const paperCorners = originalImage ? null : await detectPageCorners(picture);
    const corners = selectCrop(paperCorners, picture, layout);
    return corners ? await storeImage(mediaFiles, picture, image.name, corners) : image;
  } finally {
    picture.releaseImage();
  }
}
