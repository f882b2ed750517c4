import { openAccountSession, type AccountSession } from '@stopfolio/core/account/AccountSession';
import type { Entitlement, PurchaseProof } from '@stopfolio/core/foundation/adapters/Billing';
import { entitlementSchema } from '@stopfolio/core/pro/proAccess';
import { SyncEngine } from '@stopfolio/core/sync/SyncEngine';
import type { BaseServices } from './BaseServices';

const ENTITLEMENT_REQUEST = { purpose: 'sync', path: '/account/entitlement' } as const;

export interface AccountServices {
  session: AccountSession;
  syncEngine: SyncEngine;
  /** Rejects while signed out. */
  fetchEntitlement(): Promise<Entitlement>;
  /** Does nothing while signed out. */
  reportPurchases(proofs: PurchaseProof[]): Promise<void>;
  /** Called before the device is erased. Resolves once sync can write nothing more. */
  stopSync(): Promise<void>;
}

export async function createAccountServices({
  adapters: { secretStore, keyValueStore, mediaFiles, loadCipher },
  store,
  apiClient,
}: BaseServices): Promise<AccountServices> {
  const session = await openAccountSession({
    store,
    secretStore,
    getServerOrigin: () => apiClient.getServerOrigin(),
    getApi: () => apiClient,
  });
  const isSignedIn = (): boolean => session.getState().status === 'signedIn';
  return {
    session,
    syncEngine: new SyncEngine({
      store,
      keyValueStore,
      api: apiClient,
      fileStore: mediaFiles,
      account: session,
      loadCipher,
      abortStalledRequests: () => apiClient.abortStalledRequests(),
    }),
    async fetchEntitlement() {
      if (!isSignedIn()) {
        throw new Error('fetchEntitlement requires a signed-in account');
      }
      return entitlementSchema.parse(await apiClient.requestJson(ENTITLEMENT_REQUEST));
    },
    async reportPurchases(proofs) {
      if (isSignedIn()) {
        await apiClient.requestJson({ ...ENTITLEMENT_REQUEST, method: 'PUT', body: { proofs } });
      }
    },
    // Sync has stopped before signOut writes anything, so a full disk must not prevent the erase.
    stopSync: () => session.signOut().catch(() => undefined),
  };
}
