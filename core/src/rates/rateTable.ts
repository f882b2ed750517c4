import * as z from 'zod';
import {
  convertNumberToDecimal,
  divideDecimal,
  serializeDecimal,
  type ExactDecimal,
} from '../foundation/money/exactDecimal';
import { calendarDateSchema, currencyCodeSchema } from '../records/fieldSchemas';

/** The body of `GET /rates`. Each rate is units of its currency per unit of `base`. */
export const rateTableSchema = z.object({
  base: currencyCodeSchema,
  rates: z.record(currencyCodeSchema, z.number().positive()),
  /** The day for which each rate was published. A table cached by release 1.0.0 has none. */
  dates: z.record(currencyCodeSchema, calendarDateSchema).optional(),
  /** ISO instant at which the server received the table from its provider. */
  fetchedAt: z.iso.datetime(),
});

export type RateTable = z.output<typeof rateTableSchema>;

const MIN_RATE = 1e-10;
const MAX_RATE = 1e10;

/** Whether a rate keeps at least ten significant digits when stored, in either direction. */
export function isRateInRange(rate: ExactDecimal): boolean {
  const approximateRate = Number(serializeDecimal(rate));
  return approximateRate >= MIN_RATE && approximateRate <= MAX_RATE;
}

/** Units of `toCurrency` per unit of `fromCurrency`, or null when `table` lacks either. */
export function findRate(
  table: RateTable | null,
  fromCurrency: string,
  toCurrency: string,
): string | null {
  if (fromCurrency === toCurrency) {
    return '1';
  }
  const [fromRate, toRate] = [fromCurrency, toCurrency].map(currency =>
    currency === table?.base ? 1 : table?.rates[currency],
  );
  const rate =
    fromRate && toRate
      ? divideDecimal(convertNumberToDecimal(toRate), convertNumberToDecimal(fromRate))
      : null;
  return rate && isRateInRange(rate) ? serializeDecimal(rate) : null;
}

/** The date of the oldest rate among `currencies`, or without one the table's latest date. */
export function findRateDate(
  { dates = {} }: RateTable,
  currencies: string[] = [],
): string | undefined {
  const [oldestDate] = currencies.flatMap(currency => dates[currency] ?? []).sort();
  return oldestDate ?? Object.values(dates).sort().at(-1);
}
