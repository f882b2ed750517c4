import { calculateDistanceKm } from '@stopfolio/core/foundation/coordinates';
import { placeListSchema } from '@stopfolio/core/maps/place';
import { readFileSync } from 'node:fs';
import { GeoService } from '../geo.service';
import { Gazetteer } from './gazetteer';
import { INDEX_PATH } from './index-format';
import { readAirports } from './read-airports';
import { readDestinations } from './read-destinations';
import { readGeoNamesRows } from './read-geonames-rows';
import { writeIndexFile } from './write-index-file';

const providers = { geocoder: null };
const service = new GeoService(providers);
beforeAll(writeIndexFile, 300_000);
afterEach(() => {
  providers.geocoder = null;
});

test.each([
  ['München', 'Munich', 'Europe/Berlin'],
  ['Mu\u0308nchen', 'Munich', 'Europe/Berlin'],
  ['  MUENCHEN\u00a0', 'Munich', 'Europe/Berlin'],
  ['München, Deutschland', 'Munich', 'Europe/Berlin'],
  ['Firenze', 'Florence', 'Europe/Rome'],
  ['Venice', 'Venice', 'Europe/Rome'],
  ['Bruges', 'Brugge', 'Europe/Brussels'],
  ['Hoi An', 'Hoi An', 'Asia/Ho_Chi_Minh'],
  ['Hội An', 'Hoi An', 'Asia/Ho_Chi_Minh'],
  ['Saigon', 'Ho Chi Minh City', 'Asia/Ho_Chi_Minh'],
  ['京都', 'Kyoto', 'Asia/Tokyo'],
  ['서울', 'Seoul', 'Asia/Seoul'],
  ['Москва', 'Moscow', 'Europe/Moscow'],
  ['Kyo', 'Kyoto', 'Asia/Tokyo'],
  ['Barcelna', 'Barcelona', 'Europe/Madrid'],
  ['St. Petersburg', 'Saint Petersburg', 'Europe/Moscow'],
  ['New York', 'New York City', 'America/New_York'],
  ['Paris', 'Paris', 'Europe/Paris'],
  ['Paris, Texas', 'Paris', 'America/Chicago'],
  ['Portland ME USA', 'Portland', 'America/New_York'],
  ['Bali', 'Bali', 'Asia/Makassar'],
  ['Bali island', 'Bali', 'Asia/Makassar'],
  ['Santorini', 'Santorini', 'Europe/Athens'],
  ['Majorca', 'Mallorca', 'Europe/Madrid'],
  ['Goa', 'Goa', 'Asia/Kolkata'],
  ['NRT', 'Narita International Airport (NRT)', 'Asia/Tokyo'],
  ['nrt', 'Narita International Airport (NRT)', 'Asia/Tokyo'],
  ['Heathrow', 'London Heathrow Airport (LHR)', 'Europe/London'],
])('%j finds %s first with no provider', async (query, name, timeZone) => {
  expect(placeListSchema.parse(await service.searchPlaces(query))[0]).toMatchObject({
    name,
    timeZone,
  });
});

test.each([
  '10 Downing Street, London',
  'Rua Augusta 24, Lisboa',
  'London Road 12',
  'qqzzxxjj',
  '.*',
  'a '.repeat(500),
])('%# finds nothing for an address or nonsense', async query => {
  expect(await service.searchPlaces(query)).toEqual([]);
});

test('the first search reads under 1% of the index', () => {
  const bytes = readFileSync(INDEX_PATH);
  let readByteCount = 0;
  const gazetteer = new Gazetteer((start, end) => {
    readByteCount += end - start;
    return bytes.toString('utf8', start, end);
  }, bytes.length);
  expect(gazetteer.searchPlaces('Kyoto')[0].place.name).toBe('Kyoto');
  expect(readByteCount).toBeLessThan(bytes.length / 100);
});

test.each([
  ['Zermatt', 1608],
  ['Chamonix', 1060],
  ['Lauterbrunnen', 787],
  ['Grindelwald', 1034],
])('the position of %s has the elevation of the town', async (query, expectedElevationM) => {
  const [place] = await service.searchPlaces(query);
  expect(Math.abs((await service.findElevationM(place)) - expectedElevationM)).toBeLessThan(30);
});

test('the geocoder is asked only when the installed data is inconclusive', async () => {
  const landmark = { name: 'Sagrada Família', lat: 41.4, lon: 2.17 };
  providers.geocoder = { searchPlaces: jest.fn(async () => [landmark]) };
  await service.searchPlaces('Kyoto');
  expect((await service.searchPlaces('Sagrada Familia'))[0]).toBe(landmark);
  expect(providers.geocoder.searchPlaces.mock.calls).toEqual([['Sagrada Familia']]);
});

test('a failing geocoder is an error only when there is no other result', async () => {
  providers.geocoder = { searchPlaces: () => Promise.reject(new Error('provider failed')) };
  expect(await service.searchPlaces('Soldeu')).toMatchObject([{ countryCode: 'AD' }]);
  await expect(service.searchPlaces('qqzzxxjj')).rejects.toThrow('provider failed');
});

test('every airport has a time zone that Intl accepts', async () => {
  const timeZones = new Set((await readAirports()).map(airport => airport.place.timeZone));
  expect(timeZones.size).toBeGreaterThan(300);
  timeZones.forEach(timeZone =>
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow(),
  );
});

test('every island and area is within 60 km of a GeoNames settlement of its country', async () => {
  let unconfirmedPlaces = (await readDestinations()).map(entry => entry.place);
  for await (const rows of readGeoNamesRows()) {
    unconfirmedPlaces = unconfirmedPlaces.filter(
      place =>
        !rows.some(
          row =>
            row.countryCode === place.countryCode &&
            Math.abs(row.lat - place.lat) < 1 &&
            calculateDistanceKm(row, place) < 60,
        ),
    );
  }
  expect(unconfirmedPlaces).toEqual([]);
});
