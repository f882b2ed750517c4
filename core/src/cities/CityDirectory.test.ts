import { getInstantMs } from '../foundation/time/localDateTimes';
import { areas, names } from './cities.generated.json';
import { loadCityDirectory } from './loadCityDirectory';

test.each([
  ['New York', 'US', 'America/New_York'],
  ['Seville', 'ES', 'Europe/Madrid'],
  ['cologne', 'DE', 'Europe/Berlin'],
  ['KÖLN', 'DE', 'Europe/Berlin'],
  ['Saigon', 'VN', 'Asia/Ho_Chi_Minh'],
  ['Đà Nẵng', 'VN', 'Asia/Ho_Chi_Minh'],
  ['Bombay', 'IN', 'Asia/Kolkata'],
  ['京都', 'JP', 'Asia/Tokyo'],
  ['Москва', 'RU', 'Europe/Moscow'],
  ['서울', 'KR', 'Asia/Seoul'],
  ['Londres', 'GB', 'Europe/London'],
  ['Venice', 'IT', 'Europe/Rome'],
  ['Bruges', 'BE', 'Europe/Brussels'],
  ['Lucerne', 'CH', 'Europe/Zurich'],
  ['Bali', 'ID', 'Asia/Makassar'],
  ['Hallstatt', 'AT', 'Europe/Vienna'],
  [' Paris,\u00a0France ', 'FR', 'Europe/Paris'],
  ['Portland, ME', 'US', 'America/New_York'],
  ['London, Ontario, Canada', 'CA', 'America/Toronto'],
])('%j is in %s and %s', async (text, countryCode, timeZone) => {
  expect((await loadCityDirectory()).listByText(text)[0]).toMatchObject({ countryCode, timeZone });
});

test.each(['', 'Qqqq', 'Lond', 'Tokyo, Portugal'])('%j names no city', async text => {
  expect((await loadCityDirectory()).listByText(text)).toEqual([]);
});

test.each(['Galway', 'Killarney'])('%s is shown under that name', async name => {
  expect((await loadCityDirectory()).listByText(name)[0]).toMatchObject({ name });
});

test('a city has its position, size and airports', async () => {
  expect((await loadCityDirectory()).searchCities('toky', 1)).toMatchObject([
    { name: 'Tokyo', lat: 35.69, lon: 139.69, airportCodes: ['HND', 'NRT'] },
  ]);
});

test('the search finds every name of the table', async () => {
  const cities = await loadCityDirectory();
  const keys = names.split('\n').map(line => line.split(' ')[0]!);
  expect(keys.filter(key => cities.listByKey(key).length === 0)).toEqual([]);
});

test('every bundled zone is valid', () => {
  const zones = [...new Set(areas.map(area => area.split('|')[1]!))];
  expect(zones.filter(zone => getInstantMs('2027-06-01T12:00', zone) === null)).toEqual([]);
});
