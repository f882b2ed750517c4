import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { useAccountState } from '../account/useAccount';
import { useHasProAccess } from './useProAccess';

/** Checks at start, hourly, and on foreground, reconnection, sign-in and expiry. */
export function EntitlementTask(): null {
  const { entitlementStore } = useServices().pro;
  const isOnline = useIsOnline();
  const hasAccess = useHasProAccess();
  const accountState = useAccountState();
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
  }, [entitlementStore, isOnline, hasAccess, accountState]);
  return null;
}
