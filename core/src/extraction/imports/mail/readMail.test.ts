import {
  buildFakePdf,
  readTestFiles,
  readTestForms,
} from '@stopfolio/dev/bookings/files/readTestFiles';
import { buildMail } from '@stopfolio/dev/bookings/files/textFileBuilders';
import { buildSamplePass } from '@stopfolio/dev/bookings/files/textFileSamples';
import { parseHtml } from './htmlTree';
import { renderHtmlText } from './renderHtmlText';

const STAY =
  'Your booking at Hotel Café is confirmed\nConfirmation number: 48201937\nCheck-in: 12 March\nCheck-out: 15 March';
const FLIGHT =
  'Booking reference: K7QX2M\nFlight TP574, 15 June 2027\nDeparture Lisbon (LIS) 08:45\nArrival Frankfurt (FRA) 12:55';

test.each([
  ['iso-8859-1', Buffer.from('Café', 'latin1'), 'Café'],
  ['shift_jis', Buffer.from('938c8b9e', 'hex'), '東京'],
  ['iso-2022-jp', Buffer.from('\x1b$BEl5~\x1b(B'), '東京'],
])('decodes a body in %s', async (charset, text, expectedText) => {
  const { filesWithoutBookings } = await readTestFiles([
    buildMail({ charset, text, subject: '=?utf-8?q?Ol=C3=A1?=' }),
  ]);
  expect(filesWithoutBookings[0].original).toMatchObject({
    format: 'mail',
    text: `Subject: Olá\n${expectedText}`,
  });
});

test('takes the year from the date of a mail, also when it is forwarded later', async () => {
  const bytes = buildMail({ text: STAY, date: 'Mon, 2 Feb 2026 09:00:00 +0000' });
  const forwarded = buildMail({
    text: 'See below',
    attachments: [{ name: 'stay.eml', mimeType: 'message/rfc822', bytes }],
  });
  for (const mail of [bytes, forwarded]) {
    expect(await readTestForms(mail)).toMatchObject([
      { title: 'Hotel Café', startDate: '2026-03-12' },
    ]);
  }
});

test('joins a body and its passes into one card, and reports a damaged attachment', async () => {
  const attachments = [
    { name: 'ines.pkpass', bytes: buildSamplePass() },
    { name: 'rui.pkpass', bytes: buildSamplePass('DUARTE/RUI', '14D') },
    { name: 'terms.pdf', bytes: Buffer.from('%PDF-1.4') },
    { name: 'smime.p7s', bytes: Buffer.of(48, 0, 1) },
  ];
  const { cards, problems } = await readTestFiles([buildMail({ text: FLIGHT, attachments })]);
  expect(cards).toMatchObject([
    {
      form: {
        endTime: '12:55',
        gate: 'S14',
        travelers: [{ seat: '14C' }, { name: 'Rui Duarte', seat: '14D' }],
      },
    },
  ]);
  expect(cards[0].originals.map(({ name }) => name).sort()).toEqual([
    'file1',
    'ines.pkpass',
    'rui.pkpass',
  ]);
  expect(
    cards[0].form.travelers.map(({ id }) => cards[0].ticketsByTravelerId.get(id).name),
  ).toEqual(['ines.pkpass', 'rui.pkpass']);
  expect(problems).toMatchObject([{ fileName: 'terms.pdf', error: { code: 'corruptPdf' } }]);
});

test('keeps the outbound and the return ticket of one day apart', async () => {
  const buildTicket = (from, to, departure, arrival) => ({
    name: 'ticket.pdf',
    bytes: buildFakePdf([
      {
        rows: [
          ['Train ticket'],
          ['Booking reference: 771203954'],
          ['Date: 17 June 2027'],
          [`Departure: ${from} ${departure}`],
          [`Arrival: ${to} ${arrival}`],
        ],
        barcode: { format: 'aztec', text: from },
      },
    ]),
  });
  const attachments = [
    buildTicket('Porto', 'Braga', '18:10', '19:05'),
    buildTicket('Braga', 'Porto', '08:10', '09:05'),
  ];
  expect(
    await readTestForms(buildMail({ text: 'Your tickets are attached.', attachments })),
  ).toMatchObject([
    { startTime: '08:10', travelers: [{ barcode: { payload: btoa('Braga') } }] },
    { startTime: '18:10', travelers: [{ barcode: { payload: btoa('Porto') } }] },
  ]);
});

test('without Smart Paste, reads only the pass in a mail', async () => {
  const mail = buildMail({
    text: FLIGHT,
    attachments: [{ name: 'a.pkpass', bytes: buildSamplePass() }],
  });
  expect(await readTestFiles([mail], { allowsSmartPaste: false })).toMatchObject({
    needsSmartPaste: true,
    cards: [{ form: { flightNumber: 'TP574', endTime: null } }],
  });
});

test.each([
  [
    '<table><tr><td>Check-in</td><td>&nbsp;</td><td>12 <b>June</b></td></tr></table>',
    'Check-in\t12 June',
  ],
  [
    '<table><tr><th>From<th>To<tr><td>LIS<br>08:45<td>FRA<br>12:55</table>',
    'From\tTo\nLIS 08:45\tFRA 12:55',
  ],
  ['<table><tr><td><p>LIS<p>08:45</td><td><p>FRA<p>12:55</td></table>', 'LIS\n08:45\nFRA\n12:55'],
  [
    '<title>A</title><style>b{}</style><p style="display: none">Preview</p><s>08:00</s> 09:00<script>x()</script>',
    '09:00',
  ],
  [
    '<a href="https://example.com/1">Manage booking</a> <a href="https://example.com/2">Blog</a>',
    'Manage booking <https://example.com/1> Blog',
  ],
])('renders %s', (html, expectedText) => {
  expect(renderHtmlText(parseHtml(html))).toBe(expectedText);
});
