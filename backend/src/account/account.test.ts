import {
  createAccountFixture,
  createAgent,
  createRecordFixture,
} from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

describe.each(STORAGE_KINDS)('account on %s', storageKind => {
  const server = setUpTestServer(storageKind);
  let account;
  let secondDevice;

  const postLogin = password =>
    supertest(server.origin).post('/auth/login').send({ email: account.email, password });
  const formatInstant = dayCount => new Date(server.clock.timeMs + dayCount * DAY_MS).toISOString();
  const reportEntitlement = (agent, fields) =>
    agent
      .put('/account/entitlement')
      .send({ pro: true, expiresAt: null, checkedAt: formatInstant(0), ...fields });
  const getEntitlement = async () =>
    (await secondDevice.get('/account/entitlement').expect(200)).body;

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    secondDevice = createAgent(server.origin, (await postLogin(account.password)).body.accessToken);
  });

  test('changing the password signs out the other devices only', async () => {
    const putPassword = password =>
      account.agent.put('/account/password').send({ password, newPassword: 'a new password' });
    await putPassword('wrong').expect(403, /wrong_password/);
    await putPassword(account.password).expect(204);
    await account.agent.get('/sync/pull').expect(200);
    await secondDevice.get('/sync/pull').expect(401);
    await postLogin(account.password).expect(401);
    await postLogin('a new password').expect(200);
  });

  test('a new recovery code invalidates the old one', async () => {
    const { email, password } = account;
    const { body } = await account.agent
      .post('/account/recovery-code')
      .send({ password })
      .expect(200);
    await secondDevice.get('/sync/pull').expect(200);
    const postRecovery = recoveryCode =>
      supertest(server.origin)
        .post('/auth/recover')
        .send({ email, recoveryCode, newPassword: password });
    await postRecovery(account.recoveryCode).expect(401);
    await postRecovery(body.recoveryCode).expect(200);
  });

  test('deleting the account leaves no row or file of it, and keeps other accounts', async () => {
    const other = await createAccountFixture(server.origin);
    for (const owner of [account, other]) {
      await owner.pushRecords([createRecordFixture(), createRecordFixture({ deleted: true })]);
      await owner.putMedia(randomUUID(), Buffer.from('ticket')).expect(200);
      await reportEntitlement(owner.agent).expect(204);
    }
    await account.agent.delete('/account').send({ password: 'wrong' }).expect(403);
    await account.agent.delete('/account').send({ password: account.password }).expect(204);
    expect(await server.dumpDatabase()).not.toContain(account.accountId);
    expect(await server.persistence.mediaStorage.listAccountIds()).toEqual([other.accountId]);
    await secondDevice.get('/sync/pull').expect(401);
    expect((await other.pullRecords()).records).toHaveLength(2);
  });

  test("a phone's entitlement reaches its own account, and so does its lapse", async () => {
    await reportEntitlement((await createAccountFixture(server.origin)).agent);
    expect(await getEntitlement()).toMatchObject({ pro: false });
    const entitlement = { pro: true, expiresAt: formatInstant(30), checkedAt: formatInstant(0) };
    await reportEntitlement(account.agent, entitlement).expect(204);
    expect(await getEntitlement()).toEqual(entitlement);
    await reportEntitlement(account.agent, { pro: false });
    expect(await getEntitlement()).toMatchObject({ pro: false });
    await reportEntitlement(account.agent, { checkedAt: 'today' }).expect(400);
  });

  test("a device without the purchase does not cancel another's", async () => {
    await reportEntitlement(account.agent);
    await reportEntitlement(secondDevice, { pro: false });
    expect(await getEntitlement()).toMatchObject({ pro: true });
  });

  test('an entitlement without an expiry lapses after 45 days, even from a clock set ahead', async () => {
    await reportEntitlement(account.agent, { checkedAt: formatInstant(1000) });
    server.clock.timeMs += 45 * DAY_MS - 1;
    expect(await getEntitlement()).toMatchObject({ pro: true });
    server.clock.timeMs += 1;
    expect(await getEntitlement()).toMatchObject({ pro: false });
  });
});
