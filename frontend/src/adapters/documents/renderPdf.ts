import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { openPdfDocument } from '../media/pdf/openPdf';
import { runWithCanvas } from './runWithCanvas';
/** About 130 dpi on A4. */
const PRINT_LONG_SIDE_PX = 1500;
const JPEG_QUALITY = 0.9;

export async function renderPdf(bytes: Uint8Array): Promise<string[]> {
  const controller = new AbortController();
  try {
    const pdf = await openPdfDocument(bytes.slice(), controller.signal);
    const images: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      images.push(
        await runWithRenderedPage(page, fitPageViewport(page, PRINT_LONG_SIDE_PX), async context =>
          encodeCanvas(context),
        ),
      );
    }
    return images;
  } finally {
    controller.abort();
  }
}

export function fitPageViewport(page: PDFPageProxy, longSidePx: number): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: longSidePx / Math.max(width, height) });
}

export function runWithRenderedPage<Result>(
  page: PDFPageProxy,
  viewport: PageViewport,
  readCanvas: (context: CanvasRenderingContext2D) => Promise<Result>,
): Promise<Result> {
  return runWithCanvas(viewport, async context => {
    // The display intent waits for animation frames, which a hidden page never gets.
    await page.render({ canvas: context.canvas, viewport, intent: 'print' }).promise;
    page.cleanup();
    return readCanvas(context);
  });
}

/** A JPEG in Base64. */
export function encodeCanvas({ canvas }: CanvasRenderingContext2D): string {
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1] ?? '';
}
