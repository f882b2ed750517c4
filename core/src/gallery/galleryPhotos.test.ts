import { createFakeImageProcessor } from '@stopfolio/dev/fakes/fakeMedia';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createBlankImage } from '@stopfolio/dev/media/mediaFixtures';
import { seedDocument, seedImage, seedTrainCard } from '@stopfolio/dev/media/seedMedia';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { importImage } from '../media/importAttachment';
import { addTripPhoto, listGalleryPhotos, setCoverPhoto, setPhotoDeleted } from './galleryPhotos';

const createImage = name => seedImage(new InMemoryFileStore(), name);

test('lists each photo once, and neither PDFs nor document scans', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const berth = { ...(await createImage('berth')), takenAt: '2027-06-03T22:00' };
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

test('orders photos by the date taken, and leaves a boarding pass out', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const media = { mediaFiles: new InMemoryFileStore(), imageProcessor: createFakeImageProcessor() };
  for (const day of ['05', '02', '08']) {
    const exif = {
      IFD0: { DateTime: '2027:07:01 09:00:00' },
      IFD2: { DateTimeOriginal: `2027:06:${day} 14:30:59` },
    };
    const bytes = await createBlankImage(30, 40).withExif(exif).jpeg().toBuffer();
    await addTripPhoto(store, trip.id, await importImage(media, bytes, day));
  }
  await seedTrainCard(store, trip.id, [await createImage('boarding pass')]);
  expect((await listGalleryPhotos(store, trip.id)).map(({ image }) => image.takenAt)).toEqual(
    ['02', '05', '08'].map(day => `2027-06-${day}T14:30`),
  );
});
