import { capabilitiesSchema, type Capabilities } from '@stopfolio/core/api/capabilities';
import type { RequestPurpose } from '@stopfolio/core/api/requestPurposes';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useServices } from '../services/useServices';
import { useIsOnline } from './useIsOnline';
import { useSettings } from './useSettings';
import { useLocalValue } from './useStoreQuery';

type ServicePurpose = RequestPurpose & keyof Capabilities;

/** What the server last said that it offers. It is asked only while `purpose` is switched on. */
export function useCapabilities(purpose: ServicePurpose | 'sync'): Capabilities | null | undefined {
  const { store, apiClient } = useServices();
  const isAllowed = isPurposeAllowed(useSettings(), purpose);
  const origin = apiClient.getServerOrigin();
  const key = `capabilities:${origin}`;
  useQuery({
    queryKey: [key],
    enabled: useIsOnline() && isAllowed && origin !== null,
    staleTime: millisecondsInHour,
    async queryFn() {
      const capabilities = capabilitiesSchema.parse(
        await apiClient.requestJson({ purpose, path: '/capabilities' }),
      );
      await store.setLocalValue(key, capabilities);
      return capabilities;
    },
  });
  return useLocalValue<Capabilities>(key);
}

/** False once the server has said that it lacks the service. */
export function useIsOffered(purpose: ServicePurpose): boolean {
  return useCapabilities(purpose)?.[purpose] ?? true;
}
