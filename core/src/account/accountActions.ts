import type { ApiClient, ApiRequest } from '../api/ApiClient';
import { OtherOwnerError, parseAccountInput, throwAsFieldError } from './accountErrors';
import {
  loginSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  recoveryCodeSchema,
  recoverySchema,
  registrationSchema,
  tokensSchema,
  type Credentials,
  type PasswordChange,
  type PasswordConfirmation,
  type Recovery,
  type Registration,
} from './accountSchemas';
import type { AccountSession, StoredSession } from './AccountSession';

const CONFIRMATION_TIMEOUT_MS = 3000;

// Each action rejects with `ValidationError` for a fault in a field, and otherwise with `ApiError`.

export interface AccountClients {
  api: Pick<ApiClient, 'requestJson'>;
  account: AccountSession;
}

export interface JoinOptions {
  /** The user's consent to upload another account's records. See `OtherOwnerError`. */
  mergesLocalData?: boolean;
  /** Receives the session instead of this device, for a caller that erases the device first. */
  deferSession?(session: StoredSession): void;
}

/** Resolves to the recovery code, which the server does not show again. */
export async function registerAccount(
  clients: AccountClients,
  input: Registration & JoinOptions,
): Promise<string> {
  const body = parseAccountInput(registrationSchema, input);
  return readRecoveryCode(await joinAccount(clients, '/auth/register', body, input));
}

export async function signIn(
  clients: AccountClients,
  input: Credentials & JoinOptions,
): Promise<void> {
  await joinAccount(clients, '/auth/login', parseAccountInput(loginSchema, input), input);
}

/** Signs in with a new password. Resolves to the recovery code that replaces the used one. */
export async function recoverAccount(
  clients: AccountClients,
  input: Recovery & JoinOptions,
): Promise<string> {
  const body = parseAccountInput(recoverySchema, input);
  return readRecoveryCode(await joinAccount(clients, '/auth/recover', body, input));
}

export async function changePassword(
  clients: AccountClients,
  input: PasswordChange,
): Promise<void> {
  const body = parseAccountInput(passwordChangeSchema, input);
  await sendForm(clients, 'PUT', '/account/password', body);
}

export async function replaceRecoveryCode(
  clients: AccountClients,
  input: PasswordConfirmation,
): Promise<string> {
  const body = parseAccountInput(passwordConfirmationSchema, input);
  return readRecoveryCode(await sendForm(clients, 'POST', '/account/recovery-code', body));
}

/** Deletes everything on the server and signs out. Local data stays. */
export async function deleteAccount(
  clients: AccountClients,
  input: PasswordConfirmation,
): Promise<void> {
  const body = parseAccountInput(passwordConfirmationSchema, input);
  await sendForm(clients, 'DELETE', '/account', body);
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

async function joinAccount(
  clients: AccountClients,
  path: string,
  body: { email: string },
  { mergesLocalData, deferSession }: JoinOptions,
): Promise<unknown> {
  const { account } = clients;
  const ownerEmail =
    mergesLocalData || deferSession ? null : await account.findOtherOwner(body.email);
  if (ownerEmail) {
    throw new OtherOwnerError(ownerEmail);
  }
  const origin = account.getServerOrigin();
  const response = await sendForm(clients, 'POST', path, body);
  const session = { ...tokensSchema.parse(response), origin, email: body.email };
  await (deferSession ? deferSession(session) : account.startSession(session));
  return response;
}

function sendForm(
  { api }: AccountClients,
  method: ApiRequest['method'],
  path: string,
  body: object,
): Promise<unknown> {
  return api.requestJson({ purpose: 'sync', method, path, body }).catch(throwAsFieldError);
}

function readRecoveryCode(response: unknown): string {
  return recoveryCodeSchema.parse(response).recoveryCode;
}
