import { readTestFiles, readTestForms } from '@stopfolio/dev/bookings/files/readTestFiles';
import { buildJsonLdHtml } from '@stopfolio/dev/bookings/files/textFileBuilders';

const createFlight = (reservation = {}, flight = {}) => ({
  '@type': 'FlightReservation',
  reservationNumber: 'K7QX2M',
  ...reservation,
  reservationFor: {
    flightNumber: '0574',
    airline: { iataCode: 'TP' },
    departureAirport: { iataCode: 'LIS' },
    arrivalAirport: { iataCode: 'FRA' },
    departureTime: '2027-06-15T08:45:00+01:00',
    arrivalTime: '2027-06-15T12:55:00+02:00',
    ...flight,
  },
});
const ADDRESS = {
  streetAddress: 'Rua do Sol 12',
  postalCode: '1100-001',
  addressLocality: 'Lisboa',
  addressCountry: 'PT',
};

test.each([
  [
    createFlight(
      {
        underName: { givenName: 'Inês', familyName: 'Duarte' },
        airplaneSeat: '14C',
        ticketToken: 'aztecCode:A1',
      },
      { departureTerminal: 1 },
    ),
    {
      flightNumber: 'TP574',
      terminal: '1',
      startTime: '08:45',
      endTime: '12:55',
      travelers: [
        { name: 'Inês Duarte', seat: '14C', barcode: { format: 'aztec', payload: btoa('A1') } },
      ],
    },
  ],
  [
    {
      '@type': 'LodgingReservation',
      reservationFor: { name: 'Sol &amp; Mar', address: ADDRESS },
      checkinDate: '2027-06-12',
      checkinTime: '15:00',
      checkoutDate: '2027-06-15T00:00:00Z',
      totalPrice: '1,250.5',
      priceCurrency: 'eur',
    },
    {
      type: 'hotel',
      title: 'Sol & Mar',
      address: 'Rua do Sol 12, 1100-001 Lisboa, Portugal',
      startTime: '15:00',
      endDate: '2027-06-15',
      endTime: null,
      price: '1250.50',
      priceCurrency: 'EUR',
    },
  ],
  [
    {
      '@type': 'TrainReservation',
      reservationId: 'R1',
      reservedTicket: { ticketedSeat: { seatSection: '7', seatNumber: 42 } },
      reservationFor: {
        departureStation: { name: 'Wien Hbf' },
        arrivalStation: 'Budapest-Keleti',
        departureTime: '2027-06-17T06:40:00Z',
        departurePlatform: '9',
      },
    },
    {
      transportMode: 'train',
      origin: 'Wien Hbf',
      destination: 'Budapest-Keleti',
      startTime: '08:40',
      gate: '9',
      seat: '7 / 42',
    },
  ],
  [
    {
      '@type': 'BusReservation',
      reservationStatus: 'https://schema.org/ReservationCancelled',
      reservationFor: { departureBusStop: { name: 'Porto' }, departureTime: '2027-06-17 09:00' },
    },
    { transportMode: 'bus', origin: 'Porto', startTime: '09:00', cancelled: true },
  ],
  [
    {
      '@type': 'BoatReservation',
      reservationFor: {
        departureBoatTerminal: { name: 'Piraeus' },
        departureTime: 'Thu, 17 Jun 2027 07:25',
      },
    },
    { transportMode: 'ferry', startDate: '2027-06-17', startTime: '07:25' },
  ],
  [
    {
      '@type': 'RentalCarReservation',
      reservationFor: { name: 'Compact', rentalCompany: { name: 'Rodas' } },
      pickupLocation: { name: 'Faro', address: 'Apartado 1' },
      pickupTime: '2027-06-17T10:00',
      dropoffTime: '2027-06-20T18:00',
    },
    { transportMode: 'car', title: 'Rodas', address: 'Apartado 1', endDate: '2027-06-20' },
  ],
  [
    { '@type': 'TaxiReservation', provider: { name: 'Cabs' }, pickupTime: '2027-06-17T05:30' },
    { transportMode: 'taxi', title: 'Cabs', startTime: '05:30' },
  ],
  [
    {
      '@graph': [
        {
          '@type': ['FoodEstablishmentReservation'],
          reservationFor: { name: 'O Barco', address: ADDRESS },
          startTime: '2027-06-13T19:00:00.000Z',
        },
      ],
    },
    { type: 'restaurant', title: 'O Barco', startTime: '20:00' },
  ],
  [
    {
      '@type': 'Reservation',
      reservationFor: {
        '@type': 'MusicEvent',
        name: 'Strings',
        startDate: '2027-06-18T23:00:00Z',
        location: { name: 'Hall A', geo: { latitude: 35.68, longitude: 139.76 } },
      },
    },
    {
      type: 'other',
      title: 'Strings',
      address: 'Hall A',
      startDate: '2027-06-19',
      startTime: '08:00',
    },
  ],
])('reads reservation %#', async (data, expectedForm) => {
  expect(await readTestForms(buildJsonLdHtml(data))).toMatchObject([expectedForm]);
});

test('makes one card per leg of a package with two passengers, and counts its total once', async () => {
  const inbound = {
    flightNumber: 'TP 575',
    departureAirport: 'FRA',
    arrivalAirport: 'Lisbon (LIS)',
    departureTime: '2027-06-22T13:40',
    arrivalTime: null,
  };
  const subReservation = [inbound, {}].flatMap(flight =>
    ['Inês Duarte', 'Rui Duarte'].map(underName => createFlight({ underName }, flight)),
  );
  const travelers = [{ name: 'Inês Duarte' }, { name: 'Rui Duarte' }];
  expect(
    await readTestForms(
      buildJsonLdHtml({
        '@type': 'ReservationPackage',
        totalPrice: 420,
        priceCurrency: 'EUR',
        subReservation,
      }),
    ),
  ).toMatchObject([
    { flightNumber: 'TP574', price: '420.00', travelers },
    { flightNumber: 'TP575', price: null, destinationCode: 'LIS', travelers },
  ]);
});

test('reads microdata', async () => {
  const html = `<div itemscope itemtype="http://schema.org/LodgingReservation">
    <meta itemprop="reservationNumber" content="48201937"><link itemprop="reservationStatus" href="http://schema.org/Cancelled">
    <p itemprop="reservationFor" itemscope itemtype="http://schema.org/Hotel"><a itemprop="name" href="https://example.com">Casa <b>Azul</b></a></p>
    <time itemprop="checkinDate" datetime="2027-06-12T15:00">Saturday</time></div>`;
  expect(await readTestForms(html)).toMatchObject([
    { title: 'Casa Azul', confirmation: '48201937', startTime: '15:00', cancelled: true },
  ]);
});

test('keeps a printed local time that the markup calls UTC', async () => {
  const data = createFlight({}, { departureTime: '2027-06-15T08:45:00Z' });
  expect(await readTestForms(buildJsonLdHtml(data, 'You leave at 8:45 AM.'))).toMatchObject([
    { startTime: '08:45' },
  ]);
  expect(await readTestForms(buildJsonLdHtml(data))).toMatchObject([{ startTime: '09:45' }]);
});

test('shows a UTC time of an unknown place in the fallback zone, as uncertain', async () => {
  const data = {
    '@type': 'FoodEstablishmentReservation',
    reservationFor: 'Zzyx',
    startTime: '2027-06-13T23:00Z',
  };
  const { cards } = await readTestFiles([buildJsonLdHtml(data)]);
  expect(cards).toMatchObject([
    { form: { startTime: '19:00' }, uncertainFields: ['startDate', 'startTime'] },
  ]);
});

test('prefers markup to text, and takes the rest and a further leg from the text', async () => {
  const body = `<p>Booking reference: AB12CD</p><p>Flight TP574, 15 June 2027</p><p>Departure Lisbon (LIS) 08:45</p><p>Arrival Frankfurt (FRA) 12:55</p>
    <p>Flight TP575, 22 June 2027</p><p>Departure Frankfurt (FRA) 13:40</p><p>Arrival Lisbon (LIS) 15:55</p>`;
  expect(
    await readTestForms(buildJsonLdHtml(createFlight({}, { arrivalTime: '' }), body)),
  ).toMatchObject([
    { confirmation: 'K7QX2M', endTime: '12:55' },
    { flightNumber: 'TP575', startTime: '13:40' },
  ]);
});
