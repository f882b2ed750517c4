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
} from './accountSchemas';
import type { AccountSession } from './AccountSession';

// Each action rejects with `ValidationError` for a fault in a field, and otherwise with `ApiError`.

export interface AccountServices {
  api: Pick<ApiClient, 'requestJson'>;
  account: AccountSession;
}

export interface JoinOptions {
  /** The user's consent to upload another account's records. See `OtherOwnerError`. */
  mergesLocalData?: boolean;
}

/** Resolves to the recovery code, which the server does not show again. */
export async function registerAccount(
  services: AccountServices,
  input: Credentials & JoinOptions,
): Promise<string> {
  const body = parseAccountInput(registrationSchema, input);
  return readRecoveryCode(await joinAccount(services, '/auth/register', body, input));
}

export async function signIn(
  services: AccountServices,
  input: Credentials & JoinOptions,
): Promise<void> {
  await joinAccount(services, '/auth/login', parseAccountInput(loginSchema, input), input);
}

/** Signs in with a new password. Resolves to the recovery code that replaces the used one. */
export async function recoverAccount(
  services: AccountServices,
  input: Recovery & JoinOptions,
): Promise<string> {
  const body = parseAccountInput(recoverySchema, input);
  return readRecoveryCode(await joinAccount(services, '/auth/recover', body, input));
}

export async function changePassword(
  services: AccountServices,
  input: PasswordChange,
): Promise<void> {
  const body = parseAccountInput(passwordChangeSchema, input);
  await sendForm(services, 'PUT', '/account/password', body);
}

export async function replaceRecoveryCode(
  services: AccountServices,
  input: PasswordConfirmation,
): Promise<string> {
  const body = parseAccountInput(passwordConfirmationSchema, input);
  return readRecoveryCode(await sendForm(services, 'POST', '/account/recovery-code', body));
}

/** Deletes everything on the server and signs out. Local data stays. */
export async function deleteAccount(
  services: AccountServices,
  input: PasswordConfirmation,
): Promise<void> {
  const body = parseAccountInput(passwordConfirmationSchema, input);
  await sendForm(services, 'DELETE', '/account', body);
  await services.account.signOut();
}

async function joinAccount(
  services: AccountServices,
  path: string,
  body: { email: string },
  { mergesLocalData }: JoinOptions,
): Promise<unknown> {
  const { account } = services;
  const ownerEmail = mergesLocalData ? null : await account.findOtherOwner(body.email);
  if (ownerEmail) {
    throw new OtherOwnerError(ownerEmail);
  }
  const origin = account.getServerOrigin();
  const response = await sendForm(services, 'POST', path, body);
  await account.startSession({ ...tokensSchema.parse(response), origin, email: body.email });
  return response;
}

function sendForm(
  { api }: AccountServices,
  method: ApiRequest['method'],
  path: string,
  body: object,
): Promise<unknown> {
  return api.requestJson({ purpose: 'sync', method, path, body }).catch(throwAsFieldError);
}

function readRecoveryCode(response: unknown): string {
  return recoveryCodeSchema.parse(response).recoveryCode;
}
