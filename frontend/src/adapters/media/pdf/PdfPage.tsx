import { shadows } from '@stopfolio/mobile/src/theme/tokens';
import { RenderingCancelledException, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readTextItems } from './readTextItems';

/** Safari's limit. */
const MAX_CANVAS_PIXEL_COUNT = 16_000_000;
/** Oversampling keeps the bars of a ticket's code even on a low-density screen. */
const MIN_PIXEL_RATIO = 2;

export interface PdfPageProps {
  page: PDFPageProxy;
  width: number;
  height: number;
  /** A page far from the viewport keeps its size but holds no canvas. */
  isNearViewport: boolean;
  onError: () => void;
}

export function PdfPage({ page, width, height, isNearViewport, onError }: PdfPageProps): ReactNode {
  const { t } = useTranslation('media');
  const containerRef = useRef<HTMLDivElement>(null);
  const [renderedWidth, setRenderedWidth] = useState(0);

  useEffect(() => {
    const container = containerRef.current!;
    if (!isNearViewport) {
      container.replaceChildren();
      setRenderedWidth(0);
      return;
    }
    const pixelRatio = Math.min(
      Math.max(MIN_PIXEL_RATIO, devicePixelRatio),
      Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)),
    );
    const viewport = page.getViewport({
      scale: (width * pixelRatio) / page.getViewport({ scale: 1 }).width,
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    const renderTask = page.render({ canvas, viewport });
    Promise.all([readTextItems(page), renderTask.promise]).then(
      ([items]) => {
        // Screen readers read a canvas's fallback content.
        canvas.textContent = items.map(item => item.str).join(' ');
        container.replaceChildren(canvas);
        setRenderedWidth(width);
      },
      error => error instanceof RenderingCancelledException || onError(),
    );
    return () => renderTask.cancel();
  }, [page, width, height, isNearViewport, onError]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={t('viewer.page', { number: page.pageNumber })}
      aria-busy={renderedWidth !== width}
      style={{
        width,
        height,
        flex: 'none',
        marginInline: 'auto',
        background: 'white',
        boxShadow: shadows.panel,
      }}
    />
  );
}
