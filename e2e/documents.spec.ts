import { encodeJpeg } from '../dev/media/mediaFixtures';
import { drawPagePhoto } from '../dev/media/pagePhotos';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { fillField, getVisibleText, pickDate, pressButton } from './support/actions';
import { pickFiles, readStoredMedia } from './support/files';
import { expect, test } from './support/fixtures';

const seedDocumentsTab = async store => `/trips/${(await createTripFixture(store)).id}/documents`;
const createTablePhoto = seed =>
  encodeJpeg(drawPagePhoto('wooden table', seed, { width: 720, height: 960 }));

/** Headless Chromium denies notifications, so the page gets a `Notification` that records them. */
function installNotificationRecorder() {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title, { body }) {
      super();
      window.shownNotifications.push(Object.assign(this, { title, body }));
    }
  };
}

test('acceptance check 9: a passport expiring in 60 days has a badge and a scheduled notification', async ({
  openDevice,
}) => {
  const device = await openDevice({ now: '2027-05-20T12:00:00Z', seedStorage: seedDocumentsTab });
  let { page } = device;
  await page.addInitScript(installNotificationRecorder);
  await page.reload();
  await device.goOffline();
  await pressButton(page, 'Add document');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await fillField(page, 'Document number', 'PX4471902');
  await pickDate(page, 'Expiry date', '2027-07-19');
  await expect(page.getByRole('button', { name: 'Reminder: 90 days before' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /less than six months after this trip ends/)).toBeVisible();
  await pressButton(page, /Expires in 60 days/);
  await expect(getVisibleText(page, /Reminder scheduled for 21 May 2027 at 0?9:00/)).toBeVisible();
  expect(await page.content()).not.toContain('PX4471902');
  await pressButton(page, 'Show document number');
  await expect(getVisibleText(page, 'PX4471902')).toBeVisible();
  expect(await page.evaluate(() => window.shownNotifications)).toEqual([]);

  page = await device.restartBrowser({ now: '2027-05-21T08:01:00Z', path: '/icon.svg' });
  await page.addInitScript(installNotificationRecorder);
  await page.goto('/');
  await expect(getVisibleText(page, 'Check passport')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.shownNotifications))
    .toEqual([{ title: 'Passport expires soon', body: 'It’s valid until 19 Jul 2027.' }]);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(getVisibleText(page, 'You were reminded on 21 May 2027')).toBeVisible();
});

test('a two-page insurance scan needs no card, is cropped, and opens offline', async ({
  openDevice,
}, testInfo) => {
  const videoPath = testInfo.outputPath('camera.mjpeg');
  writeFileSync(videoPath, await createTablePhoto(1));
  const device = await openDevice({
    seedStorage: seedDocumentsTab,
    browserArguments: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  });
  let { page } = device;
  await pressButton(page, 'Add document');
  await page.getByRole('radio', { name: 'Insurance' }).click();
  for (const buttonName of [
    'Scan',
    'Take photo',
    'Add another',
    'Take photo',
    'Rotate',
    'Use scan',
    'Save',
  ]) {
    await pressButton(page, buttonName);
  }
  await expect(getVisibleText(page, '2 files')).toBeVisible();

  const orientations = [];
  for (const bytes of await readStoredMedia(page)) {
    const { width, height } = await sharp(bytes).metadata();
    const [red, , blue] = (await sharp(bytes).stats()).channels;
    // The table is 80 levels redder than blue, and the paper 4.
    const isCropped = red.mean - blue.mean < 7;
    orientations.push(isCropped ? (width > height ? 'landscape' : 'portrait') : 'whole');
  }
  // Each picture has a thumbnail. The whole pictures stay until the clean-up.
  expect(orientations.sort()).toEqual([
    ...['landscape', 'landscape', 'portrait', 'portrait'],
    ...Array(4).fill('whole'),
  ]);

  page = await device.restartBrowser({ isOffline: true, path: page.url() });
  await pressButton(page, /^Insurance/);
  await pressButton(page, 'Open Photo 2');
  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .locator('img')
        .last()
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(500);
});

test('with the camera denied, several library pictures are cropped in turn, by pointer or keyboard', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    seedStorage: seedDocumentsTab,
    browserArguments: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'],
  });
  await pressButton(page, 'Add document');
  await pressButton(page, 'Scan');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter manually' })).toBeVisible();
  await pickFiles(page, 'Choose from library', {
    'front.jpg': await createTablePhoto(2),
    'back.jpg': await createTablePhoto(3),
  });

  await pressButton(page, 'No crop');
  const topLeft = page.getByRole('slider', { name: 'Top left corner' });
  await topLeft.press('ArrowDown');
  await expect(topLeft).toHaveAttribute('aria-valuetext', '0% from the left, 1% from the top');
  const { x, y } = await topLeft.boundingBox();
  await topLeft.hover();
  await page.mouse.down();
  await page.mouse.move(x + 102, y + 22, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => (await topLeft.boundingBox()).x).toBeGreaterThan(x + 78);
  await pressButton(page, 'Use scan');
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(page.getByRole('button', { name: /^Open / })).toHaveAccessibleName('Open front.jpg');
});

test('no picked page is lost to Escape, "Use all" or a reload while cropping', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: seedDocumentsTab });
  const photo = await createTablePhoto(2);
  const pages = page.getByRole('button', { name: /^Open \d\.jpg/ });
  await pressButton(page, 'Add document');
  let expectedCount = 0;
  for (const leaveCrop of [
    () => page.keyboard.press('Escape'),
    () => pressButton(page, 'Use all'),
    () => page.reload(),
  ]) {
    await pickFiles(page, 'Photos', { '1.jpg': photo, '2.jpg': photo, '3.jpg': photo });
    await pressButton(page, 'Use scan');
    await expect(getVisibleText(page, '2 of 3')).toBeVisible();
    await leaveCrop();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(pages).toHaveCount((expectedCount += 3));
  }
});
