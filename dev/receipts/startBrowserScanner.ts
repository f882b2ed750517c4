import { chromium } from '@playwright/test';
import { WEB_SECURITY_HEADERS } from '@stopfolio/core/api/webSecurityHeaders';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getLaunchOptions } from '../browser/launchOptions';
import type { ReceiptScanner } from './ReceiptScanner';

/** Builds the computer app's recognizer and parser, and runs them in Chromium. */
export async function startBrowserScanner(): Promise<ReceiptScanner> {
  const launchOptions = getLaunchOptions();
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'stopfolio-scanner-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const config = { root: join(__dirname, 'page'), build: { outDir: outputDirectory } };
  await build(config);
  const server = await preview({ ...config, preview: { headers: WEB_SECURITY_HEADERS } });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.goto(server.resolvedUrls?.local[0] ?? '');
  return {
    scanImage: (image, countryCode) =>
      page.evaluate(request => window.scanReceipt(request.imageBase64, request.countryCode), {
        imageBase64: image.toString('base64'),
        countryCode,
      }),
    async stopScanner() {
      await browser.close();
      await server.close();
    },
  };
}
