import { LIMITS } from '@stopfolio/core/foundation/limits';
import { CIPHERTEXT_PREFIX, OVERHEAD_BYTE_COUNT } from '@stopfolio/core/sync/ciphertext';
import { KEY_ID_HEADER } from '@stopfolio/core/sync/protocol';
import {
  createAccountFixture,
  createCiphertextFixture,
  createEditFixture,
  createRecordFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

describe.each(STORAGE_KINDS)('media on %s', storageKind => {
  const server = setUpTestServer(storageKind, { accountByteLimit: LIMITS.mediaByteCount + 5000 });
  const createBytes = byteCount =>
    createCiphertextFixture(randomBytes(byteCount - CIPHERTEXT_PREFIX.length));
  const maxByteCount = LIMITS.mediaByteCount + OVERHEAD_BYTE_COUNT;
  const bytes = createBytes(5000);
  let account;
  let mediaId;

  const listFileNames = () => server.persistence.mediaStorage.listFileNames(account.accountId);
  const findMissingIds = async (ids, { agent } = account) =>
    (await agent.post('/media/missing').send({ ids }).expect(200)).body.ids;
  const openChunkedUpload = () =>
    request(`${server.origin}/media/${mediaId}`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${account.accessToken}`, [KEY_ID_HEADER]: account.keyId },
    });

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    mediaId = randomUUID();
  });

  test('returns the stored bytes, and keeps one file after a repeated upload', async () => {
    expect(await findMissingIds([mediaId])).toEqual([mediaId]);
    await Promise.all(
      [1, 2, 3].map(() => account.putMedia(mediaId, bytes).expect(200, { byteCount: 5000 })),
    );
    expect((await account.agent.get(`/media/${mediaId.toUpperCase()}`)).body).toEqual(bytes);
    expect(await findMissingIds([mediaId])).toEqual([]);
    expect(await listFileNames()).toHaveLength(1);
  });

  test.each(['html', 'json', 'svg'])(
    'serves an upload of type %s as an inert download',
    async type => {
      const file = createCiphertextFixture('<script>alert(1)</script>');
      await account.agent
        .put(`/media/${mediaId}`)
        .type(type)
        .serialize(body => body)
        .send(file)
        .expect(200);
      const { headers, body } = await account.agent.get(`/media/${mediaId}`);
      expect(body).toEqual(file);
      expect(headers).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
    },
  );

  test("an account neither reads nor replaces another's file", async () => {
    const other = await createAccountFixture(server.origin);
    await account.putMedia(mediaId, bytes);
    await other.agent.get(`/media/${mediaId}`).expect(404);
    expect(await findMissingIds([mediaId], other)).toEqual([mediaId]);
    await other.putMedia(mediaId, createCiphertextFixture('other')).expect(200);
    expect((await account.agent.get(`/media/${mediaId}`)).body).toEqual(bytes);
  });

  test.each(['ticket.pdf', '..%2Fticket', '%00', '%E0%A4%A'])(
    'answers 400 to the id %s',
    async id => {
      await account.putMedia(id, bytes).expect(400);
      await account.agent.get(`/media/${id}`).expect(400);
    },
  );

  test('takes a file of 25 MB, and refuses an empty one, plaintext or one over the account limit', async () => {
    await account.putMedia(mediaId, Buffer.alloc(0)).expect(400);
    await account.putMedia(mediaId, Buffer.alloc(100, '%PDF')).expect(400, /media_not_encrypted/);
    await account.putMedia(mediaId, createBytes(maxByteCount)).expect(200);
    await account.putMedia(randomUUID(), bytes).expect(413, /account_full/);
    expect(await listFileNames()).toHaveLength(1);
  });

  test.each([true, false])('refuses a file over 25 MB (length declared: %s)', async isDeclared => {
    const upload = openChunkedUpload();
    if (isDeclared) {
      upload.setHeader('Content-Length', maxByteCount + 1);
    }
    upload.write(createBytes(maxByteCount + 1));
    const [[response]] = await Promise.all([
      once(upload, 'response'),
      once(upload.end(), 'finish'),
    ]);
    expect(response.statusCode).toBe(413);
    expect((await response.toArray()).join('')).toContain(String(LIMITS.mediaByteCount));
    expect(await listFileNames()).toEqual([]);
  });

  test('an interrupted upload leaves the earlier file whole', async () => {
    const { mediaStorage } = server.persistence;
    const waitForCall = methodName =>
      new Promise(resolve => {
        const spy = jest.spyOn(mediaStorage, methodName).mockImplementation((...parameters) => {
          spy.mockRestore();
          const completion = mediaStorage[methodName](...parameters);
          resolve({ completion });
          return completion;
        });
      });
    await account.putMedia(mediaId, bytes);
    const [writeCall, deleteCall] = ['writeFile', 'deleteFile'].map(waitForCall);
    const upload = openChunkedUpload().on('error', () => undefined);
    upload.write(createCiphertextFixture('partial'));
    await writeCall;
    upload.destroy();
    await (
      await deleteCall
    ).completion;
    expect((await account.agent.get(`/media/${mediaId}`)).body).toEqual(bytes);
    expect(await listFileNames()).toHaveLength(1);
  });

  test('a file counts as whole disk blocks', async () => {
    await account.putMedia(mediaId, createBytes(LIMITS.mediaByteCount)).expect(200);
    await account.putMedia(randomUUID(), createBytes(7)).expect(200);
    await account.putMedia(randomUUID(), createBytes(7)).expect(413, /account_full/);
  });

  test("bounds an account's unfinished uploads", async () => {
    const uploads = Array.from({ length: 17 }, () =>
      openChunkedUpload()
        .setHeader('Content-Length', CIPHERTEXT_PREFIX.length + 1)
        .on('error', () => undefined),
    );
    const responses = uploads.map(upload => once(upload, 'response'));
    uploads.forEach(upload => upload.write(CIPHERTEXT_PREFIX));
    expect(await Promise.race(responses)).toMatchObject([{ statusCode: 429 }]);
    uploads.forEach(upload => upload.end('b'));
    const statuses = (await Promise.all(responses)).map(([{ statusCode }]) => statusCode);
    expect(statuses.filter(status => status === 200)).toHaveLength(16);
  });

  test('a nearly full disk stops uploads and fails /health, and nothing else', async () => {
    const { mediaStorage } = server.persistence;
    await account.putMedia(mediaId, bytes).expect(200);
    const spy = jest
      .spyOn(mediaStorage, 'getAvailableByteCount')
      .mockResolvedValue(bytes.length - 1);
    await account.putMedia(randomUUID(), bytes).expect(503, /disk_full/);
    await account.agent.get('/health').expect(503, /disk_full/);
    await account.agent.get(`/media/${mediaId}`).expect(200);
    await account.pushRecords([createRecordFixture()]);
    spy.mockRestore();
    await account.agent.get('/health').expect(200);

    jest.spyOn(mediaStorage, 'writeFile').mockRejectedValueOnce({ code: 'ENOSPC' });
    await account.putMedia(randomUUID(), bytes).expect(503, /disk_full/);
    expect(await listFileNames()).toHaveLength(1);
  });

  test('reports a file that the storage has lost as missing', async () => {
    await account.putMedia(mediaId, bytes);
    await server.persistence.mediaStorage.deleteAccountFiles(account.accountId);
    expect(await findMissingIds([mediaId])).toEqual([mediaId]);
    await account.agent.get(`/media/${mediaId}`).expect(404);
  });

  test('removes a file only when no record, conflict or tombstone refers to it', async () => {
    const ids = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
    const [unusedId, tombstoneId, conflictId, liveId] = ids;
    await Promise.all(ids.map(id => account.putMedia(id, bytes)));
    await server.runMaintenance();
    expect(await findMissingIds(ids)).toEqual([]);

    const base = createRecordFixture();
    await account.pushRecords([
      createRecordFixture({ deleted: true, mediaIds: [tombstoneId] }),
      createEditFixture(base, { mediaIds: [conflictId] }),
      createEditFixture(base, { mediaIds: [liveId] }, 2000),
    ]);
    server.clock.timeMs += 2 * DAY_MS;
    await server.runMaintenance();
    expect(await findMissingIds(ids)).toEqual([unusedId]);

    server.clock.timeMs += 30 * DAY_MS;
    await server.runMaintenance();
    expect(await findMissingIds(ids)).toEqual([unusedId, tombstoneId]);
    expect(await listFileNames()).toHaveLength(2);
  });
});
