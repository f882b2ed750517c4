import type { ServerConfig } from '@stopfolio/backend/src/app.dependencies';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { readFakeProof } from '../fakes/fakePurchaseProofs';

/** Tests register many accounts from one address, so hashes are cheap and rate limits high. */
export const DEV_CONFIG: ServerConfig = {
  jwtSecret: 'development-only',
  accountByteLimit: LIMITS.accountByteCount,
  rateLimitFactor: 1000,
  trustedProxyCount: 0,
  passwordHashCost: 2 ** 8,
  includesPro: false,
  purchaseVerifiers: { appStore: { verifyProof: readFakeProof }, googlePlay: null },
};
