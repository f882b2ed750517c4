import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { renderApp } from '@stopfolio/dev/testing/renderApp';
import { act } from '@testing-library/react-native';

const ENTITLEMENT = {
  pro: true,
  expiresAt: '2099-01-01T00:00:00.000Z',
  checkedAt: '2027-01-01T00:00:00.000Z',
};

test.each([
  ['ends Pro on a computer', false, null],
  ['keeps Pro on a phone', true, ENTITLEMENT],
])('signing out %s', async (_title, hasStore, expectedEntitlement) => {
  const { account, pro, adapters } = await renderApp({
    adapters: {
      createBilling: () => ({
        hasStore,
        getEntitlement: () => Promise.reject(new Error('offline')),
      }),
    },
    async seedStorage(_store, { keyValueStore }) {
      await keyValueStore.setItem(STORAGE_KEYS.settings, JSON.stringify({ staysOffline: true }));
      await keyValueStore.setItem(STORAGE_KEYS.entitlement, JSON.stringify(ENTITLEMENT));
    },
  });
  const { session } = account;
  await act(() =>
    session.startSession({
      origin: session.getServerOrigin(),
      email: 'ana@example.com',
      accessToken: 'access',
      refreshToken: 'refresh',
    }),
  );
  expect(pro.entitlementStore.getEntitlement()).toEqual(ENTITLEMENT);
  await act(() => session.signOut());
  expect(pro.entitlementStore.getEntitlement()).toEqual(expectedEntitlement);
  expect(JSON.parse(await adapters.keyValueStore.getItem(STORAGE_KEYS.entitlement))).toEqual(
    expectedEntitlement,
  );
});
