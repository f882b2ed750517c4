import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../foundation/adapters/FileStore';
import type { DecodedImage, ImageProcessor } from '../foundation/adapters/ImageProcessor';
import type { IncomingFile } from '../foundation/adapters/IncomingFile';
import type { PdfInspector } from '../foundation/adapters/PdfInspector';
import type { TextRecognizer } from '../foundation/adapters/TextRecognizer';
import { LIMITS } from '../foundation/limits';
import type { Attachment } from '../records/attachment';
import { detectFormat, isImageFormat } from './fileFormats';
import type { Quadrilateral } from '../foundation/geometry';
import { findDateTaken } from './findDateTaken';
import { MediaError } from './MediaError';
import { calculateCropSize } from './perspective';
import { calculateStoredSize, calculateThumbnailSize } from './storedSizes';
import { validateImage, validatePdf } from './validateMedia';

const STORED_IMAGE_QUALITY = 0.88;
const THUMBNAIL_QUALITY = 0.75;

export interface MediaDependencies {
  mediaFiles: FileStore;
  imageProcessor: ImageProcessor;
  findPdfDefect?: PdfInspector;
}

export interface ImportOptions {
  allowsPdf: boolean;
  /** Receives a valid image's own bytes before it is decoded and stored. */
  onImageStart?: TextRecognizer['beginRecognition'];
}

/**
 * Stores a PDF unchanged, or an image re-encoded without its metadata, and releases `file`.
 * Rejects with a `MediaError` when the file is refused.
 */
export async function importAttachment(
  dependencies: MediaDependencies,
  file: IncomingFile,
  { allowsPdf, onImageStart }: ImportOptions = { allowsPdf: true },
): Promise<Attachment> {
  const bytes = await consumeFile(file);
  if (allowsPdf && detectFormat(bytes) === 'pdf') {
    return storePdf(dependencies, bytes, file.name);
  }
  validateImageFormat(bytes);
  const attachment = importImage(dependencies, bytes, file.name);
  onImageStart?.(
    bytes,
    attachment.then(
      ({ mediaId, width, height }) => (width && height ? { fileId: mediaId, width, height } : null),
      () => null,
    ),
  );
  return attachment;
}

export async function importImage(
  { mediaFiles, imageProcessor }: MediaDependencies,
  bytes: Uint8Array,
  name: string,
): Promise<Attachment> {
  const takenAt = findDateTaken(bytes);
  const image = await decodeValidImage(imageProcessor, bytes);
  try {
    return { ...(await storeImage(mediaFiles, image, name, null)), ...(takenAt && { takenAt }) };
  } finally {
    image.releaseImage();
  }
}

/** Reads the whole of `file`, within the size limit, and releases it whatever the outcome. */
export async function consumeFile(file: IncomingFile): Promise<Uint8Array> {
  try {
    if (file.byteCount === 0) {
      throw new MediaError('emptyFile', 'file.byteCount (0) must be positive');
    }
    if (file.byteCount > LIMITS.mediaByteCount) {
      throw new MediaError(
        'fileTooLarge',
        `file.byteCount (${file.byteCount}) exceeds the limit (${LIMITS.mediaByteCount})`,
      );
    }
    return await file.readBytes(0, file.byteCount);
  } finally {
    await file.releaseFile();
  }
}

function validateImageFormat(bytes: Uint8Array): string {
  const format = detectFormat(bytes);
  if (!isImageFormat(format)) {
    throw new MediaError(
      format === 'pdf' ? 'imageRequired' : 'unsupportedFormat',
      `format (${format}) is not an image format`,
    );
  }
  validateImage(bytes, format);
  return format;
}

/** The caller releases the result. */
export async function decodeValidImage(
  imageProcessor: ImageProcessor,
  bytes: Uint8Array,
): Promise<DecodedImage> {
  const format = validateImageFormat(bytes);
  const image = await imageProcessor.decodeImage(bytes);
  if (!image) {
    throw new MediaError(
      format === 'heif' ? 'unsupportedHeif' : 'corruptImage',
      `${format} data (${bytes.length} bytes) could not be decoded`,
    );
  }
  return image;
}

/** Stores the region `corners` of `image` (null: all of it), rectified, with its thumbnail. */
export async function storeImage(
  mediaFiles: FileStore,
  image: DecodedImage,
  name: string,
  corners: Quadrilateral | null,
): Promise<Attachment> {
  const size = calculateStoredSize(corners ? calculateCropSize(corners, image) : image);
  const [bytes, thumbnailBytes] = await Promise.all([
    image.encodeJpeg({ size, corners, quality: STORED_IMAGE_QUALITY }),
    image.encodeJpeg({ size: calculateThumbnailSize(size), corners, quality: THUMBNAIL_QUALITY }),
  ]);
  const [storedFile, thumbnail] = await Promise.all([
    storeFile(mediaFiles, bytes, name),
    storeFile(mediaFiles, thumbnailBytes, name),
  ]);
  return { ...storedFile, ...size, mimeType: 'image/jpeg', thumbnailId: thumbnail.mediaId };
}

export async function storePdf(
  { mediaFiles, findPdfDefect }: MediaDependencies,
  bytes: Uint8Array,
  name: string,
): Promise<Attachment> {
  validatePdf(bytes);
  const defect = await findPdfDefect?.(bytes);
  if (defect) {
    throw new MediaError(defect, `PDF data (${bytes.length} bytes) could not be opened: ${defect}`);
  }
  const storedFile = await storeFile(mediaFiles, bytes, name);
  return {
    ...storedFile,
    mimeType: 'application/pdf',
    width: null,
    height: null,
    thumbnailId: null,
  };
}

export async function storeFile(
  mediaFiles: FileStore,
  bytes: Uint8Array,
  name: string,
): Promise<Pick<Attachment, 'mediaId' | 'name' | 'byteCount'>> {
  const mediaId = createUuid();
  await mediaFiles.writeFile(mediaId, bytes);
  return { mediaId, name: name.trim().slice(0, LIMITS.shortTextLength), byteCount: bytes.length };
}
