import { HttpStatus } from '@nestjs/common';
import type { Persistence } from '@stopfolio/backend/src/app.dependencies';
import { AuthService } from '@stopfolio/backend/src/auth/auth.service';
import { createApplication } from '@stopfolio/backend/src/create-application';
import express from 'express';
import { join } from 'node:path';
import { nodeCipher } from '../fakes/nodeCipher';
import { createFakeProviders } from '../providers/createFakeProviders';
import { createRegistration } from './createRegistration';
import { createSwitchRouter } from './createSwitchRouter';
import { DEV_CONFIG } from './devConfig';
import { createInMemoryPersistence } from './memory/createInMemoryPersistence';
import { TEST_LOGIN } from './testLogin';

// DATABASE_URL and MEDIA_DIRECTORY may name production's storage, which must not get the test login.
const { DEV_DATABASE_URL, DEV_MEDIA_DIRECTORY, PORT, WEB_DIRECTORY } = process.env;

async function createPersistence(): Promise<Persistence> {
  if (!DEV_DATABASE_URL) {
    return createInMemoryPersistence();
  }
  const { openPersistence } = await import('@stopfolio/backend/src/database/open-persistence');
  return openPersistence(
    DEV_DATABASE_URL,
    DEV_MEDIA_DIRECTORY || join(__dirname, '../build/media'),
  );
}

async function runDevServer(): Promise<void> {
  const persistence = await createPersistence();
  const application = await createApplication(
    {
      config: { ...DEV_CONFIG, webDirectory: WEB_DIRECTORY },
      clock: { getTimeMs: Date.now },
      lookupProviders: createFakeProviders(),
      persistence,
    },
    express().use(createSwitchRouter()),
  );
  await application
    .get(AuthService)
    .registerAccount(await createRegistration(nodeCipher, TEST_LOGIN))
    .catch(error => {
      if (error.status !== HttpStatus.CONFLICT) {
        throw error;
      }
    });
  await application.listen(Number(PORT || 3001), '127.0.0.1');
  const origin = await application.getUrl();
  console.log(`Development server: ${origin} (API reference at /docs)`);
  console.log(
    `Storage: ${DEV_DATABASE_URL ? 'PostgreSQL' : 'in memory (set DEV_DATABASE_URL to keep data)'}`,
  );
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  process.on('disconnect', () => process.exit());
  process.send?.({ origin, processId: process.pid });
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
