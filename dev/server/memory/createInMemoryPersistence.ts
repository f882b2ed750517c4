import type { Persistence } from '@stopfolio/backend/src/app.dependencies';
import { InMemoryAccountRepository } from './InMemoryAccountRepository';
import { InMemoryEntitlementRepository } from './InMemoryEntitlementRepository';
import { InMemoryMediaStorage } from './InMemoryMediaStorage';
import { InMemorySessionRepository } from './InMemorySessionRepository';
import { InMemorySyncRepository } from './InMemorySyncRepository';
import type { InMemoryTables } from './InMemoryTables';

export function createInMemoryPersistence(tables: InMemoryTables = new Map()): Persistence {
  return {
    accountRepository: new InMemoryAccountRepository(tables),
    sessionRepository: new InMemorySessionRepository(tables),
    entitlementRepository: new InMemoryEntitlementRepository(tables),
    syncRepository: new InMemorySyncRepository(tables),
    mediaStorage: new InMemoryMediaStorage(),
    checkHealth: () => Promise.resolve(),
    closeConnections: () => Promise.resolve(),
  };
}
