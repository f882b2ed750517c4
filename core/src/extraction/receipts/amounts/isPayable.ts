import { WHOLE_UNIT_CURRENCIES } from '../../../foundation/money/currencySymbols';
import { getMinorDigitCount } from '../../../foundation/money/minorUnits';
import { UNIT, type NumberFormat } from '../../printed/numberFormat';
import type { Amount } from './findAmounts';

/**
 * False for a number that cannot be money in a currency that is used without decimals: one below a
 * whole unit, or an unlabeled fraction among whole prices. A rounding row can be either.
 */
export function isPayable(
  { value, role }: Amount,
  currency: string | null,
  format: NumberFormat,
): boolean {
  const hasWholeUnits =
    currency && (getMinorDigitCount(currency) === 0 || WHOLE_UNIT_CURRENCIES.includes(currency));
  if (!hasWholeUnits || value % UNIT === 0 || role === 'rounding') {
    return true;
  }
  return value > UNIT && (role !== 'item' || format.fractionDigitCount > 0);
}
