import type { Attachment } from '@stopfolio/core/records/attachment';
import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/useServices';
import { MissingFileState } from './MissingFileState';
import { useMediaUri } from './useMediaUri';

export interface PdfViewerModalProps {
  attachment: Attachment;
  onClose: () => void;
}

export function PdfViewerModal({
  attachment: { mediaId, name },
  onClose,
}: PdfViewerModalProps): ReactNode {
  const { t } = useTranslation('media');
  const { PdfViewer, mediaFiles } = useServices().adapters;
  const uri = useMediaUri(mediaId);
  const [subtitle, setSubtitle] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const readBytes = useCallback(() => mediaFiles.readFile(mediaId), [mediaFiles, mediaId]);
  const handleError = useCallback(() => setHasFailed(true), []);
  const handlePageChange = useCallback(
    (pageIndex: number, total: number) =>
      setSubtitle(t('viewer.pagePosition', { number: pageIndex + 1, total })),
    [t],
  );
  const title = name || t('attachment.pdf');

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <Screen title={title} subtitle={subtitle} width="full" onClose={onClose}>
        {uri === null && <MissingFileState />}
        {hasFailed && (
          <EmptyState
            icon={FileX}
            title={t('viewer.pdfFailedTitle')}
            message={t('viewer.pdfFailedMessage')}
          />
        )}
        {uri && !hasFailed ? (
          <PdfViewer
            uri={uri}
            readBytes={readBytes}
            onPageChange={handlePageChange}
            onError={handleError}
          />
        ) : null}
      </Screen>
    </FullScreenModal>
  );
}
