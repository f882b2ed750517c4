import { KEY_ID_HEADER } from '@stopfolio/core/sync/protocol';
import {
  createAccountFixture,
  createDataFixture,
  createRecordFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { JsonScanner } from '@stopfolio/core/foundation/JsonScanner';

const EMPTY_OBJECTS_JSON = `{"records":[${'{},'.repeat(1_700_000)}{}]}`;

const server = setUpTestServer('memory');
let account;
let parseJson;

const postJson = (agent, path, body, headers = {}) =>
  agent
    .post(path)
    .type('json')
    .set(headers)
    .serialize(content => content)
    .send(body);
const getLongestParsedLength = () => Math.max(...parseJson.mock.calls.map(([text]) => text.length));

beforeEach(async () => {
  account = await createAccountFixture(server.origin);
  parseJson = jest.spyOn(JSON, 'parse');
});

afterEach(() => jest.restoreAllMocks());

test('a push without a token is refused unread, and a compressed one is never inflated', async () => {
  const scanChunk = jest.spyOn(JsonScanner.prototype, 'scanChunk');
  const compressedPush = [
    '/sync/push',
    gzipSync(EMPTY_OBJECTS_JSON),
    { 'Content-Encoding': 'gzip' },
  ];
  await postJson(supertest(server.origin), ...compressedPush).expect(401, /invalid_token/);
  await postJson(account.agent, ...compressedPush).expect(415);
  expect(scanChunk).not.toHaveBeenCalled();
});

test.each([
  ['/sync/push', 'objects', EMPTY_OBJECTS_JSON],
  ['/sync/push', 'open brackets', '['.repeat(5_000_000)],
  ['/media/missing', 'numbers', `{"ids":[${'0,'.repeat(30_000)}0]}`],
  ['/auth/login', 'lists', `{"email":[${'[],'.repeat(20_000)}0]}`],
])('%s refuses too many %s without parsing them', async (path, _name, body) => {
  await postJson(account.agent, path, body).expect(413, /JSON values/);
  expect(getLongestParsedLength()).toBeLessThan(1000);
});

test('a record with 2.5 million ancestors is rejected unparsed, and blocks no other', async () => {
  const [first, last] = [createRecordFixture(), createRecordFixture()];
  const oversized = createRecordFixture({ ancestors: Array(2_500_000).fill(0) });
  expect(await account.pushRecords([first, oversized, last])).toMatchObject({
    records: [first, last],
    rejected: [{ index: 1, reason: 'record_too_large' }],
  });
  expect(getLongestParsedLength()).toBeLessThan(2000);
});

test('unfinished bodies are bounded per account, and cost other accounts nothing', async () => {
  const headers = {
    Authorization: `Bearer ${account.accessToken}`,
    'Content-Type': 'application/json',
    [KEY_ID_HEADER]: account.keyId,
  };
  const pushes = Array.from({ length: 5 }, () =>
    request(`${server.origin}/sync/push`, { method: 'POST', headers }).on('error', () => undefined),
  );
  pushes.forEach(push => push.write(Buffer.alloc(5_000_000, ' ')));
  const [response] = await Promise.any(pushes.map(push => once(push, 'response')));
  expect(response.statusCode).toBe(503);
  const other = await createAccountFixture(server.origin);
  await other.pushRecords([createRecordFixture({ data: createDataFixture('x'.repeat(900_000)) })]);
  pushes.forEach(push => push.destroy());
  while (!(await account.agent.get('/sync/pull')).ok) {
    // The reservations end when the server sees the connections close.
  }
});
