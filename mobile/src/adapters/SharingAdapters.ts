import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { FileSharer } from '@stopfolio/core/foundation/adapters/FileSharer';
import type { PdfWriter } from '@stopfolio/core/foundation/adapters/PdfWriter';
import type { ComponentType } from 'react';

export interface HtmlPreviewProps {
  html: string;
  /** Read by screen readers. */
  label: string;
}

export interface SharingAdapters {
  fileSharer: FileSharer;
  pdfWriter: PdfWriter;
  /** Shows a print document. It runs no script and follows no link. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /**
   * Resolves to null when the user cancels. Null on phones, where a trip file arrives only by the
   * system's file open.
   */
  pickTripFile: (() => Promise<IncomingFile | null>) | null;
}
