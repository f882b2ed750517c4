import { ApiClient } from '@stopfolio/core/api/ApiClient';
import { isPurposeAllowed, settingsSchema, type Settings } from '@stopfolio/core/settings/settings';
import { KEY_ID_HEADER } from '@stopfolio/core/sync/protocol';
import type { StubServer } from './StubServer';

/** The app's real client, signed in and with `settings`, whose backend is `server`. */
export function createStubApiClient(
  server: StubServer,
  settings: Partial<Settings> = {},
): ApiClient {
  return new ApiClient({
    getServerOrigin: () => server.origin,
    isPurposeAllowed: purpose => isPurposeAllowed(settingsSchema.parse(settings), purpose),
    getSession: () => ({
      getHeaders: () => ({ Authorization: 'Bearer token', [KEY_ID_HEADER]: 'key' }),
      renewAccessToken: async () => false,
      requireSignIn: async () => {},
    }),
    recordActivity: () => undefined,
  });
}
