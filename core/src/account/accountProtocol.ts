import { z } from 'zod';
import { emailSchema, registrationSchema } from './accountSchemas';

// The bodies of the account routes. None holds a password, a recovery code or a usable key.

/** 32 bytes in Base64url. */
const keyTextSchema = z.string().regex(/^[\w-]{43}$/);
const wrappedKeySchema = z.base64().min(1).max(256);

/** What one secret, the password or the recovery code, leaves on the server. */
export const credentialSchema = z.object({ authKey: keyTextSchema, wrappedKey: wrappedKeySchema });

export const accountKeysSchema = z.object({
  keyProof: keyTextSchema,
  passwordCredential: credentialSchema,
  recoveryCredential: credentialSchema,
});

export const proofSchema = z.object({ authKey: keyTextSchema });

export const registrationRequestSchema = registrationSchema
  .omit({ password: true })
  .extend(accountKeysSchema.shape);

export const signInRequestSchema = proofSchema.extend({ email: emailSchema });

export const keyChangeSchema = accountKeysSchema
  .partial({ passwordCredential: true, recoveryCredential: true })
  .extend(proofSchema.shape);

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(1000) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const signInResponseSchema = tokensSchema.extend({
  wrappedKeys: z
    .object({ password: z.string(), recoveryCode: z.string() })
    .nullable()
    .describe('Null for an account that has no key yet'),
});

export type Credential = z.output<typeof credentialSchema>;
export type AccountKeys = z.output<typeof accountKeysSchema>;
export type RegistrationRequest = z.output<typeof registrationRequestSchema>;
export type SignInRequest = z.output<typeof signInRequestSchema>;
export type SignInResponse = z.output<typeof signInResponseSchema>;
export type KeyChange = z.output<typeof keyChangeSchema>;
export type Tokens = z.output<typeof tokensSchema>;
