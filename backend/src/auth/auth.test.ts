import { JwtService } from '@nestjs/jwt';
import { generateAuthKey } from '@stopfolio/dev/server/createRegistration';
import { DEV_CONFIG } from '@stopfolio/dev/server/devConfig';
import {
  createAccountFixture,
  createAgent,
  createRegistrationFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import supertest from 'supertest';
import { MAX_ACCOUNT_SESSION_COUNT } from './session.repository';

describe.each(STORAGE_KINDS)('auth on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  const postAuth = (route, body) => supertest(server.origin).post(`/auth/${route}`).send(body);
  let account;

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
  });

  test('a repeated registration succeeds, and another for that address does not', async () => {
    const registration = await createRegistrationFixture();
    await postAuth('register', registration).expect(201);
    await postAuth('register', registration).expect(201);
    const email = registration.email.toUpperCase();
    await postAuth('register', { ...(await createRegistrationFixture()), email }).expect(
      409,
      /email_taken/,
    );
  });

  test('refuses an address alike before and after it has an account', async () => {
    const registration = await createRegistrationFixture();
    const attempt = { email: registration.email, authKey: generateAuthKey() };
    const { body } = await postAuth('login', attempt).expect(401);
    expect(body.salt).toMatch(/^[\w-]{22}$/);
    await postAuth('register', registration).expect(201);
    await postAuth('login', attempt).expect(401, body);
  });

  test.each([
    { email: 'ana' },
    { email: 'a\u0000@example.com' },
    { email: '\ud800@example.com' },
    { email: `${'a'.repeat(300)}@example.com` },
    { email: ['a@example.com'] },
    { keyProof: 'short' },
    { passwordCredential: { authKey: 'a password', wrappedKey: 'AAAA' } },
    { recoveryCredential: undefined },
  ])('refuses invalid registration %#', async fields => {
    const body = { ...(await createRegistrationFixture()), ...fields };
    await postAuth('register', body).expect(400, new RegExp(Object.keys(fields)[0]));
  });

  test('stores no proof or refresh token', async () => {
    const dump = await server.dumpDatabase();
    expect(dump).toContain(account.email);
    for (const secret of [
      account.authKey,
      account.keyProof,
      account.refreshToken,
      account.recoveryCredential.authKey,
    ]) {
      expect(dump).not.toContain(secret);
    }
  });

  test.each([
    ['get', '/sync/pull'],
    ['post', '/sync/push'],
    ['get', '/media/00000000-0000-4000-8000-000000000000'],
    ['put', '/media/00000000-0000-4000-8000-000000000000'],
    ['post', '/media/missing'],
    ['get', '/account/entitlement'],
    ['put', '/account/keys'],
    ['get', '/account/plaintext'],
    ['delete', '/account'],
  ])('requires a valid token for %s %s', async (method, path) => {
    const jwtService = new JwtService({ secret: DEV_CONFIG.jwtSecret });
    const { sub, sid } = jwtService.decode(account.accessToken);
    const expectRefusal = agent => agent[method](path).expect(401, /invalid_token/);
    await expectRefusal(supertest(server.origin));
    for (const token of [
      jwtService.sign({ sub, sid }, { expiresIn: -1 }),
      jwtService.sign({ sub, sid }, { secret: 'another secret' }),
      account.refreshToken,
    ]) {
      await expectRefusal(createAgent(server.origin, token, account.keyId));
    }
  });

  test('a session lasts 400 days from its last refresh', async () => {
    const { refreshToken } = account;
    for (const dayCount of [399, 399]) {
      server.clock.timeMs += dayCount * DAY_MS;
      await server.runMaintenance();
      const { body } = await postAuth('refresh', { refreshToken }).expect(200);
      await createAgent(server.origin, body.accessToken, account.keyId)
        .get('/sync/pull')
        .expect(200);
    }
    server.clock.timeMs += 400 * DAY_MS;
    await postAuth('refresh', { refreshToken }).expect(401);
  });

  test('past the session limit, the one unused the longest is revoked', async () => {
    const { email, authKey, refreshToken } = account;
    const { body: unused } = await postAuth('login', { email, authKey });
    server.clock.timeMs += 1000;
    await postAuth('refresh', { refreshToken }).expect(200);
    for (let sessionCount = 2; sessionCount <= MAX_ACCOUNT_SESSION_COUNT; sessionCount++) {
      await postAuth('login', { email, authKey }).expect(200);
    }
    await postAuth('refresh', { refreshToken: unused.refreshToken }).expect(401);
    await postAuth('refresh', { refreshToken }).expect(200);
  });

  test('signing out revokes that session at once, and no other', async () => {
    const { email, authKey, refreshToken } = account;
    const { body } = await postAuth('login', { email, authKey });
    await postAuth('logout', { refreshToken }).expect(204);
    await postAuth('refresh', { refreshToken }).expect(401);
    await account.agent.get('/sync/pull').expect(401);
    await createAgent(server.origin, body.accessToken, account.keyId).get('/sync/pull').expect(200);
  });

  test.each([
    ['get', '/sync/pull'],
    ['post', '/sync/push'],
    ['get', '/media/00000000-0000-4000-8000-000000000000'],
    ['put', '/media/00000000-0000-4000-8000-000000000000'],
    ['get', '/account/plaintext'],
  ])("requires the account's key for %s %s", async (method, path) => {
    const sendRequest = keyId =>
      createAgent(server.origin, account.accessToken, keyId)[method](path);
    await sendRequest('').expect(426, /upgrade_required/);
    await sendRequest('another').expect(409, /key_mismatch/);
  });
});

describe('with an invitation code', () => {
  const server = setUpTestServer('memory', { invitationCode: 'Lisbon-2027-tram' });
  let registration;
  beforeEach(async () => (registration = await createRegistrationFixture()));
  const registerAccount = invitationCode =>
    supertest(server.origin)
      .post('/auth/register')
      .send({ ...registration, invitationCode });

  test.each([undefined, '', '-', 'Lisbon-2027'])('%j creates no account', async code => {
    await registerAccount(code).expect(403, /invalid_invitation_code/);
  });

  test.each(['Lisbon-2027-tram', ' lisbon 2027 TRAM.\n', '\u200bLisbon–２０２７–tram'])(
    '%j is accepted',
    async code => {
      await registerAccount(code).expect(201);
    },
  );

  test('the server says that it needs one, and not which', async () => {
    const { body, text } = await supertest(server.origin).get('/capabilities').expect(200);
    expect(body.requiresInvitation).toBe(true);
    expect(text).not.toMatch(/lisbon/i);
  });
});
