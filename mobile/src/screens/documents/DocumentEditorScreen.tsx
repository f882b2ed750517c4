import type { ReactNode } from 'react';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { useOpenedRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useIncomingAttachmentStore } from '../../features/media/incomingAttachmentStore';
import { DocumentForm } from '../../features/documents/DocumentForm';

export interface DocumentEditorScreenProps {
  tripId?: string;
  documentId?: string;
  /** The media id of the first of the files that just arrived, which become the pages. */
  pageId?: string;
}

export function DocumentEditorScreen({
  tripId,
  documentId,
  pageId,
}: DocumentEditorScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const document = useOpenedRecord('document', documentId);
  if (documentId && !document) {
    return <RecordPlaceholder isMissing={document === null} />;
  }
  const pages = pageId ? useIncomingAttachmentStore.getState().attachments : [];
  const title = pages[0]?.name.replace(/\.\w+$/, '');
  return (
    <DocumentForm
      draftKey={`document:${documentId ?? pageId ?? tripId ?? 'new'}`}
      document={document ?? null}
      initialData={document?.data ?? { tripId, pages, title }}
      onSaved={({ id }) =>
        pageId ? navigation.replace('DocumentDetail', { documentId: id }) : navigation.goBack()
      }
    />
  );
}
