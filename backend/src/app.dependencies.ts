import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { AccountRepository } from './account/account.repository';
import type { SessionRepository } from './auth/session.repository';
import type { LookupProviders } from './lookups/lookup-providers';
import type { MediaStorage } from './media/media.storage';
import type { EntitlementRepository } from './pro/entitlement.repository';
import type { PurchaseVerifiers } from './pro/purchase-verifier';
import { ChangeChannel } from './sync/change.channel';
import type { SyncRepository } from './sync/sync.repository';

// Abstract classes serve as both the contract and the injection token.

export abstract class ServerClock implements Pick<Clock, 'getTimeMs'> {
  abstract getTimeMs(): number;
}

export abstract class ServerConfig {
  abstract readonly jwtSecret: string;
  abstract readonly accountByteLimit: number;
  /** Multiplies every rate limit. */
  abstract readonly rateLimitFactor: number;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  abstract readonly trustedProxyCount: number;
  /** Without it, anyone can register. */
  abstract readonly invitationCode?: string;
  /** Gives every account Pro. */
  abstract readonly includesPro: boolean;
  abstract readonly purchaseVerifiers: PurchaseVerifiers;
  /** A build of the computer app. Without it, only the API is served. */
  abstract readonly webDirectory?: string;
}

export abstract class Persistence {
  abstract readonly accountRepository: AccountRepository;
  abstract readonly sessionRepository: SessionRepository;
  abstract readonly entitlementRepository: EntitlementRepository;
  abstract readonly syncRepository: SyncRepository;
  abstract readonly changeChannel: ChangeChannel;
  abstract readonly mediaStorage: MediaStorage;
  /** Rejects when the database or the media storage is unavailable. */
  abstract checkHealth(): Promise<void>;
  abstract closeConnections(): Promise<void>;
}

/** Everything that an entry point hands to the application. */
export interface AppDependencies {
  config: ServerConfig;
  clock: ServerClock;
  persistence: Persistence;
  lookupProviders: LookupProviders;
}
