import * as z from 'zod';
import { allowNull, idSchema, localDateTimeSchema, shortTextSchema } from './fieldSchemas';

/** Stands for a type that only a newer release can open. */
export const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** Booking files, which are shown as the text that their reader extracts. */
export const ORIGINAL_MIME_TYPES = {
  text: 'text/plain',
  mail: 'message/rfc822',
  calendar: 'text/calendar',
  pass: 'application/vnd.apple.pkpass',
} as const;

export type OriginalFormat = keyof typeof ORIGINAL_MIME_TYPES;

export const attachmentSchema = z.looseObject({
  mediaId: idSchema,
  mimeType: z
    .enum([
      'image/jpeg',
      'image/png',
      'application/pdf',
      ...Object.values(ORIGINAL_MIME_TYPES),
      UNKNOWN_MIME_TYPE,
    ])
    .catch(UNKNOWN_MIME_TYPE),
  name: shortTextSchema,
  byteCount: z.int().nonnegative(),
  width: allowNull(z.int().positive()),
  height: allowNull(z.int().positive()),
  /** Media id of a small JPEG for lists and grids. */
  thumbnailId: allowNull(idSchema),
  takenAt: localDateTimeSchema.optional(),
  /** A booking was read from it. */
  isBooking: z.boolean().optional(),
});

export const attachmentListSchema = z.array(attachmentSchema).default([]);

export type Attachment = z.output<typeof attachmentSchema>;

export function getAttachmentKey({ mediaId }: Attachment): string {
  return mediaId;
}

export function listAttachmentMediaIds(attachments: Attachment[]): string[] {
  return attachments.flatMap(({ mediaId, thumbnailId }) =>
    thumbnailId ? [mediaId, thumbnailId] : [mediaId],
  );
}

export function isImageAttachment(attachment: Attachment): boolean {
  return attachment.mimeType.startsWith('image/');
}

export function findOriginalFormat({
  mimeType,
}: {
  mimeType?: unknown;
}): OriginalFormat | undefined {
  const formats = Object.keys(ORIGINAL_MIME_TYPES) as OriginalFormat[];
  return formats.find(format => ORIGINAL_MIME_TYPES[format] === mimeType);
}
