import { seedDocument } from '@stopfolio/dev/media/seedMedia';
import { DEVICE_TIME_ZONES } from '@stopfolio/dev/testing/cardFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { getLocalDateTime } from '../foundation/time/calendarDates';
import { getInstantMs } from '../foundation/time/localDateTimes';
import { deleteRecord } from '../trash/deleteRecord';
import { getDocumentExpiry, listDocumentWarnings } from './documentExpiry';
import { groupDocuments, listDocuments } from './listDocuments';
import { getReminderTimeMs, planReminders } from './planReminders';
import { createDocumentInput, saveDocument, setDocumentReplaced } from './saveDocument';

test.each([
  ['2027-04-19', 'valid'],
  ['2027-04-20', 'expiring'],
  ['2027-07-19', 'expiring'],
  ['2027-07-20', 'expired'],
])('on %s, a document that expires on 19 July with a 90-day reminder is %s', (today, status) => {
  const document = { data: { expiresOn: '2027-07-19', reminderDaysBefore: 90 } };
  expect(getDocumentExpiry(document, today).status).toBe(status);
});

test.each([
  ['passport', '2027-08-30', '2027-05-01', ['beforeTripEnd']],
  ['passport', '2028-02-28', '2027-05-01', ['withinSixMonths']],
  ['passport', '2028-02-29', '2027-05-01', []],
  ['passport', '2027-10-01', '2027-09-01', []],
  ['visa', '2027-10-01', '2027-05-01', []],
  ['visa', '2027-04-20', '2027-03-01', ['beforeTripEnd']],
  ['insurance', '2027-08-30', '2027-05-01', ['beforeTripEnd']],
])(
  'a %s valid until %s, seen on %s for a trip that ends on 31 August, warns of %j',
  (kind, expiresOn, today, reasons) => {
    const warnings = listDocumentWarnings(
      { data: { endDate: '2027-08-31' } },
      [{ data: { kind, expiresOn } }],
      today,
    );
    expect(warnings.map(({ reason }) => reason)).toEqual(reasons);
  },
);

test('a replaced passport has no warning and no reminder', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store);
  const { id } = await seedDocument(store, { kind: 'passport', expiresOn: '2027-08-01' });
  await seedDocument(store, { kind: 'passport', expiresOn: '2037-01-01' });
  const readWarnings = async () =>
    listDocumentWarnings(trip, await listDocuments(store, trip.id), '2027-05-01');
  expect(await readWarnings()).toMatchObject([{ document: { id }, hasSuccessor: true }]);
  await setDocumentReplaced(store, id, true);
  expect(await readWarnings()).toEqual([]);
  expect(await planReminders(store)).toMatchObject([{ expiresOn: '2037-01-01' }]);
});

test('a trip lists its own documents and those for all trips, with no card', async () => {
  const { store } = await createStoreFixture();
  const [trip, otherTrip] = [await createTripFixture(store), await createTripFixture(store)];
  const receipt = await seedDocument(store, { kind: 'receipt', tripId: trip.id });
  const insurance = await saveDocument(
    store,
    createDocumentInput({ tripId: trip.id, kind: 'insurance', title: 'Policy' }),
    null,
  );
  const passport = await seedDocument(store, {});
  await seedDocument(store, { kind: 'visa', tripId: otherTrip.id });
  expect(groupDocuments(await listDocuments(store, trip.id))).toEqual([
    { name: 'allTrips', documents: [passport] },
    { name: 'oneTrip', documents: [insurance] },
    { name: 'receipts', documents: [receipt] },
  ]);
});

test('a document needs a kind and a title', async () => {
  const { store } = await createStoreFixture();
  await expect(
    saveDocument(store, createDocumentInput({ title: ' ' }), null),
  ).rejects.toMatchObject({
    issues: [{ field: 'kind' }, { field: 'title' }],
  });
});

describe.each(DEVICE_TIME_ZONES)('reminders in %s', timeZone => {
  let store, clock;
  beforeEach(async () => ({ store, clock } = await createStoreFixture()));

  async function listReminderTimes(localDateTime) {
    Object.assign(clock, { timeZone, timeMs: getInstantMs(localDateTime, timeZone) });
    return (await planReminders(store)).map(reminder =>
      getLocalDateTime(getReminderTimeMs(reminder, timeZone), timeZone),
    );
  }

  test('fall at 09:00, and end with the document', async () => {
    const document = await seedDocument(store, { expiresOn: '2028-03-01' });
    await seedDocument(store, { expiresOn: '2027-05-19' });
    await seedDocument(store, {});
    expect(await listReminderTimes('2027-05-20T12:00')).toEqual(['2027-12-02T09:00']);
    await deleteRecord(store, document);
    expect(await listReminderTimes('2027-05-20T12:00')).toEqual([]);
  });

  test('an overdue one moves to the next 09:00 once, and again only after an edit of its dates', async () => {
    const { id } = await seedDocument(store, { expiresOn: '2027-07-19' });
    expect(await listReminderTimes('2027-05-20T09:00')).toEqual(['2027-05-21T09:00']);
    expect(await listReminderTimes('2027-05-25T08:00')).toEqual(['2027-05-21T09:00']);
    await store.runTransaction(transaction =>
      transaction.updateRecord('document', id, { expiresOn: '2027-07-20' }),
    );
    expect(await listReminderTimes('2027-05-25T08:59')).toEqual(['2027-05-25T09:00']);
  });
});
