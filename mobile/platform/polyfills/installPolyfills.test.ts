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
