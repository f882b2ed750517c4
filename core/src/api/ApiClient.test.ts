import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiClient } from './ApiClient';

let server, origin, receivedUrls, handleRequest;

beforeEach(async () => {
  receivedUrls = [];
  server = createServer((request, response) => {
    receivedUrls.push(request.url);
    handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const createClient = options =>
  new ApiClient({
    getServerOrigin: () => origin,
    isPurposeAllowed: () => true,
    recordActivity() {},
    ...options,
  });
const RATES_REQUEST = { purpose: 'rates', path: '/rates' };

test.each([
  ['a full URL', () => `${origin}/rates`],
  ['a host', () => `${origin.slice('http:'.length)}/rates`],
  ['a dot segment', () => '/rates/../sync/pull'],
  ["another purpose's path", () => '/sync/pull'],
])('refuses %s as the path', async (_description, getPath) => {
  await expect(createClient().requestJson({ purpose: 'rates', path: getPath() })).rejects.toThrow(
    'is not a backend path',
  );
  expect(receivedUrls).toEqual([]);
});

test('does not follow a redirect', async () => {
  handleRequest = (_request, response) => response.writeHead(302, { Location: '/elsewhere' }).end();
  await expect(createClient().requestJson(RATES_REQUEST)).rejects.toMatchObject({
    kind: 'rejected',
    status: 302,
  });
  expect(receivedUrls).toEqual(['/rates']);
});

test("treats a captive portal's page as no connection", async () => {
  handleRequest = (_request, response) => response.end('<html>Hotel Wi-Fi</html>');
  await expect(createClient().requestJson(RATES_REQUEST)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test('sends exactly the bytes of a view, and records the purpose and sizes', async () => {
  handleRequest = (request, response) => request.pipe(response);
  const recordActivity = jest.fn();
  const bytes = await createClient({ recordActivity }).requestBytes({
    purpose: 'sync',
    method: 'PUT',
    path: '/media/1',
    body: Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
  });
  expect([...bytes]).toEqual([2, 3]);
  expect(recordActivity).toHaveBeenCalledWith({
    purpose: 'sync',
    sentByteCount: `${origin}/media/1`.length + 2,
    receivedByteCount: 2,
  });
});
