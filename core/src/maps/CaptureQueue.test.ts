import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createStubApiClient } from '@stopfolio/dev/providers/createStubApiClient';
import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { createCardFixture } from '@stopfolio/dev/testing/cardFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { ApiError } from '../api/ApiError';
import { CaptureQueue } from './CaptureQueue';
import { findGeocodeFailure, listGeocodeFailures, setCardPin } from './cardLocations';
import { getCardSnapshotKey, getRouteSnapshotKey, saveSnapshot } from './mapSnapshots';
import { countMissingMaps } from './missingMaps';
import { pruneLookupCaches } from './pruneLookupCaches';

const POSITION = { lat: 38.7107, lon: -9.1379 };
const PLACE = { ...POSITION, name: 'Rua Augusta 24', timeZone: 'Europe/Lisbon', kind: 'address' };
const ADDRESS = 'Rua Augusta 24, Lisboa';

const server = setUpStubServer();
let store, clock, trip, snapshotFiles, captureSnapshot, queue;

beforeEach(async () => {
  ({ store, clock } = await createStoreFixture());
  trip = await createTripFixture(store);
  snapshotFiles = new InMemoryFileStore();
  captureSnapshot = jest.fn(async () => ({ bytes: new Uint8Array([1]), attribution: 'Source' }));
  queue = new CaptureQueue({
    store,
    snapshotFiles,
    captureSnapshot,
    apiClient: createStubApiClient(server),
    imageSize: { width: 320, height: 180 },
  });
  server.setResponse([PLACE]);
});
afterEach(() => queue.stopQueue());

const addCard = fields =>
  store.runTransaction(transaction =>
    transaction.createRecord('card', { tripId: trip.id, type: 'hotel', title: 'Hotel', ...fields }),
  );
const updateCard = (card, patch) =>
  store.runTransaction(transaction => transaction.updateRecord('card', card.id, patch));
const reloadCard = card => store.getRecord('card', card.id);
const getFailureReason = async card =>
  findGeocodeFailure(await listGeocodeFailures(store), await reloadCard(card))?.reason;
const getMissingCount = () => countMissingMaps(store, trip.id, true);

describe('a stop saved without a position', () => {
  const FARO = {
    name: 'Faro',
    kind: 'city',
    countryCode: 'PT',
    lat: 37.02,
    lon: -7.93,
    timeZone: 'Europe/Lisbon',
  };
  const SAME_NAME_PLACE = { ...FARO, lat: 38.6, lon: -28.1, timeZone: 'Atlantic/Azores' };
  const addStop = fields =>
    store.runTransaction(transaction =>
      transaction.createRecord('stop', {
        tripId: trip.id,
        order: 0,
        name: 'faro',
        countryCode: 'PT',
        arrive: trip.data.startDate,
        depart: trip.data.endDate,
        ...fields,
      }),
    );

  test.each([
    ['a namesake abroad', {}, [{ ...SAME_NAME_PLACE, countryCode: 'BR' }, FARO]],
    ['a district of that name', {}, [{ ...SAME_NAME_PLACE, kind: 'area' }, FARO]],
    ['a namesake in another time zone', { timeZone: 'Europe/Lisbon' }, [SAME_NAME_PLACE, FARO]],
  ])('is located despite %s, without changing updatedAt', async (_title, fields, places) => {
    server.setResponse(places);
    const stop = await addStop(fields);
    clock.timeMs += 60_000;
    await queue.processBacklog();
    expect(await store.getRecord('stop', stop.id)).toMatchObject({
      updatedAt: stop.updatedAt,
      data: { name: 'faro', lat: 37.02, lon: -7.93, timeZone: 'Europe/Lisbon' },
    });
  });

  test.each([
    ['two places have its name', [FARO, SAME_NAME_PLACE]],
    ['the name matches only in part', [{ ...FARO, name: 'Farol' }]],
  ])('stays unlocated when %s, until it is edited', async (_title, places) => {
    server.setResponse(places);
    const stop = await addStop({});
    await queue.processBacklog();
    await pruneLookupCaches(store, snapshotFiles);
    await queue.processBacklog();
    expect((await store.getRecord('stop', stop.id)).data.lat).toBeNull();
    expect(server.requests).toHaveLength(1);

    server.setResponse([{ ...FARO, name: 'Olhão' }]);
    await store.runTransaction(transaction =>
      transaction.updateRecord('stop', stop.id, { name: 'Olhao' }),
    );
    await queue.processBacklog();
    expect((await store.getRecord('stop', stop.id)).data.lat).toBe(37.02);
  });

  test('is not searched for without a country', async () => {
    await addStop({ countryCode: null });
    await queue.processBacklog();
    expect(server.requests).toEqual([]);
  });
});

describe('geocoding', () => {
  test('an address is located and captured at street level without changing updatedAt', async () => {
    const card = await addCard({ address: ADDRESS });
    expect(await getMissingCount()).toBe(1);
    clock.timeMs += 60_000;
    await queue.processBacklog();
    expect(await reloadCard(card)).toMatchObject({ updatedAt: card.updatedAt, data: POSITION });
    expect(captureSnapshot.mock.calls).toEqual([
      [{ viewport: { center: POSITION, zoom: 16, width: 320, height: 180 }, route: [] }],
    ]);
    expect(await getMissingCount()).toBe(0);
  });

  test('a city is not accepted for an address, which is looked up again only once it changes', async () => {
    server.setResponse([{ ...PLACE, kind: 'city' }]);
    const card = await addCard({ address: ADDRESS });
    await queue.processBacklog();
    await queue.processBacklog();
    expect((await reloadCard(card)).data).toMatchObject({ address: ADDRESS, lat: null });
    expect([await getFailureReason(card), await getMissingCount(), server.requests.length]).toEqual(
      ['notFound', 0, 1],
    );

    server.setResponse([PLACE]);
    await updateCard(card, { address: 'Rua Augusta 26, Lisboa' });
    await queue.processBacklog();
    expect((await reloadCard(card)).data).toMatchObject(POSITION);
  });

  test.each([
    ['a new address', card => updateCard(card, { address: 'Elsewhere 1' }), { lat: null }],
    ['a pin', card => setCardPin(store, card.id, { lat: 1, lon: 2 }), { lat: 1, lon: 2 }],
  ])('a late answer is not applied after %s', async (_name, editCard, expectedData) => {
    const card = await addCard({ address: ADDRESS });
    server.handleRequest = async response => {
      server.setResponse([]);
      await editCard(card);
      response.end(JSON.stringify([PLACE]));
    };
    await queue.processBacklog();
    expect((await reloadCard(card)).data).toMatchObject(expectedData);
  });

  test('an address that the server fails on stays missing and blocks no other', async () => {
    server.handleRequest = (response, { query }) =>
      response.writeHead(query.q === ADDRESS ? 200 : 502).end(JSON.stringify([PLACE]));
    const validCard = await addCard({ address: ADDRESS });
    clock.timeMs += 1000;
    const failingCard = await addCard({ address: 'Failing 1' });
    await queue.processBacklog();
    await queue.processBacklog();
    expect((await reloadCard(validCard)).data).toMatchObject(POSITION);
    expect([await getFailureReason(failingCard), await getMissingCount()]).toEqual([
      'requestFailed',
      1,
    ]);
  });

  test('without providers nothing counts as missing, and the work resumes once they exist', async () => {
    server.setResponse({ code: 'provider_not_configured' }, 503);
    const error = new ApiError('rejected', 'no tiles', {
      status: 503,
      code: 'provider_not_configured',
    });
    captureSnapshot.mockRejectedValue(error);
    const cards = [await addCard({ address: ADDRESS }), await addCard({ address: 'Other 1' })];
    await addCard({ lat: 1, lon: 2 });
    await queue.processBacklog();
    expect(await Promise.all(cards.map(getFailureReason))).toEqual([
      'serviceAbsent',
      'serviceAbsent',
    ]);
    expect(await getMissingCount()).toBe(0);

    server.setResponse([PLACE]);
    captureSnapshot.mockResolvedValue({ bytes: new Uint8Array([1]), attribution: '' });
    await queue.processBacklog();
    expect(await snapshotFiles.listFileIds()).toHaveLength(2);
  });
});

describe('snapshots', () => {
  test('a synced card is captured without being opened', async () => {
    const isCaptured = new Promise(resolve =>
      store.subscribeToChanges(
        ({ localKeys }) => localKeys.has(getCardSnapshotKey(POSITION)) && resolve(true),
      ),
    );
    await store.runTransaction(transaction =>
      transaction.storeRemoteRecord(createCardFixture({ tripId: trip.id, ...POSITION })),
    );
    await isCaptured;
    expect(await snapshotFiles.listFileIds()).toHaveLength(1);
    expect(await store.database.queryRows("SELECT id FROM outbox WHERE type = 'card'")).toEqual([]);
  });

  test('a backlog of several batches captures each distinct position once', async () => {
    for (let index = 0; index < 24; index++) {
      await addCard({ lat: index % 12, lon: 0 });
    }
    await queue.processBacklog();
    expect(captureSnapshot).toHaveBeenCalledTimes(12);
    expect(await getMissingCount()).toBe(0);
  });

  test('a position whose tiles fail stays missing and blocks no other', async () => {
    captureSnapshot.mockImplementation(async ({ viewport }) => {
      if (viewport.center.lat !== POSITION.lat) {
        throw new Error('tile failed');
      }
      return { bytes: new Uint8Array([1]), attribution: '' };
    });
    await addCard(POSITION);
    clock.timeMs += 1000;
    await addCard({ lat: 1, lon: 2 });
    await queue.processBacklog();
    expect(await store.getLocalValue(getCardSnapshotKey(POSITION))).not.toBeNull();
    expect(await getMissingCount()).toBe(1);
  });

  test('a failed save keeps the previous image, and a successful one replaces it', async () => {
    const key = getRouteSnapshotKey(trip.id);
    const saveRoute = () =>
      saveSnapshot({ store, snapshotFiles, captureSnapshot }, key, { route: [] });
    await saveRoute();
    const firstFileIds = await snapshotFiles.listFileIds();
    captureSnapshot.mockRejectedValueOnce(new Error('tile failed'));
    await expect(saveRoute()).rejects.toThrow('tile failed');
    expect(firstFileIds).toEqual([(await store.getLocalValue(key)).fileId]);
    await saveRoute();
    expect(await snapshotFiles.listFileIds()).toEqual([(await store.getLocalValue(key)).fileId]);
    expect(await snapshotFiles.listFileIds()).not.toEqual(firstFileIds);
  });

  test('pruning keeps the image of a deleted card until the card is purged', async () => {
    const card = await addCard(POSITION);
    await queue.processBacklog();
    await store.runTransaction(transaction => transaction.setDeleted(card, true));
    await pruneLookupCaches(store, snapshotFiles);
    expect(await snapshotFiles.listFileIds()).toHaveLength(1);

    await store.runTransaction(transaction => transaction.purgeRecord(card));
    await store.setLocalValue('weather.forecast/1,2', {});
    await store.setLocalValue('flights.status/ZZ1/2027-06-01', {});
    await pruneLookupCaches(store, snapshotFiles);
    expect(await snapshotFiles.listFileIds()).toEqual([]);
    expect(await store.listLocalValues('')).toEqual(new Map());
  });

  test('an image that a restored backup lacks is missing again', async () => {
    await addCard(POSITION);
    await queue.processBacklog();
    await queue.stopQueue();
    await snapshotFiles.deleteAllFiles();
    await pruneLookupCaches(store, snapshotFiles);
    expect(await getMissingCount()).toBe(1);
  });
});
