import { createMutationArbitrary } from '@stopfolio/dev/bookings/files/createMutationArbitrary';
import { readTestFiles, readTestForms } from '@stopfolio/dev/bookings/files/readTestFiles';
import {
  buildCalendar,
  buildJsonLdHtml,
  buildMail,
  buildPass,
  buildPassBundle,
  buildZip,
} from '@stopfolio/dev/bookings/files/textFileBuilders';
import { buildSamplePass, TEXT_FILE_SAMPLES } from '@stopfolio/dev/bookings/files/textFileSamples';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { LIMITS } from '../../foundation/limits';
import { cardTravelerSchema } from '../../records/cardTraveler';

const SEED = 16;

test.each(TEXT_FILE_SAMPLES)(
  'reads $name by its content, and twice as once',
  async ({ buildBytes, expectedForm }) => {
    const bytes = await buildBytes(1);
    const [once, twice] = [await readTestForms(bytes), await readTestForms(bytes, bytes)];
    expect([once, twice]).toMatchObject([[expectedForm], [expectedForm]]);
    expect(twice[0].travelers).toHaveLength(once[0].travelers.length);
  },
);

test('lists the cards of several files in travel order, past a damaged one', async () => {
  const files = await Promise.all(TEXT_FILE_SAMPLES.map(({ buildBytes }) => buildBytes(1)));
  const { cards, problems } = await readTestFiles(['PK\x03\x04', ...files.reverse()]);
  expect(cards.map(({ form }) => form.type)).toEqual(['hotel', 'flight', 'transport']);
  expect(problems).toMatchObject([{ fileName: 'file1', error: { code: 'damagedBookingFile' } }]);
});

test.each(['utf8', 'utf16le', 'latin1'])(
  'reads a text in %s that begins like a mail',
  async encoding => {
    const text = 'From: Zürich HB\nTo: Genève\n\nThank you';
    const { filesWithoutBookings } = await readTestFiles([
      Buffer.from(encoding === 'latin1' ? text : `\ufeff${text}`, encoding),
    ]);
    expect(filesWithoutBookings[0].original.text.trim()).toBe(text);
  },
);

const nestMail = depth =>
  buildMail(depth > 0 ? { attachments: [{ name: 'a.eml', bytes: nestMail(depth - 1) }] } : {});

test.each([
  ['emptyFile', () => ''],
  ['fileTooLarge', () => Buffer.alloc(LIMITS.mediaByteCount + 1)],
  ['unsupportedBookingFile', () => Buffer.of(0xd0, 0xcf, 0x11, 0xe0, 0)],
  ['unsupportedBookingFile', () => buildZip({ 'word/document.xml': Buffer.of(1) })],
  ['damagedBookingFile', () => '<div>'.repeat(100_000)],
  ['damagedBookingFile', () => buildCalendar([['SUMMARY:A']]).subarray(0, 60)],
  ['markupTooLarge', () => buildPass(' '.repeat(LIMITS.importMarkupByteCount + 1))],
  ['markupTooLarge', () => buildMail({ html: 'a'.repeat(LIMITS.importMarkupByteCount + 1) })],
  ['textTruncated', () => 'Some words.\n'.repeat(10_000)],
  [
    'tooManyBookings',
    () => buildCalendar(Array(LIMITS.importBookingCount + 1).fill(['SUMMARY:A'])),
  ],
  [
    'tooManyParts',
    () => buildPassBundle(Array(LIMITS.importPartCount + 1).fill(buildPass({ coupon: {} }))),
  ],
  ['tooManyParts', () => nestMail(6)],
])('reports %s (%#)', async (code, buildContent) => {
  expect((await readTestFiles([buildContent()])).problems).toMatchObject([{ error: { code } }]);
});

test('refuses too many files', async () => {
  await expect(readTestFiles(Array(LIMITS.importFileCount + 1).fill('a'))).rejects.toMatchObject({
    code: 'tooManyFiles',
  });
});

async function expectClearOutcome(content) {
  const { cards, filesWithoutBookings, problems } = await readTestFiles([content]);
  expect(cards.length + filesWithoutBookings.length + problems.length).toBeGreaterThan(0);
  for (const { form } of cards) {
    expect(`${form.startDate} ${form.startTime} ${form.endDate} ${form.endTime} `).toMatch(
      /^((null|\d{4}-\d\d-\d\d) (null|\d\d:\d\d) ){2}$/,
    );
    form.travelers.forEach(traveler => cardTravelerSchema.parse(traveler));
  }
  return problems.map(({ error }) => error.code);
}

test.each(TEXT_FILE_SAMPLES)(
  'gives cards or a reason for any damaged $name',
  async ({ buildBytes, name }) => {
    const property = fc.asyncProperty(
      createMutationArbitrary(await buildBytes(name.startsWith('hotel') ? 0 : 1)),
      async bytes => {
        expect([
          'emptyFile',
          'damagedBookingFile',
          'unsupportedBookingFile',
          'markupTooLarge',
          'fileTooLarge',
        ]).toEqual(expect.arrayContaining(await expectClearOutcome(bytes)));
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 100 });
  },
);

test('gives cards or a reason for a damaged pass.json in a whole archive', async () => {
  const json = unzipSync(new Uint8Array(buildSamplePass(undefined, undefined, 0)))['pass.json'];
  const property = fc.asyncProperty(createMutationArbitrary(json), async bytes => {
    await expectClearOutcome(buildZip({ 'pass.json': bytes }));
  });
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('reads JSON with values of any type without a problem', async () => {
  const property = fc.asyncProperty(fc.jsonValue({ maxDepth: 2 }), async value => {
    const fillKeys = keys => Object.fromEntries(keys.split(' ').map(key => [key, value]));
    const pass = {
      ...fillKeys('barcodes locations relevantDate logoText'),
      semantics: fillKeys('seats totalPrice passengerName flightCode eventStartDate'),
      boardingPass: {
        backFields: value,
        primaryFields: [fillKeys('key label value semantics'), value],
      },
    };
    const reservation = {
      '@type': 'FlightReservation',
      ...fillKeys(
        'reservationNumber reservationFor underName reservedTicket totalPrice ticketToken',
      ),
    };
    expect([
      await expectClearOutcome(buildPass(pass)),
      await expectClearOutcome(buildJsonLdHtml(reservation)),
    ]).toEqual([[], []]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
