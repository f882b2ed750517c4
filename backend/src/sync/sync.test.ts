import { setTimeout as sleep } from 'node:timers/promises';
import {
  createAccountFixture,
  createAgent,
  createDataFixture,
  createEditFixture,
  createRecordFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import { deriveVersionId } from '@stopfolio/core/records/derivedVersions';

describe.each(STORAGE_KINDS)('sync on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let account;
  let base;

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    base = createRecordFixture();
  });

  describe('merging', () => {
    test('returns pushed records with increasing timestamps, even when the clock steps back', async () => {
      const first = await account.pushRecords([base]);
      expect(first).toEqual({
        records: [{ ...base, changedAt: server.clock.timeMs }],
        confirmed: [],
        purged: [],
        rejected: [],
        checkpoint: server.clock.timeMs,
        previousCheckpoint: 0,
      });
      server.clock.timeMs -= 5000;
      const other = createRecordFixture({ type: 'typeOfANewerRelease' });
      await account.pushRecords([other], first.checkpoint);
      const checkpoint = first.checkpoint + 1;
      expect(await account.pullRecords(first.checkpoint, first.checkpoint)).toEqual({
        records: [{ ...other, changedAt: checkpoint }],
        cursor: checkpoint,
        hasMore: false,
        purgedThrough: 0,
        checkpoint,
      });
    });

    test('with omitEcho, returns only the timestamp of a record stored as sent', async () => {
      const edit = createEditFixture(base);
      await account.pushRecords([edit]);
      const records = [base, createRecordFixture()];
      const { body } = await account.agent.post('/sync/push').send({ records, omitEcho: true });
      expect(body).toMatchObject({
        records: [edit],
        confirmed: [{ index: 1, changedAt: body.checkpoint }],
      });
    });

    test('a repeated version or a known ancestor changes nothing', async () => {
      const edit = createEditFixture(base);
      const { records, checkpoint } = await account.pushRecords([edit]);
      expect(await account.pushRecords([edit])).toMatchObject({ records, checkpoint });
      expect(await account.pushRecords([base])).toMatchObject({ records, checkpoint });
    });

    test.each([true, false])(
      'keeps the earlier edit as a conflict (arrives first: %s)',
      async arrivesFirst => {
        const loser = createEditFixture(base, { data: createDataFixture('Earlier') });
        const winner = createEditFixture(base, { data: createDataFixture('Later') }, 2000);
        await account.pushRecords([arrivesFirst ? loser : winner]);
        await account.pushRecords([arrivesFirst ? winner : loser]);
        const { records } = await account.pullRecords();
        const { type, id, updatedAt, data } = loser;
        const conflict = { type: 'conflict', data: { type, id, updatedAt, data } };
        expect(records).toMatchObject(arrivesFirst ? [conflict, winner] : [winner, conflict]);
        expect((await account.pushRecords([loser])).records).toMatchObject([winner, conflict]);
        expect((await account.pullRecords()).records).toEqual(records);
      },
    );

    test('a merge wins the tie with the version that it extends', async () => {
      const edit = createEditFixture(base, { versionId: 'ffffffff-0000-4000-8000-000000000000' });
      const merge = createEditFixture(edit, { versionId: deriveVersionId([edit.versionId]) }, 0);
      await account.pushRecords([edit]);
      expect((await account.pushRecords([merge])).records).toMatchObject([merge]);
    });

    test.each([0, 31])('a merge does not restore a record deleted %i days ago', async dayCount => {
      await account.pushRecords([createEditFixture(base, { deleted: true })]);
      server.clock.timeMs += dayCount * DAY_MS;
      const merge = createEditFixture(base, { versionId: deriveVersionId([base.versionId]) }, 2000);
      const { body } = await account.agent
        .post('/auth/refresh')
        .send({ refreshToken: account.refreshToken });
      account.agent.auth(body.accessToken, { type: 'bearer' });
      const { records } = await account.pushRecords([merge]);
      expect(records.filter(({ deleted }) => !deleted)).toMatchObject([
        { type: 'conflict', data: { versionId: merge.versionId } },
      ]);
    });

    test('a tie goes to the greater versionId, and a losing tombstone leaves no conflict', async () => {
      const winner = { ...base, versionId: 'ffffffff-0000-4000-8000-000000000000' };
      await account.pushRecords([winner]);
      await account.pushRecords([{ ...base, deleted: true }]);
      expect((await account.pullRecords()).records).toMatchObject([winner]);
    });

    test("a greater revision replaces its version but never a user's edit", async () => {
      const located = { ...base, revision: 1, data: createDataFixture('Located') };
      await account.pushRecords([base]);
      expect((await account.pushRecords([located])).records).toMatchObject([located]);
      const edit = createEditFixture(base);
      await account.pushRecords([edit]);
      expect((await account.pushRecords([{ ...located, revision: 2 }])).records).toMatchObject([
        edit,
      ]);
    });

    test('simultaneous pushes of one record keep every version', async () => {
      const edits = [1, 2, 3, 4, 5, 6].map(index =>
        createEditFixture(base, { data: createDataFixture(String(index)) }, index),
      );
      await Promise.all(edits.map(edit => account.pushRecords([edit])));
      const { records } = await account.pullRecords();
      expect(records.filter(record => record.type === 'card')).toMatchObject([edits[5]]);
      expect(new Set(records.map(record => record.changedAt)).size).toBe(6);
    });
  });

  describe('a waiting pull', () => {
    const startPull = async (waitMs, { agent } = account) => {
      const response = agent
        .get('/sync/pull')
        .query({ waitMs })
        .then(result => result);
      await sleep(100);
      return { response };
    };

    test("returns its own account's change, while more pulls wait than the pool has connections", async () => {
      const other = await createAccountFixture(server.origin);
      const otherPull = await startPull(2500, other);
      const pulls = await Promise.all(Array.from({ length: 15 }, () => startPull(25_000)));
      const spy = jest.spyOn(server.persistence.syncRepository, 'runTransaction');
      await account.pushRecords([base]);
      expect((await otherPull.response).body.records).toEqual([]);
      // By the other account's timeout, every pull has been woken and has read again.
      expect(spy.mock.calls.length).toBeGreaterThan(pulls.length);
      spy.mockRestore();
      for (const { response } of pulls) {
        expect((await response).body.records).toMatchObject([base]);
      }
    });

    test('returns nothing to a session that was revoked meanwhile', async () => {
      const { email, authKey, refreshToken, keyId } = account;
      const { body } = await account.agent.post('/auth/login').send({ email, authKey });
      const { response } = await startPull(25_000);
      await account.agent.post('/auth/logout').send({ refreshToken });
      await createAgent(server.origin, body.accessToken, keyId)
        .post('/sync/push')
        .send({ records: [base] });
      expect((await response).status).toBe(401);
    });
  });

  describe('history', () => {
    test('purges a tombstone after 30 days and refuses its earlier versions', async () => {
      const { checkpoint } = await account.pushRecords([
        createEditFixture(base, { deleted: true }),
      ]);
      server.clock.timeMs += 30 * DAY_MS - 1;
      expect((await account.pullRecords()).records).toHaveLength(1);
      server.clock.timeMs += 1;
      expect(await account.pullRecords()).toMatchObject({
        records: [],
        purgedThrough: checkpoint,
        checkpoint: server.clock.timeMs,
      });
      expect(await account.pushRecords([base])).toMatchObject({
        records: [],
        purged: [{ type: base.type, id: base.id }],
      });
    });

    test('maintenance purges the tombstones of an idle account', async () => {
      await account.pushRecords([{ ...base, deleted: true }]);
      expect(await server.dumpDatabase()).toContain(base.id);
      server.clock.timeMs += 30 * DAY_MS;
      await server.runMaintenance();
      expect(await server.dumpDatabase()).not.toContain(base.id);
    });

    test('answers 410 to a checkpoint lost in a restore, also after later writes', async () => {
      const restoreBackup = await server.createBackup();
      const { checkpoint } = await account.pushRecords([base]);
      await restoreBackup();
      server.clock.timeMs += 1000;
      await account.pushRecords([createRecordFixture()]);
      await account.agent.get('/sync/pull').query({ checkpoint }).expect(410);
      await account.agent
        .post('/sync/push')
        .send({ records: [base], checkpoint })
        .expect(410);
      expect((await account.pullRecords()).records).toHaveLength(1);
    });

    test("an account neither reads nor changes another's records", async () => {
      const other = await createAccountFixture(server.origin);
      const { checkpoint } = await account.pushRecords([base]);
      expect((await other.pullRecords()).records).toEqual([]);
      await other.agent.get('/sync/pull').query({ checkpoint }).expect(410);
      const sameIds = { ...base, data: createDataFixture('Mine') };
      expect((await other.pushRecords([sameIds])).records).toMatchObject([sameIds]);
      await other.pushRecords([createEditFixture(base, { deleted: true })]);
      expect((await account.pullRecords()).records).toMatchObject([base]);
    });
  });
});
