import { Logger } from '@nestjs/common';
import { createFakeProof } from '@stopfolio/dev/fakes/fakePurchaseProofs';
import { generateAuthKey } from '@stopfolio/dev/server/createRegistration';
import {
  createAccountFixture,
  createAgent,
  createCiphertextFixture,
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

  const postLogin = (authKey, route = 'login') =>
    supertest(server.origin).post(`/auth/${route}`).send({ email: account.email, authKey });
  const credential = { authKey: generateAuthKey(), wrappedKey: 'bmV3' };
  const putKeys = fields =>
    account.agent
      .put('/account/keys')
      .send({ keyProof: account.keyProof, authKey: account.authKey, ...fields });

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    secondDevice = createAgent(
      server.origin,
      (await postLogin(account.authKey)).body.accessToken,
      account.keyId,
    );
  });

  test('changing the password signs out the other devices only', async () => {
    const change = { passwordCredential: credential };
    await putKeys({ ...change, authKey: generateAuthKey() }).expect(403, /wrong_password/);
    await putKeys({ ...change, keyProof: generateAuthKey() }).expect(409, /key_mismatch/);
    await putKeys(change).expect(204);
    await putKeys(change).expect(204);
    await account.agent.get('/sync/pull').expect(200);
    await secondDevice.get('/sync/pull').expect(401);
    await postLogin(account.authKey).expect(401);
    await postLogin(credential.authKey).expect(200, /"password":"bmV3"/);
  });

  test('of two simultaneous new passwords, one is stored whole', async () => {
    const credentials = [credential, { authKey: generateAuthKey(), wrappedKey: 'dHdv' }];
    const responses = await Promise.all(
      credentials.map(passwordCredential => putKeys({ passwordCredential })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
    const { authKey, wrappedKey } = credentials[responses.findIndex(({ ok }) => ok)];
    expect((await postLogin(authKey)).body.wrappedKeys.password).toBe(wrappedKey);
  });

  test('a new recovery code invalidates the old one', async () => {
    await putKeys({ recoveryCredential: credential }).expect(204);
    await secondDevice.get('/sync/pull').expect(200);
    await postLogin(account.recoveryCredential.authKey, 'recover').expect(401);
    await postLogin(credential.authKey, 'recover').expect(200);
  });

  test('deleting the account leaves no row or file of it, and keeps other accounts', async () => {
    const other = await createAccountFixture(server.origin);
    for (const owner of [account, other]) {
      await owner.pushRecords([createRecordFixture(), createRecordFixture({ deleted: true })]);
      await owner.putMedia(randomUUID(), createCiphertextFixture('ticket')).expect(200);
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
    await account.agent.delete('/account').send({ authKey: generateAuthKey() }).expect(403);
    await account.agent.delete('/account').send({ authKey: account.authKey }).expect(204);
    expect(await server.dumpDatabase()).not.toContain(account.accountId);
    expect(await server.persistence.mediaStorage.listAccountIds()).toEqual([other.accountId]);
    await secondDevice.get('/sync/pull').expect(401);
    expect((await other.pullRecords()).records).toHaveLength(2);
  });

  test('files that cannot be deleted with their account are removed later', async () => {
    const { mediaStorage } = server.persistence;
    await account.putMedia(randomUUID(), createCiphertextFixture('ticket')).expect(200);
    jest.spyOn(Logger, 'error').mockImplementation();
    jest.spyOn(mediaStorage, 'deleteAccountFiles').mockRejectedValue({ code: 'EROFS' });
    await account.agent.delete('/account').send({ authKey: account.authKey }).expect(204);
    await postLogin(account.authKey).expect(401);
    await server.runMaintenance();
    expect(await mediaStorage.listAccountIds()).toContain(account.accountId);

    jest.restoreAllMocks();
    await server.runMaintenance();
    expect(await mediaStorage.listAccountIds()).not.toContain(account.accountId);
    expect(await server.dumpDatabase()).not.toContain(account.accountId);
  });
});
