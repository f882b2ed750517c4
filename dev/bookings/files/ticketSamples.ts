import { buildSampleBarcodeText, SAMPLE_FLIGHT, type FileSample } from './textFileSamples';
import {
  buildScannedPdf,
  buildTicketImage,
  buildTicketPdf,
  type TicketFixture,
} from './ticketBuilders';
import sharp from 'sharp';

export const BOARDING_TICKET: TicketFixture = {
  rows: [
    ['Boarding pass'],
    ['Flight', 'Date', 'Boarding', 'Departure'],
    ['TP 574', '15 Jun 2027', '08:05', '08:45'],
    ['Passenger', 'Seat', 'Gate'],
    ['Ines Duarte', '14C', 'S14'],
  ],
  barcode: { format: 'pdf417', text: buildSampleBarcodeText() },
};

export function createConcertTicket(seatNumber: number): TicketFixture {
  return {
    rows: [
      ['Your ticket'],
      ['Event:', 'Midsummer Strings'],
      ['Date:', '18 June 2027, 20:00'],
      ['Order number:', '55018342'],
      ['Row', 'Seat'],
      ['F', String(seatNumber)],
      ['Please keep this page flat and dry, so that it can be scanned at the entrance.'],
      ['Latecomers are let in during a suitable break.'],
    ],
    barcode: { format: 'qr', text: `T-55018342-${seatNumber}` },
  };
}

const EXPECTED_FLIGHT = { ...SAMPLE_FLIGHT, startTime: '08:45' };

/** The formats that need the document decoder, and for pictures text recognition. */
export const TICKET_SAMPLES: FileSample[] = [
  {
    name: 'concert.pdf',
    buildBytes: scale =>
      buildTicketPdf(
        Array.from({ length: scale }, (_item, index) => createConcertTicket(index + 11)),
      ),
    expectedForm: {
      type: 'other',
      title: 'Midsummer Strings',
      confirmation: '55018342',
      startDate: '2027-06-18',
      startTime: '20:00',
    },
  },
  {
    name: 'scan.pdf',
    buildBytes: scale => buildScannedPdf(Array(scale).fill(BOARDING_TICKET)),
    expectedForm: EXPECTED_FLIGHT,
  },
  {
    name: 'screenshot.png',
    buildBytes: async scale =>
      sharp(await buildTicketImage(BOARDING_TICKET))
        .resize(Math.round(1190 * Math.sqrt(scale)))
        .toBuffer(),
    expectedForm: EXPECTED_FLIGHT,
  },
];
