import { ApiError } from '../api/ApiError';
import type { Cipher } from '../foundation/adapters/Cipher';
import { STORAGE_KEYS } from '../foundation/adapters/KeyValueStore';
import { ValidationError } from '../foundation/validation/ValidationError';
import { putKeys, type AccountClients } from './AccountClients';
import {
  AccountKeyError,
  OtherOwnerError,
  parseAccountInput,
  throwAsFieldError,
} from './accountErrors';
import {
  createCredential,
  deriveKeyId,
  deriveKeyProof,
  deriveLegacyPasswordKey,
  deriveLegacyRecoveryKey,
  formatRecoveryCode,
  RECOVERY_CODE_LENGTH,
  stretchPassword,
  stretchRecoveryCode,
  unwrapKey,
  type SecretKeys,
} from './accountKeys';
import {
  signInResponseSchema,
  tokensSchema,
  type SignInRequest,
  type SignInResponse,
} from './accountProtocol';
import {
  loginSchema,
  normalizeRecoveryCode,
  recoverySchema,
  registrationSchema,
  type Credentials,
  type Recovery,
  type Registration,
} from './accountSchemas';
import type { StoredSession } from './AccountSession';
import { findPendingRecoveryCode, prepareKeys, type SessionKeys } from './pendingKeys';

// Each action rejects with `ValidationError` for a fault in a field, and otherwise with `ApiError` or
// `AccountKeyError`.

const LEGACY_RECOVERY_CODE_LENGTH = 20;

export interface JoinOptions {
  /** The user's consent to upload another account's records. See `OtherOwnerError`. */
  mergesLocalData?: boolean;
  /** Receives the session instead of this device, for a caller that erases the device first. */
  deferSession?(session: StoredSession): void;
}

export interface JoinResult {
  /** The code to show. */
  recoveryCode?: string;
  /** Which device gave the account its key during this sign-in, if it had none. */
  upgradedBy?: 'thisDevice' | 'otherDevice';
}

interface OpenedSession extends Pick<JoinResult, 'upgradedBy'> {
  tokens: unknown;
  sessionKeys: SessionKeys;
}

export async function registerAccount(
  clients: AccountClients,
  input: Registration & JoinOptions,
): Promise<JoinResult> {
  const { email, password, invitationCode } = parseAccountInput(registrationSchema, input);
  return joinAccount(clients, email, input, async cipher => {
    const passwordKeys = await stretchPassword(cipher, email, password);
    const flags = { acceptsPlaintext: false, isPasswordExposed: false };
    const { accountKeys, sessionKeys } = await prepareKeys(clients, email, passwordKeys, flags);
    const body = { email, invitationCode, ...accountKeys };
    return { tokens: await postAuth(clients, 'register', body), sessionKeys };
  });
}

export async function signIn(
  clients: AccountClients,
  input: Credentials & JoinOptions,
): Promise<JoinResult> {
  const { email, password } = parseAccountInput(loginSchema, input);
  return joinAccount(clients, email, input, async cipher => {
    const passwordKeys = await stretchPassword(cipher, email, password);
    try {
      return await openWithPassword(clients, email, passwordKeys);
    } catch (error) {
      const salt = readLegacySalt(error);
      if (!salt) {
        throw error;
      }
      const proof = { email, authKey: await deriveLegacyPasswordKey(cipher, password, salt) };
      return upgradeAccount(clients, 'login', proof, passwordKeys).catch(async upgradeError => {
        // An upgrade replaces the salt.
        const hasOtherSalt = (readLegacySalt(upgradeError) ?? salt) !== salt;
        if (!hasOtherSalt && upgradeError.code !== 'key_mismatch') {
          throw upgradeError;
        }
        const session = await openWithPassword(clients, email, passwordKeys);
        return { ...session, upgradedBy: 'otherDevice' };
      });
    }
  });
}

/** Signs in with a new password. The code stays valid, unless it is from before encryption. */
export async function recoverAccount(
  clients: AccountClients,
  input: Recovery & JoinOptions,
): Promise<JoinResult> {
  const { email, recoveryCode, newPassword } = parseAccountInput(recoverySchema, input);
  const { length } = normalizeRecoveryCode(recoveryCode);
  if (length !== RECOVERY_CODE_LENGTH && length !== LEGACY_RECOVERY_CODE_LENGTH) {
    const message = `recoveryCode has an invalid length (${length})`;
    throw new ValidationError([{ field: 'recoveryCode', code: 'recoveryCodeLength', message }]);
  }
  return joinAccount(clients, email, input, async cipher => {
    const passwordKeys = await stretchPassword(cipher, email, newPassword);
    if (length === RECOVERY_CODE_LENGTH) {
      return resetPassword(clients, email, recoveryCode, passwordKeys);
    }
    const proof = { email, authKey: await deriveLegacyRecoveryKey(cipher, recoveryCode) };
    return upgradeAccount(clients, 'recover', proof, passwordKeys).catch(error =>
      // An earlier attempt may have used up the code and set the password, with its response lost.
      openWithPassword(clients, email, passwordKeys).catch(() => Promise.reject(error)),
    );
  });
}

async function joinAccount(
  clients: AccountClients,
  email: string,
  { mergesLocalData, deferSession }: JoinOptions,
  openSession: (cipher: Cipher) => Promise<OpenedSession>,
): Promise<JoinResult> {
  const { account } = clients;
  const ownerEmail = mergesLocalData || deferSession ? null : await account.findOtherOwner(email);
  if (ownerEmail) {
    throw new OtherOwnerError(ownerEmail);
  }
  const origin = account.getServerOrigin();
  const cipher = await clients.loadCipher();
  const { tokens, sessionKeys, upgradedBy } = await openSession(cipher).catch(throwAsFieldError);
  const keyId = await deriveKeyId(cipher, sessionKeys.accountKey);
  const session = { ...tokensSchema.parse(tokens), ...sessionKeys, keyId, origin, email };
  await (deferSession ? deferSession(session) : account.startSession(session));
  await clients.secretStore.removeItem(STORAGE_KEYS.pendingKeys);
  return { recoveryCode: sessionKeys.unsavedRecoveryCode, upgradedBy };
}

async function openWithPassword(
  clients: AccountClients,
  email: string,
  passwordKeys: SecretKeys,
): Promise<OpenedSession> {
  const tokens = await postAuth(clients, 'login', { email, authKey: passwordKeys.authKey });
  const wrappedKeys = readWrappedKeys(tokens);
  const keyState = await unwrapKey(passwordKeys, wrappedKeys.password);
  const unsavedRecoveryCode = await findPendingRecoveryCode(clients, wrappedKeys.recoveryCode);
  return { tokens, sessionKeys: { ...keyState, unsavedRecoveryCode } };
}

async function resetPassword(
  clients: AccountClients,
  email: string,
  recoveryCode: string,
  passwordKeys: SecretKeys,
): Promise<OpenedSession> {
  const cipher = await clients.loadCipher();
  const recoveryKeys = await stretchRecoveryCode(cipher, email, recoveryCode);
  const { authKey } = recoveryKeys;
  const tokens = await postAuth(clients, 'recover', { email, authKey });
  const keyState = await unwrapKey(recoveryKeys, readWrappedKeys(tokens).recoveryCode);
  const sessionKeys = {
    ...keyState,
    isPasswordExposed: false,
    unsavedRecoveryCode: formatRecoveryCode(recoveryCode),
  };
  const change = {
    authKey,
    keyProof: await deriveKeyProof(cipher, keyState.accountKey),
    passwordCredential: await createCredential(passwordKeys, sessionKeys),
  };
  await putKeys(clients, change, tokensSchema.parse(tokens).accessToken);
  return { tokens, sessionKeys };
}

/** Gives an account from before encryption its key. */
async function upgradeAccount(
  clients: AccountClients,
  route: 'login' | 'recover',
  { email, authKey }: SignInRequest,
  passwordKeys: SecretKeys,
): Promise<OpenedSession> {
  const tokens = tokensSchema.parse(await postAuth(clients, route, { email, authKey }));
  const flags = { acceptsPlaintext: true, isPasswordExposed: route === 'login' };
  const { accountKeys, sessionKeys } = await prepareKeys(clients, email, passwordKeys, flags);
  await putKeys(clients, { authKey, ...accountKeys }, tokens.accessToken);
  return { tokens, sessionKeys, upgradedBy: 'thisDevice' };
}

function postAuth({ api }: AccountClients, route: string, body: object): Promise<unknown> {
  return api.requestJson({ purpose: 'sync', method: 'POST', path: `/auth/${route}`, body });
}

function readWrappedKeys(response: unknown): NonNullable<SignInResponse['wrappedKeys']> {
  const { wrappedKeys } = signInResponseSchema.parse(response);
  if (!wrappedKeys) {
    throw new AccountKeyError('damagedKey', 'the sign-in response has no wrappedKeys');
  }
  return wrappedKeys;
}

function readLegacySalt(error: unknown): string | null {
  return error instanceof ApiError && typeof error.body.salt === 'string' ? error.body.salt : null;
}
