import { z } from 'zod';
import { STORAGE_KEYS } from '../foundation/adapters/KeyValueStore';
import type { AccountClients } from './AccountClients';
import {
  createCredential,
  deriveKeyProof,
  generateAccountKey,
  generateRecoveryCode,
  keyStateSchema,
  stretchRecoveryCode,
  type KeyState,
  type SecretKeys,
} from './accountKeys';
import { credentialSchema, type AccountKeys } from './accountProtocol';
import type { StoredSession } from './AccountSession';
import { readSecret } from './readSecret';

// A new key and recovery code are stored before they are uploaded. If the response is lost, the next
// attempt sends the same ones, and a sign-in still finds the code to show.

const pendingKeysSchema = z.object({
  origin: z.string(),
  email: z.string(),
  keyState: keyStateSchema,
  recoveryCode: z.string(),
  recoveryCredential: credentialSchema,
});

type PendingKeys = z.output<typeof pendingKeysSchema>;

/** The part of a session that comes from the account's keys. */
export type SessionKeys = KeyState & Pick<StoredSession, 'unsavedRecoveryCode'>;

export async function prepareKeys(
  clients: AccountClients,
  email: string,
  passwordKeys: SecretKeys,
  flags: Omit<KeyState, 'accountKey'>,
): Promise<{ accountKeys: AccountKeys; sessionKeys: SessionKeys }> {
  const cipher = await clients.loadCipher();
  const origin = clients.account.getServerOrigin();
  let pending = await readPendingKeys(clients);
  if (
    pending?.origin !== origin ||
    pending.email !== email ||
    pending.keyState.acceptsPlaintext !== flags.acceptsPlaintext
  ) {
    const keyState = { ...flags, accountKey: await generateAccountKey(cipher) };
    const recoveryCode = await generateRecoveryCode(cipher);
    const recoveryKeys = await stretchRecoveryCode(cipher, email, recoveryCode);
    const recoveryCredential = await createCredential(recoveryKeys, keyState);
    pending = { origin, email, keyState, recoveryCode, recoveryCredential };
    await clients.secretStore.setItem(STORAGE_KEYS.pendingKeys, JSON.stringify(pending));
  }
  const keyState = { ...pending.keyState, ...flags };
  return {
    accountKeys: {
      keyProof: await deriveKeyProof(cipher, keyState.accountKey),
      passwordCredential: await createCredential(passwordKeys, keyState),
      recoveryCredential: pending.recoveryCredential,
    },
    sessionKeys: { ...keyState, unsavedRecoveryCode: pending.recoveryCode },
  };
}

/** The recovery code that belongs to `wrappedKey`, if this device uploaded it and got no answer. */
export async function findPendingRecoveryCode(
  clients: AccountClients,
  wrappedKey: string,
): Promise<string | undefined> {
  const pending = await readPendingKeys(clients);
  return pending?.recoveryCredential.wrappedKey === wrappedKey ? pending.recoveryCode : undefined;
}

function readPendingKeys({ secretStore }: AccountClients): Promise<PendingKeys | null> {
  return readSecret(secretStore, STORAGE_KEYS.pendingKeys, pendingKeysSchema);
}
