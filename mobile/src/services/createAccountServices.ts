// PENDING(sync)
import type { Entitlement } from '@stopfolio/core/pro/Billing';
import type { BaseServices } from './createServices';

export interface AccountServices {
  getAccessToken(): string | null;
  /** Rejects while signed out. */
  fetchEntitlement(): Promise<Entitlement>;
  /** Does nothing while signed out. */
  reportEntitlement(entitlement: Entitlement): Promise<void>;
  /** Called before the device is erased. Resolves once sync can write nothing more. */
  stopSync(): Promise<void>;
}

export async function createAccountServices(_services: BaseServices): Promise<AccountServices> {
  return {
    getAccessToken: () => null,
    fetchEntitlement: () => Promise.reject(new Error('signed out')),
    reportEntitlement: async () => {},
    stopSync: async () => {},
  };
}
