import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createBudgetFixture } from '@stopfolio/dev/testing/budgetFixtures';
import { createCardFixture } from '@stopfolio/dev/testing/cardFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { randomUUID } from 'node:crypto';
import { listPlainFields } from '../../records/fields/listFields';
import { buildCardEntry } from './buildCardEntry';
import { buildExpenseReport } from './buildExpenseReport';
import { buildItineraryReport } from './buildItineraryReport';

const labels = {
  getText: (key, values = {}) => [key, ...Object.values(values)].join(' '),
  getCardFieldLabel: (_card, fieldName) => fieldName,
  getCardTypeLabel: String,
  getTransportModeLabel: String,
  getCategoryLabel: String,
  getDayLabel: dayNumber => `day ${dayNumber}`,
  getNightCountLabel: count => `${count} nights`,
  getExpenseCountLabel: count => `${count} expenses`,
  unscheduledHeading: 'unscheduled',
};
const formatters = {
  formatDate: String,
  formatTime: String,
  formatDateTime: String,
  formatDateRange: (startDate, endDate) => `${startDate}/${endDate}`,
  formatMoney: (amount, currency) => `${Number(amount)} ${currency}`,
  formatPeriod: () => '',
  describeEvent: ({ endpoint }) => endpoint,
  getEndpointLabel: (_card, endpoint) => endpoint,
};

function createContext(store) {
  const decodeImage = async bytes => ({
    width: 300,
    height: 400,
    encodeJpeg: async () => bytes,
    releaseImage() {},
  });
  const media = { mediaFiles: new InMemoryFileStore(), imageProcessor: { decodeImage } };
  return { store, media, labels, formatters, today: '2027-05-20' };
}

async function buildItinerary(records, hasMap = false) {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  await store.runTransaction(async transaction => {
    for (const [type, data] of records) {
      await transaction.createRecord(type, { tripId: trip.id, ...data });
    }
  });
  return buildItineraryReport(createContext(store), trip, { hasMap });
}

const listEntries = report => report.sections.flatMap(({ entries = [] }) => entries);

describe('a card entry', () => {
  const buildEntry = fields =>
    buildCardEntry({ labels, formatters }, { ...createCardFixture({}).data, ...fields });

  test('has every plain field of the field table once', () => {
    const names = listPlainFields('card').map(({ name }) => name);
    const { code, details, notes } = buildEntry(
      Object.fromEntries(names.map(name => [name, name])),
    );
    expect([code.value, notes, ...details.map(({ value }) => value)].sort()).toEqual(names.sort());
  });

  test('names the mode and the known locations of an unscheduled journey', () => {
    expect(
      buildEntry({ type: 'transport', transportMode: 'train', origin: 'Porto', seat: '12' }),
    ).toMatchObject({
      lead: '',
      caption: 'train',
      details: [
        { label: 'start', value: 'Porto' },
        { label: 'seat', value: '12' },
      ],
    });
  });

  test('has long notes whole', () => {
    const notes = `${'Paragraph\n\n'.repeat(9000)}End`;
    expect(buildEntry({ notes }).notes).toBe(notes);
  });

  test('has the travelers, the price, the deadline and the link', () => {
    const { details } = buildEntry({
      travelers: [
        { name: 'Ana', seat: '14A' },
        { name: 'Rui', seat: '' },
      ],
      price: '90.50',
      priceCurrency: 'EUR',
      cancelBy: '2027-05-30T18:00',
      link: 'https://example.com/1',
    });
    expect(details.map(({ value }) => value)).toEqual([
      'Ana (14A), Rui',
      '90.5 EUR',
      '2027-05-30T18:00',
      'https://example.com/1',
    ]);
  });

  test('marks a cancelled booking and keeps its reference', () => {
    expect(buildEntry({ cancelled: true, confirmation: 'Q7XK2P' })).toMatchObject({
      title: 'cancelledTitle Card',
      code: { value: 'Q7XK2P' },
    });
  });
});

describe('an itinerary', () => {
  const lisbon = [
    'stop',
    { name: 'Lisbon', order: 0, arrive: '2027-06-01', depart: '2027-06-04', lat: 38.7, lon: -9.1 },
  ];

  test('lists the route, the days and then unscheduled cards', async () => {
    const report = await buildItinerary([
      lisbon,
      ['card', { type: 'restaurant', title: 'Dinner', startAt: '2027-06-01T20:00' }],
      ['card', { type: 'contact', title: 'Ana' }],
    ]);
    expect(report).toMatchObject({
      title: 'Summer trip',
      subtitle: '2027-06-01/2027-06-10 · days 10',
      footer: 'localTimes footer 2027-05-20',
    });
    const [route, firstDay] = report.sections;
    expect(route.table.rows).toEqual([['1 · Lisbon', '2027-06-01/2027-06-04', '3 nights']]);
    expect(firstDay.heading).toBe('day 1 · 2027-06-01');
    expect(firstDay.caption).toContain('arriveAt Lisbon');
    expect(report.sections.at(-2).heading).toBe('freeDays 2 10 · 2027-06-02/2027-06-10');
    expect(report.sections.at(-1)).toMatchObject({
      heading: 'unscheduled',
      entries: [{ title: 'Ana' }],
    });
  });

  test.each([
    ['2027-06-02T09:30', { lead: '09:30–12:55' }],
    ['2027-06-02', { lead: '', caption: 'flight · start · end 12:55' }],
  ])(
    'has the arrival time of a same-day journey that starts %s',
    async (startAt, expectedEntry) => {
      const flight = { type: 'flight', title: 'KIX → DAD', startAt, endAt: '2027-06-02T12:55' };
      expect(listEntries(await buildItinerary([['card', flight]]))).toMatchObject([expectedEntry]);
    },
  );

  test('has a map only on request', async () => {
    expect((await buildItinerary([lisbon])).sections[0].routeSvg).toBeUndefined();
    expect((await buildItinerary([lisbon], true)).sections[0].routeSvg).toContain('<svg');
  });

  test('repeats only the confirmation number at check-out', async () => {
    const hotel = {
      type: 'hotel',
      title: 'Casa',
      startAt: '2027-06-01T15:00',
      endAt: '2027-06-03T11:00',
      confirmation: 'A1',
      address: 'Rua 1',
      notes: 'Door 12',
    };
    const code = { label: 'confirmation', value: 'A1' };
    expect(listEntries(await buildItinerary([['card', hotel]]))).toMatchObject([
      { lead: '15:00', code, details: [{ label: 'address', value: 'Rua 1' }], notes: 'Door 12' },
      { lead: '11:00', code, details: [], notes: '' },
    ]);
  });

  test('prints the notes of one booking once', async () => {
    const flights = ['A1', 'A1', 'B2'].map((confirmation, index) => [
      'card',
      {
        type: 'flight',
        title: 'Flight',
        startAt: `2027-06-0${index + 1}T09:00`,
        confirmation,
        notes: 'One bag',
      },
    ]);
    const entries = listEntries(await buildItinerary(flights));
    expect(entries.map(({ notes }) => notes)).toEqual(['One bag', '', 'One bag']);
  });
});

describe('an expense report', () => {
  test('numbers expenses by date and leaves one without a rate out of the total', async () => {
    const budget = await createBudgetFixture('EUR');
    await budget.saveExpense({
      date: '2027-06-05',
      merchant: 'Ramen',
      category: 'food',
      amount: '900',
      currency: 'JPY',
    });
    await budget.saveExpense({ merchant: 'Café', category: 'food', amount: '12' });
    const { subtitle, sections } = await buildExpenseReport(
      createContext(budget.store),
      budget.trip,
    );
    expect(subtitle).toBe('2027-06-01/2027-06-10 · 2 expenses · 12 EUR');
    expect(sections).toMatchObject([
      {
        caption: 'unconverted 1',
        table: {
          rows: [
            ['1', '2027-06-02', 'Café', 'food', '12 EUR', '12 EUR'],
            ['2', '2027-06-05', 'Ramen', 'food', '900 JPY', 'noRate'],
          ],
          totalRow: ['', '', '', '', 'total', '12 EUR'],
        },
      },
      { table: { rows: [['food', '12 EUR']] } },
    ]);
  });

  test('adds a column for payers', async () => {
    const budget = await createBudgetFixture('EUR', ['Ana', 'Ben']);
    await budget.saveExpense({ amount: '12', payerId: budget.travelerIds[1] });
    const { sections } = await buildExpenseReport(createContext(budget.store), budget.trip);
    const { columns, rows } = sections[0].table;
    expect([columns[4].heading, rows[0][4]]).toEqual(['payer', 'Ben']);
  });

  test('embeds receipt images and names those that it cannot show', async () => {
    const budget = await createBudgetFixture('EUR');
    const context = createContext(budget.store);
    const attachments = ['image/jpeg', 'image/jpeg', 'application/pdf'].map(mimeType => ({
      mediaId: randomUUID(),
      thumbnailId: null,
      mimeType,
      name: 'receipt',
      byteCount: 3,
    }));
    await context.media.mediaFiles.writeFile(attachments[0].mediaId, Uint8Array.of(1, 2, 3));
    await context.media.mediaFiles.writeFile(attachments[2].mediaId, Uint8Array.of(4));
    context.media.documentDecoder = { renderPdf: async () => ['AAAA', 'BBBB'] };
    await budget.saveExpense({ merchant: 'Café', amount: '12', attachments });
    expect((await buildExpenseReport(context, budget.trip)).sections[2].figures).toEqual([
      {
        imageUri: 'data:image/jpeg;base64,AQID',
        caption: 'receiptNumber 1 · Café · 12 EUR · receiptPage 1 4',
      },
      { imageUri: null, caption: expect.stringMatching(/receiptPage 2 4 · receiptMissing$/) },
      {
        imageUri: 'data:image/jpeg;base64,AAAA',
        caption: expect.stringMatching(/receiptPage 3 4$/),
      },
      {
        imageUri: 'data:image/jpeg;base64,BBBB',
        caption: expect.stringMatching(/receiptPage 4 4$/),
      },
    ]);
  });

  test('is limited by payer, dates and category', async () => {
    const budget = await createBudgetFixture('EUR', ['A', 'B']);
    const [payerId, otherId] = budget.travelerIds;
    const expense = { amount: '12', payerId, category: 'transport', date: '2027-06-02' };
    for (const patch of [{}, { payerId: otherId }, { category: 'food' }, { date: '2027-06-04' }]) {
      await budget.saveExpense({ ...expense, ...patch });
    }
    const [trip] = await budget.store.listRecords('trip');
    const filter = {
      payerId,
      category: 'transport',
      startDate: '2027-06-01',
      endDate: '2027-06-03',
    };
    const { table } = (await buildExpenseReport(createContext(budget.store), trip, filter))
      .sections[0];
    expect([table.rows.length, table.totalRow.at(-1)]).toEqual([1, '12 EUR']);
  });
});
