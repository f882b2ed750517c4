import { isImageAttachment, type Attachment } from '../records/attachment';
import type { Card, Photo, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';

export interface GalleryPhoto {
  image: Attachment;
  owner: Photo | Card;
  isCover: boolean;
}

/** The trip's own photos, newest first, then its cards' photos by day. Each file appears once. */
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
    if (isImageAttachment(image) && !photosByMediaId.has(image.mediaId)) {
      photosByMediaId.set(image.mediaId, { image, owner, isCover: image.mediaId === coverPhotoId });
    }
  }

  photos.sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
  photos.forEach(photo => addPhoto(photo.data.image, photo));
  cards
    .filter(card => card.data.attachments.length > 0)
    .sort(
      (left, right) =>
        (left.data.dayDate ?? '').localeCompare(right.data.dayDate ?? '') ||
        left.id.localeCompare(right.id),
    )
    .forEach(card => card.data.attachments.forEach(image => addPhoto(image, card)));
  return [...photosByMediaId.values()];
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
