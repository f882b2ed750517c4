import type {
  ImportAdapters,
  ImportOptions,
} from '@stopfolio/core/extraction/imports/model/BookingReader';
import {
  readBookingFiles,
  type BookingImport,
} from '@stopfolio/core/extraction/imports/readBookingFiles';
import type { DecodedPage } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import { wrapBytes } from '@stopfolio/core/media/wrapBytes';
import { TextDecoder } from 'node:util';
import { createFakeImageProcessor } from '../../fakes/fakeMedia';
import { InMemoryFileStore } from '../../fakes/InMemoryFileStore';
import { FILE_REFERENCE_DATE } from './textFileSamples';
import type { TicketFixture } from './ticketBuilders';

/** A file that passes as a PDF, and that only the fake decoder of `readTestFiles` can read. */
export function buildFakePdf(tickets: TicketFixture[]): Buffer {
  return Buffer.from(`%PDF-1.7\n${JSON.stringify(tickets)}\n/Root endobj %%EOF`);
}

export function createDecodedPage({ rows, barcode }: TicketFixture): DecodedPage {
  const boxes = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const [left, top] = [200 * columnIndex, 18 * rowIndex];
      const [right, bottom] = [left + 5 * text.length, top + 10];
      return {
        text,
        corners: [
          { x: left, y: top },
          { x: right, y: top },
          { x: right, y: bottom },
          { x: left, y: bottom },
        ] as const,
      };
    }),
  );
  const isScan = rows.length === 0;
  return {
    boxes,
    isScan,
    image: isScan ? 'AAAA' : null,
    barcodes: barcode ? [{ format: barcode.format, payload: btoa(barcode.text) }] : [],
  };
}

/** Reads nameless files with fake adapters. */
export function readTestFiles(
  contents: (Uint8Array | string)[],
  options: Partial<Omit<ImportOptions, 'adapters'>> = {},
  adapters: Partial<ImportAdapters> = {},
): Promise<BookingImport> {
  const files = contents.map((content, index) =>
    wrapBytes(`file${index + 1}`, new Uint8Array(Buffer.from(content))),
  );
  return readBookingFiles(files, {
    referenceDate: FILE_REFERENCE_DATE,
    fallbackTimeZone: 'America/New_York',
    locale: 'en-GB',
    allowsSmartPaste: true,
    ...options,
    adapters: {
      mediaFiles: new InMemoryFileStore(),
      imageProcessor: createFakeImageProcessor(),
      textRecognizer: { recognizeText: async () => [] },
      documentDecoder: {
        decodePdf: async bytes => ({
          pages: JSON.parse(Buffer.from(bytes).toString().split('\n')[1] ?? '').map(
            createDecodedPage,
          ),
        }),
        decodeBarcodes: async () => [],
      },
      loadTextDecoding: async () => Object.assign(globalThis, { TextDecoder }),
      ...adapters,
    },
  });
}

export async function readTestForms(
  ...contents: (Uint8Array | string)[]
): Promise<BookingImport['cards'][number]['form'][]> {
  const { cards, problems } = await readTestFiles(contents);
  if (problems[0]) {
    throw problems[0].error;
  }
  return cards.map(({ form }) => form);
}
