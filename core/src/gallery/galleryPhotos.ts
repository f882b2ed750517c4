import { isImageAttachment, type Attachment } from '../records/attachment';
import type { Card, Photo, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';

export interface GalleryPhoto {
  image: Attachment;
  owner: Photo | Card;
  isCover: boolean;
}

/** The photos of a trip and its cards, each once, by date taken or else by card day or date added. */
export async function listGalleryPhotos(
  store: RecordStore,
  tripId: string,
): Promise<GalleryPhoto[]> {
  const [trip, photos, cards] = await Promise.all([
    store.getRecord('trip', tripId),
    store.listRecords('photo', tripId),
    store.listRecords('card', tripId),
  ]);
  const coverPhotoId = trip?.data.coverPhotoId;
  const photosByMediaId = new Map<string, GalleryPhoto>();
  function addPhoto(image: Attachment, owner: GalleryPhoto['owner']): void {
    if (
      isImageAttachment(image) &&
      !photosByMediaId.has(image.mediaId) &&
      (image.mediaId === coverPhotoId || !isTicket(image, owner))
    ) {
      photosByMediaId.set(image.mediaId, { image, owner, isCover: image.mediaId === coverPhotoId });
    }
  }

  photos.forEach(photo => addPhoto(photo.data.image, photo));
  cards.forEach(card => card.data.attachments.forEach(image => addPhoto(image, card)));
  return [...photosByMediaId.values()].sort((left, right) =>
    getSortKey(left).localeCompare(getSortKey(right)),
  );
}

function getSortKey({ image, owner }: GalleryPhoto): string {
  return `${image.takenAt ?? ((owner.type === 'card' && owner.data.dayDate) || owner.updatedAt)} ${owner.id}`;
}

/** On a flight every picture counts as a ticket, and on other transport one that no camera took. */
function isTicket(
  { mediaId, isBooking, takenAt }: Attachment,
  owner: GalleryPhoto['owner'],
): boolean {
  if (owner.type !== 'card') {
    return false;
  }
  const { type, travelers } = owner.data;
  return (
    isBooking ||
    type === 'flight' ||
    (type === 'transport' && !takenAt) ||
    travelers.some(({ ticketId }) => ticketId === mediaId)
  );
}

export function addTripPhoto(
  store: RecordStore,
  tripId: string,
  image: Attachment,
): Promise<Photo> {
  return store.runTransaction(transaction => transaction.createRecord('photo', { tripId, image }));
}

export function setCoverPhoto(
  store: RecordStore,
  tripId: string,
  coverPhotoId: string | null,
): Promise<Trip> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('trip', tripId, { coverPhotoId }),
  );
}

/** Deletes or restores a trip's photo, together with its role as the cover. */
export function setPhotoDeleted(
  store: RecordStore,
  photo: Photo,
  isCover: boolean,
  isDeleted: boolean,
): Promise<void> {
  return store.runTransaction(async transaction => {
    await transaction.setDeleted(photo, isDeleted);
    if (isCover) {
      const { tripId, image } = photo.data;
      await transaction.updateRecord('trip', tripId, {
        coverPhotoId: isDeleted ? null : image.mediaId,
      });
    }
  });
}
