import {
  createCredential,
  deriveKeyProof,
  generateAccountKey,
  stretchPassword,
} from '@stopfolio/core/account/accountKeys';
import type { RegistrationRequest } from '@stopfolio/core/account/accountProtocol';
import type { Credentials } from '@stopfolio/core/account/accountSchemas';
import { KEY_BYTE_COUNT, type Cipher } from '@stopfolio/core/foundation/adapters/Cipher';
import { randomBytes } from 'node:crypto';

/** The request that a device sends for `credentials`. Nobody knows its recovery code. */
export async function createRegistration(
  cipher: Cipher,
  { email, password }: Credentials,
): Promise<RegistrationRequest> {
  const accountKey = await generateAccountKey(cipher);
  const passwordCredential = await createCredential(
    await stretchPassword(cipher, email, password),
    {
      accountKey,
      acceptsPlaintext: false,
      isPasswordExposed: false,
    },
  );
  return {
    email,
    keyProof: await deriveKeyProof(cipher, accountKey),
    passwordCredential,
    recoveryCredential: { ...passwordCredential, authKey: generateAuthKey() },
  };
}

export function generateAuthKey(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('base64url');
}
