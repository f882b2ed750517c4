import { existsSync } from 'node:fs';
import { runCommand } from './common/run-command';
import { createServerConfig, WEB_DIRECTORY } from './config/create-server-config';
import { parseEnvironment, serverEnvironmentSchema } from './config/environment';
import { createApplication } from './create-application';
import { openPersistence } from './database/open-persistence';
import { createConfiguredProviders } from './lookups/create-configured-providers';

runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const application = await createApplication({
    config: createServerConfig(environment),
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
