import { loadPlaceDirectory } from './PlaceDirectory';

test.each([
  ['Kyoto', undefined],
  ['KYOTO', undefined],
  ['Tokyo', undefined],
  ['Home', undefined],
  ['Rio', undefined],
  ['Honolulu', 'HNL'],
  ['lax', 'LAX'],
  ['Heathrow', 'LHR'],
])('%j names the airport %s', async (text, expectedCode) => {
  expect((await loadPlaceDirectory()).findAirport(text)?.code).toBe(expectedCode);
});

test.each([
  ['Londres', 'GB'],
  ['東京', 'JP'],
])('a search for %j suggests an airport in %s', async (query, countryCode) => {
  expect((await loadPlaceDirectory()).searchAirports(query, 1)).toMatchObject([{ countryCode }]);
});
