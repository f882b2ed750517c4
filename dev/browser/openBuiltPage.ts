import { chromium, type Page } from '@playwright/test';
import { WEB_SECURITY_HEADERS } from '@stopfolio/core/api/webSecurityHeaders';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getLaunchOptions } from './launchOptions';

export interface BuiltPage {
  page: Page;
  closePage(): Promise<void>;
}

/** Builds the Vite project in `rootDirectory`, and opens it in Chromium under the app's headers. */
export async function openBuiltPage(rootDirectory: string): Promise<BuiltPage> {
  const launchOptions = getLaunchOptions();
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'stopfolio-page-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const config = { root: rootDirectory, build: { outDir: outputDirectory } };
  await build(config);
  const server = await preview({ ...config, preview: { headers: WEB_SECURITY_HEADERS } });
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.goto(server.resolvedUrls?.local[0] ?? '');
  return {
    page,
    async closePage() {
      await browser.close();
      await server.close();
    },
  };
}
