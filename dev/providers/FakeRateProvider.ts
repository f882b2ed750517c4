import type { RateProvider } from '@stopfolio/backend/src/lookups/lookup-providers';
import type { RateTable } from '@stopfolio/core/rates/rateTable';

/** Round sample rates per euro. Other currencies are absent, as with a real source. */
// prettier-ignore
const RATES = {
  AED: 4, ARS: 1200, AUD: 1.65, BRL: 6, CAD: 1.5, CHF: 0.95, CLP: 1000, CNY: 7.8, COP: 4500,
  CZK: 25, DKK: 7.45, EGP: 53, EUR: 1, GBP: 0.85, HKD: 8.6, HUF: 400, IDR: 17500, ILS: 4, INR: 92,
  ISK: 150, JOD: 0.78, JPY: 160, KES: 140, KRW: 1500, MAD: 10.8, MXN: 20, MYR: 5, NOK: 11.5,
  NZD: 1.8, OMR: 0.42, PEN: 4.1, PHP: 62, PLN: 4.3, RON: 5, SAR: 4.1, SEK: 11.2, SGD: 1.45, THB: 38,
  TRY: 40, TWD: 35, USD: 1.1, VND: 27500, ZAR: 20,
};

export class FakeRateProvider implements RateProvider {
  async getRateTable(): Promise<RateTable> {
    const fetchedAt = new Date().toISOString();
    const dates = Object.fromEntries(
      Object.keys(RATES).map(code => [code, fetchedAt.slice(0, 10)]),
    );
    return { base: 'EUR', rates: RATES, dates, fetchedAt };
  }
}
