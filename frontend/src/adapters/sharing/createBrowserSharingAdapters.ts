import type { SharingAdapters } from '@stopfolio/mobile/src/adapters/SharingAdapters';
import { browserFileSharer } from './browserFileSharer';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { browserPdfWriter } from './browserPdfWriter';

export function createBrowserSharingAdapters(): SharingAdapters {
  return {
    fileSharer: browserFileSharer,
    pdfWriter: browserPdfWriter,
    HtmlPreview: BrowserHtmlPreview,
    pickTripFile: null,
  };
}
