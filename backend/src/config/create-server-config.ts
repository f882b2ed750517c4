import { join } from 'node:path';
import type { ServerConfig } from '../app.dependencies';
import { AppStoreVerifier } from '../pro/app-store.verifier';
import { GooglePlayVerifier } from '../pro/google-play.verifier';
import type { ServerEnvironment } from './environment';

export const WEB_DIRECTORY = join(__dirname, '../../../frontend/dist');

export function createServerConfig(environment: ServerEnvironment): ServerConfig {
  const {
    APPLE_ROOT_CERTIFICATE_FILE: appleRoot,
    GOOGLE_PLAY_PUBLIC_KEY: googleKey,
    STORE_APP_ID: appId,
  } = environment;
  return {
    jwtSecret: environment.JWT_SECRET,
    accountByteLimit: environment.accountByteLimit,
    rateLimitFactor: environment.RATE_LIMIT_FACTOR,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    invitationCode: environment.INVITATION_CODE,
    includesPro: environment.PRO_FOR_ALL_ACCOUNTS,
    purchaseVerifiers: {
      appStore: appleRoot ? new AppStoreVerifier(appleRoot, appId) : null,
      googlePlay: googleKey ? new GooglePlayVerifier(googleKey, appId) : null,
    },
    webDirectory: WEB_DIRECTORY,
  };
}
