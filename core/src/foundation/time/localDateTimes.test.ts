import { getInstantMs } from './localDateTimes';

test.each([
  ['2027-04-22T00:30', 'Asia/Tokyo', '2027-04-21T15:30Z'],
  ['2027-01-01T00:00', 'Pacific/Kiritimati', '2026-12-31T10:00Z'],
  ['2027-06-01T12:00', 'Asia/Kathmandu', '2027-06-01T06:15Z'],
  ['2027-03-28T01:59', 'Europe/Paris', '2027-03-28T00:59Z'],
  ['2027-03-28T02:30', 'Europe/Paris', '2027-03-28T01:30Z'],
  ['2027-03-28T03:00', 'Europe/Paris', '2027-03-28T01:00Z'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['2027-11-07T02:00', 'America/New_York', '2027-11-07T07:00Z'],
])('%s in %s is %s', (localDateTime, timeZone, expectedInstant) => {
  expect(getInstantMs(localDateTime, timeZone)).toBe(Date.parse(expectedInstant));
});

test('a date without a time and an unknown zone have no instant', () => {
  expect(getInstantMs('2027-06-01', 'UTC')).toBeNull();
  expect(getInstantMs('2027-06-01T10:00', 'Mars/Olympus')).toBeNull();
});
