import { PostgresAccountRepository } from '../account/postgres-account.repository';
import type { Persistence } from '../app.dependencies';
import { PostgresSessionRepository } from '../auth/postgres-session.repository';
import { openDirectoryMediaStorage } from '../media/directory-media.storage';
import { PostgresSyncRepository } from '../sync/postgres-sync.repository';
import { connectDatabase } from './connect-database';

export async function openPersistence(
  databaseUrl: string,
  mediaDirectory: string,
): Promise<Persistence> {
  const mediaStorage = await openDirectoryMediaStorage(mediaDirectory);
  const database = await connectDatabase(databaseUrl);
  return {
    accountRepository: new PostgresAccountRepository(database),
    sessionRepository: new PostgresSessionRepository(database),
    syncRepository: new PostgresSyncRepository(database),
    mediaStorage,
    checkHealth: async () => {
      await Promise.all([database.$client.query('SELECT 1'), mediaStorage.assertWritable()]);
    },
    closeConnections: () => database.$client.end(),
  };
}
