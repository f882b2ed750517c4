import { LIMITS } from '@stopfolio/core/foundation/limits';
import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { normalizeInvitationCode } from '../auth/invitation-code';

const MEGABYTE = 1024 * 1024;
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_ALPHABET_SIZE = 10;
const MIN_INVITATION_CODE_LENGTH = 8;

const requiredTextSchema = z.string({ error: 'must be set' });

/** A variable that `loadKey` converts. If that throws, the variable is reported with `message`. */
function createKeySchema<Key>(loadKey: (value: string) => Key, message: string): z.ZodType<Key> {
  return z.string().transform((value, context) => {
    try {
      return loadKey(value);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must begin with postgresql://'),
});

export const mediaEnvironmentSchema = z.object({ MEDIA_DIRECTORY: requiredTextSchema });

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    JWT_SECRET: requiredTextSchema.refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_ALPHABET_SIZE,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
    ...mediaEnvironmentSchema.shape,
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    ACCOUNT_LIMIT_MB: z.coerce
      .number()
      .positive()
      .default(LIMITS.accountByteCount / MEGABYTE),
    INVITATION_CODE: z
      .string()
      .refine(
        code => normalizeInvitationCode(code).length >= MIN_INVITATION_CODE_LENGTH,
        `must have at least ${MIN_INVITATION_CODE_LENGTH} letters or digits`,
      )
      .optional(),
    PRO_FOR_ALL_ACCOUNTS: z.stringbool({ error: 'must be true or false' }).default(false),
    STORE_APP_ID: z.string().default('app.stopfolio'),
    APPLE_ROOT_CERTIFICATE_FILE: createKeySchema(
      path => new X509Certificate(readFileSync(path)),
      'must be the path of a readable certificate (AppleRootCA-G3.cer)',
    ).optional(),
    GOOGLE_PLAY_PUBLIC_KEY: createKeySchema(
      text => createPublicKey({ key: Buffer.from(text, 'base64'), format: 'der', type: 'spki' }),
      "must be the Base64 licensing key from the app's Play Console",
    ).optional(),
  })
  .transform(values => ({ ...values, accountByteLimit: values.ACCOUNT_LIMIT_MB * MEGABYTE }));

export type ServerEnvironment = z.output<typeof serverEnvironmentSchema>;

/** Treats a blank variable as unset. The error is one line that names variables, never values. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
