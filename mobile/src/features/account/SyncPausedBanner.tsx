import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSignInPrompt } from './useSignInPrompt';

export function SyncPausedBanner(): ReactNode {
  const { t } = useTranslation('account');
  const { isSyncPaused, openSignIn, signInSheet } = useSignInPrompt();
  return (
    <>
      {isSyncPaused && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t('status.signInRequired')}
          action={{ label: t('join.signIn.submit'), onPress: openSignIn }}
        />
      )}
      {signInSheet}
    </>
  );
}
