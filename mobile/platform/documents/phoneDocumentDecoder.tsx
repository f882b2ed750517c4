import type { DocumentDecoder } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { Mutex } from 'async-mutex';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

/** The files of one import share a page, and its memory is freed when none follows. */
const IDLE_TIMEOUT_MS = 10_000;

const mountedView = createStore<{ element: ReactNode }>(() => ({ element: null }));
const mutex = new Mutex();
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let pageKey = 0;

/** Hermes has no WebAssembly or canvas, so the browser's decoders run in a hidden web view. */
export const phoneDocumentDecoder: DocumentDecoder = {
  decodePdf: bytes => mutex.runExclusive(() => runInPage('decodePdf', bytes)),
  renderPdf: bytes => mutex.runExclusive(() => runInPage('renderPdf', bytes)),
  decodeBarcodes: bytes => mutex.runExclusive(() => runInPage('decodeBarcodes', bytes)),
};

export function DocumentDecoderHost(): ReactNode {
  return useStore(mountedView).element;
}

function closePage(): void {
  pageKey++;
  mountedView.setState({ element: null });
}

async function runInPage<Result>(
  method: keyof DocumentDecoder,
  bytes: Uint8Array,
): Promise<Result> {
  clearTimeout(idleTimer);
  const { DecoderWebView } = await import('./DecoderWebView');
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`${method} exceeded the timeout (${LIMITS.decodeTimeoutMs} ms)`)),
        LIMITS.decodeTimeoutMs,
      );
      const element = (
        <DecoderWebView
          key={pageKey}
          job={{ method, bytes }}
          onMessage={message =>
            message.type === 'result'
              ? resolve(message.result as Result)
              : reject(new Error(message.message))
          }
          onCrash={() => reject(new Error(`the web view stopped during ${method}`))}
        />
      );
      mountedView.setState({ element });
    });
  } catch (error) {
    closePage();
    throw error;
  } finally {
    clearTimeout(timer);
    idleTimer = setTimeout(closePage, IDLE_TIMEOUT_MS);
  }
}
