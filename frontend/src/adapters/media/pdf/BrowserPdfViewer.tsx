import type { PdfViewerProps } from '@stopfolio/mobile/src/adapters/PdfViewer';
import { Column } from '@stopfolio/mobile/src/components/Column';
import { IconButton } from '@stopfolio/mobile/src/components/IconButton';
import { LoadingState } from '@stopfolio/mobile/src/components/LoadingState';
import { Row } from '@stopfolio/mobile/src/components/Row';
import { MeasuredView } from '@stopfolio/mobile/src/components/MeasuredView';
import { spacing } from '@stopfolio/mobile/src/theme/tokens';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openPdf } from './openPdf';
import { PdfPageList } from './PdfPageList';

const ZOOM_STEP = 1.5;
const MAX_ZOOM_LEVEL = 4;

export function BrowserPdfViewer({ readBytes, onPageChange, onError }: PdfViewerProps): ReactNode {
  const { t } = useTranslation('media');
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const [zoomLevel, setZoomLevel] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    readBytes()
      .then(bytes => openPdf(bytes ?? new Uint8Array(), controller.signal))
      .then(setPages, () => controller.signal.aborted || onError());
    return () => controller.abort();
  }, [readBytes, onError]);

  if (!pages) {
    return <LoadingState />;
  }
  return (
    <Column fills style={{ paddingBottom: spacing.md }}>
      <MeasuredView>
        {size => (
          <PdfPageList
            pages={pages}
            viewportSize={size}
            zoom={ZOOM_STEP ** zoomLevel}
            onPageChange={onPageChange}
            onError={onError}
          />
        )}
      </MeasuredView>
      <Row justify="center">
        <IconButton
          icon={ZoomOut}
          label={t('viewer.zoomOut')}
          disabled={zoomLevel === 0}
          onPress={() => setZoomLevel(zoomLevel - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('viewer.zoomIn')}
          disabled={zoomLevel === MAX_ZOOM_LEVEL}
          onPress={() => setZoomLevel(zoomLevel + 1)}
        />
      </Row>
    </Column>
  );
}
