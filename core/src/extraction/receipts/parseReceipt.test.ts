import { layOutTextBoxes } from '../../../../dev/testing/layOutTextBoxes';
import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { calendarDateSchema, decimalSchema } from '../../records/fieldSchemas';
import { parseReceipt } from './parseReceipt';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const createContext = countryCode => ({
  countryCode,
  tripDates: { startDate: '2027-06-01', endDate: '2027-06-10' },
  today: '2027-06-10',
});
const parseText = (text, countryCode, transform?) =>
  parseReceipt(layOutTextBoxes(text, transform), createContext(countryCode));

/** A fixture is `# title`, a JSON line with the stop's country and the expected fields, and the text. */
const fixtures = readdirSync(FIXTURE_DIRECTORY)
  .flatMap(fileName =>
    readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8').split(/^# /m).slice(1),
  )
  .map(fixture => {
    const [title, json, ...lines] = fixture.split('\n');
    const { country, ...expected } = JSON.parse(json);
    return { title, country, expected, text: lines.join('\n') };
  });

test.each(fixtures.map(fixture => [fixture.title, fixture]))(
  '%s',
  (_title, { text, country, expected }) => {
    expect(parseText(text, country)).toMatchObject(expected);
  },
);

test.each([
  ['en', 'Total', 'Cash'],
  ['es', 'Importe total', 'Efectivo'],
  ['fr', 'Net à payer', 'Espèces'],
  ['de', 'Summe', 'Gegeben'],
  ['it', 'Totale', 'Contanti'],
  ['pt', 'Valor a pagar', 'Dinheiro'],
  ['nl', 'Te betalen', 'Contant'],
  ['sv', 'Att betala', 'Kontant'],
  ['pl', 'Do zapłaty', 'Gotówka'],
  ['cs', 'Celkem', 'Hotovost'],
  ['el', 'ΣΥΝΟΛΟ', 'ΜΕΤΡΗΤΑ'],
  ['el read as Latin', 'EYNONO', 'METPHTA'],
  ['tr', 'TOPLAM', 'NAKİT'],
  ['ru', 'ИТОГО', 'НАЛИЧНЫМИ'],
  ['ar', 'المجموع', 'نقدا'],
  ['hi', 'कुल', 'नकद'],
  ['th', 'รวมทั้งสิ้น', 'เงินสด'],
  ['vi', 'Tổng cộng', 'Tiền mặt'],
  ['id', 'Jumlah', 'Tunai'],
  ['ja', '合 計', 'お預り'],
  ['ko', '합 계', '현금'],
  ['zh', '总计', '现金'],
])('tells the total from the cash in %s', (_language, totalLabel, cashLabel) => {
  expect(parseText(`${totalLabel}    37.60\n${cashLabel}    50.00`, 'GB').total).toBe('37.60');
});

describe('geometry', () => {
  const text = [
    'Subtotal for the table              30.00',
    'Tax on food and drinks               3.00',
    'Total of this receipt               33.00',
    'Cash from the customer              50.00',
  ].join('\n');
  const expectedText = text.replace(/ +/g, ' ');

  test.each([-25, -6, 4, 12, 90, 180])('rebuilds rows that are rotated by %d degrees', degrees => {
    const [sine, cosine] = [Math.sin, Math.cos].map(project => project((degrees * Math.PI) / 180));
    const receipt = parseText(text, 'US', ({ x, y }) => ({
      x: x * cosine - y * sine,
      y: x * sine + y * cosine,
    }));
    expect(receipt).toMatchObject({ total: '33.00', text: expectedText });
  });

  test.each([-13, 13])('pairs labels with amounts that are %d pixels lower', offsetY => {
    const receipt = parseText(text, 'US', ({ x, y }) => ({ x, y: x > 400 ? y + offsetY : y }));
    expect(receipt).toMatchObject({ total: '33.00', tax: '3.00' });
  });

  test('does not depend on the order of the boxes', () => {
    expect(parseReceipt(layOutTextBoxes(text).reverse(), createContext('US')).text).toBe(
      expectedText,
    );
  });

  test('locates the total inside its box and lists every amount', () => {
    const { sources, amounts } = parseText('Tea 2.00\nTotal 2.00', 'GB');
    expect(sources.total).toEqual([
      { x: 72, y: 26 },
      { x: 120, y: 26 },
      { x: 120, y: 46 },
      { x: 72, y: 46 },
    ]);
    expect(amounts.map(amount => amount.value)).toEqual(['2.00', '2.00']);
  });
});

test.each([
  ['total', 'Total    18.10\nCash    20.00\nChange    5.90', 'US'],
  ['total', 'Soup    6.00\nBread    2.50', 'US'],
  ['total', 'Soup    6.00\nBread    2.50\nTotal    8.58', 'US'],
  ['total', 'Soup    6.00\nBread    2.50\nSubtotal    8.50\nTotal', 'US'],
  ['total', 'Soup    6.00\nBread    2.50\nTotal    8.50\nDiscount    1.00', 'US'],
  ['total', 'Soup    6.00\nBread    2.50\nTotal    8.58\nCash    10.00\nChange    1.50', 'US'],
  ['currency', 'Total    $9.00', null],
  ['date', '03/04/2027\nTotal    9.00', 'GB'],
])('marks the %s as uncertain in %j', (field, text, countryCode) => {
  expect(parseText(text, countryCode).uncertainFields).toContain(field);
});

describe('arbitrary input', () => {
  function expectValidFields({ total, tax, tip, date, currency, amounts }) {
    for (const amount of [total, tax, tip, ...amounts.map(({ value }) => value)]) {
      expect(decimalSchema.nullable().safeParse(amount).error).toBeUndefined();
    }
    expect(calendarDateSchema.nullable().safeParse(date).error).toBeUndefined();
    expect(currency ?? 'XXX').toMatch(/^[A-Z]{3}$/);
  }

  test('any boxes give valid fields', () => {
    const point = fc.record({ x: fc.oneof(fc.nat(900), fc.double()), y: fc.nat(900) });
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,:/ $%-]{0,24}$/));
    const box = fc.record({ text, corners: fc.tuple(point, point, point, point) });
    fc.assert(
      fc.property(
        fc.array(box, { maxLength: 40 }),
        fc.constantFrom(null, 'JP', 'OM', 'ZZ'),
        (boxes, country) => expectValidFields(parseReceipt(boxes, createContext(country))),
      ),
      { seed: 4, numRuns: 400 },
    );
  });

  test('any mix of receipt rows gives valid fields', () => {
    const line = fc.constantFrom(...fixtures.flatMap(fixture => fixture.text.split('\n')));
    fc.assert(
      fc.property(
        fc.array(line, { maxLength: 40, size: 'max' }),
        fc.constantFrom(null, 'TH', 'KW'),
        (lines, country) => expectValidFields(parseText(lines.join('\n'), country)),
      ),
      { seed: 4, numRuns: 150 },
    );
  });

  test.each([
    ['digits', '1'.repeat(100_000)],
    ['digit groups', `${'1,000 '.repeat(30)}\n`.repeat(3000)],
    ['totals', 'Total    1.00\nTax    0.50\n'.repeat(5000)],
    ['dates', `${'01/02/27 '.repeat(17)}\n`.repeat(3000)],
    ['one row', 'Tip 1.00  '.repeat(10_000)],
  ])('a page of %s ends within the test timeout', (_name, text) => {
    expectValidFields(parseText(text, 'US'));
  });
});
