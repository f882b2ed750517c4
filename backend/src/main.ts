import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD_HASH_COST } from './auth/secrets';
import { runCommand } from './common/run-command';
import { parseEnvironment, serverEnvironmentSchema } from './config/environment';
import { createApplication } from './create-application';
import { openPersistence } from './database/open-persistence';
import { createConfiguredProviders } from './lookups/create-configured-providers';

const WEB_DIRECTORY = join(__dirname, '../../frontend/dist');

runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const application = await createApplication({
    config: {
      jwtSecret: environment.JWT_SECRET,
      accountByteLimit: environment.accountByteLimit,
      rateLimitFactor: environment.RATE_LIMIT_FACTOR,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      passwordHashCost: PASSWORD_HASH_COST,
      webDirectory: WEB_DIRECTORY,
    },
    clock: { getTimeMs: Date.now },
    lookupProviders: createConfiguredProviders(process.env),
    persistence: await openPersistence(environment.DATABASE_URL, environment.MEDIA_DIRECTORY),
  });
  await application.enableShutdownHooks().listen(environment.PORT, environment.HOST);
  console.log(`Stopfolio is listening on ${await application.getUrl()}`);
  if (!existsSync(WEB_DIRECTORY)) {
    console.warn(`The computer app is not built (${WEB_DIRECTORY}): run npm run build`);
  }
});
