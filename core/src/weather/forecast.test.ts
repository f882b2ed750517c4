import { createStubApiClient } from '@stopfolio/dev/providers/createStubApiClient';
import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { createStopFixture } from '@stopfolio/dev/testing/cardFixtures';
import { createStoreFixture } from '@stopfolio/dev/testing/storeFixtures';
import { listCalendarDates } from '../foundation/time/calendarDates';
import { getForecastKey, isForecastFresh, refreshForecast } from './forecastCache';
import { getForecastCoverage, listStayForecasts } from './forecastCoverage';
import { convertTemperature } from './temperature';

const STAY = { arrive: '2027-06-20', depart: '2027-06-23' };
const SAPPORO = createStopFixture({ ...STAY, name: 'Sapporo', lat: 43.06, lon: 141.35 });
const FORECAST = {
  current: null,
  daily: listCalendarDates('2027-06-15', '2027-06-30').map(date => ({
    date,
    minC: 10,
    maxC: 20,
    condition: 'clear',
  })),
  attribution: { text: 'Source', url: null },
};

const server = setUpStubServer();

test('a stop with no coordinates, or new ones, gets no other location’s forecast', async () => {
  const { store } = await createStoreFixture();
  server.setResponse(FORECAST);
  await refreshForecast(store, createStubApiClient(server), SAPPORO.data);
  expect(getForecastCoverage(createStopFixture({ ...STAY, name: 'Naha' }), STAY.arrive)).toEqual({
    state: 'unlocated',
  });
  expect(await store.getLocalValue(getForecastKey({ lat: 26.2, lon: 127.7 }))).toBeNull();
});

test.each([
  ['2027-06-04', { state: 'beyondRange', startDate: '2027-06-05' }],
  ['2027-06-05', { state: 'covered' }],
  ['2027-06-23', { state: 'covered' }],
  ['2027-06-24', { state: 'past' }],
])('on %s the coverage is %j', (today, expectedCoverage) => {
  expect(getForecastCoverage(SAPPORO, today)).toMatchObject(expectedCoverage);
});

test('a stay lists only its remaining days', () => {
  expect(listStayForecasts(FORECAST, SAPPORO, '2027-06-22').map(day => day.date)).toEqual([
    '2027-06-22',
    '2027-06-23',
  ]);
});

test.each([
  ['an error', {}, 502],
  ['a captive portal', '<html>Sign in</html>', 200],
  ['an invalid body', { daily: 'sunny' }, 200],
])('%s leaves the cached forecast unchanged', async (_name, body, status) => {
  const { store } = await createStoreFixture();
  const apiClient = createStubApiClient(server);
  server.setResponse(FORECAST);
  const cachedForecast = await refreshForecast(store, apiClient, SAPPORO.data);
  server.setResponse(body, status);
  expect(await refreshForecast(store, apiClient, SAPPORO.data)).toEqual(cachedForecast);
  store.clock.timeMs += 30 * 60_000;
  await expect(refreshForecast(store, apiClient, SAPPORO.data)).rejects.toThrow();
  expect(await store.getLocalValue(getForecastKey(SAPPORO.data))).toEqual(cachedForecast);
});

test('a forecast is fresh for 30 minutes, and not when it is dated in the future', () => {
  expect(
    [29, 30, -600].map(minuteCount => isForecastFresh({ fetchedAtMs: 0 }, minuteCount * 60_000)),
  ).toEqual([true, false, false]);
});

test('temperatures are whole degrees and never negative zero', () => {
  expect([
    convertTemperature(21.6, 'fahrenheit'),
    convertTemperature(-40, 'fahrenheit'),
    convertTemperature(-0.3, 'celsius'),
  ]).toEqual([71, -40, 0]);
});
