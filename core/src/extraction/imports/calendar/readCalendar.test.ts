import { readTestForms } from '@stopfolio/dev/bookings/files/readTestFiles';
import { buildCalendar } from '@stopfolio/dev/bookings/files/textFileBuilders';

const FLIGHT = 'SUMMARY:TP 574 LIS-FRA';

test.each([
  ['UTC', ['DTSTART:20270615T074500Z', 'DTEND:20270615T105500Z']],
  [
    'a TZID without VTIMEZONE',
    ['DTSTART;TZID=Europe/Lisbon:20270615T084500', 'DTEND;TZID=Europe/Berlin:20270615T125500'],
  ],
  [
    'Windows names',
    [
      'DTSTART;TZID=GMT Standard Time:20270615T084500',
      'DTEND;TZID="W. Europe Standard Time":20270615T125500',
    ],
  ],
  [
    'the zone of the sender',
    ['DTSTART;TZID=/example.org/2027/Asia/Tokyo:20270615T164500', 'DURATION:PT3H10M'],
  ],
  [
    'properties of the sender’s own',
    ['DTSTART:20270615T074500Z', 'FILENAME:segment_2', 'DTEND:20270615T105500Z', 'OWNER:desk'],
  ],
  ['floating times', ['DTSTART:20270615T084500', 'DTEND;TZID=Custom:20270615T125500']],
])('shows a flight in its airports’ times, given %s', async (_name, lines) => {
  expect(await readTestForms(buildCalendar([[FLIGHT, ...lines]]))).toMatchObject([
    {
      type: 'flight',
      flightNumber: 'TP574',
      originCode: 'LIS',
      destinationCode: 'FRA',
      startDate: '2027-06-15',
      startTime: '08:45',
      endTime: '12:55',
    },
  ]);
});

test.each([
  [
    [
      'SUMMARY:Flight to Frankfurt (TP 574)',
      'LOCATION:Lisbon LIS',
      'DTSTART:20270615T074500Z',
      'DTEND:20270615T105500Z',
      'DESCRIPTION:Confirmation number: K7QX2M',
    ],
    {
      type: 'flight',
      flightNumber: 'TP574',
      originCode: 'LIS',
      destination: 'Frankfurt',
      confirmation: 'K7QX2M',
      startTime: '08:45',
      endTime: '12:55',
    },
  ],
  [
    [
      'SUMMARY:Stay at Casa Azul',
      'LOCATION:Rua do Sol 12\\, Lisboa',
      'DTSTART;VALUE=DATE:20270612',
      'DTEND;VALUE=DATE:20270615',
    ],
    {
      type: 'hotel',
      title: 'Casa Azul',
      address: 'Rua do Sol 12, Lisboa',
      startDate: '2027-06-12',
      startTime: null,
      endDate: '2027-06-15',
    },
  ],
  [
    [
      'SUMMARY:Hotel Azulejo',
      'DTSTART:20270612',
      'DTEND:20270616',
      'DESCRIPTION:Check-in: 15:00',
      'Check-out: 15 June 2027 11:00',
    ],
    { type: 'hotel', startTime: '15:00', endDate: '2027-06-15', endTime: '11:00' },
  ],
  [
    [
      'SUMMARY:Dinner reservation at O Barco',
      'LOCATION:12 London Road\\, Sydney NSW\\, Australia',
      'DTSTART:20270613T093000Z',
    ],
    { type: 'restaurant', title: 'O Barco', startTime: '19:30', startTimeZone: 'Australia/Sydney' },
  ],
  [
    [
      'SUMMARY:Night Train',
      'DTSTART;TZID=Europe/Vienna:20270618T200000',
      'DESCRIPTION:<p>Your concert ticket</p><p>Order number: 55018342</p>',
    ],
    {
      type: 'other',
      title: 'Night Train',
      confirmation: '55018342',
      startTimeZone: 'Europe/Vienna',
    },
  ],
  [
    [
      'SUMMARY:Bus from Porto to Braga',
      'DTSTART:20270618T080000Z',
      'DTEND:20270618T090000Z',
      'STATUS:CANCELLED',
    ],
    {
      transportMode: 'bus',
      origin: 'Porto',
      destination: 'Braga',
      startTime: '09:00',
      endTime: '10:00',
      cancelled: true,
    },
  ],
])('reads %j', async (lines, expectedForm) => {
  expect(await readTestForms(buildCalendar([lines]))).toMatchObject([expectedForm]);
});

test('joins a check-in and a check-out event', async () => {
  const events = [
    ['SUMMARY:Check-in: Casa Azul', 'DTSTART:20270612T150000', 'DTEND:20270612T160000'],
    ['SUMMARY:Check-out: Casa Azul', 'DTSTART:20270615T110000', 'DTEND:20270615T120000'],
  ];
  expect(await readTestForms(buildCalendar(events))).toMatchObject([
    { title: 'Casa Azul', startTime: '15:00', endDate: '2027-06-15', endTime: '11:00' },
  ]);
});

test('gives the legs that the description of a journey lists', async () => {
  const description =
    'Auftragsnummer: 771203954\\nab 09:54 Frankfurt Hbf Gleis 7 (ICE 571)\\nan 11:08 Stuttgart Hbf\\nab 11:22 Stuttgart Hbf (IC 185)\\nan 14:23 Zürich HB';
  const event = [
    'SUMMARY:Frankfurt Hbf -> Zürich HB',
    'DTSTART;TZID=Europe/Berlin:20270617T095400',
    'DTEND;TZID=Europe/Berlin:20270617T142300',
    `DESCRIPTION:${description}`,
  ];
  expect(await readTestForms(buildCalendar([event]))).toMatchObject([
    { confirmation: '771203954', startTime: '09:54', endTime: '11:08' },
    { confirmation: '771203954', startDate: '2027-06-17', startTime: '11:22', endTime: '14:23' },
  ]);
});

test('keeps the latest revision of an event, and applies a cancellation to it', async () => {
  const [first, second] = ['084500', '101500'].map((time, sequence) => [
    'UID:1',
    `SEQUENCE:${sequence}`,
    FLIGHT,
    `DTSTART:20270615T${time}`,
  ]);
  expect(await readTestForms(buildCalendar([second, first]))).toMatchObject([
    { startTime: '10:15', cancelled: false },
  ]);
  expect(
    await readTestForms(buildCalendar([second], 'CANCEL'), buildCalendar([first])),
  ).toMatchObject([{ startTime: '10:15', cancelled: true }]);
});

test.each([
  ['SUMMARY:Dentist'],
  ['SUMMARY:Parcel delivery'],
  ['SUMMARY:Yoga\r\nRRULE:FREQ=WEEKLY'],
])('finds no booking in %j', async line => {
  expect(await readTestForms(buildCalendar([[line, 'DTSTART:20270615T084500']]))).toEqual([]);
});
