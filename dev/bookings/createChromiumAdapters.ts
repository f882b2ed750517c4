import type { ImportAdapters } from '@stopfolio/core/extraction/imports/model/BookingReader';
import { join } from 'node:path';
import type { BuiltPage } from '../browser/openBuiltPage';
import { InMemoryFileStore } from '../fakes/InMemoryFileStore';
import type { PageMethods } from './page/main';

/** The computer app's own adapters, for use from Node. Chromium starts with the first PDF or image. */
export function createChromiumAdapters(): ImportAdapters & { closeBrowser(): Promise<void> } {
  let builtPage: Promise<BuiltPage> | undefined;

  async function callAdapter<Method extends keyof PageMethods>(
    method: Method,
    bytes: Uint8Array,
    request?: unknown,
  ): Promise<Awaited<ReturnType<PageMethods[Method]>>> {
    builtPage ??= import('../browser/openBuiltPage').then(({ openBuiltPage }) =>
      openBuiltPage(join(__dirname, 'page')),
    );
    const { page } = await builtPage;
    const call = {
      method: method as keyof PageMethods,
      base64: Buffer.from(bytes).toString('base64'),
      request,
    };
    return JSON.parse(
      await page.evaluate(
        input => window.callAdapter(input.method, input.base64, input.request),
        call,
      ),
    );
  }

  return {
    mediaFiles: new InMemoryFileStore(),
    documentDecoder: {
      decodePdf: bytes => callAdapter('decodePdf', bytes),
      decodeBarcodes: bytes => callAdapter('decodeBarcodes', bytes),
    },
    imageProcessor: {
      async decodeImage(bytes) {
        const size = await callAdapter('measureImage', bytes);
        return (
          size && {
            ...size,
            encodeJpeg: async request =>
              Buffer.from(await callAdapter('encodeJpeg', bytes, request), 'base64'),
            readPixels: () => Promise.reject(new Error('readPixels is not forwarded to the page')),
            releaseImage: () => {},
          }
        );
      },
    },
    textRecognizer: {
      recognizeText: async ({ files, fileId }) =>
        callAdapter('recognizeText', (await files.readFile(fileId)) ?? new Uint8Array()),
    },
    closeBrowser: async () => (await builtPage)?.closePage(),
  };
}
