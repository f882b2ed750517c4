import { loadPlaceDirectory } from '../cities/PlaceDirectory';
import { changeStopCountry, renameStopPlace } from './stopPlaces';

const EMPTY = { name: '', countryCode: null, timeZone: null, lat: null, lon: null };
const LISBON = {
  name: 'Lisbon',
  countryCode: 'PT',
  timeZone: 'Europe/Lisbon',
  lat: 38.7,
  lon: -9.1,
};

test.each([
  ['New York', 'US', 'America/New_York'],
  ['Seville', 'ES', 'Europe/Madrid'],
  ['Cologne', 'DE', 'Europe/Berlin'],
  ['Saigon', 'VN', 'Asia/Ho_Chi_Minh'],
  ['Galway', 'IE', 'Europe/Dublin'],
  ['Hallstatt', 'AT', 'Europe/Vienna'],
  ['Washington', 'US', 'America/New_York'],
  ['Los Angeles', 'US', 'America/Los_Angeles'],
  ['Barcelona', 'ES', 'Europe/Madrid'],
  ['Sydney', 'AU', 'Australia/Sydney'],
  ['Tokyo (again)', 'JP', 'Asia/Tokyo'],
])('a new stop called %j is located at once', async (name, countryCode, timeZone) => {
  expect(renameStopPlace(EMPTY, name, [], await loadPlaceDirectory())).toEqual({
    name,
    countryCode,
    timeZone,
    lat: expect.any(Number),
    lon: expect.any(Number),
  });
});

test.each([
  ['Tokyo', { countryCode: 'JP', timeZone: 'Asia/Tokyo', lat: 35.69 }],
  ['Qqzx', EMPTY],
  ['Porto Cervo', EMPTY],
  ['Lisboa', LISBON],
  ['Lisbo', LISBON],
  ['Back in Lisbon again', LISBON],
])('Lisbon renamed to %j', async (name, expectedDetails) => {
  expect(renameStopPlace(LISBON, name, [], await loadPlaceDirectory())).toMatchObject({
    ...expectedDetails,
    name,
  });
});

test('an ambiguous name waits for a country or a neighboring stop', async () => {
  const places = await loadPlaceDirectory();
  const stop = renameStopPlace(EMPTY, 'Valencia', [], places);
  expect(stop).toEqual({ ...EMPTY, name: 'Valencia' });
  expect(changeStopCountry(stop, 'ES', [], places).timeZone).toBe('Europe/Madrid');
  expect(renameStopPlace(EMPTY, 'Valencia', [{ data: LISBON }], places).countryCode).toBe('ES');
});
