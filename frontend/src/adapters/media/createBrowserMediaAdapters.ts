import type { MediaAdapters } from '@stopfolio/mobile/src/adapters/MediaAdapters';
import { createLazyComponent } from '../../../../mobile/src/components/LazyComponent';
import { pickBrowserFiles } from './pickBrowserFiles';
import { observeIncomingFiles } from './observeIncomingFiles';

export function createBrowserMediaAdapters(): MediaAdapters {
  return {
    imageCapturer: {
      CameraView: createLazyComponent(
        async () => (await import('./BrowserCameraView')).BrowserCameraView,
      ),
      pickImages: ({ allowsMultiple }) =>
        pickBrowserFiles({ accept: 'image/*', multiple: allowsMultiple }),
      pickPdfs: () => pickBrowserFiles({ accept: 'application/pdf', multiple: true }),
      systemScanner: null,
    },
    imageProcessor: {
      decodeImage: async bytes => (await import('./decodeInWorker')).decodeInWorker(bytes),
    },
    findPdfDefect: async bytes => (await import('./pdf/openPdf')).findPdfDefect(bytes),
    PdfViewer: createLazyComponent(
      async () => (await import('./pdf/BrowserPdfViewer')).BrowserPdfViewer,
    ),
    subscribeToIncomingFiles: observeIncomingFiles(),
    openSystemSettings: null,
  };
}
