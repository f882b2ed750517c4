import { hours } from '@nestjs/throttler';
import type { RateTable } from '@stopfolio/core/rates/rateTable';
import { calendarDateSchema } from '@stopfolio/core/records/fieldSchemas';
import { findCurrency } from '@stopfolio/core/foundation/regions/regions';
import { countDaysBetween } from '@stopfolio/core/foundation/time/calendarDates';
import * as z from 'zod';
import type { RateProvider } from '../lookups/lookup-providers';
import {
  buildProviderUrl,
  parseJsonBody,
  ProviderClient,
  type ProviderOptions,
} from '../lookups/provider-client';

const BASE_CURRENCY = 'EUR';
/** A rate this far behind the others has lost its source. */
const MAX_ROW_LAG_DAY_COUNT = 14;

const responseSchema = z.array(
  z.object({
    date: calendarDateSchema,
    base: z.literal(BASE_CURRENCY),
    quote: z.string(),
    rate: z.number().nullable(),
  }),
);

export class FrankfurterClient implements RateProvider {
  private readonly client: ProviderClient<RateTable>;

  constructor(private readonly options: ProviderOptions) {
    this.client = new ProviderClient({
      ...options,
      name: 'rates',
      cacheTtlMs: hours(1),
      parseBody: parseRateTable,
    });
  }

  getRateTable(): Promise<RateTable> {
    return this.client.getResult(
      buildProviderUrl(this.options.url, '/v2/rates', { base: BASE_CURRENCY }),
    );
  }
}

/** Omits metals and cryptocurrencies. A new instance's empty table is invalid. */
function parseRateTable(body: Buffer): RateTable | undefined {
  const rows = (parseJsonBody(body, responseSchema) ?? []).flatMap(({ date, quote, rate }) =>
    rate !== null && rate > 0 && quote !== BASE_CURRENCY && findCurrency(quote)
      ? { date, quote, rate }
      : [],
  );
  if (rows.length === 0) {
    return undefined;
  }
  const latestDate = rows.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const currentRows = rows.filter(
    ({ date }) => countDaysBetween(date, latestDate) <= MAX_ROW_LAG_DAY_COUNT,
  );
  return {
    base: BASE_CURRENCY,
    rates: {
      [BASE_CURRENCY]: 1,
      ...Object.fromEntries(currentRows.map(row => [row.quote, row.rate])),
    },
    dates: Object.fromEntries(currentRows.map(row => [row.quote, row.date])),
    fetchedAt: new Date().toISOString(),
  };
}
