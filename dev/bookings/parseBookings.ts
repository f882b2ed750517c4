import type { ImportAdapters } from '@stopfolio/core/extraction/imports/model/BookingReader';
import { readBookingFiles } from '@stopfolio/core/extraction/imports/readBookingFiles';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { isUtf8 } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { readJsonLines } from '../receipts/readJsonLines';
import { createChromiumAdapters } from './createChromiumAdapters';
import { summarizeCards } from './summarizeCards';

interface ManifestEntry {
  file: string;
  referenceDate: string;
}

const USAGE = 'usage: npm run -s parse:bookings -- MANIFEST [--texts DIRECTORY]';

function formatPayload(payload: string): string {
  const bytes = Buffer.from(payload, 'base64');
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1');
}

async function parseEntry(
  { file, referenceDate }: ManifestEntry,
  adapters: ImportAdapters,
  textDirectory?: string,
): Promise<object> {
  const { cards, filesWithoutBookings, problems } = await readBookingFiles(
    [wrapBytes(basename(file), readFileSync(file))],
    {
      adapters,
      referenceDate,
      fallbackTimeZone: 'UTC',
      locale: 'en',
      allowsSmartPaste: true,
    },
  );
  if (textDirectory) {
    const originals = new Set([
      ...cards.flatMap(card => card.originals),
      ...filesWithoutBookings.map(({ original }) => original),
    ]);
    writeFileSync(
      join(textDirectory, `${parse(file).name}.txt`),
      [...originals].map(({ text }) => text).join('\n\n'),
    );
  }
  const summaries = summarizeCards(cards).map((summary, index) => {
    const barcode = cards[index]?.form.travelers.find(traveler => traveler.barcode)?.barcode;
    return { ...summary, barcode: barcode ? formatPayload(barcode.payload) : null };
  });
  return {
    cards: summaries,
    problems: problems.flatMap(({ error }) => error.issues.map(({ code }) => code)),
    error: problems.map(({ error }) => error.message).join('; ') || undefined,
  };
}

/** Reads a JSON Lines manifest of `{file, referenceDate}` and prints `{file, cards}` for each line. */
async function parseManifest(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { texts: { type: 'string' } },
  });
  if (!positionals[0]) {
    throw new Error(USAGE);
  }
  const adapters = createChromiumAdapters();
  for (const entry of readJsonLines<ManifestEntry>(positionals[0])) {
    const result = await parseEntry(entry, adapters, values.texts).catch(error => ({
      cards: [],
      error: String(error),
    }));
    console.log(JSON.stringify({ file: entry.file, ...result }));
  }
  await adapters.closeBrowser();
}

parseManifest().catch(error => {
  console.error(error.message);
  process.exit(2);
});
