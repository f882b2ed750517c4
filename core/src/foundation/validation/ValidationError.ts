import type { ZodError } from 'zod';

export interface ValidationIssue {
  /** The input field that the message belongs beside. */
  field: string;
  /** Selects the user-facing message: the translation key `errors.<code>`. */
  code: string;
  /** Technical description that names the parameters and values. */
  message: string;
  /** Interpolated into the user-facing message. */
  values?: Record<string, string | number>;
}

/** The user's input breaks a rule. Nothing was written. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
  readonly issues: ValidationIssue[];

  constructor(issues: ValidationIssue[]) {
    super(issues.map(issue => issue.message).join('; '));
    this.issues = issues;
  }
}

export function assertNoIssues(issues: ValidationIssue[]): void {
  if (issues.length > 0) {
    throw new ValidationError(issues);
  }
}

/** Reports each of `fields` that is null, undefined or blank in `input`. */
export function findMissingFields<Input extends object>(
  input: Input,
  fields: (keyof Input & string)[],
): ValidationIssue[] {
  return fields
    .filter(field => String(input[field] ?? '').trim() === '')
    .map(field => ({ field, code: 'required', message: `${field} must not be empty` }));
}

export function convertZodError(recordType: string, error: ZodError): ValidationError {
  return new ValidationError(
    error.issues.map(issue => ({
      field: String(issue.path[0] ?? ''),
      message: `${recordType}.${issue.path.join('.')}: ${issue.message}`,
      ...(issue.code === 'too_big' && issue.origin === 'string'
        ? { code: 'tooLong', values: { limit: Number(issue.maximum) } }
        : { code: 'invalid' }),
    })),
  );
}
