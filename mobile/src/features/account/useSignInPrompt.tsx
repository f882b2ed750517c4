import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import { useCallback, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createLazyComponent } from '../../components/LazyComponent';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useSettings } from '../../hooks/useSettings';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAccountState } from './useAccount';

const SignInSheet = createLazyComponent(async () => (await import('./SignInSheet')).SignInSheet);

export interface SignInPromptState {
  /** Sync is switched on, but its session has ended. */
  isSyncPaused: boolean;
  openSignIn: () => void;
  /** The caller renders this, also once sync has resumed: it may show a new recovery code. */
  signInSheet: ReactNode;
}

export function useSignInPrompt(): SignInPromptState {
  const { describeError } = useErrorMessages();
  const { status } = useAccountState();
  const [isSigningIn, setIsSigningIn] = useState(false);

  function handleSheetError(error: unknown): void {
    setIsSigningIn(false);
    showSnackbar({ text: describeError(error) });
  }

  return {
    isSyncPaused: isPurposeAllowed(useSettings(), 'sync') && status === 'signInRequired',
    openSignIn: useCallback(() => setIsSigningIn(true), []),
    signInSheet: isSigningIn && (
      <ErrorBoundary fallback={null} onError={handleSheetError}>
        <SignInSheet onClose={() => setIsSigningIn(false)} />
      </ErrorBoundary>
    ),
  };
}
