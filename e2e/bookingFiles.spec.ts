import {
  buildSampleBarcodeText,
  buildSamplePass,
  FILE_REFERENCE_DATE,
  TEXT_FILE_SAMPLES,
} from '@stopfolio/dev/bookings/files/textFileSamples';
import { buildTicketPdf } from '@stopfolio/dev/bookings/files/ticketBuilders';
import { BOARDING_TICKET, TICKET_SAMPLES } from '@stopfolio/dev/bookings/files/ticketSamples';
import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import sharp from 'sharp';
import { downloadFile, getVisibleText, pressButton, pressRadio } from './support/actions';
import { countCachedModels } from './support/countCachedModels';
import { decodeScreenshot } from './support/decodeScreenshot';
import { pickFiles, transferFiles } from './support/files';
import { expect, test } from './support/fixtures';

const now = `${FILE_REFERENCE_DATE}T10:00:00Z`;
const seedTrip = async store =>
  `/trips/${(await createTripFixture(store, { endDate: '2027-06-30' })).id}`;

async function readShownBarcode(page) {
  const barcodes = await decodeScreenshot(page.getByRole('img', { name: /barcode/i }));
  return barcodes.map(({ bytes }) => Buffer.from(bytes).toString('latin1'));
}

async function dropFiles(page, files, expectedUrl) {
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(async () => {
    await transferFiles(page, 'drop', files);
    await expect(page).toHaveURL(expectedUrl, { timeout: 10_000 });
  }).toPass();
}

for (const { name, buildBytes, expectedForm } of [...TEXT_FILE_SAMPLES, ...TICKET_SAMPLES]) {
  test(`${name} becomes a card of a new trip in one tap, offline`, async ({ openDevice }) => {
    const device = await openDevice({ now, isPro: !/pkpass|ics/.test(name) });
    const { page } = device;
    if (/scan|png|jpe?g/.test(name)) {
      await expect.poll(() => countCachedModels(page), { timeout: 90_000 }).toBe(3);
    }
    await device.goOffline();
    await pressButton(page, 'Add booking');
    await pickFiles(page, 'Choose files', { [name]: await buildBytes(1) });
    await expect(page.getByTestId('proposal')).toContainText(expectedForm.confirmation, {
      timeout: 90_000,
    });
    await page.screenshot({ path: test.info().outputPath('review.png') });
    await pressButton(page, 'Save card');
    await expect(page.getByTestId('card-panel')).toContainText(expectedForm.confirmation);
  });
}

test('a dropped pass is redrawn, a second one joins it, and a repeat is already here', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ now, seedStorage: seedTrip, deviceScaleFactor: 2 });
  const secondPass = buildSamplePass('DUARTE/RUI MR', '14D');
  for (const [pass, expectedOutcome, buttonName] of [
    [buildSamplePass(), 'New card', 'Save card'],
    [secondPass, 'Updates your card', 'Save card'],
    [secondPass, 'Already here', 'Done'],
  ]) {
    await dropFiles(page, { 'boarding.pkpass': pass }, /add-booking/);
    await expect(getVisibleText(page, expectedOutcome)).toBeVisible();
    await page.screenshot({ path: test.info().outputPath(`${expectedOutcome}.png`) });
    await pressButton(page, buttonName);
  }
  await page.getByTestId('card-panel').click();
  await pressButton(page, 'Show ticket');
  expect(await readShownBarcode(page)).toEqual([buildSampleBarcodeText()]);
  await page.keyboard.press('ArrowRight');
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  expect(await readShownBarcode(page)).toEqual([buildSampleBarcodeText('DUARTE/RUI MR', '14D')]);
});

test('the barcode of an attached PDF is redrawn, without Pro', async ({ openDevice }) => {
  const { page } = await openDevice({
    now,
    async seedStorage(store) {
      const { id: tripId } = await createTripFixture(store);
      await store.runTransaction(transaction =>
        transaction.createRecord('card', { tripId, type: 'flight', title: 'Flight out' }),
      );
      return `/trips/${tripId}`;
    },
  });
  await dropFiles(page, { 'pass.pdf': await buildTicketPdf([BOARDING_TICKET]) }, /add-file/);
  await pressButton(page, /^Flight out/);
  await page.getByTestId('card-panel').click();
  await pressButton(page, 'Show ticket');
  expect(await readShownBarcode(page)).toEqual([buildSampleBarcodeText()]);
});

test('a passport picture fills its fields', async ({ openDevice }) => {
  const lines = [
    'P<SWEERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36SWE7408122F1204159ZE184226B<<<<<10',
  ].map(
    (line, index) => `<text x="60" y="${720 + 62 * index}">${line.replaceAll('<', '&lt;')}</text>`,
  );
  const svg = `<svg width="1250" height="880" font-family="DejaVu Sans Mono" font-size="42"><rect width="100%" height="100%" fill="#e8e4d8"/><text x="60" y="90">PASSPORT</text>${lines.join('')}</svg>`;
  const { page } = await openDevice({ now, seedStorage: seedTrip });
  await dropFiles(
    page,
    { 'passport.jpg': await sharp(Buffer.from(svg)).rotate(2).jpeg().toBuffer() },
    /add-file/,
  );
  await pressButton(page, /^New document/);
  await pressRadio(page, 'Passport');
  await expect(page.getByRole('textbox', { name: 'Holder' })).toHaveValue('Anna Maria Eriksson', {
    timeout: 90_000,
  });
  await page.screenshot({ path: test.info().outputPath('passport.png') });
  await pressButton(page, 'Save');
  await pressButton(page, 'Show document number');
  for (const text of ['Sweden', '12 Aug 1974', 'L898902C3', '15 Apr 2012']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('a trip exports as a calendar file', async ({ openDevice }) => {
  const { page } = await openDevice({
    now,
    seedStorage: async (store, mediaFiles) =>
      `/trips/${(await writeCompleteTrip(store, mediaFiles)).id}/share`,
  });
  const files = await downloadFile(page, /^Calendar file/);
  expect(files['Wrocław to 金沢.ics'].toString()).toContain('SUMMARY:Hotel Pod Orłem');
});
