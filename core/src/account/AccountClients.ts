import { ApiClient } from '../api/ApiClient';
import type { CipherLoader } from '../foundation/adapters/Cipher';
import type { SecretStore } from '../foundation/adapters/KeyValueStore';
import type { KeyChange } from './accountProtocol';
import { AccountSession } from './AccountSession';

export interface AccountClients {
  api: Pick<ApiClient, 'requestJson'>;
  account: AccountSession;
  secretStore: SecretStore;
  loadCipher: CipherLoader;
}

/** `accessToken` is that of a session which the device has not started yet. */
export async function putKeys(
  { api }: AccountClients,
  body: KeyChange,
  accessToken?: string,
): Promise<void> {
  await api.requestJson({
    purpose: 'sync',
    method: 'PUT',
    path: '/account/keys',
    body,
    accessToken,
  });
}
