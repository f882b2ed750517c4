import { ApiError } from '../api/ApiError';

/** True when a look-up failed for lack of a server or provider, so that retrying cannot help. */
export function isServiceAbsent(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.kind === 'noServer' || error.code === 'provider_not_configured')
  );
}
