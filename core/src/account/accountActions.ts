import { ApiError } from '../api/ApiError';
import { putKeys, type AccountClients } from './AccountClients';
import { parseAccountInput, throwAsFieldError } from './accountErrors';
import {
  createCredential,
  deriveKeyProof,
  generateRecoveryCode,
  stretchPassword,
  stretchRecoveryCode,
} from './accountKeys';
import type { KeyChange } from './accountProtocol';
import {
  passwordChangeSchema,
  passwordConfirmationSchema,
  type PasswordChange,
  type PasswordConfirmation,
} from './accountSchemas';

const CONFIRMATION_TIMEOUT_MS = 3000;
const FIRST_SERVER_ERROR_STATUS = 500;

// The actions of a signed-in account. They reject as those of joinAccount.ts do.

export async function changePassword(
  clients: AccountClients,
  input: PasswordChange,
): Promise<void> {
  const { password, newPassword } = parseAccountInput(passwordChangeSchema, input);
  const session = clients.account.requireSession();
  const proofs = await deriveProofs(clients, password);
  const newKeys = await stretchPassword(await clients.loadCipher(), session.email, newPassword);
  const isPasswordExposed = session.isPasswordExposed && newKeys.authKey === proofs.authKey;
  const passwordCredential = await createCredential(newKeys, { ...session, isPasswordExposed });
  await putKeys(clients, { ...proofs, passwordCredential }).catch(throwAsFieldError);
  await clients.account.updateSession({ isPasswordExposed });
}

export async function replaceRecoveryCode(
  clients: AccountClients,
  input: PasswordConfirmation,
): Promise<string> {
  const { password } = parseAccountInput(passwordConfirmationSchema, input);
  const { account } = clients;
  const session = account.requireSession();
  const proofs = await deriveProofs(clients, password);
  const cipher = await clients.loadCipher();
  const recoveryCode = await generateRecoveryCode(cipher);
  const recoveryKeys = await stretchRecoveryCode(cipher, session.email, recoveryCode);
  const recoveryCredential = await createCredential(recoveryKeys, session);
  await account.updateSession({ isRecoveryCodeUncertain: true });
  await putKeys(clients, { ...proofs, recoveryCredential }).catch(async error => {
    if (hadNoEffect(error)) {
      await account.updateSession({ isRecoveryCodeUncertain: session.isRecoveryCodeUncertain });
    }
    throwAsFieldError(error);
  });
  await account.updateSession({
    isRecoveryCodeUncertain: false,
    unsavedRecoveryCode: recoveryCode,
  });
  return recoveryCode;
}

/** Deletes everything on the server and signs out. Local data stays. */
export async function deleteAccount(
  clients: AccountClients,
  input: PasswordConfirmation,
): Promise<void> {
  const { password } = parseAccountInput(passwordConfirmationSchema, input);
  const { authKey } = await deriveProofs(clients, password);
  await clients.api
    .requestJson({ purpose: 'sync', method: 'DELETE', path: '/account', body: { authKey } })
    .catch(throwAsFieldError);
  await clients.account.signOut();
}

/** False when the account was deleted, its session was revoked or the server does not answer. */
export async function confirmAccountExists({ api, account }: AccountClients): Promise<boolean> {
  if (account.getState().status !== 'signedIn') {
    return false;
  }
  return api
    .requestJson({
      purpose: 'sync',
      path: '/account/entitlement',
      timeoutMs: CONFIRMATION_TIMEOUT_MS,
    })
    .then(
      () => true,
      () => false,
    );
}

async function deriveProofs(
  { account, loadCipher }: AccountClients,
  password: string,
): Promise<Pick<KeyChange, 'authKey' | 'keyProof'>> {
  const { email, accountKey } = account.requireSession();
  const cipher = await loadCipher();
  const { authKey } = await stretchPassword(cipher, email, password);
  return { authKey, keyProof: await deriveKeyProof(cipher, accountKey) };
}

function hadNoEffect(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.kind !== 'unreachable' &&
    (error.status ?? 0) < FIRST_SERVER_ERROR_STATUS
  );
}
