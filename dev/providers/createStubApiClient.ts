import { ApiClient } from '@stopfolio/core/api/ApiClient';
import { isPurposeAllowed, settingsSchema, type Settings } from '@stopfolio/core/settings/settings';
import type { StubServer } from './StubServer';

/** The app's real client, as a guest with `settings`, whose backend is `server`. */
export function createStubApiClient(
  server: StubServer,
  settings: Partial<Settings> = {},
): ApiClient {
  return new ApiClient({
    getServerOrigin: () => server.origin,
    isPurposeAllowed: purpose => isPurposeAllowed(settingsSchema.parse(settings), purpose),
    getAccessToken: () => null,
    recordActivity: () => undefined,
  });
}
