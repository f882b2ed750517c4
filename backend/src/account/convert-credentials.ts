import type { AccountKeys, KeyChange } from '@stopfolio/core/account/accountProtocol';
import { hashToken } from '../auth/secrets';
import type { AccountSecrets } from './account.repository';

/** The columns for the credentials in `keys`. One that `keys` omits stays as in `stored`. */
export function convertCredentials(keys: AccountKeys): AccountSecrets;
export function convertCredentials(keys: KeyChange, stored: AccountSecrets): AccountSecrets;
export function convertCredentials(
  { keyProof, passwordCredential, recoveryCredential }: Omit<KeyChange, 'authKey'>,
  stored?: AccountSecrets,
): Partial<AccountSecrets> {
  return {
    legacySalt: null,
    keyId: hashToken(keyProof),
    passwordHash: passwordCredential ? hashToken(passwordCredential.authKey) : stored?.passwordHash,
    passwordWrappedKey: passwordCredential?.wrappedKey ?? stored?.passwordWrappedKey,
    recoveryCodeHash: recoveryCredential
      ? hashToken(recoveryCredential.authKey)
      : stored?.recoveryCodeHash,
    recoveryWrappedKey: recoveryCredential?.wrappedKey ?? stored?.recoveryWrappedKey,
  };
}
