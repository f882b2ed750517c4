import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { InMemoryKeyValueStore } from '@stopfolio/dev/fakes/InMemoryKeyValueStore';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { ApiError } from '../api/ApiError';
import { SyncEngine } from './SyncEngine';

const MINUTE_MS = 60_000;
const RESPONSES = {
  '/sync/push': {
    records: [],
    confirmed: [],
    purged: [],
    rejected: [],
    checkpoint: 0,
    previousCheckpoint: 0,
  },
  '/sync/pull': { records: [], cursor: 0, hasMore: false, purgedThrough: 0, checkpoint: 0 },
};

let store;
let engine;
let stopSyncing;
let requests;
let requestError;
let holdsRequests;

const takeRequestPaths = () => requests.splice(0).map(request => request.path);

beforeEach(async () => {
  ({ store } = await createStoreFixture());
  jest.useFakeTimers();
  requests = [];
  requestError = null;
  holdsRequests = true;
  const requestJson = ({ path, query, signal }) => {
    if (query?.waitMs) {
      requests.push({ path: 'wait', timeMs: Date.now() });
      return new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, holdsRequests ? query.waitMs : 0, RESPONSES[path]);
        signal.addEventListener('abort', () => reject(clearTimeout(timer)));
      });
    }
    requests.push({ path, timeMs: Date.now() });
    return requestError ? Promise.reject(requestError) : Promise.resolve(RESPONSES[path]);
  };
  engine = new SyncEngine({
    store,
    api: { requestJson },
    fileStore: new InMemoryFileStore(),
    keyValueStore: new InMemoryKeyValueStore(),
    account: {
      getState: () => ({ status: 'signedIn' }),
      subscribeToState: () => () => {},
      getAccountKey: () => new Uint8Array(32),
      acceptsPlaintext: () => false,
    },
    loadCipher: async () => nodeCipher,
  });
  stopSyncing = engine.startSyncing();
  await jest.advanceTimersByTimeAsync(0);
  expect(takeRequestPaths()).toEqual(['/sync/pull', 'wait']);
});

afterEach(async () => {
  await stopSyncing();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('a burst of writes shares one cycle', async () => {
  await createTripFixture(store);
  await createTripFixture(store);
  await jest.advanceTimersByTimeAsync(5000);
  expect(takeRequestPaths()).toEqual(['/sync/push', '/sync/pull', 'wait']);
});

test('falls back to a poll every 30 seconds when the server holds no request', async () => {
  holdsRequests = false;
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  takeRequestPaths();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(takeRequestPaths()).toEqual(['/sync/pull', 'wait', '/sync/pull', 'wait']);
});

test('waits for changes in the foreground only, and syncs on return', async () => {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(takeRequestPaths()).toEqual(['wait', 'wait']);
  engine.setForeground(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  takeRequestPaths();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(takeRequestPaths()).toEqual([]);
  engine.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(takeRequestPaths()).toEqual(['/sync/pull', 'wait']);
});

test('retries back off from 2 seconds to 15 minutes, and a reconnect skips the wait', async () => {
  requestError = new ApiError('rejected', 'unavailable', { status: 503 });
  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(120 * MINUTE_MS);
  const delaysMs = requests.slice(1).map(({ timeMs }, index) => timeMs - requests[index].timeMs);
  expect(delaysMs[0]).toBeLessThanOrEqual(2000);
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(12 * MINUTE_MS);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(15 * MINUTE_MS);
  expect(engine.getActivity()).toEqual({ isSyncing: false, failure: 'serverError' });

  requestError = null;
  await engine.syncNow();
  expect(engine.getActivity()).toEqual({ isSyncing: false, failure: null });
});
