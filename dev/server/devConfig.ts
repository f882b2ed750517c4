import type { ServerConfig } from '@stopfolio/backend/src/app.dependencies';
import { LIMITS } from '@stopfolio/core/foundation/limits';

/** Tests register many accounts from one address, so hashes are cheap and rate limits high. */
export const DEV_CONFIG: ServerConfig = {
  jwtSecret: 'development-only',
  accountByteLimit: LIMITS.accountByteCount,
  rateLimitFactor: 100,
  trustedProxyCount: 0,
  passwordHashCost: 2 ** 8,
};
