import { JwtService } from '@nestjs/jwt';
import { DEV_CONFIG } from '@stopfolio/dev/server/devConfig';
import {
  createAccountFixture,
  createAgent,
  createCredentials,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import supertest from 'supertest';
import { hashPassword, PASSWORD_HASH_COST, verifyPassword } from './secrets';
import { MAX_ACCOUNT_SESSION_COUNT } from './session.repository';

describe.each(STORAGE_KINDS)('auth on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  const postAuth = (route, body) => supertest(server.origin).post(`/auth/${route}`).send(body);
  let account;

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
  });

  test('ignores case, outer spaces and Unicode form', async () => {
    await postAuth('register', {
      email: ' Ana@Example.COM\u00a0',
      password: 'caf\u00e9 con leche',
    }).expect(201);
    await postAuth('login', {
      email: '\u200bａｎａ@example.com\n',
      password: 'cafe\u0301 con leche',
    }).expect(200);
    await postAuth('register', { email: 'ANA@example.com', password: 'another one' }).expect(
      409,
      /email_taken/,
    );
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { body } = await postAuth('login', { email: account.email, password: 'wrong' }).expect(
      401,
    );
    await postAuth('login', { email: 'nobody@example.com', password: 'wrong' }).expect(401, body);
  });

  test.each([
    { email: 'ana' },
    { email: 'a\u0000@example.com' },
    { email: '\ud800@example.com' },
    { email: `${'a'.repeat(300)}@example.com` },
    { email: ['a@example.com'] },
    { password: 'short' },
    { password: 'x'.repeat(1001) },
    { password: 12345678 },
  ])('refuses invalid registration %#', async fields => {
    const body = { email: 'new@example.com', password: 'long enough', ...fields };
    await postAuth('register', body).expect(400, new RegExp(Object.keys(fields)[0]));
  });

  test('stores no password, refresh token or recovery code', async () => {
    const dump = await server.dumpDatabase();
    expect(dump).toContain(account.email);
    for (const secret of [account.password, account.refreshToken, account.recoveryCode]) {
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
    ['put', '/account/password'],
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
      await expectRefusal(createAgent(server.origin, token));
    }
  });

  test('a session lasts 400 days from its last refresh', async () => {
    const { refreshToken } = account;
    for (const dayCount of [399, 399]) {
      server.clock.timeMs += dayCount * DAY_MS;
      await server.runMaintenance();
      const { body } = await postAuth('refresh', { refreshToken }).expect(200);
      await createAgent(server.origin, body.accessToken).get('/sync/pull').expect(200);
    }
    server.clock.timeMs += 400 * DAY_MS;
    await postAuth('refresh', { refreshToken }).expect(401);
  });

  test('past the session limit, the one unused the longest is revoked', async () => {
    const { email, password, refreshToken } = account;
    const { body: unused } = await postAuth('login', { email, password });
    server.clock.timeMs += 1000;
    await postAuth('refresh', { refreshToken }).expect(200);
    for (let sessionCount = 2; sessionCount <= MAX_ACCOUNT_SESSION_COUNT; sessionCount++) {
      await postAuth('login', { email, password }).expect(200);
    }
    await postAuth('refresh', { refreshToken: unused.refreshToken }).expect(401);
    await postAuth('refresh', { refreshToken }).expect(200);
  });

  test('signing out revokes that session at once, and no other', async () => {
    const { email, password, refreshToken } = account;
    const { body } = await postAuth('login', { email, password });
    await postAuth('logout', { refreshToken }).expect(204);
    await postAuth('refresh', { refreshToken }).expect(401);
    await account.agent.get('/sync/pull').expect(401);
    await createAgent(server.origin, body.accessToken).get('/sync/pull').expect(200);
  });

  test('a recovery code, as typed, resets the password once and revokes every session', async () => {
    const { email, password } = account;
    const newPassword = 'a new password';
    const recoveryCode = account.recoveryCode.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o');
    await postAuth('recover', { email, newPassword, recoveryCode: 'AAAA-AAAA' }).expect(401);
    const responses = await Promise.all(
      [1, 2].map(() => postAuth('recover', { email, newPassword, recoveryCode })),
    );
    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
    await account.agent.get('/sync/pull').expect(401);
    await postAuth('login', { email, password }).expect(401);
    await postAuth('login', { email, password: newPassword }).expect(200);
    const { body } = responses.find(response => response.ok);
    await postAuth('recover', { email, newPassword, recoveryCode: body.recoveryCode }).expect(200);
  });
});

describe('with an invitation code', () => {
  const server = setUpTestServer('memory', { invitationCode: 'Lisbon-2027-tram' });
  const registerAccount = invitationCode =>
    supertest(server.origin)
      .post('/auth/register')
      .send({ ...createCredentials(), invitationCode });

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

test('a password hash at the production cost verifies', async () => {
  const passwordHash = await hashPassword('correct horse', PASSWORD_HASH_COST);
  expect(await verifyPassword('correct horse', passwordHash)).toBe(true);
  expect(await verifyPassword('correct horse ', passwordHash)).toBe(false);
});
