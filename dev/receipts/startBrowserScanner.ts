import { join } from 'node:path';
import { openBuiltPage } from '../browser/openBuiltPage';
import type { ReceiptScanner } from './ReceiptScanner';

/** Builds the computer app's recognizer and parser, and runs them in Chromium. */
export async function startBrowserScanner(): Promise<ReceiptScanner> {
  const { page, closePage } = await openBuiltPage(join(__dirname, 'page'));
  return {
    scanImage: (image, countryCode) =>
      page.evaluate(request => window.scanReceipt(request.imageBase64, request.countryCode), {
        imageBase64: image.toString('base64'),
        countryCode,
      }),
    stopScanner: closePage,
  };
}
