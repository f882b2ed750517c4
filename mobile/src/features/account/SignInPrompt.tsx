import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showSnackbar, useSnackbarStore } from '../../hooks/useSnackbarStore';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useSignInPrompt } from './useSignInPrompt';

/** These say for as long as it lasts that sync is paused. */
const ROUTES_WITH_SYNC_STATUS = ['TripList', 'Settings', 'Account'];

/** Offers to sign in, on the other screens, when sync pauses for want of a session. */
export function SignInPrompt(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { isSyncPaused, openSignIn, signInSheet } = useSignInPrompt();
  const canSignIn = useIsOnline() && isSyncPaused;

  useEffect(() => {
    const routeName = navigation.getState()?.routes.at(-1)?.name ?? 'TripList';
    if (canSignIn && !ROUTES_WITH_SYNC_STATUS.includes(routeName)) {
      const message = {
        text: t('status.signInRequired'),
        action: { label: t('join.signIn.submit'), onPress: openSignIn },
      };
      showSnackbar(message);
      return () => {
        if (useSnackbarStore.getState().message === message) {
          showSnackbar(null);
        }
      };
    }
  }, [canSignIn, navigation, openSignIn, t]);

  return signInSheet;
}
