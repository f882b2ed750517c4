import type { PdfDefect } from '@stopfolio/core/foundation/adapters/PdfInspector';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

/** Serves PDF.js its data files from two bundled modules, which the service worker holds. */
class BundledDataFactory {
  async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
    const { DATA_URLS } = await (kind === 'cMapUrl'
      ? import('./characterMaps')
      : import('./decodersAndFonts'));
    const [, dataUrl] =
      Object.entries(DATA_URLS).find(([path]) => path.endsWith(`/${filename}`)) ?? [];
    if (!dataUrl) {
      throw new Error(`no bundled PDF.js resource has filename (${filename})`);
    }
    return Uint8Array.from(atob(dataUrl.slice(dataUrl.indexOf(',') + 1)), character =>
      character.charCodeAt(0),
    );
  }
}

/** Aborting `signal` frees the document and its worker. */
export async function openPdfDocument(
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  signal.throwIfAborted();
  const loadingTask = getDocument({
    data: bytes,
    isEvalSupported: false,
    useWorkerFetch: false,
    BinaryDataFactory: BundledDataFactory,
  });
  signal.addEventListener('abort', () => void loadingTask.destroy());
  return loadingTask.promise;
}

export function getPdfDefect(error: unknown): PdfDefect {
  return (error as Error).name === 'PasswordException' ? 'lockedPdf' : 'corruptPdf';
}

/** Resolves to every page. */
export async function openPdf(bytes: Uint8Array, signal: AbortSignal): Promise<PDFPageProxy[]> {
  const pdf = await openPdfDocument(bytes, signal);
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

export async function findPdfDefect(bytes: Uint8Array): Promise<PdfDefect | null> {
  const controller = new AbortController();
  try {
    // PDF.js transfers the buffer that it is given to its worker.
    await openPdf(bytes.slice(), controller.signal);
    return null;
  } catch (error) {
    return getPdfDefect(error);
  } finally {
    controller.abort();
  }
}
