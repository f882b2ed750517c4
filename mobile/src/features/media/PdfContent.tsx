import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PdfViewerProps } from '../../adapters/PdfViewer';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../services/useServices';
import { MissingFileState } from './MissingFileState';
import { useMediaUri } from './useMediaUri';

const ignorePageChange = (): void => {};

export interface PdfContentProps extends Partial<Pick<PdfViewerProps, 'onPageChange'>> {
  mediaId: string;
}

/** The pages of a stored PDF, or the reason why they cannot be shown. */
export function PdfContent({
  mediaId,
  onPageChange = ignorePageChange,
}: PdfContentProps): ReactNode {
  const { t } = useTranslation('media');
  const { PdfViewer, mediaFiles } = useServices().adapters;
  const uri = useMediaUri(mediaId);
  const [hasFailed, setHasFailed] = useState(false);
  const readBytes = useCallback(() => mediaFiles.readFile(mediaId), [mediaFiles, mediaId]);
  const handleError = useCallback(() => setHasFailed(true), []);
  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        title={t('viewer.pdfFailedTitle')}
        message={t('viewer.pdfFailedMessage')}
      />
    );
  }
  return uri ? (
    <PdfViewer uri={uri} readBytes={readBytes} onPageChange={onPageChange} onError={handleError} />
  ) : (
    uri === null && <MissingFileState />
  );
}
