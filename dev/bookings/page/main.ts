import type { JpegRequest } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import { browserDocumentDecoder } from '@stopfolio/frontend/src/adapters/documents/browserDocumentDecoder';
import { decodeInWorker } from '@stopfolio/frontend/src/adapters/media/decodeInWorker';
import { createBrowserTextRecognizer } from '@stopfolio/frontend/src/adapters/recognition/createBrowserTextRecognizer';
import { fromByteArray, toByteArray } from 'base64-js';

const textRecognizer = createBrowserTextRecognizer();
textRecognizer.setDownloadPolicy?.({ isAllowed: () => true, recordDownload: () => {} });

const PAGE_METHODS = {
  ...browserDocumentDecoder,
  async measureImage(bytes: Uint8Array) {
    const image = await decodeInWorker(bytes);
    image?.releaseImage();
    return image && { width: image.width, height: image.height };
  },
  async encodeJpeg(bytes: Uint8Array, request: unknown) {
    const image = await decodeInWorker(bytes);
    const jpeg = await image?.encodeJpeg(request as JpegRequest);
    image?.releaseImage();
    return fromByteArray(jpeg ?? new Uint8Array());
  },
  recognizeText: (bytes: Uint8Array) =>
    textRecognizer.recognizeText({
      files: { readFile: async () => bytes, getFileUri: async () => null },
      fileId: 'page',
      countryCode: null,
      signal: new AbortController().signal,
      onProgress: () => {},
    }),
};

export type PageMethods = typeof PAGE_METHODS;

declare global {
  interface Window {
    callAdapter(method: keyof PageMethods, base64: string, request: unknown): Promise<string>;
  }
}

window.callAdapter = async (method, base64, request) =>
  JSON.stringify(await PAGE_METHODS[method](toByteArray(base64), request));
