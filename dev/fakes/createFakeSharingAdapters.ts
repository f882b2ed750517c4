import { createTextFile } from '@stopfolio/core/exchange/outgoingFiles';
import type { SharingAdapters } from '@stopfolio/mobile/src/adapters/SharingAdapters';
import { FakeFileSharer } from './FakeFileSharer';

/** A PDF is recorded as the HTML that it would be printed from. */
export function createFakeSharingAdapters(): SharingAdapters & { fileSharer: FakeFileSharer } {
  const fileSharer = new FakeFileSharer();
  return {
    fileSharer,
    pdfWriter: {
      exportPdf: ({ fileName, html }) =>
        fileSharer.shareFile(createTextFile(fileName, 'text/html', html)),
    },
    HtmlPreview: () => null,
    pickTripFile: null,
  };
}
