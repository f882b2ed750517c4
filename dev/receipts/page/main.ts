import type { ParsedReceipt } from '@stopfolio/core/extraction/receipts/ParsedReceipt';
import { parseReceipt } from '@stopfolio/core/extraction/receipts/parseReceipt';
import { createBrowserTextRecognizer } from '@stopfolio/frontend/src/adapters/recognition/createBrowserTextRecognizer';
import { createManifestContext } from '../createManifestContext';

declare global {
  interface Window {
    scanReceipt(imageBase64: string, countryCode: string | null): Promise<ParsedReceipt>;
  }
}

const textRecognizer = createBrowserTextRecognizer();

window.scanReceipt = async (imageBase64, countryCode) => {
  const bytes = Uint8Array.from(atob(imageBase64), character => character.charCodeAt(0));
  const boxes = await textRecognizer.recognizeText({
    files: { readFile: async () => bytes, getFileUri: async () => null },
    fileId: 'receipt',
    countryCode,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  return parseReceipt(boxes, createManifestContext(countryCode));
};
