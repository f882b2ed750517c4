import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { createLazyComponent } from '../../components/LazyComponent';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAccountState } from './useAccount';

const SignInSheet = createLazyComponent(async () => (await import('./SignInSheet')).SignInSheet);

/** Offers to sign in, on any screen, when sync is paused for want of a session. */
export function SignInPrompt(): ReactNode {
  const { t } = useTranslation('account');
  const { describeError } = useErrorMessages();
  const { status } = useAccountState();
  const isAllowed = isPurposeAllowed(useSettings(), 'sync');
  const needsSignIn = useIsOnline() && isAllowed && status === 'signInRequired';
  const [isSigningIn, setIsSigningIn] = useState(false);

  useEffect(() => {
    if (needsSignIn) {
      showSnackbar({
        text: t('status.signInRequired'),
        action: { label: t('join.signIn.submit'), onPress: () => setIsSigningIn(true) },
      });
    }
  }, [needsSignIn, t]);

  function handleSheetError(error: unknown): void {
    setIsSigningIn(false);
    showSnackbar({ text: describeError(error) });
  }

  return (
    isSigningIn && (
      <ErrorBoundary fallback={null} onError={handleSheetError}>
        <SignInSheet onClose={() => setIsSigningIn(false)} />
      </ErrorBoundary>
    )
  );
}
