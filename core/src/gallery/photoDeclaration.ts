import { attachmentSchema, listAttachmentMediaIds } from '../media/attachment';
import { declareRecord } from '../records/declareRecord';
import { idSchema } from '../records/fieldSchemas';

/** A photo of the trip itself. A card's photos are its attachments. */
export const photoDeclaration = declareRecord(
  { tripId: idSchema, image: attachmentSchema },
  {
    references: { tripId: 'trip' },
    getTitle: photo => photo.image.name,
    listMediaIds: photo => listAttachmentMediaIds([photo.image]),
  },
);
