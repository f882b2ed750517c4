import * as z from 'zod';
import { normalizeTypedText } from '../foundation/text/normalizeTypedText';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_SECRET_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@\p{C}]+@[^\s@.,\p{C}]+(\.[^\s@.,\p{C}]+)+$/u;

/** Crockford's Base32 decoding: case and separators are ignored, O is 0, and I and L are 1. */
export function normalizeRecoveryCode(code: string): string {
  return normalizeTypedText(code)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const emailSchema = z
  .string()
  .overwrite(email => normalizeTypedText(email).toLowerCase())
  .min(1, { abort: true })
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(email => EMAIL_PATTERN.test(email), { error: 'must be an e-mail address' });

const secretSchema = z.string().min(1).max(MAX_SECRET_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_SECRET_LENGTH);

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  invitationCode: z.string().max(MAX_SECRET_LENGTH).optional(),
});
export const loginSchema = z.object({ email: emailSchema, password: secretSchema });
export const recoverySchema = z.object({
  email: emailSchema,
  recoveryCode: secretSchema,
  newPassword: newPasswordSchema,
});
export const passwordConfirmationSchema = z.object({ password: secretSchema });
export const passwordChangeSchema = z.object({
  password: secretSchema,
  newPassword: newPasswordSchema,
});

export type Credentials = z.output<typeof loginSchema>;
export type Registration = z.output<typeof registrationSchema>;
export type Recovery = z.output<typeof recoverySchema>;
export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
