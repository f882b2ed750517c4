import type { PdfWriter } from '@stopfolio/core/foundation/adapters/PdfWriter';

/** The browser's print engine shapes every script with the system's fonts and keeps text as text. */
export const browserPdfWriter: PdfWriter = {
  async exportPdf({ fileName, html }) {
    const frame = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      ariaHidden: 'true',
      tabIndex: -1,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise(resolve => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    // The dialog proposes the top document's title as the file's name.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.addEventListener('afterprint', () => {
      document.title = appTitle;
      setTimeout(() => frame.remove());
    });
    frame.contentWindow?.print();
    return 'shared';
  },
};
