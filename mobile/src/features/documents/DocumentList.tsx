import { groupDocuments } from '@stopfolio/core/documents/listDocuments';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAddButton } from '../../components/FloatingAddButton';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { VirtualList } from '../../components/VirtualList';
import { useToday } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { DocumentNotices } from './DocumentNotices';
import { DocumentRow } from './DocumentRow';
import { useDocuments } from './useDocuments';

export interface DocumentListProps {
  /** Without a trip, every document is listed. */
  trip?: Trip;
}

export function DocumentList({ trip }: DocumentListProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const today = useToday();
  const documents = useDocuments(trip?.id);
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('DocumentEditor', trip ? { tripId: trip.id } : {}),
  };

  if (!documents) {
    return <LoadingState />;
  }
  if (documents.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={addAction}
      />
    );
  }
  const rows = groupDocuments(documents).flatMap(group => [
    t(`list.groups.${trip && group.name === 'oneTrip' ? 'thisTrip' : group.name}`),
    ...group.documents,
  ]);
  return (
    <Column fills>
      <VirtualList
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        ListHeaderComponent={<DocumentNotices trip={trip} documents={documents} today={today} />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Section title={item} />
          ) : (
            <DocumentRow document={item} today={today} />
          )
        }
      />
      <FloatingAddButton {...addAction} />
    </Column>
  );
}
