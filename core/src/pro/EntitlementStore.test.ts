import { createStoreFixture } from '@stopfolio/dev/testing/storeFixtures';
import { FakeBilling } from '../../../dev/fakes/FakeBilling';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { STORAGE_KEYS } from '../foundation/adapters/KeyValueStore';
import { addAccountEntitlement } from './addAccountEntitlement';
import { openEntitlementStore } from './EntitlementStore';
import { hasProAccess } from './proAccess';

async function createFixture() {
  const clock = new FakeClock('2027-05-01T10:00:00Z');
  const dependencies = {
    billing: new FakeBilling(clock, new InMemoryKeyValueStore()),
    keyValueStore: new InMemoryKeyValueStore(),
    reportPurchases: jest.fn().mockResolvedValue(undefined),
  };
  const store = await openEntitlementStore(dependencies);
  const hasAccess = () => hasProAccess(store.getEntitlement(), clock.timeMs);
  return { ...dependencies, clock, store, hasAccess };
}

test('a purchase unlocks Pro until its expiry and is reported to the account', async () => {
  const { store, clock, hasAccess, reportPurchases } = await createFixture();
  expect(hasAccess()).toBe(false);
  expect(await store.purchaseProduct('pro.monthly')).toBe('purchased');
  await new Promise(setImmediate);
  expect(reportPurchases).toHaveBeenCalledWith([expect.objectContaining({ store: 'appStore' })]);
  clock.timeMs = Date.parse(store.getEntitlement().expiresAt) - 1;
  expect(hasAccess()).toBe(true);
  clock.timeMs += 1;
  expect(hasAccess()).toBe(false);
});

test('a failed check or restore keeps the stored entitlement, also across a restart', async () => {
  const fixture = await createFixture();
  await fixture.store.purchaseProduct('pro.yearly');
  fixture.billing.behavior = 'unreachable';
  const restartedStore = await openEntitlementStore(fixture);
  await restartedStore.checkEntitlement();
  await expect(restartedStore.restorePurchases()).rejects.toThrow('unreachable');
  expect(restartedStore.getEntitlement()).toEqual(fixture.store.getEntitlement());
  expect(fixture.reportPurchases).toHaveBeenCalledTimes(1);
});

test('a successful check applies a lapse', async () => {
  const { store, billing, hasAccess } = await createFixture();
  await store.purchaseProduct('pro.yearly');
  await billing.expireSubscription();
  await store.checkEntitlement();
  expect(hasAccess()).toBe(false);
});

test('a check that began before a purchase cannot undo it', async () => {
  const { store, billing, hasAccess } = await createFixture();
  const outdatedEntitlement = await billing.getEntitlement();
  let resolveCheck;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveCheck = resolve)));
  const check = store.checkEntitlement();
  await store.purchaseProduct('pro.yearly');
  resolveCheck(outdatedEntitlement);
  await check;
  expect(hasAccess()).toBe(true);
});

test('a purchase succeeds when the disk is full and the account is unreachable', async () => {
  const { store, keyValueStore, reportPurchases, hasAccess } = await createFixture();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  reportPurchases.mockRejectedValue(new Error('unreachable'));
  expect(await store.purchaseProduct('pro.yearly')).toBe('purchased');
  expect(hasAccess()).toBe(true);
});

test.each(['{"pro":', '{"pro":"yes"}'])(
  'the damaged value %s is replaced by the next check',
  async text => {
    const fixture = await createFixture();
    await fixture.keyValueStore.setItem(STORAGE_KEYS.entitlement, text);
    await fixture.billing.grantSubscription();
    const store = await openEntitlementStore(fixture);
    expect(store.getEntitlement()).toBeNull();
    await store.checkEntitlement();
    expect(store.getEntitlement().pro).toBe(true);
  },
);

test('a phone takes a grant of its account, also offline, until it leaves the account', async () => {
  const { store, clock } = await createStoreFixture();
  const grant = { pro: true, expiresAt: null, checkedAt: '2027-05-01T10:00:00.000Z' };
  const account = { isTrusted: jest.fn(() => true), fetchEntitlement: jest.fn(async () => grant) };
  const billing = addAccountEntitlement(
    new FakeBilling(clock, new InMemoryKeyValueStore()),
    store,
    account,
  );
  expect(await billing.getEntitlement()).toEqual(grant);
  account.fetchEntitlement.mockRejectedValue(new Error('offline'));
  expect(await billing.restore()).toEqual(grant);
  account.isTrusted.mockReturnValue(false);
  expect(await billing.getEntitlement()).toMatchObject({ pro: false });
});
