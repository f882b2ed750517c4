import type { SharingAdapters } from '@stopfolio/mobile/src/adapters/SharingAdapters';
import { pickBrowserFiles } from '../media/pickBrowserFiles';
import { browserFileSharer } from './browserFileSharer';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { browserPdfWriter } from './browserPdfWriter';

export function createBrowserSharingAdapters(): SharingAdapters {
  return {
    fileSharer: browserFileSharer,
    pdfWriter: browserPdfWriter,
    HtmlPreview: BrowserHtmlPreview,
    // Any name is accepted, because mail and chat apps rename attachments.
    pickTripFile: async () => (await pickBrowserFiles({ accept: '', multiple: false }))[0] ?? null,
  };
}
