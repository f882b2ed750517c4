import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function MissingFileState(): ReactNode {
  const { t } = useTranslation('media');
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('viewer.missingTitle')}
      message={t('viewer.missingMessage')}
    />
  );
}
