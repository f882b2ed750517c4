import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { seedDocument, seedImage, seedTrainCard } from '@stopfolio/dev/media/seedMedia';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { addTripPhoto, listGalleryPhotos, setCoverPhoto, setPhotoDeleted } from './galleryPhotos';

const createImage = name => seedImage(new InMemoryFileStore(), name);

test('lists each photo once, and neither PDFs nor document scans', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const berth = await createImage('berth');
  await seedTrainCard(store, trip.id, [
    berth,
    { ...(await createImage('ticket')), mimeType: 'application/pdf' },
  ]);
  await seedTrainCard(store, trip.id, [berth]);
  await seedDocument(store, { tripId: trip.id, pages: [await createImage('passport')] });
  await addTripPhoto(store, trip.id, await createImage('beach'));
  expect((await listGalleryPhotos(store, trip.id)).map(({ image }) => image.name)).toEqual([
    'beach',
    'berth',
  ]);
});

test('deleting the cover photo clears the cover, and undoing brings both back', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const photo = await addTripPhoto(store, trip.id, await createImage('beach'));
  await setCoverPhoto(store, trip.id, photo.data.image.mediaId);
  await setPhotoDeleted(store, photo, true, true);
  expect((await store.getRecord('trip', trip.id)).data.coverPhotoId).toBeNull();
  await setPhotoDeleted(store, photo, true, false);
  expect(await listGalleryPhotos(store, trip.id)).toMatchObject([{ isCover: true }]);
});
