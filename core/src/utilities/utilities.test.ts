import { chooseForeignCurrency } from '../rates/tripCurrencies';
import { convertAmount, listCommonAmounts } from './currencyConverter';
import { getZoneTime } from './worldClock';

describe('world clock', () => {
  it.each([
    ['Asia/Kathmandu', '2027-06-05T22:00Z', '2027-06-06T03:45', 285, false],
    ['America/St_Johns', '2027-01-05T12:00Z', '2027-01-05T08:30', -210, true],
    // The United States are on summer time here, and Britain is not yet.
    ['America/New_York', '2027-03-20T12:00Z', '2027-03-20T08:00', -240, true],
  ])('reads %s at %s from London', (timeZone, instant, localDateTime, offsetMinutes, isDaytime) => {
    expect(getZoneTime(timeZone, Date.parse(instant), 'Europe/London')).toEqual({
      localDateTime,
      offsetMinutes,
      isDaytime,
    });
  });

  it.each([null, 'Mars/Olympus'])('has no time for the zone %s', timeZone => {
    expect(getZoneTime(timeZone, 0, 'UTC')).toBeNull();
  });
});

describe('converter', () => {
  it('rounds to the digits of the target currency', () => {
    expect(convertAmount('1.00', '1.005', 'USD')).toBe('1.01');
    expect(convertAmount('9.99', '160', 'JPY')).toBe('1598');
  });

  it('scales the common amounts to the currency', () => {
    expect(listCommonAmounts('EUR')[0]).toBe('1');
    expect(listCommonAmounts('VND')[0]).toBe('10000');
  });

  it.each([
    ['GBP', ['AT', 'CZ'], 'EUR'],
    ['EUR', ['AT', 'CZ'], 'CZK'],
    ['EUR', [], 'USD'],
    ['USD', ['US'], 'EUR'],
  ])(
    'presets home currency %s with stops in %j to %s',
    (homeCurrency, countryCodes, expectedCurrency) => {
      const stops = countryCodes.map((countryCode, order) => ({
        data: { order, countryCode, arrive: '2027-06-01', depart: '2027-06-02' },
      }));
      expect(chooseForeignCurrency({ data: { homeCurrency } }, stops, '2027-05-01')).toBe(
        expectedCurrency,
      );
    },
  );
});
