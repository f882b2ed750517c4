import type { Persistence } from '@stopfolio/backend/src/app.dependencies';
import { ListenerSet } from '@stopfolio/core/foundation/async/ListenerSet';
import { InMemoryAccountRepository } from './InMemoryAccountRepository';
import { InMemoryEntitlementRepository } from './InMemoryEntitlementRepository';
import { InMemoryMediaStorage } from './InMemoryMediaStorage';
import { InMemorySessionRepository } from './InMemorySessionRepository';
import { InMemorySyncRepository } from './InMemorySyncRepository';
import type { InMemoryTables } from './InMemoryTables';

export function createInMemoryPersistence(tables: InMemoryTables = new Map()): Persistence {
  const listeners = new ListenerSet<string | null>();
  return {
    changeChannel: {
      addListener: listeners.addListener,
      publishChange: accountId => listeners.emitEvent(accountId),
    },
    accountRepository: new InMemoryAccountRepository(tables),
    sessionRepository: new InMemorySessionRepository(tables),
    entitlementRepository: new InMemoryEntitlementRepository(tables),
    syncRepository: new InMemorySyncRepository(tables),
    mediaStorage: new InMemoryMediaStorage(),
    checkHealth: () => Promise.resolve(),
    closeConnections: () => Promise.resolve(),
  };
}
