import { buildBoardingPassText } from '@stopfolio/dev/bookings/files/textFileBuilders';
import { readBoardingPass } from './boardingPass';
import { selectTicketBarcodes } from './ticketBarcodes';

const LEG = { route: 'LISFRA', flightNumber: 'TP574', dayOfYear: 166, seat: '4C' };
const buildText = (...legs) => buildBoardingPassText('DUARTE/INES MS', 'K7QX2M', legs);
const readText = (text, referenceDate = '2027-05-20') =>
  readBoardingPass({ format: 'aztec', payload: btoa(text) }, referenceDate);

test('reads every leg, past the conditional fields', () => {
  const text = buildText(
    { ...LEG, conditionalFields: '>5180 W7165BTP              2A' },
    { route: 'FRAHND', flightNumber: '9W12', dayOfYear: 167, seat: 'INF' },
  );
  expect(readText(`${text}^108SECURITY`)).toMatchObject([
    {
      fields: {
        confirmation: { value: 'K7QX2M' },
        flightNumber: { value: 'TP574' },
        startDate: { value: '2027-06-15' },
      },
      travelers: [{ name: 'Ines Duarte', seat: '4C' }],
    },
    {
      fields: { flightNumber: { value: '9W12' }, destinationCode: { value: 'HND' } },
      travelers: [{ seat: '' }],
    },
  ]);
});

test.each([
  [2, '', '2027-12-30', '2028-01-02'],
  [364, '', '2028-01-02', '2027-12-30'],
  [366, '', '2029-01-01', '2028-12-31'],
  [60, '', '2028-02-01', '2028-02-29'],
  [1, '>50B0 W3365BTP ', '2027-05-20', '2024-01-01'],
  [249, '>50B0 W6325BTP ', '2027-05-20', '2027-09-06'],
])(
  'dates day %i with conditional fields %j on %s',
  (dayOfYear, conditionalFields, referenceDate, expectedDate) => {
    expect(
      readText(buildText({ ...LEG, dayOfYear, conditionalFields }), referenceDate)[0].fields
        .startDate.value,
    ).toBe(expectedDate);
  },
);

test.each([
  ['a missing space', buildText(LEG).replace('  ', ' ')],
  ['a missing leg', buildText(LEG).replace('M1', 'M2')],
  ['an impossible day', buildText({ ...LEG, dayOfYear: 400 })],
  ['other content', 'https://example.com/M1'],
])('refuses a payload with %s', (_name, text) => {
  expect(readText(text)).toEqual([]);
});

test('prefers a ticket’s own code to links and linear codes', () => {
  const [store, link, linear, ticket] = [
    ['qr', 'https://apps.apple.com/app/id1'],
    ['qr', 'https://example.com'],
    ['code128', '551'],
    ['aztec', '#UT01'],
  ].map(([format, text]) => ({ format, payload: btoa(text) }));
  expect(selectTicketBarcodes([store, link, linear, ticket, ticket])).toEqual([ticket]);
  expect(selectTicketBarcodes([store, link, linear])).toEqual([linear]);
  expect(selectTicketBarcodes([store])).toEqual([]);
});
