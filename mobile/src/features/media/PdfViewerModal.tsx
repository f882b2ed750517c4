import type { Attachment } from '@stopfolio/core/records/attachment';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { Screen } from '../../components/Screen';
import { PdfContent } from './PdfContent';

export interface PdfViewerModalProps {
  attachment: Attachment;
  onClose: () => void;
}

export function PdfViewerModal({
  attachment: { mediaId, name },
  onClose,
}: PdfViewerModalProps): ReactNode {
  const { t } = useTranslation('media');
  const [subtitle, setSubtitle] = useState<string>();
  const handlePageChange = useCallback(
    (pageIndex: number, total: number) =>
      setSubtitle(t('viewer.pagePosition', { number: pageIndex + 1, total })),
    [t],
  );
  const title = name || t('attachment.pdf');

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <Screen title={title} subtitle={subtitle} width="full" onClose={onClose}>
        <PdfContent mediaId={mediaId} onPageChange={handlePageChange} />
      </Screen>
    </FullScreenModal>
  );
}
