import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a screen that failed to render. Its header still reaches the Emergency Card. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  return (
    <Screen title={t('appName')} isRoot={!navigation?.canGoBack()}>
      <EmptyState
        icon={TriangleAlert}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('tryAgain'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
