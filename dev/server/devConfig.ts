import type { ServerConfig } from '@stopfolio/backend/src/app.dependencies';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { readFakeProof } from '../fakes/fakePurchaseProofs';

/** Tests register many accounts from one address, so rate limits are high. */
export const DEV_CONFIG: ServerConfig = {
  jwtSecret: 'development-only',
  accountByteLimit: LIMITS.accountByteCount,
  rateLimitFactor: 1000,
  trustedProxyCount: 0,
  includesPro: false,
  purchaseVerifiers: { appStore: { verifyProof: readFakeProof }, googlePlay: null },
};
