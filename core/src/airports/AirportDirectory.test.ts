import { getInstantMs } from '../foundation/time/localDateTimes';
import { timeZones } from './airports.generated.json';
import { loadAirportDirectory } from './loadAirportDirectory';

test.each([
  ['NRT', 'NRT', 'Asia/Tokyo'],
  [' lax ', 'LAX', 'America/Los_Angeles'],
  ['ＨＮＤ', 'HND', 'Asia/Tokyo'],
  ['Heathrow', 'LHR', 'Europe/London'],
  ['Tokyo Haneda (HND)', 'HND', 'Asia/Tokyo'],
  ['Đà Nẵng', 'DAD', 'Asia/Ho_Chi_Minh'],
  ['GOA', 'GOA', 'Europe/Rome'],
  ['PSC', 'PSC', 'America/Los_Angeles'],
  ['OOL', 'OOL', 'Australia/Brisbane'],
  ['HAN', 'HAN', 'Asia/Ho_Chi_Minh'],
  ['URC', 'URC', 'Asia/Shanghai'],
])('%j names %s in %s', async (text, code, timeZone) => {
  expect((await loadAirportDirectory()).findByText(text)).toMatchObject({ code, timeZone });
});

test.each(['Goa', 'Tokyo', 'Heath', 'QQQQ', ''])('%j names no single airport', async text => {
  expect((await loadAirportDirectory()).findByText(text)).toBeUndefined();
});

test.each([
  ['tokyo', ['HND', 'NRT']],
  ['sao paulo', ['GRU']],
  ['new york', ['JFK', 'LGA', 'EWR']],
  ['lond', ['LHR', 'LGW']],
  ['bali', ['DPS']],
  ['saigon', ['SGN']],
])('a search for %j suggests %j', async (query, expectedCodes) => {
  const airports = (await loadAirportDirectory()).searchAirports(query, 5);
  expect(airports.map(airport => airport.code)).toEqual(expect.arrayContaining(expectedCodes));
});

test('every bundled zone is valid', () => {
  expect(timeZones.filter(zone => getInstantMs('2027-06-01T12:00', zone) === null)).toEqual([]);
});
