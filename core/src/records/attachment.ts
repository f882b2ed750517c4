import * as z from 'zod';
import { allowNull, idSchema, shortTextSchema } from './fieldSchemas';

export const attachmentSchema = z.looseObject({
  mediaId: idSchema,
  mimeType: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  name: shortTextSchema,
  byteCount: z.int().nonnegative(),
  width: allowNull(z.int().positive()),
  height: allowNull(z.int().positive()),
  /** Media id of a small JPEG for lists and grids. */
  thumbnailId: allowNull(idSchema),
});

export const attachmentListSchema = z.array(attachmentSchema).default([]);

export type Attachment = z.output<typeof attachmentSchema>;

export function listAttachmentMediaIds(attachments: Attachment[]): string[] {
  return attachments.flatMap(({ mediaId, thumbnailId }) =>
    thumbnailId ? [mediaId, thumbnailId] : [mediaId],
  );
}

export function isImageAttachment(attachment: Attachment): boolean {
  return attachment.mimeType !== 'application/pdf';
}
