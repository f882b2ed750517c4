import { LIMITS } from '@stopfolio/core/foundation/limits';
import { deriveConflict } from '@stopfolio/core/records/derivedVersions';
import {
  createAccountFixture,
  createDataFixture,
  createEditFixture,
  createRecordFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import { randomUUID } from 'node:crypto';

const ACCOUNT_BYTE_LIMIT = 13_500_000;

const createRecords = (length, overrides) =>
  Array.from({ length }, () => createRecordFixture(overrides));
const createLargeRecords = length =>
  createRecords(length, { data: createDataFixture('x'.repeat(1_000_000)) });

describe.each(STORAGE_KINDS)('sync input on %s', storageKind => {
  const server = setUpTestServer(storageKind, { accountByteLimit: ACCOUNT_BYTE_LIMIT });
  let account;
  let base;

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    base = createRecordFixture();
  });

  describe('unusual input', () => {
    test('applies duplicate ids in one push in order, whatever their case', async () => {
      const edit = createEditFixture(base, { ancestors: [base.versionId, base.versionId] });
      const concurrentEdit = createEditFixture(base, { id: base.id.toUpperCase() }, 500);
      expect((await account.pushRecords([base, base, edit, concurrentEdit])).rejected).toEqual([]);
      expect((await account.pullRecords()).records).toMatchObject([edit, { type: 'conflict' }]);
    });

    test('returns NUL, broken surrogates and quotes unchanged', async () => {
      const data = createDataFixture('a\u0000b \ud83d x \udc00 東京 🧳\n\r\u2028"\\ \'; --');
      await account.pushRecords([{ ...base, data }]);
      expect(JSON.stringify((await account.pullRecords()).records[0].data)).toBe(
        JSON.stringify(data),
      );
    });

    test('rejects each invalid record and stores the others', async () => {
      const invalidFields = [
        { id: 'x' },
        { type: 'a\u0000' },
        { type: '\ud800' },
        { updatedAt: '2027-02-30T00:00:00Z' },
        { revision: 1e30 },
        { ancestors: ['x'] },
        { mediaIds: ['x'] },
        { data: { title: 'Plaintext' } },
        { data: 'Plaintext' },
        { type: 'conflict' },
        { type: 'conflict', data: { ...deriveConflict(base).data, title: 'Plaintext' } },
        deriveConflict({ ...base, data: { title: 'Plaintext' } }),
        { data: undefined },
        { data: JSON.parse(`${'{"a":'.repeat(100)}1${'}'.repeat(100)}`) },
      ];
      const invalidRecords = [null, 'text', ...invalidFields.map(createRecordFixture)];
      const { records, rejected } = await account.pushRecords([...invalidRecords, base]);
      expect(records).toMatchObject([base]);
      expect(rejected).toMatchObject(
        invalidRecords.map((_, index) => ({ index, reason: 'invalid_record' })),
      );
    });

    test.each(['', '{', '[]', '{"records":{}}', '{"records":[],"checkpoint":1e300}'])(
      'answers 400 to the body %j',
      async body => {
        await account.agent.post('/sync/push').type('json').send(body).expect(400);
      },
    );

    test.each(['since=x', 'since=-1', 'since=1.5', 'since=1&since=2', 'checkpoint=1e30'])(
      'answers 400 to the query %s',
      async query => {
        await account.agent.get(`/sync/pull?${query}`).expect(400);
      },
    );
  });

  describe('limits', () => {
    test('takes 1,000 records in a request or a page', async () => {
      const records = createRecords(1001);
      await account.agent.post('/sync/push').send({ records }).expect(400, /1000/);
      await account.pushRecords(records.slice(0, 1000));
      expect((await account.pullRecords()).hasMore).toBe(false);
      await account.pushRecords(records.slice(1000));
      const page = await account.pullRecords();
      expect([page.records.length, page.hasMore]).toEqual([1000, true]);
      expect(await account.pullRecords(page.cursor)).toMatchObject({
        records: records.slice(1000),
        hasMore: false,
      });
    });

    test('refuses a request over 5 MB and a record over 2 MB', async () => {
      await account.agent
        .post('/sync/push')
        .send({ records: createLargeRecords(6) })
        .expect(413, /5242880/);
      const oversized = createRecordFixture({
        data: createDataFixture('é'.repeat(LIMITS.encryptedRecordByteCount / 2)),
      });
      expect((await account.pushRecords([oversized, base])).rejected).toMatchObject([
        {
          id: oversized.id,
          reason: 'record_too_large',
          message: expect.stringContaining('2097152'),
        },
      ]);
      expect((await account.pullRecords()).records).toMatchObject([base]);
    });

    test('takes the 26,000 ancestors of a long time offline, and counts them', async () => {
      const createLongHistory = () =>
        createRecordFixture({ ancestors: Array.from({ length: 26_000 }, () => randomUUID()) });
      await account.pushRecords([base]);
      const edit = createEditFixture(base, {
        ancestors: [base.versionId, ...createLongHistory().ancestors],
      });
      expect((await account.pushRecords([edit])).records).toEqual([
        { ...edit, changedAt: expect.any(Number) },
      ]);

      // Each version replaces the last, so only the version log grows.
      const reasons = [];
      for (const delayMs of [1, 2, 3]) {
        const { ancestors } = createLongHistory();
        const version = createEditFixture(edit, { ancestors, deleted: delayMs < 3 }, delayMs);
        reasons.push((await account.pushRecords([version])).rejected[0]?.reason);
      }
      expect(reasons).toEqual([undefined, undefined, 'account_full']);
    });

    test('counts the checkpoint of a write that adds nothing else', async () => {
      const getByteCount = () =>
        server.persistence.syncRepository.runTransaction(
          account.accountId,
          async ({ state }) => state.byteCount,
        );
      await account.pushRecords([base]);
      const byteCount = await getByteCount();
      await account.pushRecords([base]);
      expect(await getByteCount()).toBe(byteCount);
      await account.pushRecords([{ ...base, revision: 1 }]);
      expect(await getByteCount()).toBe(byteCount + 128);
    });

    test('bounds responses and the account by size, and still accepts a deletion', async () => {
      const records = createLargeRecords(14);
      const rejections = [];
      for (const record of records) {
        rejections.push(...(await account.pushRecords([record])).rejected);
      }
      expect(rejections).toMatchObject([{ id: records[13].id, reason: 'account_full' }]);
      const page = await account.pullRecords();
      expect([page.records.length, page.hasMore]).toEqual([5, true]);
      const smallCopies = records.map(record => ({ ...record, data: base.data }));
      await account.agent.post('/sync/push').send({ records: smallCopies }).expect(413);
      const tombstone = createEditFixture(records[0], { deleted: true });
      expect((await account.pushRecords([tombstone])).rejected).toEqual([]);
      server.clock.timeMs += 31 * DAY_MS;
      expect((await account.pushRecords([records[13]])).rejected).toEqual([]);
    });
  });
});
