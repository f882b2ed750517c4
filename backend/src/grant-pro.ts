import { emailSchema } from '@stopfolio/core/account/accountSchemas';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import { parseArgs } from 'node:util';
import { PostgresAccountRepository } from './account/postgres-account.repository';
import { runCommand } from './common/run-command';
import { databaseEnvironmentSchema, parseEnvironment } from './config/environment';
import { closeDatabase, connectDatabase } from './database/connect-database';
import { PostgresEntitlementRepository } from './pro/postgres-entitlement.repository';

const USAGE = 'Usage: npm run grant-pro -- <email> [--until YYYY-MM-DD | --revoke]';

function parseExpiry(until: string): number {
  const expiresAt = Date.parse(`${until}T23:59:59.999Z`);
  if (!calendarDateSchema.safeParse(until).success || expiresAt < Date.now()) {
    throw new Error(`--until (${until}) must be a date in the form YYYY-MM-DD, today or later`);
  }
  return expiresAt;
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { until: { type: 'string' }, revoke: { type: 'boolean', default: false } },
  });
  const { until, revoke } = values;
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1 || (until !== undefined && revoke)) {
    throw new Error(USAGE);
  }
  const expiresAt = until === undefined ? null : parseExpiry(until);
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const database = await connectDatabase(DATABASE_URL);
  const account = await new PostgresAccountRepository(database).findAccountByEmail(email);
  if (!account) {
    throw new Error(`no account has email (${email})`);
  }
  const repository = new PostgresEntitlementRepository(database);
  await (revoke
    ? repository.revokeEntitlements(account.id, Date.now())
    : repository.saveGrant(account.id, expiresAt));
  await closeDatabase(database);
  console.log(
    revoke
      ? `Revoked the Pro grant and purchases of ${email}`
      : `Granted Pro to ${email} ${until ? `until ${until}` : 'with no end date'}`,
  );
});
