import { createStoreFixture } from '@stopfolio/dev/testing/storeFixtures';
import { NETWORK_LOG_KEY, NetworkLog } from './NetworkLog';

test('merges a minute of one purpose, keeps the newest 50 entries and syncs nothing', async () => {
  const { store, clock, database } = await createStoreFixture();
  const log = new NetworkLog(store);
  const activity = { purpose: 'mapTiles', sentByteCount: 10, receivedByteCount: 100 };
  await Promise.all([log.recordActivity(activity), log.recordActivity(activity)]);
  expect(await store.getLocalValue(NETWORK_LOG_KEY)).toEqual([
    {
      purpose: 'mapTiles',
      timeMs: clock.timeMs,
      requestCount: 2,
      sentByteCount: 20,
      receivedByteCount: 200,
    },
  ]);
  for (let index = 0; index < 60; index++) {
    clock.timeMs += 60_000;
    await log.recordActivity(activity);
  }
  const entries = await store.getLocalValue(NETWORK_LOG_KEY);
  expect([entries.length, entries[0].timeMs]).toEqual([50, clock.timeMs]);
  expect(await database.queryRows('SELECT 1 FROM outbox')).toEqual([]);
});
