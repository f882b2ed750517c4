import { createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import { getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const STOP_NAMES = ['Wrocław', 'Hội An', '金沢', 'เชียงใหม่', 'عمّان'];
const MARKUP_TITLE = '<img src=x onerror=alert(1)>';
/** In timeline order; the rental and the hotel appear at both ends. */
const EXPECTED_CODES = ['FLY-1', 'CAR-2', 'BED-3', 'EAT-4', 'WHO-5', 'BED-3', 'CAR-2', 'ANY-6'];

async function seedItinerary(store) {
  const { id: tripId } = await createTripFixture(store, {
    startDate: '2027-05-01',
    endDate: '2027-05-08',
  });
  await store.runTransaction(transaction => {
    STOP_NAMES.forEach((name, order) =>
      transaction.createRecord('stop', {
        tripId,
        name,
        order,
        lat: 50 - 8 * order,
        lon: 17 + 20 * order,
        arrive: `2027-05-0${order + 3}`,
        depart: `2027-05-0${order + 4}`,
      }),
    );
    for (const card of [
      { type: 'other', confirmation: 'ANY-6', title: MARKUP_TITLE },
      { type: 'restaurant', confirmation: 'EAT-4', startAt: '2027-05-03T20:00' },
      {
        type: 'hotel',
        confirmation: 'BED-3',
        startAt: '2027-05-03T15:00',
        endAt: '2027-05-06T10:00',
      },
      {
        type: 'transport',
        transportMode: 'car',
        confirmation: 'CAR-2',
        startAt: '2027-05-03T11:00',
        endAt: '2027-05-06T18:00',
      },
      {
        type: 'flight',
        confirmation: 'FLY-1',
        startAt: '2027-05-03T07:00',
        endAt: '2027-05-03T09:30',
      },
      { type: 'contact', confirmation: 'WHO-5', dayDate: '2027-05-04' },
    ]) {
      transaction.createRecord('card', { tripId, title: `The ${card.type}`, ...card });
    }
  });
  return `/trips/${tripId}/share`;
}

/** Presses Print, and renders the document that reached the print dialog as a PDF. */
async function printToPdf({ page, context }) {
  await page.evaluate(() => {
    const capturePrint = ({ target }) => {
      if (target.ariaHidden && target.contentWindow) {
        target.contentWindow.print = () => (window.printedHtml = target.srcdoc);
      }
    };
    document.addEventListener('load', capturePrint, true);
  });
  await pressButton(page, 'Print or save as PDF');
  const html = await (await page.waitForFunction(() => window.printedHtml)).jsonValue();
  const printPage = await context.newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ format: 'A4', path: test.info().outputPath('report.pdf') });
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const items = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    items.push(...(await (await pdf.getPage(pageNumber)).getTextContent()).items);
  }
  return { printPage, items, text: items.map(item => item.str).join('') };
}

test('the PDF has every script, confirmation and end event, in timeline order', async ({
  openDevice,
}) => {
  const device = await openDevice({ isPro: true, seedStorage: seedItinerary });
  await device.goOffline();
  await pressButton(device.page, /^Itinerary PDF/);
  const { text, items } = await printToPdf(device);
  expect(text.match(/[A-Z]{3}-\d/g)).toEqual(EXPECTED_CODES);
  expect(text).toMatch(/6 May 2027.*Drop-off/);
  for (const expectedText of [...STOP_NAMES.slice(0, 3), 'ยงใหม', MARKUP_TITLE]) {
    expect(text.normalize('NFKC')).toContain(expectedText);
  }
  expect(items.find(item => /\p{Script=Arabic}/u.test(item.str))).toMatchObject({ dir: 'rtl' });
});

test('the expense report numbers each receipt image like its expense', async ({ openDevice }) => {
  const device = await openDevice({
    isPro: true,
    seedStorage: async (store, mediaFiles) =>
      `/trips/${(await writeCompleteTrip(store, mediaFiles)).id}/share`,
  });
  await pressButton(device.page, /^Expense report PDF/);
  const { text, printPage } = await printToPdf(device);
  expect(text).toMatch(/Bar Mleczny.*Ana.*86\.00.*€20\.31.*Total.*€20\.31.*No\. 1/);
  await expect(
    printPage.getByRole('figure', { name: /No\. 1 · Bar Mleczny/ }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 48);
});

test('text is free and is copied whole, while a PDF needs Pro', async ({ openDevice }) => {
  const { page } = await openDevice({
    seedStorage: seedItinerary,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await pressButton(page, /^Text/);
  await pressButton(page, 'Copy text');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).match(/[A-Z]{3}-\d/g)).toEqual(
    EXPECTED_CODES,
  );
  await pressButton(page, 'Close');
  await pressButton(page, /^Itinerary PDF/);
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});
