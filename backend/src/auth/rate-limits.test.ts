import { generateAuthKey } from '@stopfolio/dev/server/createRegistration';
import {
  createAccountFixture,
  createAgent,
  createCredentials,
  createRegistrationFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import supertest from 'supertest';

const MINUTE_MS = 60_000;
const OWNER_ADDRESS = '198.51.100.7';

/** Sends requests in turn, and returns how many preceded the first 429. */
async function countAllowedRequests(sendRequest, maxCount = 400) {
  for (let index = 0; index < maxCount; index++) {
    if ((await sendRequest(index)).status === 429) {
      return index;
    }
  }
  return maxCount;
}

const postAuth = (server, route, address, body) =>
  supertest(server.origin).post(`/auth/${route}`).set('X-Forwarded-For', address).send(body);

const createAttempt = () => ({ email: createCredentials().email, authKey: generateAuthKey() });

describe('behind a trusted proxy', () => {
  const server = setUpTestServer('memory', { rateLimitFactor: 1, trustedProxyCount: 1 });
  let account;

  /** Stays under the limit per minute. */
  const postSlowly = (...parameters) => {
    server.clock.timeMs += 7000;
    return postAuth(server, ...parameters);
  };
  const guessPassword = (address, authKey = generateAuthKey()) =>
    postSlowly('login', address, { email: account.email, authKey });

  beforeEach(async () => {
    server.clock.timeMs += DAY_MS;
    account = await createAccountFixture(server.origin);
  });

  test('one address gets 20 sign-in attempts a minute, on any accounts', async () => {
    const signIn = () => postAuth(server, 'login', '192.0.2.1', createAttempt());
    expect(await countAllowedRequests(signIn)).toBe(20);
    server.clock.timeMs += MINUTE_MS;
    await signIn().expect(401);
  });

  test('guessing is slowed, and the owner still signs in and recovers', async () => {
    const guessCounts = [];
    for (const host of [1, 2, 3, 4, 5]) {
      guessCounts.push(await countAllowedRequests(() => guessPassword(`192.0.2.${host}`)));
    }
    expect(guessCounts).toEqual([20, 20, 20, 4, 4]);
    await guessPassword('192.0.2.1', account.authKey).expect(429);
    await guessPassword(OWNER_ADDRESS).expect(401);
    for (let deviceCount = 0; deviceCount < 5; deviceCount++) {
      await guessPassword(OWNER_ADDRESS, account.authKey).expect(200);
    }

    const recovery = { email: account.email, authKey: generateAuthKey() };
    expect(await countAllowedRequests(() => postSlowly('recover', '192.0.2.1', recovery), 61)).toBe(
      61,
    );
    await postSlowly('recover', OWNER_ADDRESS, {
      ...recovery,
      authKey: account.recoveryCredential.authKey,
    }).expect(200);
  });

  test('the addresses of one IPv6 site share their guesses, also when sent together', async () => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => guessPassword(`2001:db8:1:${index}::1`)),
    );
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(20);
  });

  test('one address creates 10 accounts a day, and a refused attempt does not count', async () => {
    const registerAccount = async (address, fields) =>
      postSlowly('register', address, { ...(await createRegistrationFixture()), ...fields });
    expect((await registerAccount('192.0.2.1', { email: account.email })).status).toBe(409);
    expect(await countAllowedRequests(() => registerAccount('192.0.2.1'))).toBe(10);
    expect((await registerAccount(OWNER_ADDRESS)).status).toBe(201);
    server.clock.timeMs += DAY_MS;
    expect((await registerAccount('192.0.2.1')).status).toBe(201);
  });

  test('requests without a token are limited, and accounts at that address are not', async () => {
    expect(await countAllowedRequests(() => supertest(server.origin).post('/sync/push'))).toBe(300);
    await account.pushRecords([]);
  });

  test("a revoked token does not use up the account's limit", async () => {
    const { body } = await guessPassword(OWNER_ADDRESS, account.authKey);
    await postSlowly('logout', OWNER_ADDRESS, { refreshToken: body.refreshToken });
    const revokedAgent = createAgent(server.origin, body.accessToken, account.keyId);
    expect(await countAllowedRequests(() => revokedAgent.get('/account/entitlement'), 70)).toBe(70);
    await account.agent.get('/account/entitlement').expect(200);
  });
});

describe('with no trusted proxy', () => {
  const server = setUpTestServer('memory', { rateLimitFactor: 0.2 });

  test('X-Forwarded-For is ignored', async () => {
    const signIn = index => postAuth(server, 'login', `192.0.2.${index}`, createAttempt());
    expect(await countAllowedRequests(signIn)).toBe(4);
  });
});
