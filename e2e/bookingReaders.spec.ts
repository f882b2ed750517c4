import { chromium, expect, test } from '@playwright/test';
import { BARCODE_FORMATS } from '@stopfolio/core/records/cardTraveler';
import { createMutationArbitrary } from '@stopfolio/dev/bookings/files/createMutationArbitrary';
import {
  buildSampleBarcodeText,
  FILE_REFERENCE_DATE,
} from '@stopfolio/dev/bookings/files/textFileSamples';
import { buildTicketImage, buildTicketPdf } from '@stopfolio/dev/bookings/files/ticketBuilders';
import { BOARDING_TICKET, TICKET_SAMPLES } from '@stopfolio/dev/bookings/files/ticketSamples';
import { getLaunchOptions } from '@stopfolio/dev/browser/launchOptions';
import { createJapanesePdf, createLockedPdf } from '@stopfolio/dev/media/mediaFixtures';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = join(__dirname, '..');
const runScript = (...args) =>
  execFileSync('npm', ['run', '-s', ...args], { cwd: ROOT_DIRECTORY, encoding: 'utf8' });

test('the browser’s adapters read a PDF, a scan and a screenshot, and refuse damaged ones', async () => {
  const samples = await Promise.all(TICKET_SAMPLES.map(({ buildBytes }) => buildBytes(1)));
  const refused = [await createLockedPdf(), await buildTicketPdf(Array(51).fill({ rows: [] }))];
  const mutants = [samples[0], await sharp(samples[2]).resize(200).toBuffer()].flatMap(bytes =>
    fc.sample(createMutationArbitrary(bytes), { seed: 16, numRuns: 15 }),
  );
  const entries = [...samples, ...refused, ...mutants].map((bytes, index) => {
    const file = test.info().outputPath(String(index));
    writeFileSync(file, bytes);
    return JSON.stringify({ file, referenceDate: FILE_REFERENCE_DATE });
  });
  const manifestPath = test.info().outputPath('manifest.jsonl');
  writeFileSync(manifestPath, entries.join('\n'));

  const results = runScript('parse:bookings', '--', manifestPath)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

  const barcodes = ['T-55018342-11', buildSampleBarcodeText(), buildSampleBarcodeText()];
  expect(results.splice(0, samples.length)).toMatchObject(
    TICKET_SAMPLES.map(({ expectedForm }, index) => ({
      cards: [{ ...expectedForm, barcode: barcodes[index] }],
      problems: [],
    })),
  );
  expect(results.splice(0, refused.length)).toMatchObject([
    { problems: ['lockedPdf'] },
    { problems: ['tooManyPages'] },
  ]);
  expect(results).toHaveLength(mutants.length);
  expect(new Set(results.flatMap(({ problems }) => problems))).toEqual(
    new Set(['corruptPdf', 'corruptImage']),
  );
});

test('the phones’ decoder page reads text and exact barcode bytes with no request', async () => {
  runScript('build:decoder-page', '-w', 'frontend');
  const { html } = JSON.parse(
    readFileSync(
      join(ROOT_DIRECTORY, 'mobile/platform/documents/decoderPage.generated.json'),
      'utf8',
    ),
  );
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ offline: true });
    const urls = [];
    page.on('request', request => urls.push(request.url()));
    await page.setContent(html);
    const sendRequest = async (method, bytes) =>
      JSON.parse(
        await page.evaluate(
          request =>
            new Promise(postMessage => {
              window.ReactNativeWebView = { postMessage };
              window.handleRequest(request);
            }),
          { method, base64: bytes.toString('base64') },
        ),
      );
    const binaryText = String.fromCharCode(...Array(256).keys());
    const barcodes = BARCODE_FORMATS.map(format => ({
      format,
      text: format === 'code128' ? 'T-55018342' : binaryText,
    }));

    expect(
      await sendRequest(
        'decodePdf',
        await buildTicketPdf(barcodes.map(barcode => ({ rows: [['Gate S14']], barcode }))),
      ),
    ).toMatchObject({
      result: {
        pages: barcodes.map(({ format, text }) => ({
          boxes: [{ text: 'Gate S14' }],
          barcodes: [{ format, payload: btoa(text) }],
        })),
      },
    });
    expect(await sendRequest('decodePdf', await createJapanesePdf())).toMatchObject({
      result: { pages: [{ boxes: [{ text: '東京' }] }] },
    });
    expect(
      await sendRequest('decodeBarcodes', await buildTicketImage(BOARDING_TICKET)),
    ).toMatchObject({ result: [{ format: 'pdf417', payload: btoa(buildSampleBarcodeText()) }] });
    expect(urls.filter(url => !/^(blob|data):/.test(url))).toEqual([]);
  } finally {
    await browser.close();
  }
});
