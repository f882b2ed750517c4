import { RECEIPT_FIELDS } from '@stopfolio/core/extraction/receipts/ParsedReceipt';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readJsonLines } from './readJsonLines';
import type { ReceiptScanner } from './ReceiptScanner';
import { startBrowserScanner } from './startBrowserScanner';
import { startTesseractScanner } from './startTesseractScanner';

interface ManifestEntry {
  file: string;
  country?: string | null;
}

const USAGE = 'usage: npm run -s scan:receipts -- MANIFEST [--tesseract]';
const EMPTY_RESULT = {
  ...Object.fromEntries(RECEIPT_FIELDS.map(field => [field, null])),
  items: [],
  uncertainFields: RECEIPT_FIELDS,
};

async function scanEntry(
  scanner: ReceiptScanner,
  { file, country }: ManifestEntry,
): Promise<object> {
  try {
    const { sources, amounts, ...fields } = await scanner.scanImage(
      readFileSync(file),
      country?.toUpperCase() ?? null,
    );
    return fields;
  } catch (error) {
    const [message] = String(error).split('\n');
    console.error(`${file}: ${message}`);
    return { ...EMPTY_RESULT, error: message };
  }
}

async function scanManifest(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { tesseract: { type: 'boolean' } },
  });
  const [manifestPath] = positionals;
  if (!manifestPath) {
    throw new Error(USAGE);
  }
  const entries = readJsonLines<ManifestEntry>(manifestPath);
  const scanner = await (values.tesseract ? startTesseractScanner() : startBrowserScanner());
  for (const entry of entries) {
    const startMs = performance.now();
    const result = await scanEntry(scanner, entry);
    const durationMs = Math.round(performance.now() - startMs);
    console.log(JSON.stringify({ file: entry.file, ...result, durationMs }));
  }
  await scanner.stopScanner();
}

scanManifest().catch(error => {
  console.error(error.message);
  process.exit(1);
});
