import { multiplyDecimal, parseDecimal, serializeAmount } from '../foundation/money/exactDecimal';
import { estimateRateExponent } from '../rates/currencyMagnitudes';

const BANKNOTE_MULTIPLIERS = [1, 5, 10, 20, 50, 100];

export function convertAmount(amount: string, rate: string, toCurrency: string): string {
  return serializeAmount(multiplyDecimal(parseDecimal(amount), rate), toCurrency);
}

/** Round amounts in the range of everyday prices: 1 to 100 euros, 100 to 10,000 yen. */
export function listCommonAmounts(currency: string): string[] {
  const unit = 10 ** estimateRateExponent('USD', currency);
  return BANKNOTE_MULTIPLIERS.map(multiplier => String(multiplier * unit));
}
