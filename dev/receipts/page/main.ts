import { cropReceipt } from '@stopfolio/core/extraction/receipts/scans/cropReceipt';
import { readReceipt } from '@stopfolio/core/extraction/receipts/scans/readReceipt';
import { importAttachment } from '@stopfolio/core/media/importAttachment';
import { createBrowserFileStore } from '@stopfolio/frontend/src/adapters/base/createBrowserFileStore';
import { createBrowserFile } from '@stopfolio/frontend/src/adapters/media/createBrowserFile';
import { decodeInWorker } from '@stopfolio/frontend/src/adapters/media/decodeInWorker';
import { createBrowserTextRecognizer } from '@stopfolio/frontend/src/adapters/recognition/createBrowserTextRecognizer';
import { createManifestContext } from '../createManifestContext';
import type { ScanResult } from '../ReceiptScanner';

declare global {
  interface Window {
    scanReceipt(imageBase64: string, countryCode: string | null): Promise<ScanResult>;
  }
}

const textRecognizer = createBrowserTextRecognizer();
textRecognizer.setDownloadPolicy?.({ isAllowed: () => true, recordDownload: () => {} });
const mediaFiles = createBrowserFileStore('media');
const media = { mediaFiles, imageProcessor: { decodeImage: decodeInWorker } };

/** The app's steps from a picked file to the expense's fields and picture. */
window.scanReceipt = async (imageBase64, countryCode) => {
  const bytes = Uint8Array.from(atob(imageBase64), character => character.charCodeAt(0));
  await textRecognizer.cacheModels?.(countryCode ? [countryCode] : []);
  const image = await importAttachment(media, createBrowserFile(new File([bytes], 'receipt')), {
    allowsPdf: false,
    onImageStart: textRecognizer.beginRecognition,
  });
  const request = {
    files: mediaFiles,
    fileId: image.mediaId,
    signal: new AbortController().signal,
    onProgress: () => {},
  };
  const { receipt, layout } = await readReceipt(
    code => textRecognizer.recognizeText({ ...request, countryCode: code }),
    { ...createManifestContext(countryCode), stops: [] },
  );
  const page = await cropReceipt(media, { image, layout });
  await mediaFiles.deleteAllFiles();
  return { ...receipt, isCropped: page !== image };
};
