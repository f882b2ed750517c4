import type { ReactNode } from 'react';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useIncomingBatch } from '../../features/media/useIncomingBatch';
import { DocumentForm } from '../../features/documents/DocumentForm';

export interface DocumentEditorScreenProps {
  tripId?: string;
  documentId?: string;
  /** Names the files that just arrived, which become the pages. */
  batchId?: string;
}

export function DocumentEditorScreen({
  tripId,
  documentId,
  batchId,
}: DocumentEditorScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const document = useOpenedRecord('document', documentId);
  const pages = useIncomingBatch(batchId);
  if (!pages || (documentId && !document)) {
    return <RecordPlaceholder isMissing={Boolean(documentId) && document === null} />;
  }
  const title = pages[0]?.name.replace(/\.\w+$/, '');
  return (
    <DocumentForm
      draftKey={`document:${documentId ?? batchId ?? tripId ?? 'new'}`}
      document={document ?? null}
      initialData={document?.data ?? { tripId, pages, title }}
      onSaved={({ id }) =>
        batchId ? navigation.replace('DocumentDetail', { documentId: id }) : navigation.goBack()
      }
    />
  );
}
