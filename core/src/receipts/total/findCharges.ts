import type { AmountRole } from '../amounts/classifyLabel';
import type { Amount } from '../amounts/findAmounts';
import { getSpanCorners } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { findDerivations, findTaxesByGross, listPriceColumn } from './arithmeticChecks';
import type { Total } from './findTotal';

/** The highest VAT rate, 27%, is this share of a gross amount. */
const MAX_TAX_SHARE = 0.22;

/** The tax that `total` contains, over all rates. */
export function findTax(amounts: Amount[], total: Total): Finding<number> | null {
  const plausibleAmounts = amounts.filter(({ value }) => value <= total.value * MAX_TAX_SHARE);
  const [taxTotal] = selectDistinct(plausibleAmounts, 'taxTotal');
  const taxes = selectDistinct(plausibleAmounts, 'tax');
  const firstTotalIndex = Math.min(...total.occurrences.map(({ row }) => row.index));
  const tableTax = findTaxesByGross(
    amounts.filter(({ role, row }) => role !== 'item' || row.index > firstTotalIndex),
  ).get(total.value);
  // One of several tax rows can be the sum of the others.
  const summaryTax = taxes.find(tax => 2 * tax.value === sumValues(taxes));
  const singleTax = taxTotal ?? tableTax ?? summaryTax;
  return createFinding(singleTax ? [singleTax] : taxes);
}

/** The gratuity and service charge that `total` contains. A suggested tip is not one. */
export function findTip(amounts: Amount[], total: Total): Finding<number> | null {
  const addedAmounts = findDerivations(listPriceColumn(amounts))
    .filter(({ result }) => result.value <= total.value)
    .flatMap(({ adjustments }) => adjustments);
  const chargedAmounts = amounts.filter(
    amount =>
      2 * amount.value < total.value &&
      (amount.row.index < total.occurrences[0].row.index || addedAmounts.includes(amount)),
  );
  return createFinding([
    ...selectDistinct(chargedAmounts, 'tip'),
    ...selectDistinct(chargedAmounts, 'service'),
  ]);
}

/** A summary repeats amounts, so equal values count once unless their rows are adjacent. */
function selectDistinct(amounts: Amount[], role: AmountRole): Amount[] {
  return amounts
    .filter(amount => amount.role === role && amount.isPrice && amount.value > 0)
    .filter(
      (amount, _, all) =>
        !all.some(other => other.row === amount.row && other.value < amount.value),
    )
    .filter(
      (amount, _, all) =>
        !all.some(other => other.value === amount.value && other.row.index < amount.row.index - 1),
    );
}

function sumValues(amounts: Amount[]): number {
  return amounts.reduce((sum, amount) => sum + amount.value, 0);
}

function createFinding(parts: Amount[]): Finding<number> | null {
  const [first] = parts;
  return first
    ? {
        value: sumValues(parts),
        isCertain: parts.length <= 2,
        corners: getSpanCorners(first.row, first),
      }
    : null;
}
