import type { RequestPurpose } from '@stopfolio/core/api/requestPurposes';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';

/** Why a request for `purpose` would fail without being sent, or null when it can be made. */
export function useLookupBlocker(purpose: RequestPurpose): 'blocked' | 'unreachable' | null {
  const isOnline = useIsOnline();
  if (!isPurposeAllowed(useSettings(), purpose)) {
    return 'blocked';
  }
  return isOnline ? null : 'unreachable';
}
