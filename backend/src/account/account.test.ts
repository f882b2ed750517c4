import { Logger } from '@nestjs/common';
import { createFakeProof } from '@stopfolio/dev/fakes/fakePurchaseProofs';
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
      const proof = createFakeProof({
        id: randomUUID(),
        paidAt: 1,
        expiresAt: Date.now() + DAY_MS,
      });
      await owner.agent
        .put('/account/entitlement')
        .send({ proofs: [proof] })
        .expect(204);
      await server.persistence.entitlementRepository.saveGrant(owner.accountId, null);
    }
    await account.pushRecords(Array.from({ length: 1000 }, () => createRecordFixture()));
    await account.agent.delete('/account').send({ password: 'wrong' }).expect(403);
    await account.agent.delete('/account').send({ password: account.password }).expect(204);
    expect(await server.dumpDatabase()).not.toContain(account.accountId);
    expect(await server.persistence.mediaStorage.listAccountIds()).toEqual([other.accountId]);
    await secondDevice.get('/sync/pull').expect(401);
    expect((await other.pullRecords()).records).toHaveLength(2);
  });

  test('files that cannot be deleted with their account are removed later', async () => {
    const { mediaStorage } = server.persistence;
    await account.putMedia(randomUUID(), Buffer.from('ticket')).expect(200);
    jest.spyOn(Logger, 'error').mockImplementation();
    jest.spyOn(mediaStorage, 'deleteAccountFiles').mockRejectedValue({ code: 'EROFS' });
    await account.agent.delete('/account').send({ password: account.password }).expect(204);
    await postLogin(account.password).expect(401);
    await server.runMaintenance();
    expect(await mediaStorage.listAccountIds()).toContain(account.accountId);

    jest.restoreAllMocks();
    await server.runMaintenance();
    expect(await mediaStorage.listAccountIds()).not.toContain(account.accountId);
    expect(await server.dumpDatabase()).not.toContain(account.accountId);
  });
});
