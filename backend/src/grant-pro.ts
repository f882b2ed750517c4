import { emailSchema } from '@stopfolio/core/account/accountSchemas';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import { parseArgs } from 'node:util';
import { OPERATOR_SOURCE } from './account/account.repository';
import { PostgresAccountRepository } from './account/postgres-account.repository';
import { runCommand } from './common/run-command';
import { databaseEnvironmentSchema, parseEnvironment } from './config/environment';
import { connectDatabase } from './database/connect-database';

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
  const repository = new PostgresAccountRepository(database);
  const account = await repository.findAccountByEmail(email);
  if (!account) {
    throw new Error(`no account has email (${email})`);
  }
  await repository.saveEntitlement({
    accountId: account.id,
    source: OPERATOR_SOURCE,
    pro: !revoke,
    expiresAt,
    checkedAt: Date.now(),
  });
  await database.$client.end();
  console.log(
    revoke
      ? `Revoked the Pro grant of ${email}`
      : `Granted Pro to ${email} ${until ? `until ${until}` : 'with no end date'}`,
  );
});
