import { LIMITS } from '@stopfolio/core/foundation/limits';
import * as z from 'zod';

const MEGABYTE = 1024 * 1024;
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_ALPHABET_SIZE = 10;

const requiredTextSchema = z.string({ error: 'must be set' });

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must begin with postgresql://'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    JWT_SECRET: requiredTextSchema.refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_ALPHABET_SIZE,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
    MEDIA_DIRECTORY: requiredTextSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    ACCOUNT_LIMIT_MB: z.coerce
      .number()
      .positive()
      .default(LIMITS.accountByteCount / MEGABYTE),
  })
  .transform(values => ({ ...values, accountByteLimit: values.ACCOUNT_LIMIT_MB * MEGABYTE }));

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
