import { FakeClock } from '../../../dev/fakes/FakeClock';
import { writeSampleTrip } from '../../../dev/samples/writeSampleTrip';
import { createStoreFixture } from '../../../dev/testing/storeFixtures';
import { loadEmergencyContext } from './loadEmergencyContext';

test.each([
  ['before the trip', '2027-05-20T03:00Z', 'Europe/Amsterdam', ['NL', 'JP', 'KR', 'VN']],
  [
    'at a stop, with the clock left on home time',
    '2027-06-12T03:00Z',
    'Europe/Amsterdam',
    ['KR', 'NL', 'JP', 'VN'],
  ],
  ['on a travel day before the flight', '2027-06-10T01:00Z', 'Asia/Tokyo', ['JP', 'KR', 'VN']],
  ['on a travel day after the flight', '2027-06-10T08:00Z', 'Asia/Seoul', ['KR', 'JP', 'VN']],
])('ranks the countries %s', async (_, instant, deviceTimeZone, expectedCodes) => {
  const { store } = await createStoreFixture(new FakeClock(instant, deviceTimeZone));
  await writeSampleTrip(store, '2027-06-01');
  const { countryCodes, contactCards } = await loadEmergencyContext(store);
  expect(countryCodes).toEqual(expectedCodes);
  expect(contactCards).toHaveLength(3);
});

test("a past trip's contacts appear only while that trip is open", async () => {
  const { store } = await createStoreFixture();
  const trip = await writeSampleTrip(store, '2026-06-01');
  expect(await loadEmergencyContext(store)).toEqual({ countryCodes: [], contactCards: [] });
  expect((await loadEmergencyContext(store, trip.id)).contactCards).toHaveLength(3);
});
