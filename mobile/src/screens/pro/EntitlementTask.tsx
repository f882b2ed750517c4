import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { useHasProAccess } from './useProAccess';

/** Checks at start, hourly, on foreground, on reconnection and when the entitlement expires. */
export function EntitlementTask(): null {
  const { entitlementStore } = useServices().pro;
  const isOnline = useIsOnline();
  const hasAccess = useHasProAccess();
  useEffect(() => {
    const checkEntitlement = (): void => void entitlementStore.checkEntitlement();
    checkEntitlement();
    const timer = setInterval(checkEntitlement, millisecondsInHour);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkEntitlement();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [entitlementStore, isOnline, hasAccess]);
  return null;
}
