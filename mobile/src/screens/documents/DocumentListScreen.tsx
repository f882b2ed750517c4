import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { DocumentsTab } from './DocumentsTab';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <Screen title={t('list.title')}>
      <DocumentsTab />
    </Screen>
  );
}
