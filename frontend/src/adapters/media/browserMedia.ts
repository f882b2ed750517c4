import type { ImageProcessor } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { PdfInspector } from '@stopfolio/core/foundation/adapters/PdfInspector';
import type { ImageCapturer } from '@stopfolio/mobile/src/adapters/ImageCapturer';
import { createLazyComponent } from '../../../../mobile/src/components/LazyComponent';
import { pickBrowserFiles } from './pickBrowserFiles';

export const browserImageCapturer: ImageCapturer = {
  CameraView: createLazyComponent(
    async () => (await import('./BrowserCameraView')).BrowserCameraView,
  ),
  pickImages: ({ allowsMultiple }) =>
    pickBrowserFiles({ accept: 'image/*', multiple: allowsMultiple }),
  pickPdfs: () => pickBrowserFiles({ accept: 'application/pdf', multiple: true }),
  systemScanner: null,
};

export const browserImageProcessor: ImageProcessor = {
  decodeImage: async bytes => (await import('./decodeInWorker')).decodeInWorker(bytes),
};

export const findPdfDefect: PdfInspector = async bytes =>
  (await import('./pdf/openPdf')).findPdfDefect(bytes);

export const LazyPdfViewer = createLazyComponent(
  async () => (await import('./pdf/BrowserPdfViewer')).BrowserPdfViewer,
);

/** Any name is accepted, because mail and chat apps rename attachments. */
export function pickFiles({
  allowsMultiple,
}: {
  allowsMultiple: boolean;
}): Promise<IncomingFile[]> {
  return pickBrowserFiles({ accept: '', multiple: allowsMultiple });
}
