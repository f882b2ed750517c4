import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { InMemoryKeyValueStore } from '@stopfolio/dev/fakes/InMemoryKeyValueStore';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import { createStubApiClient } from '@stopfolio/dev/providers/createStubApiClient';
import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { findFlightQuery } from '../flights/flightLegs';
import { checkFlightStatus } from '../flights/flightStatusCache';
import { geocodeCard } from '../maps/cardLocations';
import { fetchTile, fetchTileAttribution, listViewportTiles } from '../maps/mapTiles';
import { searchPlaces } from '../maps/searchPlaces';
import { refreshRates } from '../rates/rateCache';
import { BASE64_CIPHERTEXT_PREFIX } from '../sync/ciphertext';
import { syncRecords } from '../sync/syncRecords';
import { uploadMedia } from '../sync/uploadMedia';
import { refreshForecast } from '../weather/forecastCache';
import { REQUEST_PURPOSES } from './requestPurposes';

const MEDIA_ID = '0b9d6c1e-52f3-4a7c-9d41-6f0e8a2b3c4d';
/** What the HTTP library and Node add to every request; none identifies a device. */
const TRANSPORT_HEADERS = [
  'accept',
  'accept-encoding',
  'connection',
  'content-length',
  'content-type',
  'host',
  'user-agent',
];

const describeGet = (path, query = {}) => ({ method: 'GET', path, query, body: '' });
const describePushedRecord = ({ type, id, updatedAt, versionId, data }) => ({
  type,
  id,
  updatedAt,
  versionId,
  ancestors: [],
  revision: 0,
  deleted: false,
  mediaIds: data.coverPhotoId && [data.coverPhotoId],
  data: expect.stringMatching(`^${BASE64_CIPHERTEXT_PREFIX}[\\w+/=]+$`),
});

/** Everything that each purpose sends. A new purpose needs a row here and in docs/privacy.md. */
const PAYLOAD_TABLE = {
  sync: {
    actions: [syncRecords, uploadMedia],
    listExpectedRequests: ({ trip, stop, card }) => [
      {
        method: 'POST',
        path: '/sync/push',
        query: {},
        body: {
          checkpoint: 0,
          omitEcho: true,
          records: [trip, stop, card].map(describePushedRecord),
        },
      },
      describeGet('/sync/pull', { since: '7', checkpoint: '7' }),
      { method: 'POST', path: '/media/missing', query: {}, body: { ids: [MEDIA_ID] } },
      {
        method: 'PUT',
        path: `/media/${MEDIA_ID}`,
        query: {},
        body: expect.not.stringContaining('cover'),
      },
    ],
  },
  placeSearch: {
    actions: [
      ({ api }) => searchPlaces(api, ' Kyo '),
      ({ store, api, card }) => geocodeCard(store, api, card),
    ],
    listExpectedRequests: () => [
      describeGet('/geo/search', { q: 'Kyo' }),
      describeGet('/geo/search', {
        q: '12 Pine Road, Kyoto',
        kind: 'address',
        lat: '35',
        lon: '135.8',
      }),
    ],
  },
  mapTiles: {
    actions: [
      ({ api }) => fetchTileAttribution(api),
      ({ api, stop }) =>
        fetchTile(
          api,
          listViewportTiles({ center: stop.data, zoom: 16, width: 1, height: 1 })[0].index,
        ),
    ],
    listExpectedRequests: () => [
      describeGet('/tiles/source'),
      describeGet('/tiles/16/57481/25953'),
    ],
  },
  weather: {
    actions: [({ store, api, stop }) => refreshForecast(store, api, stop.data)],
    listExpectedRequests: () => [describeGet('/weather', { lat: '35.02', lon: '135.75' })],
  },
  rates: {
    actions: [({ store, api }) => refreshRates(store, api)],
    listExpectedRequests: () => [describeGet('/rates')],
  },
  flightStatus: {
    actions: [({ store, api, card }) => checkFlightStatus(store, api, findFlightQuery(card.data))],
    listExpectedRequests: () => [
      describeGet('/flights/status', { number: 'ZZ410', date: '2027-06-03' }),
    ],
  },
};

const RESPONSES = {
  sync: ({ method, body }) =>
    method === 'POST'
      ? {
          records: JSON.parse(body).records.map(record => ({ ...record, changedAt: 7 })),
          confirmed: [],
          purged: [],
          rejected: [],
          checkpoint: 7,
          previousCheckpoint: 0,
        }
      : { records: [], cursor: 7, hasMore: false, purgedThrough: 0, checkpoint: 7 },
  media: () => ({ ids: [MEDIA_ID], byteCount: 11 }),
  geo: () => [],
  tiles: () => ({ attribution: '' }),
  weather: () => ({ current: null, daily: [], attribution: { text: 'Source', url: null } }),
  rates: () => ({ base: 'EUR', rates: { JPY: 160 }, fetchedAt: '2027-05-01T00:00:00Z' }),
  flights: () => ({ legs: [] }),
};

const server = setUpStubServer();

/** A device whose records hold private fields that no look-up may send. */
async function createDevice(settings) {
  server.handleRequest = (response, request) =>
    response.end(JSON.stringify(RESPONSES[request.path.split('/')[1]](request)));
  const { store } = await createStoreFixture();
  const fileStore = new InMemoryFileStore();
  await fileStore.writeFile(MEDIA_ID, Buffer.from('cover bytes'));
  await store.setLocalValue('weather.forecast/0,0', { note: 'A device-local cache' });
  const trip = await createTripFixture(store, { coverPhotoId: MEDIA_ID });
  const records = await store.runTransaction(transaction => {
    const stop = transaction.createRecord('stop', {
      tripId: trip.id,
      order: 0,
      name: 'Kyoto with Ana',
      lat: 35.02107,
      lon: 135.75385,
      timeZone: 'Asia/Tokyo',
      arrive: '2027-06-01',
      depart: '2027-06-03',
    });
    const card = transaction.createRecord('card', {
      tripId: trip.id,
      stopId: stop.id,
      type: 'flight',
      title: 'Flight home',
      address: '12 Pine Road\r\nKyoto',
      confirmation: 'K7Q2LM',
      seat: '14A',
      flightNumber: 'zz 0410',
      originCode: 'TRD',
      startAt: '2027-06-03T09:25',
    });
    return { trip, stop, card };
  });
  return {
    ...records,
    store,
    fileStore,
    keyValueStore: new InMemoryKeyValueStore(),
    account: { getAccountKey: () => new Uint8Array(32) },
    loadCipher: async () => nodeCipher,
    signal: new AbortController().signal,
    api: createStubApiClient(server, settings),
  };
}

test('every purpose has a row in the payload table', () => {
  // The scanner's files are static downloads, which e2e/privacy.spec.ts covers.
  expect([...Object.keys(PAYLOAD_TABLE), 'scanner']).toEqual(REQUEST_PURPOSES);
});

describe.each(Object.keys(PAYLOAD_TABLE))('%s', purpose => {
  test('sends exactly its payload, with every other switch off', async () => {
    const device = await createDevice({
      disabledPurposes: REQUEST_PURPOSES.filter(other => other !== purpose),
    });
    for (const runAction of PAYLOAD_TABLE[purpose].actions) {
      await runAction(device);
    }
    const requests = server.requests.map(({ headers, body, ...request }) => ({
      ...request,
      body: headers['content-type'] === 'application/json' ? JSON.parse(body) : body,
    }));
    expect(requests).toEqual(PAYLOAD_TABLE[purpose].listExpectedRequests(device));
    const headerNames = server.requests.flatMap(request => Object.keys(request.headers));
    expect([...new Set(headerNames)].filter(name => !TRANSPORT_HEADERS.includes(name))).toEqual(
      purpose === 'sync' ? ['authorization', 'stopfolio-key-id'] : [],
    );
  });

  test.each([
    ['its switch', { disabledPurposes: [purpose] }],
    ['"Stay offline"', { staysOffline: true }],
  ])('is stopped by %s', async (_name, settings) => {
    const device = await createDevice(settings);
    for (const runAction of PAYLOAD_TABLE[purpose].actions) {
      await expect(runAction(device)).rejects.toMatchObject({ kind: 'blocked' });
    }
    expect(server.requests).toEqual([]);
  });
});
