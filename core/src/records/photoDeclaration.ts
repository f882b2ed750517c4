import { attachmentSchema, listAttachmentMediaIds } from './attachment';
import { declareRecord } from './declareRecord';
import { idSchema } from './fieldSchemas';

/** A photo of the trip itself. A card's photos are its attachments. */
export const photoDeclaration = declareRecord(
  { tripId: idSchema, image: attachmentSchema },
  {
    audience: 'allRecipients',
    references: { tripId: 'trip' },
    getTitle: photo => photo.image.name,
    listMediaIds: photo => listAttachmentMediaIds([photo.image]),
  },
);
