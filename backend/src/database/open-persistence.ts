import { PostgresAccountRepository } from '../account/postgres-account.repository';
import type { Persistence } from '../app.dependencies';
import { PostgresSessionRepository } from '../auth/postgres-session.repository';
import { openDirectoryMediaStorage } from '../media/directory-media.storage';
import { PostgresEntitlementRepository } from '../pro/postgres-entitlement.repository';
import { PostgresChangeChannel } from '../sync/postgres-change.channel';
import { PostgresSyncRepository } from '../sync/postgres-sync.repository';
import { closeDatabase, connectDatabase } from './connect-database';

export async function openPersistence(
  databaseUrl: string,
  mediaDirectory: string,
  timeoutMs?: number,
): Promise<Persistence> {
  const mediaStorage = await openDirectoryMediaStorage(mediaDirectory);
  const database = await connectDatabase(databaseUrl, timeoutMs);
  const changeChannel = new PostgresChangeChannel(database);
  await changeChannel.openConnection();
  return {
    accountRepository: new PostgresAccountRepository(database),
    sessionRepository: new PostgresSessionRepository(database),
    entitlementRepository: new PostgresEntitlementRepository(database),
    syncRepository: new PostgresSyncRepository(database),
    changeChannel,
    mediaStorage,
    checkHealth: async () => {
      await Promise.all([database.$client.query('SELECT 1'), mediaStorage.assertWritable()]);
    },
    closeConnections: () => {
      changeChannel.closeConnection();
      return closeDatabase(database);
    },
  };
}
