import {
  buildFakePdf,
  createDecodedPage,
  readTestFiles,
  readTestForms,
} from '@stopfolio/dev/bookings/files/readTestFiles';
import { SAMPLE_FLIGHT } from '@stopfolio/dev/bookings/files/textFileSamples';
import { BOARDING_TICKET, createConcertTicket } from '@stopfolio/dev/bookings/files/ticketSamples';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { readTicketBarcodes } from '../readTicketBarcodes';
import { formatRows, layOutPage, removeStatusBar } from './layOutPage';

const SCAN = buildFakePdf([{ ...BOARDING_TICKET, rows: [] }]);
const createBox = (text, left, top, width) => ({
  text,
  corners: [
    [0, 0],
    [width, 0],
    [width, 10],
    [0, 10],
  ].map(([x, y]) => ({ x: left + x, y: top + y })),
});

test('joins the pieces of a word, keeps columns, and drops overprinted text', () => {
  const boxes = [
    createBox('14C', 100, 20, 15),
    createBox('Ga', 0, 0, 10),
    createBox('te', 10, 0, 10),
    createBox('Seat', 100, 1, 20),
    createBox('Seat', 100.3, 1, 20),
    createBox('no.', 25, 0, 15),
  ];
  expect(formatRows(layOutPage(boxes))).toBe(`${'Gate no.'.padEnd(20)}Seat\n${' '.repeat(20)}14C`);
});

test('removes the clock of a phone’s screenshot only', () => {
  const boxes = [createBox('9:41', 0, 5, 20), createBox('08:45', 0, 200, 25)];
  expect(removeStatusBar(boxes, { width: 390, height: 844 })).toEqual([boxes[1]]);
  expect(removeStatusBar(boxes, { width: 600, height: 844 })).toEqual(boxes);
});

test('makes one card of a page per ticket, each with its seat and barcode', async () => {
  expect(
    await readTestForms(
      buildFakePdf([
        createConcertTicket(11),
        { rows: [['Terms of sale']] },
        createConcertTicket(12),
      ]),
    ),
  ).toMatchObject([
    {
      title: 'Midsummer Strings',
      startTime: '20:00',
      travelers: [11, 12].map(seat => ({
        seat: `Row F, Seat ${seat}`,
        barcode: { payload: btoa(`T-55018342-${seat}`) },
      })),
    },
  ]);
});

test('reads values under their labels, and takes no boarding time for the departure', async () => {
  const rows = [
    ['Boarding pass'],
    ['LIS', 'FRA'],
    ['Flight', 'Date', 'Boarding', 'Seat'],
    ['TP574', '15 Jun 2027', '08:05', '14C'],
  ];
  expect(await readTestForms(buildFakePdf([{ rows }]))).toMatchObject([
    { ...SAMPLE_FLIGHT, confirmation: '', seat: '14C', startTime: null },
  ]);
});

test('recognizes a scan, and leaves no file behind', async () => {
  const mediaFiles = new InMemoryFileStore();
  const recognizeText = async ({ files, fileId }) =>
    (await files.readFile(fileId)) ? createDecodedPage(BOARDING_TICKET).boxes : [];
  const { cards } = await readTestFiles(
    [SCAN],
    { referenceDate: '2029-01-01' },
    { mediaFiles, textRecognizer: { recognizeText } },
  );
  expect(cards).toMatchObject([
    {
      form: {
        ...SAMPLE_FLIGHT,
        startTime: '08:45',
        gate: 'S14',
        travelers: [{ name: 'Ines Duarte' }],
      },
    },
  ]);
  expect(await mediaFiles.listFileIds()).toEqual([]);
});

test('reads a boarding pass barcode without Smart Paste, and when recognition fails', async () => {
  const textRecognizer = { recognizeText: jest.fn().mockRejectedValue(new Error('offline')) };
  const cards = [{ form: { ...SAMPLE_FLIGHT, startTime: null } }];
  expect(
    await readTestFiles([SCAN], { allowsSmartPaste: false }, { textRecognizer }),
  ).toMatchObject({ cards, problems: [], needsSmartPaste: true });
  expect(await readTestFiles([SCAN], {}, { textRecognizer })).toMatchObject({
    cards,
    problems: [{ error: { code: 'recognitionFailed' } }],
  });
});

test('reads the barcode of an attached ticket', async () => {
  const decoder = { decodePdf: async () => ({ pages: [createDecodedPage(BOARDING_TICKET)] }) };
  expect(await readTicketBarcodes(decoder, SCAN)).toMatchObject([
    {
      barcode: { format: 'pdf417' },
      name: 'Ines Duarte',
      legs: [{ flightNumber: 'TP574', seat: '14C' }],
    },
  ]);
});
