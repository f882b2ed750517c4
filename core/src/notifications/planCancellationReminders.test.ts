import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createStoreFixture, createTripFixture } from '../../../dev/testing/storeFixtures';
import { planCancellationReminders } from './planCancellationReminders';

/** Plans for a stay in Tokyo, on a device in London on 20 May. */
async function planReminders(fields) {
  const { store } = await createStoreFixture(new FakeClock('2027-05-20T10:00Z', 'Europe/London'));
  const { id: tripId } = await createTripFixture(store);
  await store.runTransaction(transaction => {
    transaction.createRecord('stop', {
      tripId,
      name: 'Tokyo',
      order: 0,
      timeZone: 'Asia/Tokyo',
      arrive: '2027-06-01',
      depart: '2027-06-10',
    });
    const stay = { tripId, type: 'hotel', title: 'Inn', startAt: '2027-06-03' };
    transaction.createRecord('card', { ...stay, ...fields });
  });
  return planCancellationReminders(store);
}

test.each([
  ['2027-06-01', '2027-05-31T09:00+01:00'],
  ['2027-06-01T18:00', '2027-05-31T09:00+01:00'],
  ['2027-06-01T12:00', '2027-05-30T09:00+01:00'],
  ['2027-05-20', '2027-05-19T09:00+01:00'],
])('a deadline of %s at the stop is announced at %s', async (cancelBy, expectedInstant) => {
  expect(await planReminders({ cancelBy })).toMatchObject([
    { cancelBy, triggerAtMs: Date.parse(expectedInstant) },
  ]);
});

test.each([{}, { cancelBy: '2027-05-20T18:00' }, { cancelBy: '2027-06-01', cancelled: true }])(
  'a card with %j has no reminder',
  async fields => {
    expect(await planReminders(fields)).toEqual([]);
  },
);

test('a reminder does not show the confirmation number', async () => {
  const fields = { cancelBy: '2027-06-01', title: 'Inn HX4820', confirmation: 'HX4820' };
  expect(await planReminders(fields)).toMatchObject([{ title: 'Inn •••' }]);
});
