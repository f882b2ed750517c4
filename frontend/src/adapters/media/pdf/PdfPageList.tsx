import type { Size } from '@stopfolio/core/foundation/geometry';
import type { PdfViewerProps } from '@stopfolio/mobile/src/adapters/PdfViewer';
import { sizes, spacing } from '@stopfolio/mobile/src/theme/tokens';
import type { PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { PdfPage } from './PdfPage';

export interface PdfPageListProps extends Pick<PdfViewerProps, 'onPageChange' | 'onError'> {
  pages: PDFPageProxy[];
  viewportSize: Size;
  zoom: number;
}

const PAGE_GAP = spacing.md;

export function PdfPageList({
  pages,
  viewportSize,
  zoom,
  onPageChange,
  onError,
}: PdfPageListProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [scrollTop, setScrollTop] = useState(0);
  const width = Math.min(viewportSize.width - 2 * PAGE_GAP, sizes.contentWidth) * zoom;

  let contentHeight = 0;
  const layouts = pages.map(page => {
    const viewport = page.getViewport({ scale: 1 });
    const layout = { page, top: contentHeight, height: (width * viewport.height) / viewport.width };
    contentHeight += layout.height + PAGE_GAP;
    return layout;
  });
  // The reference line moves down the viewport, so that the first and last pages are both reached.
  const referenceY = (contentHeight * scrollTop) / Math.max(1, contentHeight - viewportSize.height);
  const pageIndex = Math.max(
    0,
    layouts.findLastIndex(({ top }) => top <= referenceY),
  );
  useEffect(() => onPageChange(pageIndex, pages.length), [pageIndex, pages, onPageChange]);

  const previousWidth = useRef(width);
  useLayoutEffect(() => {
    if (previousWidth.current !== width) {
      const scroller = scrollerRef.current!;
      scroller.scrollTo(
        (width - scroller.clientWidth) / 2,
        (scrollTop * width) / previousWidth.current,
      );
      previousWidth.current = width;
    }
  }, [width, scrollTop]);

  return (
    <div
      ref={scrollerRef}
      role="document"
      tabIndex={0}
      style={SCROLLER_STYLE}
      onScroll={event => setScrollTop(event.currentTarget.scrollTop)}>
      {layouts.map(({ page, top, height }) => (
        <PdfPage
          key={page.pageNumber}
          page={page}
          width={width}
          height={height}
          isNearViewport={
            top + height > scrollTop - viewportSize.height &&
            top < scrollTop + 2 * viewportSize.height
          }
          onError={onError}
        />
      ))}
    </div>
  );
}

const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  gap: PAGE_GAP,
  overflow: 'auto',
};
