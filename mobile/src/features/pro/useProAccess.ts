import { hasProAccess, type ProFeature } from '@stopfolio/core/pro/proAccess';
import { useSyncExternalStore } from 'react';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';

export interface ProAccess {
  hasAccess: boolean;
  /** Runs `action`, or opens the Paywall at this feature. */
  runWithAccess: (action: () => void) => void;
}

export function useHasProAccess(): boolean {
  const { subscribeToChanges, getEntitlement } = useServices().pro.entitlementStore;
  const timeMs = useCurrentTimeMs();
  return useSyncExternalStore(subscribeToChanges, () => hasProAccess(getEntitlement(), timeMs));
}

export function useProAccess(feature: ProFeature): ProAccess {
  const navigation = useAppNavigation();
  const hasAccess = useHasProAccess();
  return {
    hasAccess,
    runWithAccess: action => (hasAccess ? action() : navigation.navigate('Paywall', { feature })),
  };
}
