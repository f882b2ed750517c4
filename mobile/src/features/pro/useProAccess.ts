import { hasProAccess, type ProFeature } from '@stopfolio/core/pro/proAccess';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import type { RootRouteParams } from '../../routes/RootRouteParams';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';

export interface ProAccess {
  hasAccess: boolean;
  /** Runs `action` now or, if the user unlocks Pro on the Paywall, on the return from it. */
  runWithAccess: (action: () => void, example?: RootRouteParams['Paywall']['example']) => void;
}

export function useHasProAccess(): boolean {
  const { subscribeToChanges, getEntitlement } = useServices().pro.entitlementStore;
  const timeMs = useCurrentTimeMs();
  return useSyncExternalStore(subscribeToChanges, () => hasProAccess(getEntitlement(), timeMs));
}

export function useProAccess(feature: ProFeature): ProAccess {
  const navigation = useAppNavigation();
  const hasAccess = useHasProAccess();
  const { pro, adapters } = useServices();
  const pendingAction = useRef<() => void>(null);
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        if (hasProAccess(pro.entitlementStore.getEntitlement(), adapters.clock.getTimeMs())) {
          action?.();
        }
      }),
    [navigation, pro, adapters],
  );
  return {
    hasAccess,
    runWithAccess(action, example) {
      if (hasAccess) {
        return action();
      }
      pendingAction.current = action;
      navigation.navigate('Paywall', { feature, ...(example && { example }) });
    },
  };
}
