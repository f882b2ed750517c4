import type * as z from 'zod';
import { ApiError } from '../api/ApiError';
import { ValidationError, type ValidationIssue } from '../foundation/validation/ValidationError';

/** The server's error codes that belong beside a form field. */
const FIELD_ERRORS = new Map<string | undefined, Pick<ValidationIssue, 'field' | 'code'>>([
  ['email_taken', { field: 'email', code: 'emailTaken' }],
  ['invalid_credentials', { field: 'password', code: 'invalidCredentials' }],
  ['invalid_recovery_code', { field: 'recoveryCode', code: 'invalidRecoveryCode' }],
  ['wrong_password', { field: 'password', code: 'wrongPassword' }],
  ['invalid_invitation_code', { field: 'invitationCode', code: 'invalidInvitationCode' }],
]);

/** The device holds another account's records, and the user has not agreed to upload them. */
export class OtherOwnerError extends Error {
  override readonly name = 'OtherOwnerError';

  constructor(readonly ownerEmail: string) {
    super('the local records belong to another account and mergesLocalData is false');
  }
}

/** The secret may be right, so this is never reported as a wrong password. */
export class AccountKeyError extends Error {
  override readonly name = 'AccountKeyError';

  constructor(
    readonly code: 'derivationFailed' | 'damagedKey',
    message: string,
  ) {
    super(message);
  }
}

function classifyIssue(issue: z.core.$ZodIssue): Pick<ValidationIssue, 'code' | 'values'> {
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    return limit === 1 ? { code: 'required' } : { code: 'passwordTooShort', values: { limit } };
  }
  return issue.code === 'too_big'
    ? { code: 'tooLong', values: { limit: Number(issue.maximum) } }
    : { code: 'invalidAccountEmail' };
}

export function parseAccountInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(
      result.error.issues.map(issue => {
        const field = String(issue.path[0]);
        return { field, message: `${field}: ${issue.message}`, ...classifyIssue(issue) };
      }),
    );
  }
  return result.data;
}

export function throwAsFieldError(error: unknown): never {
  const fieldError = error instanceof ApiError && FIELD_ERRORS.get(error.code);
  throw fieldError ? new ValidationError([{ ...fieldError, message: error.message }]) : error;
}
