import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { useEvictingBrowser } from './useEvictingBrowser';

export function EvictionNotice(): ReactNode {
  const { t } = useTranslation('account');
  const browser = useEvictingBrowser();
  const { openSignIn, signInSheet } = useSignInPrompt();
  return (
    <>
      {browser && (
        <Notice
          message={t(`eviction.${browser}`)}
          action={{ label: t('guest.action'), onPress: openSignIn }}
        />
      )}
      {signInSheet}
    </>
  );
}
