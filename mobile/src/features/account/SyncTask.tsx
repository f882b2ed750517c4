import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { reindexUnreadableRecords } from '@stopfolio/core/sync/syncBacklog';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { createLazyComponent } from '../../components/LazyComponent';
import { useServices } from '../../services/useServices';
import { useAccountState } from './useAccount';

const SignInSheet = createLazyComponent(async () => (await import('./SignInSheet')).SignInSheet);

export function SyncTask(): ReactNode {
  const { t } = useTranslation('account');
  const { store, account } = useServices();
  const { syncEngine } = account;
  const { status } = useAccountState();
  const isAllowed = isPurposeAllowed(useSettings(), 'sync');
  const canSync = useIsOnline() && isAllowed;
  const needsSignIn = canSync && status === 'signInRequired';
  const [isSigningIn, setIsSigningIn] = useState(false);

  useEffect(() => {
    // After a failure the records stay counted in sync status, and the next start tries again.
    reindexUnreadableRecords(store).catch(() => undefined);
    const stopSyncing = syncEngine.startSyncing();
    const subscription = AppState.addEventListener('change', state =>
      syncEngine.setForeground(state !== 'background'),
    );
    return () => {
      subscription.remove();
      void stopSyncing();
    };
  }, [store, syncEngine]);

  useEffect(() => {
    if (canSync) {
      void syncEngine.syncNow();
    }
  }, [canSync, syncEngine]);

  useEffect(() => {
    if (needsSignIn) {
      showSnackbar({
        text: t('status.signInRequired'),
        action: { label: t('join.signIn.submit'), onPress: () => setIsSigningIn(true) },
      });
    }
  }, [needsSignIn, t]);

  return isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />;
}
