import { useQuery } from '@tanstack/react-query';
import type { BrowserKind } from '../../adapters/PlatformAdapters';
import { useServices } from '../../services/useServices';
import { useAccountState } from '../account/useAccount';

/** The browser reports no event when the user installs the app or answers its prompt. */
const POLL_INTERVAL_MS = 3000;

/** The browser's kind while it may delete the only copy of the trips; undefined until that is known. */
export function useEvictingBrowser(): BrowserKind | null | undefined {
  const { findEvictingBrowser } = useServices().adapters;
  const isAtRisk = useAccountState().status === 'guest' && findEvictingBrowser !== undefined;
  const { data, isError } = useQuery({
    queryKey: ['evictingBrowser'],
    queryFn: async () => findEvictingBrowser?.() ?? null,
    enabled: isAtRisk,
    refetchInterval: query => (query.state.data ? POLL_INTERVAL_MS : false),
  });
  return isAtRisk && !isError ? data : null;
}
