import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { DocumentList } from '../../features/documents/DocumentList';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Screen title={t('list.title')}>
      <DocumentList />
    </Screen>
  );
}
