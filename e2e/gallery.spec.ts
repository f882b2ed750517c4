import { createBlankImage } from '../dev/media/mediaFixtures';
import { seedImage, seedTrainCard } from '../dev/media/seedMedia';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { getVisibleText, pressButton } from './support/actions';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

const createPhoto = color => createBlankImage(400, 300, color).jpeg().toBuffer();

test('the gallery shows card photos and added ones but no ticket, with swipe, zoom and "Set as cover"', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    async seedStorage(store, mediaFiles) {
      const trip = await createTripFixture(store);
      const photo = await seedImage(mediaFiles, 'berth.jpg', await createPhoto('teal'));
      await seedTrainCard(store, trip.id, [
        { ...photo, takenAt: '2099-06-02T21:30' },
        await seedImage(mediaFiles, 'ticket.jpg', await createPhoto('white')),
      ]);
      return `/trips/${trip.id}/gallery`;
    },
  });
  await pickFiles(page, 'Add photos', { 'beach.jpg': await createPhoto('gold') });
  await pressButton(page, 'Open beach.jpg');
  const images = page.getByRole('dialog').locator('img');
  await expect(images).toHaveCount(2);

  await page.mouse.move(370, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Night train' })).toBeVisible();

  await expect(async () => {
    await page.mouse.dblclick(195, 400);
    await expect
      .poll(async () => (await images.last().boundingBox()).width, { timeout: 5000 })
      .toBeGreaterThan(1000);
  }).toPass();

  const coverUri = await images.last().getAttribute('src');
  await pressButton(page, 'Set as cover');
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, /^Cover$/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Summer trip/ }).locator('img')).toHaveAttribute(
    'src',
    coverUri,
  );
});

test('a cover photo is chosen in the trip editor', async ({ openDevice }) => {
  const { page } = await openDevice({
    seedStorage: async store => `/edit-trip/${(await createTripFixture(store)).id}`,
  });
  await pickFiles(page, 'Choose photo', { 'harbor.jpg': await createPhoto('navy') });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Summer trip/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});

test('arrow keys move between photos, and a long screenshot zooms to the full width', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    async seedStorage(store, mediaFiles) {
      const trip = await createTripFixture(store);
      const image = await seedImage(mediaFiles, 'berth.jpg', await createPhoto('teal'));
      return `/trips/${trip.id}/edit-card/${(await seedTrainCard(store, trip.id, [image])).id}`;
    },
  });
  const screenshot = await createBlankImage(1080, 18_000, 'gold').png().toBuffer();
  await pickFiles(page, 'Photos', { 'chat.png': screenshot });
  await expect(page.getByRole('button', { name: 'Open chat.png' })).toBeVisible();
  await pressButton(page, 'Open berth.jpg');
  for (const [key, name] of [
    ['ArrowLeft', 'berth.jpg'],
    ['ArrowRight', 'chat.png'],
    ['ArrowLeft', 'berth.jpg'],
    ['ArrowRight', 'chat.png'],
    ['ArrowRight', 'chat.png'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }

  const image = page.getByRole('dialog').locator('img').last();
  await expect(image).toHaveJSProperty('naturalWidth', 900);
  await expect(async () => {
    await page.mouse.dblclick(195, 400);
    await expect
      .poll(async () => (await image.boundingBox()).width, { timeout: 5000 })
      .toBeCloseTo(390, -1);
  }).toPass();
});
