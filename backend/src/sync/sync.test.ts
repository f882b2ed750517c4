import {
  createAccountFixture,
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
        const loser = createEditFixture(base, { data: { title: 'Earlier' } });
        const winner = createEditFixture(base, { data: { title: 'Later' } }, 2000);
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
      const stamps = { opaque: ['to the server'] };
      const merge = createEditFixture(
        edit,
        { versionId: deriveVersionId([edit.versionId]), stamps },
        0,
      );
      await account.pushRecords([edit]);
      expect((await account.pushRecords([merge])).records).toMatchObject([merge]);
    });

    test.each([0, 31])('a merge does not restore a record deleted %i days ago', async dayCount => {
      await account.pushRecords([createEditFixture(base, { deleted: true })]);
      server.clock.timeMs += dayCount * DAY_MS;
      const merge = createEditFixture(
        base,
        { versionId: deriveVersionId([base.versionId]), stamps: {} },
        2000,
      );
      const { body } = await account.agent
        .post('/auth/refresh')
        .send({ refreshToken: account.refreshToken });
      account.agent.auth(body.accessToken, { type: 'bearer' });
      const { records } = await account.pushRecords([merge]);
      expect(records.filter(({ deleted }) => !deleted)).toMatchObject([
        { type: 'conflict', data: { versionId: merge.versionId, stamps: {} } },
      ]);
    });

    test('a tie goes to the greater versionId, and a losing tombstone leaves no conflict', async () => {
      const winner = { ...base, versionId: 'ffffffff-0000-4000-8000-000000000000' };
      await account.pushRecords([winner]);
      await account.pushRecords([{ ...base, deleted: true }]);
      expect((await account.pullRecords()).records).toMatchObject([winner]);
    });

    test("a greater revision replaces its version but never a user's edit", async () => {
      const located = { ...base, revision: 1, data: { lat: 38.7 } };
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
        createEditFixture(base, { data: { index } }, index),
      );
      await Promise.all(edits.map(edit => account.pushRecords([edit])));
      const { records } = await account.pullRecords();
      expect(records.filter(record => record.type === 'card')).toMatchObject([edits[5]]);
      expect(new Set(records.map(record => record.changedAt)).size).toBe(6);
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
      const sameIds = { ...base, data: { title: 'Mine' } };
      expect((await other.pushRecords([sameIds])).records).toMatchObject([sameIds]);
      await other.pushRecords([createEditFixture(base, { deleted: true })]);
      expect((await account.pullRecords()).records).toMatchObject([base]);
    });
  });
});
