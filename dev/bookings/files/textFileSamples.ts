import {
  buildBoardingPassText,
  buildCalendar,
  buildJsonLdHtml,
  buildMail,
  buildPass,
  buildPassBundle,
  buildPassFields,
} from './textFileBuilders';

/** An invented booking in June 2027. */
export interface FileSample {
  name: string;
  /** A `scale` of 1 gives the usual size of such a file. */
  buildBytes(scale: number): Buffer | Promise<Buffer>;
  /** Values of the first card's form. */
  expectedForm: Record<string, string>;
}

export const FILE_REFERENCE_DATE = '2027-05-20';
export const SAMPLE_FLIGHT = {
  type: 'flight',
  confirmation: 'K7QX2M',
  flightNumber: 'TP574',
  originCode: 'LIS',
  destinationCode: 'FRA',
  startDate: '2027-06-15',
};
const SAMPLE_HOTEL = {
  type: 'hotel',
  title: 'Hotel Azulejo',
  confirmation: '48201937',
  startDate: '2027-06-12',
  endDate: '2027-06-15',
};

const TERMS = 'Please keep this message for your records, and read the conditions that apply.';
const HOTEL_LINES = [
  'Your booking at Hotel Azulejo is confirmed',
  'Confirmation number: 48201937',
  'Check-in: Saturday 12 June 2027 from 15:00',
  'Check-out: Tuesday 15 June 2027 until 11:00',
];
const HOTEL_RESERVATION = {
  '@type': 'LodgingReservation',
  reservationNumber: '48201937',
  reservationFor: { name: 'Hotel Azulejo', address: 'Rua do Sol 12, Lisboa' },
  checkinDate: '2027-06-12T15:00:00+01:00',
  checkoutDate: '2027-06-15T11:00:00+01:00',
};

function buildHotelHtml(scale: number): string {
  const rows = [...HOTEL_LINES, ...Array(50 * scale).fill(TERMS)].map(
    line => `<tr><td style="${'padding:0;'.repeat(80)}">${line}</td></tr>`,
  );
  return buildJsonLdHtml(HOTEL_RESERVATION, `<table>${rows.join('\n')}</table>`);
}

export function buildSampleBarcodeText(name = 'DUARTE/INES MS', seat = '14C'): string {
  return buildBoardingPassText(name, 'K7QX2M', [
    { route: 'LISFRA', flightNumber: 'TP574', dayOfYear: 166, seat },
  ]);
}

export function buildSamplePass(name?: string, seat?: string, scale = 1): Buffer {
  return buildPass({
    organizationName: 'Atlantic Air',
    relevantDate: '2027-06-15T08:05+01:00',
    boardingPass: {
      transitType: 'PKTransitTypeAir',
      primaryFields: buildPassFields({ Lisbon: 'LIS', Frankfurt: 'FRA' }),
      auxiliaryFields: buildPassFields({ Boarding: '08:05', Departs: '08:45', Gate: 'S14' }),
      backFields: Array(8 * scale).fill({ key: 'terms', label: 'Terms', value: TERMS }),
    },
    barcodes: [
      {
        format: 'PKBarcodeFormatAztec',
        message: buildSampleBarcodeText(name, seat),
        messageEncoding: 'iso-8859-1',
      },
    ],
  });
}

function buildTrainEvent(_item: unknown, index: number): string[] {
  return [
    'SUMMARY:ICE 571: Frankfurt (Main) Hbf → München Hbf',
    `DTSTART:202706${17 + index}T075400Z`,
    `DTEND:202706${17 + index}T110600Z`,
    `DESCRIPTION:Booking reference: 771203954\\nCoach: 7\\nSeat: 42\\n${TERMS}`,
  ];
}

/** The formats that need no platform adapter. */
export const TEXT_FILE_SAMPLES: FileSample[] = [
  {
    name: 'hotel.txt',
    buildBytes: scale => Buffer.from([...HOTEL_LINES, ...Array(25 * scale).fill(TERMS)].join('\n')),
    expectedForm: SAMPLE_HOTEL,
  },
  {
    name: 'hotel.html',
    buildBytes: scale => Buffer.from(buildHotelHtml(scale)),
    expectedForm: SAMPLE_HOTEL,
  },
  {
    name: 'hotel.eml',
    buildBytes: scale => buildMail({ text: HOTEL_LINES.join('\n'), html: buildHotelHtml(scale) }),
    expectedForm: SAMPLE_HOTEL,
  },
  {
    name: 'flight.pkpass',
    buildBytes: scale => buildSamplePass(undefined, undefined, scale),
    expectedForm: { ...SAMPLE_FLIGHT, startTime: '08:45' },
  },
  {
    name: 'family.pkpasses',
    buildBytes: scale =>
      buildPassBundle(
        Array.from({ length: 2 * scale }, (_item, index) =>
          buildSamplePass(`DUARTE/${String.fromCharCode(65 + index)}NA`, `${index + 1}A`),
        ),
      ),
    expectedForm: SAMPLE_FLIGHT,
  },
  {
    name: 'train.ics',
    buildBytes: scale => buildCalendar(Array.from({ length: scale }, buildTrainEvent)),
    expectedForm: {
      type: 'transport',
      confirmation: '771203954',
      origin: 'Frankfurt (Main) Hbf',
      destination: 'München Hbf',
      startDate: '2027-06-17',
      startTime: '09:54',
      endTime: '13:06',
    },
  },
];
