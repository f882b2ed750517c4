import { createStoreFixture } from '../../../dev/testing/storeFixtures';
import { getRateTable, refreshRates } from './rateCache';
import { convertRateToQuote, getQuotedPair, parseQuoteInput } from './rateQuotes';
import { findRate } from './rateTable';

const HOUR_MS = 3_600_000;
const TABLE = { base: 'EUR', rates: { USD: 1.25, JPY: 160 }, fetchedAt: '2027-05-01T09:00:00Z' };

describe('findRate', () => {
  it.each([
    ['EUR', 'USD', '1.25'],
    ['USD', 'EUR', '0.8'],
    ['USD', 'JPY', '128'],
    ['VND', 'VND', '1'],
    ['VND', 'EUR', null],
  ])('gives %s to %s as %s', (fromCurrency, toCurrency, expectedRate) => {
    expect(findRate(TABLE, fromCurrency, toCurrency)).toBe(expectedRate);
  });

  it('has no rate without a table', () => {
    expect(findRate(null, 'EUR', 'USD')).toBeNull();
  });
});

describe('rate quotes', () => {
  it('quotes the weaker currency per unit of the stronger', () => {
    expect(getQuotedPair('VND', 'USD')).toEqual({ baseCurrency: 'USD', quoteCurrency: 'VND' });
    expect(getQuotedPair('GBP', 'EUR')).toEqual({ baseCurrency: 'GBP', quoteCurrency: 'EUR' });
  });

  it.each([
    ['25,400', 'VND', 'USD', '25400'],
    ['25.400', 'VND', 'USD', '25400'],
    ['25,400', 'CZK', 'EUR', '25.4'],
    ['1,085', 'EUR', 'USD', '1.085'],
    ['1,385', 'KRW', 'USD', '1385'],
    ['160.250', 'JPY', 'EUR', '160.25'],
    ['395,125', 'HUF', 'EUR', '395.125'],
    ['9.215', 'KRW', 'JPY', '9.215'],
    ['0,92', 'USD', 'EUR', '0.92'],
  ])('reads %s for %s and %s as %s', (text, fromCurrency, toCurrency, expectedQuote) => {
    const rate = parseQuoteInput(text, fromCurrency, toCurrency);
    expect(convertRateToQuote(rate, fromCurrency, toCurrency)).toBe(expectedQuote);
  });

  it.each(['0', '-2', 'abc', '1'.repeat(20), '1'.repeat(5000)])('refuses quote %#', text => {
    expect(parseQuoteInput(text, 'VND', 'USD')).toBeNull();
  });
});

describe('refreshRates', () => {
  async function createRefreshedFixture() {
    const fixture = await createStoreFixture();
    const apiClient = { requestJson: jest.fn().mockResolvedValue(TABLE) };
    await refreshRates(fixture.store, apiClient);
    return { ...fixture, apiClient };
  }

  it('requests the table once per 24 hours and names no currency', async () => {
    const { store, clock, apiClient } = await createRefreshedFixture();
    clock.timeMs += 24 * HOUR_MS - 1;
    await refreshRates(store, apiClient);
    expect(apiClient.requestJson.mock.calls).toEqual([[{ purpose: 'rates', path: '/rates' }]]);
    clock.timeMs += 1;
    await refreshRates(store, apiClient);
    expect(apiClient.requestJson).toHaveBeenCalledTimes(2);
  });

  it('refreshes after a clock that ran years ahead is corrected', async () => {
    const { store, clock, apiClient } = await createRefreshedFixture();
    clock.timeMs = Date.parse('2023-01-01');
    await refreshRates(store, apiClient);
    expect(apiClient.requestJson).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['a failed request', () => Promise.reject(new Error('unreachable'))],
    ['an empty table', async () => ({ ...TABLE, rates: { EUR: 1 } })],
    ['a zero rate', async () => ({ ...TABLE, rates: { USD: 0 } })],
  ])('keeps the cached table after %s', async (_description, requestJson) => {
    const { store, clock } = await createRefreshedFixture();
    clock.timeMs += 48 * HOUR_MS;
    await expect(refreshRates(store, { requestJson })).rejects.toThrow();
    expect(await getRateTable(store)).toEqual(TABLE);
  });
});
