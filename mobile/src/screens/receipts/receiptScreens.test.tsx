import {
  addScan,
  listScans,
  storeScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { createInMemoryDatabase } from '@stopfolio/dev/testing/InMemoryDatabase';
import { layOutTextBoxes } from '@stopfolio/dev/testing/layOutTextBoxes';
import { createReceiptTripFixture } from '@stopfolio/dev/testing/receiptFixtures';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

const RECEIPT_BOXES = layOutTextBoxes('Tasca do Largo\n04/06/2027\nTOTAL    23,40');
const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));
const createImage = () => ({
  mediaId: randomUUID(),
  mimeType: 'image/jpeg',
  name: '',
  byteCount: 1,
  width: 600,
  height: 900,
  thumbnailId: null,
});

/** Starts the app in Prague on the review of a scan that an earlier run left queued. */
async function renderReview(recognizeText, { scanCount = 1, attemptCount = 0 } = {}) {
  const database = await createInMemoryDatabase();
  const { store } = await renderApp({
    adapters: {
      database,
      clock: new FakeClock('2027-06-08T10:00:00Z'),
      textRecognizer: { recognizeText },
    },
    async seedStorage(seedStore) {
      const trip = await createReceiptTripFixture(seedStore);
      for (let index = 0; index < scanCount; index++) {
        await storeScan(seedStore, {
          ...(await addScan(seedStore, trip.id, createImage())),
          attemptCount,
        });
      }
      return `/trips/${trip.id}/scan/${(await listScans(seedStore))[0].id}`;
    },
  });
  return { store, database };
}

test("a queued scan resumes at start, uses the stop of the receipt's date and saves a linked document", async () => {
  const { store } = await renderReview(async () => RECEIPT_BOXES);
  await pressButton('Save');
  await screen.findByText('€23.40 added to your budget');
  const [document] = await store.listRecords('document');
  expect(document.data).toMatchObject({
    kind: 'receipt',
    title: 'Tasca do Largo',
    recognizedText: expect.stringContaining('TOTAL 23,40'),
  });
  expect(await store.listRecords('expense')).toMatchObject([
    { data: { amount: '23.40', currency: 'EUR', date: '2027-06-04', receiptDocId: document.id } },
  ]);
  expect(await listScans(store)).toEqual([]);
});

test('saving moves on to the next scan and warns when it is the same receipt', async () => {
  await renderReview(async () => RECEIPT_BOXES, { scanCount: 2 });
  await pressButton('Save');
  expect(await screen.findByText(/You already added €23.40/)).toBeOnTheScreen();
});

test('a failed save keeps the scan and writes no document', async () => {
  const { store, database } = await renderReview(async () => RECEIPT_BOXES);
  await screen.findByLabelText('Amount');
  database.writeError = new Error('database or disk is full');
  await pressButton('Save');
  await screen.findByText(/out of space/);
  expect(await listScans(store)).toHaveLength(1);
  expect(await store.listRecords('document')).toEqual([]);
});

test('an uncertain total is highlighted until it is changed', async () => {
  await renderReview(async () =>
    layOutTextBoxes('Tasca do Largo\nRua Nova 3, Lisboa\n04/06/2027\nSopa    4,50\nPeixe    12,00'),
  );
  await screen.findByText('Check this');
  fireEvent.changeText(screen.getByLabelText('Amount'), '16,50');
  await waitFor(() => expect(screen.queryByText('Check this')).toBeNull());
});

test('a picture that is no receipt says so and offers manual entry', async () => {
  const { store } = await renderReview(async () => layOutTextBoxes('Welcome to Prague'));
  await screen.findByText("This doesn't look like a receipt");
  await pressButton('Enter manually');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '120');
  await pressButton('Save');
  await screen.findByText(/added to your budget/);
  expect(await store.listRecords('expense')).toMatchObject([
    { data: { amount: '120.00', currency: 'CZK', merchant: '' } },
  ]);
});

test('a result that arrives after Cancel is ignored, and scanning again needs Pro', async () => {
  let finishRecognition;
  const { store } = await renderReview(() => new Promise(resolve => (finishRecognition = resolve)));
  await waitFor(() => expect(finishRecognition).toBeDefined());
  await pressButton('Cancel scan');
  await screen.findByText('Scan canceled');
  await act(async () => finishRecognition(RECEIPT_BOXES));
  await pressButton('Scan again');
  await screen.findByRole('button', { name: /Restore/ });
  expect(await listScans(store)).toMatchObject([{ status: 'canceled', receipt: null }]);
});

test('an engine failure keeps the picture', async () => {
  const { store } = await renderReview(() => Promise.reject(new Error('out of memory')));
  await screen.findByText("Couldn't read this picture");
  expect(await listScans(store)).toMatchObject([{ status: 'failed' }]);
});

test('a picture that ended the app three times is not tried again', async () => {
  const recognizeText = jest.fn();
  await renderReview(recognizeText, { attemptCount: 3 });
  await screen.findByText("Couldn't read this picture");
  expect(recognizeText).not.toHaveBeenCalled();
});

test('a discarded scan comes back with Undo', async () => {
  await renderReview(async () => RECEIPT_BOXES);
  await pressButton('Discard scan');
  await pressButton('Undo');
  expect(await screen.findByText('1 receipt to review')).toBeOnTheScreen();
});

test('without Pro the scanner offers no capture', async () => {
  await renderApp({
    seedStorage: async store => `/trips/${(await createReceiptTripFixture(store)).id}/scan`,
  });
  await screen.findByRole('button', { name: 'Unlock receipt scanning' });
  expect(screen.queryByRole('button', { name: 'Choose photos' })).toBeNull();
});

test('the scans of a purged trip are removed at start', async () => {
  const { store } = await renderApp({
    seedStorage: async seedStore => void (await addScan(seedStore, randomUUID(), createImage())),
  });
  await waitFor(async () => expect(await listScans(store)).toEqual([]));
});

test('a double tap on Save does not save the next receipt', async () => {
  const { store } = await renderReview(async () => RECEIPT_BOXES, { scanCount: 2 });
  const tapSave = async () =>
    fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }), {
      nativeEvent: { pageX: 195, pageY: 800 },
    });
  await screen.findByRole('button', { name: 'Save' });
  await waitFor(async () => expect((await listScans(store))[1].status).toBe('recognized'));
  jest.useFakeTimers();
  await tapSave();
  await screen.findByText('€23.40 added to your budget');
  await tapSave();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await store.listRecords('expense')).toHaveLength(1);
  await tapSave();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  jest.useRealTimers();
  expect(await store.listRecords('expense')).toHaveLength(2);
});

const layOutLisbonReceipt = (total, date = '04/06/2027') =>
  layOutTextBoxes(`Tasca do Largo\n${date}\nTOTAL    ${total}\nMultibanco    ${total}`);

test('"Save all" saves the receipts with nothing to check, and leaves the others with a reason', async () => {
  const readings = [
    layOutLisbonReceipt('23,40'),
    layOutLisbonReceipt('8,00'),
    layOutLisbonReceipt('8,00'),
    layOutLisbonReceipt('5,00', ''),
    layOutLisbonReceipt('6,00'),
  ];
  const images = readings.map(createImage);
  const { store } = await renderApp({
    adapters: {
      clock: new FakeClock('2027-06-05T10:00:00Z'),
      textRecognizer: {
        recognizeText: async ({ fileId }) =>
          readings[images.findIndex(({ mediaId }) => mediaId === fileId)],
      },
    },
    async seedStorage(seedStore) {
      const trip = await createReceiptTripFixture(seedStore);
      for (const image of images) {
        await addScan(seedStore, trip.id, image);
      }
      await seedStore.setLocalValue(`draft:receipt:${images[4].mediaId}`, { values: {} });
      return `/trips/${trip.id}/scan`;
    },
  });
  for (const reason of ['May be a duplicate', 'Needs a check', 'Has unsaved changes']) {
    await screen.findByText(reason);
  }
  await screen.findByText(/Saves the 2 receipts with nothing to check. Paid by/);
  await pressButton('Save all');
  await screen.findByText('2 expenses added to your budget');
  const expenses = await store.listRecords('expense');
  expect(expenses.map(({ data }) => data.amount).sort()).toEqual(['23.40', '8.00']);
  expect(await listScans(store)).toHaveLength(3);
});

test('a receipt that release 1.0.0 left awaiting review opens and saves', async () => {
  const image = createImage();
  const { corners } = RECEIPT_BOXES[0];
  const { store } = await renderApp({
    async seedStorage(seedStore) {
      const trip = await createReceiptTripFixture(seedStore);
      await seedStore.setLocalValue(`receiptScan:${image.mediaId}`, {
        id: image.mediaId,
        tripId: trip.id,
        image,
        addedAtMs: 1,
        status: 'recognized',
        attemptCount: 1,
        receipt: {
          total: '23.40',
          currency: 'EUR',
          date: '2027-06-04',
          merchant: 'Tasca do Largo',
          tax: null,
          tip: null,
          category: 'food',
          uncertainFields: [],
          sources: { total: corners },
          amounts: [{ value: '23.40', corners }],
          text: 'TOTAL 23,40',
        },
      });
      return `/trips/${trip.id}/scan/${image.mediaId}`;
    },
  });
  expect(await listScans(store)).toMatchObject([{ receipt: { items: [] } }]);
  await pressButton('Save');
  await screen.findByText('€23.40 added to your budget');
  expect(await store.listRecords('document')).toMatchObject([{ data: { pages: [image] } }]);
});

test('the scripts of the stops are cached, but not with "Stay offline"', async () => {
  const cacheModels = jest.fn(async () => {});
  const { settings } = await renderApp({
    adapters: {
      textRecognizer: { cacheModels },
      connectivity: { isOnline: () => true, subscribeToChanges: () => () => {} },
    },
    seedStorage: async store => void (await createReceiptTripFixture(store)),
  });
  await act(() => settings.updateSettings({ staysOffline: true }));
  await act(() => new Promise(resolve => setTimeout(resolve, 6000)));
  expect(cacheModels).not.toHaveBeenCalled();
  await act(() => settings.updateSettings({ staysOffline: false }));
  await waitFor(() => expect(cacheModels).toHaveBeenCalledWith(['CZ', 'PT']), { timeout: 30_000 });
});
