import { readTestFiles, readTestForms } from '@stopfolio/dev/bookings/files/readTestFiles';
import {
  buildBoardingPassText,
  buildPass,
  buildPassBundle,
  buildPassFields as buildFields,
} from '@stopfolio/dev/bookings/files/textFileBuilders';
import { buildSamplePass } from '@stopfolio/dev/bookings/files/textFileSamples';

test.each([
  [
    'a flight from semantic tags in UTC',
    {
      boardingPass: {
        transitType: 'PKTransitTypeAir',
        headerFields: [{ key: 'a', value: '1', semantics: { departureGate: 'B7' } }],
      },
      semantics: {
        airlineCode: 'NH',
        flightNumber: 203,
        departureAirportCode: 'HND',
        destinationAirportCode: 'FRA',
        originalDepartureDate: '2027-06-15T14:00:00Z',
        currentDepartureDate: '2027-06-15T15:30:00Z',
        seats: [{ seatRow: '31', seatNumber: 'K' }],
      },
    },
    {
      flightNumber: 'NH203',
      startDate: '2027-06-16',
      startTime: '00:30',
      gate: 'B7',
      travelers: [{ seat: '31K' }],
    },
  ],
  [
    'a flight that shows only its boarding time',
    {
      boardingPass: {
        transitType: 'PKTransitTypeAir',
        primaryFields: buildFields({ FROM: 'STN', TO: 'DUB' }),
        auxiliaryFields: buildFields({
          FLIGHT: 'FR 203',
          DATE: '15JUN',
          'GATE CLOSES': '07:45',
          GATE: '--',
          'BOOKING REF': 'QWERTY',
        }),
      },
    },
    {
      flightNumber: 'FR203',
      originCode: 'STN',
      startDate: '2027-06-15',
      startTime: null,
      gate: '',
      confirmation: 'QWERTY',
    },
  ],
  [
    'a train with stations as labels',
    {
      boardingPass: {
        transitType: 'PKTransitTypeTrain',
        headerFields: buildFields({ Fecha: '17/06/2027' }),
        primaryFields: buildFields({
          'Madrid Puerta de Atocha': '09:30',
          'Sevilla Santa Justa': '12:08',
        }),
        auxiliaryFields: buildFields({
          Tren: 'AVE 2090',
          Coche: 5,
          Plaza: '07A',
          Localizador: 'H4K9ZP',
          Precio: '62,40 €',
        }),
      },
    },
    {
      origin: 'Madrid Puerta de Atocha',
      destination: 'Sevilla Santa Justa',
      startDate: '2027-06-17',
      startTime: '09:30',
      endTime: '12:08',
      travelers: [{ seat: 'Coche 5, Plaza 07A' }],
      confirmation: 'H4K9ZP',
      price: '62.40',
    },
  ],
  [
    'a bus with its route in one field',
    {
      boardingPass: {
        transitType: 'PKTransitTypeBus',
        primaryFields: buildFields({ '': 'Berlin ZOB → Praha Florenc' }),
        secondaryFields: [
          { key: 'departureTime', value: '2027-06-17T22:15:00Z', ignoresTimeZone: true },
          { key: 'arrivalTime', label: 'Time', value: '02:45' },
        ],
        backFields: buildFields({ 'Booking date': '2 May 2027' }),
      },
    },
    {
      transportMode: 'bus',
      origin: 'Berlin ZOB',
      destination: 'Praha Florenc',
      startDate: '2027-06-17',
      startTime: '22:15',
      endTime: '02:45',
    },
  ],
  [
    'an event at its relevant date',
    {
      relevantDate: '2027-06-18T18:00Z',
      locations: [{ latitude: 48.2, longitude: 16.37 }],
      voided: true,
      eventTicket: {
        primaryFields: buildFields({ '': 'Midsummer Strings' }),
        secondaryFields: buildFields({ LOCATION: 'Goldener Saal', ROW: 'F', SEAT: 11 }),
        backFields: buildFields({ Note: 'Rules of 1 March 2020' }),
      },
    },
    {
      type: 'other',
      title: 'Midsummer Strings',
      address: 'Goldener Saal',
      startDate: '2027-06-18',
      startTime: '20:00',
      travelers: [{ seat: 'Row F, Seat 11' }],
      cancelled: true,
    },
  ],
  [
    'a film under the name of its cinema',
    {
      eventTicket: {
        primaryFields: [{ key: 'movie', label: 'Rex Cinema', value: 'The Long Way' }],
        secondaryFields: buildFields({ Date: 'Fri 18 Jun', Doors: '7:00 PM', Time: '7:30 PM' }),
      },
    },
    { title: 'The Long Way', startDate: '2027-06-18', startTime: '19:30' },
  ],
  [
    'a hotel key',
    {
      organizationName: 'Casa Azul',
      storeCard: {
        primaryFields: buildFields({ Room: 'Garden Suite' }),
        auxiliaryFields: buildFields({ 'Check in': '12 June 2027', 'Check out': '15 June 2027' }),
      },
    },
    { type: 'hotel', title: 'Casa Azul', startDate: '2027-06-12', endDate: '2027-06-15' },
  ],
  [
    'a table',
    {
      organizationName: 'Tables',
      description: 'Restaurant reservation',
      generic: {
        primaryFields: buildFields({ Restaurant: 'O Barco' }),
        secondaryFields: [
          { key: 'when', value: '2027-06-13T20:00+01:00', dateStyle: 'PKDateStyleShort' },
        ],
      },
    },
    { type: 'restaurant', title: 'O Barco', startTime: '20:00' },
  ],
])('reads %s', async (_name, pass, expectedForm) => {
  expect(await readTestForms(buildPass(pass))).toMatchObject([expectedForm]);
});

test.each([
  { coupon: { primaryFields: buildFields({ 'Any hotel': '20% off', Expires: '2027-06-30' }) } },
  {
    organizationName: 'Atlantic Air',
    generic: { primaryFields: buildFields({ 'Member since': '2020-01-05' }) },
  },
])('finds no booking in an offer or a membership (%#)', async pass => {
  expect(await readTestForms(buildPass(pass))).toEqual([]);
});

test('translates a pass, and accepts UTF-16 and a trailing comma', async () => {
  const pass = buildPass(
    '{"eventTicket": {"primaryFields": [{"key": "a", "label": "l1", "value": "v1"},]}}',
    {
      'en.lproj/pass.strings': Buffer.from('"l1" = "Event"; "v1" = "The \\"Magic\\" Flute";'),
      'de.lproj/pass.strings': Buffer.from(
        '\ufeff/* Titel */\nl1 = "Konzert";\n"v1" = "Die Zauberfl\\U00f6te";',
        'utf16le',
      ),
    },
  );
  const results = await Promise.all(
    ['de-AT', 'fr-FR'].map(locale => readTestFiles([pass], { locale })),
  );
  expect(results.map(({ cards }) => cards[0].form.title)).toEqual([
    'Die Zauberflöte',
    'The "Magic" Flute',
  ]);
});

test.each([
  ['iso-8859-1', '2300ff'],
  ['utf-8', '2300c3bf'],
])('keeps the bytes of a barcode in %s', async (messageEncoding, expectedHex) => {
  const [form] = await readTestForms(
    buildPass({
      eventTicket: {},
      barcode: { format: 'PKBarcodeFormatQR', message: '#\0ÿ', messageEncoding },
    }),
  );
  expect(Buffer.from(form.travelers[0].barcode.payload, 'base64').toString('hex')).toBe(
    expectedHex,
  );
});

test('takes only its own leg from a barcode of two', async () => {
  const message = buildBoardingPassText('DUARTE/INES', 'K7QX2M', [
    { route: 'LISFRA', flightNumber: 'TP574', dayOfYear: 166, seat: '14C' },
    { route: 'FRAHND', flightNumber: 'NH204', dayOfYear: 167, seat: '31K' },
  ]);
  const pass = {
    boardingPass: { primaryFields: buildFields({ Frankfurt: 'FRA', Tokyo: 'HND' }) },
    barcode: { format: 'PKBarcodeFormatQR', message },
  };
  expect(await readTestForms(buildPass(pass))).toMatchObject([
    { flightNumber: 'NH204', startDate: '2027-06-16', travelers: [{ seat: '31K' }] },
  ]);
});

test('makes one free card of the passes of two travelers, of which one is picked twice', async () => {
  const bundle = buildPassBundle([buildSamplePass(), buildSamplePass('DUARTE/RUI MR', '14D')]);
  expect(
    await readTestFiles([bundle, buildSamplePass()], { allowsSmartPaste: false }),
  ).toMatchObject({
    needsSmartPaste: false,
    cards: [
      {
        uncertainFields: [],
        form: {
          seat: '',
          travelers: [
            { name: 'Ines Duarte', seat: '14C' },
            { name: 'Rui Duarte', seat: '14D' },
          ],
        },
      },
    ],
  });
});
