import {
  createCertificate,
  signAppStoreTransaction,
  signGooglePlayPurchase,
} from '@stopfolio/dev/server/storeSignatures';
import { createAccountFixture, createAgent } from '@stopfolio/dev/sync/apiFixtures';
import { DAY_MS, setUpTestServer } from '@stopfolio/dev/sync/startTestServer';
import { STORAGE_KINDS } from '@stopfolio/dev/sync/testStorage';
import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import { AppStoreVerifier } from './app-store.verifier';
import { GooglePlayVerifier } from './google-play.verifier';

const APP_ID = 'app.stopfolio';
const PRODUCT_ID = 'app.stopfolio.pro.monthly';

const root = createCertificate({ name: 'Root', isAuthority: true });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const purchaseVerifiers = {
  appStore: new AppStoreVerifier(new X509Certificate(root.der), APP_ID),
  googlePlay: new GooglePlayVerifier(googleKeys.publicKey, APP_ID),
};

function createChain(leafOptions = {}, intermediateOptions = {}) {
  const issuer = createCertificate({
    name: 'Intermediate',
    issuer: root,
    isAuthority: true,
    extensionId: '1.2.840.113635.100.6.2.1',
    ...intermediateOptions,
  });
  const extensionId = '1.2.840.113635.100.6.11.1';
  const leaf = createCertificate({ name: 'Signer', issuer, extensionId, ...leafOptions });
  return [leaf, issuer, intermediateOptions.issuer ?? root];
}

const reportProofs = (agent, ...proofs) => agent.put('/account/entitlement').send({ proofs });
const getEntitlement = async ({ agent }) =>
  (await agent.get('/account/entitlement').expect(200)).body;

describe.each(STORAGE_KINDS)('Pro on %s', storageKind => {
  const server = setUpTestServer(storageKind, { purchaseVerifiers });
  let account;
  let purchaseId;

  const getTimeMs = dayCount => server.clock.timeMs + dayCount * DAY_MS;
  const formatInstant = dayCount => new Date(getTimeMs(dayCount)).toISOString();
  const hasPro = async (owner = account) => (await getEntitlement(owner)).pro;
  const createAppleProof = (fields = {}, chain = createChain()) =>
    signAppStoreTransaction(
      {
        bundleId: APP_ID,
        productId: PRODUCT_ID,
        environment: 'Production',
        originalTransactionId: purchaseId,
        purchaseDate: getTimeMs(0),
        signedDate: getTimeMs(0),
        expiresDate: getTimeMs(30),
        ...fields,
      },
      chain,
    );
  const createGoogleProof = (fields = {}) =>
    signGooglePlayPurchase(
      {
        packageName: APP_ID,
        productId: PRODUCT_ID,
        purchaseState: 0,
        purchaseTime: getTimeMs(0),
        purchaseToken: purchaseId,
        ...fields,
      },
      googleKeys.privateKey,
    );
  const alterSegment = (index, fields) => {
    const segments = createAppleProof().signedData.split('.');
    const content = { ...JSON.parse(Buffer.from(segments[index], 'base64url')), ...fields };
    segments[index] = Buffer.from(JSON.stringify(content)).toString('base64url');
    return { store: 'appStore', signedData: segments.join('.') };
  };

  beforeEach(async () => {
    account = await createAccountFixture(server.origin);
    purchaseId = randomUUID();
  });

  test("a client's word gives no Pro", async () => {
    await account.agent
      .put('/account/entitlement')
      .send({ pro: true, expiresAt: '9999-01-01T00:00:00Z', checkedAt: formatInstant(0) })
      .expect(400);
    expect(await getEntitlement(account)).toMatchObject({ pro: false, expiresAt: null });
  });

  test('an App Store purchase lasts until its latest signed expiry', async () => {
    const renewal = createAppleProof({ expiresDate: getTimeMs(60) });
    await reportProofs(account.agent, renewal).expect(204);
    await reportProofs(account.agent, createAppleProof()).expect(204);
    expect(await getEntitlement(account)).toMatchObject({
      pro: true,
      expiresAt: formatInstant(60),
    });
    expect(await server.dumpDatabase()).not.toContain(purchaseId);
    server.clock.timeMs += 60 * DAY_MS;
    await reportProofs(account.agent, renewal).expect(204);
    expect(await hasPro()).toBe(false);
  });

  test('a Google Play purchase lasts 45 days from when a phone last presented it', async () => {
    const proof = createGoogleProof();
    for (const dayCount of [44, 44]) {
      await reportProofs(account.agent, proof).expect(204);
      server.clock.timeMs += dayCount * DAY_MS;
      expect(await hasPro()).toBe(true);
    }
    server.clock.timeMs += DAY_MS;
    expect(await hasPro()).toBe(false);
  });

  test.each(
    Object.entries({
      'an altered expiry': () => alterSegment(1, { expiresDate: getTimeMs(9000) }),
      'no algorithm': () => alterSegment(0, { alg: 'none' }),
      'unreadable certificates': () => alterSegment(0, { x5c: ['AAAA', 'AAAA', 'AAAA'] }),
      'text that is no JWS': () => ({ store: 'appStore', signedData: 'receipt' }),
      'another root': () =>
        createAppleProof(
          {},
          createChain({}, { issuer: createCertificate({ name: 'Root', isAuthority: true }) }),
        ),
      "a developer's certificate": () =>
        createAppleProof({}, createChain({ extensionId: '1.2.840.113635.100.6.1.2' })),
      'a self-signed certificate': () => createAppleProof({}, createChain({ issuer: undefined })),
      'an expired certificate': () => createAppleProof({}, createChain({ expiryYear: 2001 })),
      'another intermediate': () =>
        createAppleProof({}, createChain({}, { extensionId: undefined })),
      'an intermediate that is no authority': () =>
        createAppleProof({}, createChain({}, { isAuthority: false })),
      'a sandbox purchase': () => createAppleProof({ environment: 'Sandbox' }),
      'a refund': () => createAppleProof({ revocationDate: getTimeMs(0) }),
      'another iOS app': () => createAppleProof({ bundleId: 'com.example' }),
      'another iOS product': () => createAppleProof({ productId: 'tip' }),
      'altered Play data': () => ({
        ...createGoogleProof(),
        signedData: createGoogleProof({ purchaseToken: 'other' }).signedData,
      }),
      'no Play signature': () => ({ ...createGoogleProof(), signature: undefined }),
      'an unpaid Play purchase': () => createGoogleProof({ purchaseState: 4 }),
      'another Android app': () => createGoogleProof({ packageName: 'com.example' }),
      'another Android product': () => createGoogleProof({ productId: 'tip' }),
    }),
  )('refuses %s', async (_name, createProof) => {
    await reportProofs(account.agent, createProof()).expect(400, /invalid_proof/);
    expect(await hasPro()).toBe(false);
  });

  test('a refused proof does not hold back a valid one', async () => {
    const sandboxProof = createAppleProof({ environment: 'Sandbox' });
    await reportProofs(account.agent, sandboxProof, createAppleProof()).expect(400);
    expect(await hasPro()).toBe(true);
  });

  test('a purchase serves one account, and another only once it has ended there', async () => {
    const owners = [account, await createAccountFixture(server.origin)];
    const responses = await Promise.all(
      owners.map(({ agent }) => reportProofs(agent, createAppleProof())),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    const [first, second] = responses[0].ok ? owners : owners.reverse();
    expect([await hasPro(first), await hasPro(second)]).toEqual([true, false]);
    server.clock.timeMs += 30 * DAY_MS;
    await reportProofs(second.agent, createAppleProof()).expect(204);
    expect([await hasPro(first), await hasPro(second)]).toEqual([false, true]);
  });

  test('only the device that presented a purchase can report its lapse', async () => {
    const { email, authKey } = account;
    const { body } = await account.agent.post('/auth/login').send({ email, authKey });
    await reportProofs(account.agent, createGoogleProof());
    await reportProofs(createAgent(server.origin, body.accessToken, account.keyId)).expect(204);
    expect(await hasPro()).toBe(true);
    await reportProofs(account.agent).expect(204);
    expect(await hasPro()).toBe(false);
  });

  test('a grant with no end has no expiry, and revoking ends purchases until they are paid again', async () => {
    const { entitlementRepository } = server.persistence;
    const proofs = [createAppleProof(), createGoogleProof()];
    await reportProofs(account.agent, ...proofs).expect(204);
    await entitlementRepository.saveGrant(account.accountId, null);
    expect(await getEntitlement(account)).toMatchObject({ pro: true, expiresAt: null });
    await entitlementRepository.revokeEntitlements(account.accountId, getTimeMs(0));
    await reportProofs(account.agent, ...proofs).expect(409);
    expect(await hasPro()).toBe(false);
    server.clock.timeMs += DAY_MS;
    await reportProofs(account.agent, createAppleProof()).expect(204);
    expect(await hasPro()).toBe(true);
  });
});

describe('a server that includes Pro and has no store keys', () => {
  const server = setUpTestServer('memory', {
    includesPro: true,
    purchaseVerifiers: { appStore: null, googlePlay: null },
  });

  test('gives every account Pro with no end, and accepts no proof', async () => {
    const account = await createAccountFixture(server.origin);
    expect(await getEntitlement(account)).toMatchObject({ pro: true, expiresAt: null });
    await reportProofs(account.agent, { store: 'appStore', signedData: '' }).expect(
      503,
      /store_not_configured/,
    );
  });
});
