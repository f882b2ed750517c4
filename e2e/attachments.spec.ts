import { unzipSync } from 'fflate';
import {
  createBlankImage,
  createJapanesePdf,
  createLockedPdf,
  createPdf,
  createTaggedPhoto,
  describePhoto,
  METADATA_TEXT,
} from '../dev/media/mediaFixtures';
import { seedTrainCard } from '../dev/media/seedMedia';
import { createTripFixture } from '../dev/testing/storeFixtures';
import { toBuffer } from 'bwip-js';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { downloadFile, fillField, getVisibleText, pressButton } from './support/actions';
import { pickFiles, readStoredMedia, transferFiles } from './support/files';
import { expect, test } from './support/fixtures';

const QR_TEXT = 'TICKET:HX48-20931;COACH:14;SEAT:62;VALID:2027-06-03;SIGNATURE:9f2c41d07be3a8561c';
const PDF417_TEXT = 'M1SILVA/ANA           EQ7KX2P LISBCNZZ 0410 154Y014A0025 100';

const drawCode = (bcid, text) =>
  toBuffer({ bcid, text, scale: 4, padding: 10, backgroundcolor: 'ffffff' });

async function seedCardEditor(store) {
  const trip = await createTripFixture(store);
  return `/trips/${trip.id}/edit-card/${(await seedTrainCard(store, trip.id)).id}`;
}

async function expectScannableCode(page, expectedText) {
  await expect
    .poll(async () => (await readBarcodes(await page.screenshot())).map(code => code.text))
    .toContain(expectedText);
}

test.beforeAll(() => {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
});

test('a rail ticket’s pages and codes scan from the screen after an offline restart', async ({
  openDevice,
}) => {
  const device = await openDevice({ seedStorage: seedCardEditor, deviceScaleFactor: 2 });
  const cardId = device.page.url().split('/').pop();
  const qrCode = await drawCode('qrcode', QR_TEXT);
  const pdf417Code = await drawCode('pdf417', PDF417_TEXT);
  const ticket = await createPdf([
    { text: 'Outward', image: { bytes: qrCode, widthPt: 160 } },
    { text: 'Return', image: { bytes: pdf417Code, widthPt: 300 } },
  ]);
  await pickFiles(device.page, 'PDF', { 'ticket.pdf': ticket });
  await pickFiles(device.page, 'Photos', { 'qr.png': qrCode, 'pass.png': pdf417Code });
  await expect(device.page.getByRole('button', { name: /^Open .*\.(pdf|png)/ })).toHaveCount(3);
  await pressButton(device.page, 'Save');
  await expect(device.page).not.toHaveURL(/edit-card/);

  const page = await device.restartBrowser({ isOffline: true, path: `/cards/${cardId}` });
  await pressButton(page, 'Open ticket.pdf');
  await expectScannableCode(page, QR_TEXT);
  const secondPage = page.getByRole('group', { name: 'Page 2' });
  await secondPage.evaluate(element => element.scrollIntoView());
  await expect(getVisibleText(page, 'Page 2 of 2')).toBeVisible();
  await expectScannableCode(page, PDF417_TEXT);
  const { width } = await secondPage.boundingBox();
  await pressButton(page, 'Zoom in');
  await expect.poll(async () => (await secondPage.boundingBox()).width).toBe(width * 1.5);
  await pressButton(page, 'Close');

  await pressButton(page, 'Open qr.png');
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
  await expectScannableCode(page, QR_TEXT);
  await pressButton(page, 'Next photo');
  await expectScannableCode(page, PDF417_TEXT);
});

test('an expense takes a dropped PDF invoice, which opens offline', async ({ openDevice }) => {
  const device = await openDevice({
    seedStorage: async store => `/trips/${(await createTripFixture(store)).id}/budget`,
  });
  const { page } = device;
  await device.goOffline();
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '240');
  await fillField(page, 'Merchant', 'Hotel Mar');
  await transferFiles(page, 'drop', { 'invoice.pdf': await createPdf([{ text: 'Invoice 2041' }]) });
  await expect(page.getByRole('button', { name: 'Open invoice.pdf' })).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, /Hotel Mar/);
  await pressButton(page, 'Open invoice.pdf');
  await expect(page.getByRole('group', { name: 'Page 1' })).toContainText('Invoice 2041');
});

test('a pasted GPS-tagged photo is stored upright, with no EXIF, XMP or IPTC data', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: seedCardEditor });
  const photo = await createTaggedPhoto();
  expect((await describePhoto(photo)).metadataKinds).toEqual(['exif', 'xmp', 'iptc']);
  await expect(page.getByRole('button', { name: 'Camera' })).toBeVisible();
  await transferFiles(page, 'paste', { 'view.jpg': photo });
  await expect(page.getByRole('button', { name: 'Open view.jpg' })).toBeVisible();

  const storedFiles = await readStoredMedia(page);
  expect(storedFiles).toHaveLength(2);
  for (const bytes of storedFiles) {
    expect(await describePhoto(bytes)).toEqual({
      width: 200,
      height: 300,
      metadataKinds: [],
      isTopLeftRed: true,
    });
    expect(bytes.includes(METADATA_TEXT)).toBe(false);
  }
});

test('damaged and oversized files are refused by name, and the others are added', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ seedStorage: seedCardEditor });
  const png = await createBlankImage(4000, 3000).png().toBuffer();
  await pickFiles(page, 'Photos', {
    'cut.pdf': (await createPdf([{ text: 'Ticket' }])).subarray(0, 400),
    'noise.png': Buffer.from(png).fill(7, 40, png.length - 20),
    'huge.jpg': Buffer.alloc(25 * 1024 * 1024 + 1),
    'good.png': png,
  });
  await expect(
    getVisibleText(
      page,
      /cut\.pdf: This PDF is damaged.*noise\.png: This picture is damaged.*huge\.jpg: .* The limit is 25 MB/s,
    ),
  ).toBeVisible();
  const storedPhotos = await Promise.all((await readStoredMedia(page)).map(describePhoto));
  expect(storedPhotos).toMatchObject([
    { width: 2560, height: 1920 },
    { width: 480, height: 360 },
  ]);
});

test('offline, a Japanese PDF without fonts is legible, and one that cannot open is refused', async ({
  openDevice,
}) => {
  const device = await openDevice({ seedStorage: seedCardEditor });
  const { page } = device;
  await device.goOffline();
  await pickFiles(page, 'PDF', {
    'broken.pdf': Buffer.from('%PDF-1.4 1 0 obj junk endobj /Root %%EOF'),
    'locked.pdf': await createLockedPdf(),
    'shinkansen.pdf': await createJapanesePdf(),
  });
  await expect(
    getVisibleText(page, /broken\.pdf: This PDF is damaged.*locked\.pdf: This PDF is locked/s),
  ).toBeVisible();
  expect(await readStoredMedia(page)).toHaveLength(1);
  await pressButton(page, 'Remove shinkansen.pdf');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Open shinkansen.pdf');
  await expect(page.getByRole('group', { name: 'Page 1' })).toContainText('東京');
});

test('Save waits for the photos that were just picked', async ({ openDevice }) => {
  const { page } = await openDevice({ seedStorage: seedCardEditor });
  const cardId = page.url().split('/').pop();
  const photo = await createBlankImage(4000, 3000, 'teal').jpeg().toBuffer();
  await pickFiles(page, 'Photos', { 'a.jpg': photo, 'b.jpg': photo, 'c.jpg': photo });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).not.toHaveURL(/edit-card/);
  await page.goto(`/cards/${cardId}`);
  await expect(page.getByRole('button', { name: /^Open [abc]\.jpg/ })).toHaveCount(3);
});

test('a PDF dropped outside a form asks where it goes, and is kept until it is saved', async ({
  openDevice,
}) => {
  const { page } = await openDevice({
    seedStorage: async store => void (await seedCardEditor(store)),
  });
  await expect(getVisibleText(page, 'Summer trip')).toBeVisible();
  await transferFiles(page, 'drop', { 'Vietnam e-visa.pdf': await createPdf([{ text: 'Visa' }]) });
  await expect(page).toHaveURL(/add-file/);
  await page.goto('/');
  await expect(getVisibleText(page, '1 file is waiting to be added')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, /^New document/);
  await expect(page).toHaveURL(/document-editor/);
  await page.reload();
  await page.getByRole('radio', { name: 'Visa' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Vietnam e-visa' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Vietnam e-visa.pdf' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('waiting to be added')).toHaveCount(0);
});

test('without the APIs that Safari lacks, a PDF is stored, opened and exported exactly', async ({
  openDevice,
}) => {
  let tripPath;
  const { page, context } = await openDevice({
    seedStorage: async store => (tripPath = `/trips/${(await createTripFixture(store)).id}`),
  });
  await context.addInitScript(() => {
    delete FileSystemFileHandle.prototype.createWritable;
    delete ReadableStream.prototype[Symbol.asyncIterator];
    Object.defineProperty(navigator, 'language', { value: 'C' });
  });
  const pdf = await createPdf([{ text: 'Coach 14' }]);
  await page.goto(`${tripPath}/cards`);
  await pressButton(page, 'Add card');
  await fillField(page, 'Title', 'Night train');
  await pickFiles(page, 'PDF', { 'ticket.pdf': pdf });
  await pressButton(page, 'Open ticket.pdf');
  await expect(page.getByRole('group', { name: 'Page 1' })).toHaveText('Coach 14');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Save');
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.goto(`${tripPath}/share`);
  const [tripFile] = Object.values(await downloadFile(page, 'Download trip file'));
  expect(Object.values(unzipSync(new Uint8Array(tripFile)))).toContainEqual(new Uint8Array(pdf));
  expect(tripFile.length).toBeLessThan(pdf.length + 5000);
});
