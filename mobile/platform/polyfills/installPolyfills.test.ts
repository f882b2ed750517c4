import { getLocalDateTime } from '@stopfolio/core/foundation/time/calendarDates';

const EngineDateTimeFormat = Intl.DateTimeFormat;

beforeAll(async () => {
  ['Locale', 'PluralRules'].forEach(name => Reflect.deleteProperty(Intl, name));
  await import('./installPolyfills');
});

test('selects English plural forms', () => {
  expect([1, 2].map(count => new Intl.PluralRules('en').select(count))).toEqual(['one', 'other']);
});

test('only offset formats leave the engine', () => {
  const offsetOptions = { timeZone: 'Asia/Tokyo', timeZoneName: 'longOffset' } as const;
  expect(new Intl.DateTimeFormat('en-US', offsetOptions)).not.toBeInstanceOf(EngineDateTimeFormat);
  expect(new Intl.DateTimeFormat('de', { month: 'long', timeZone: 'UTC' }).format(0)).toBe(
    'Januar',
  );
});

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Asia/Kathmandu', '17:45'],
  ['America/St_Johns', '09:30'],
  ['Europe/Kyiv', '15:00'],
  ['UTC', '12:00'],
  ['GMT', '12:00'],
])('noon UTC in July in %s is %s', (timeZone, expectedTime) => {
  expect(getLocalDateTime(Date.parse('2027-07-01T12:00Z'), timeZone)).toBe(
    `2027-07-01T${expectedTime}`,
  );
});

test.each([
  ['Africa/Casablanca', '12:00'],
  ['America/Havana', '08:00'],
  ['America/Vancouver', '05:00'],
  ['America/Edmonton', '06:00'],
  ['America/Winnipeg', '07:00'],
])('noon UTC in January in %s is %s, whatever rules the engine has', (timeZone, expectedTime) => {
  expect(getLocalDateTime(Date.parse('2027-01-15T12:00Z'), timeZone)).toBe(
    `2027-01-15T${expectedTime}`,
  );
});

test.each([
  [
    'current',
    {
      'Africa/Casablanca': 'UTC',
      'America/Havana': 'Etc/GMT+4',
      'America/Vancouver': 'Etc/GMT+7',
      'America/Edmonton': 'Etc/GMT+6',
      'America/Winnipeg': 'Etc/GMT+5',
    },
    'GMT-09:30',
  ],
  ['outdated', { 'America/Vancouver': 'Etc/GMT+8' }, 'GMT+09:00'],
])('a phone with %s rules that disagree on Tokyo', async (_name, aliases, expectedOffset) => {
  const installedFormat = Intl.DateTimeFormat;
  const zones = { ...aliases, 'Asia/Tokyo': 'Pacific/Marquesas' };
  Intl.DateTimeFormat = new Proxy(EngineDateTimeFormat, {
    construct: (Format, [locale, options]) =>
      new Format(locale, { ...options, timeZone: zones[options.timeZone] ?? options.timeZone }),
  });
  await jest.isolateModulesAsync(() => import('./installPolyfills'));
  const { format } = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Asia/Tokyo',
    timeZoneName: 'longOffset',
  });
  Intl.DateTimeFormat = installedFormat;
  expect(format(new Date('2027-07-01T09:30:20Z'))).toContain(expectedOffset);
});
