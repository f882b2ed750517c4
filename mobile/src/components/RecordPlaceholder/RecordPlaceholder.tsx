import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';

export interface RecordPlaceholderProps {
  isMissing: boolean;
}

/** Stands in for a screen whose record is still loading, or is not on this device. */
export function RecordPlaceholder({ isMissing }: RecordPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!isMissing) {
    return <LoadingState />;
  }
  return (
    <Screen title={t('missing.screenTitle')}>
      <EmptyState
        icon={SearchX}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => navigation.navigate('Trash') }}
      />
    </Screen>
  );
}
