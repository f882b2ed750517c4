import type { AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import { UNIT } from '../../printed/numberFormat';
import { getSpanCorners } from '../layout/ReceiptRow';
import type { Finding } from '../ParsedReceipt';
import { findDerivations, findTaxesByGross, listPriceColumn } from './arithmeticChecks';
import type { Total } from './findTotal';

/** The highest VAT rate, 27%, is this share of a gross amount. */
const MAX_TAX_SHARE = 0.22;

/** Each line's tax is rounded separately, so a rate explains its tax only within this. */
const TAX_TOLERANCE = { absolute: 0.02 * UNIT, relative: 0.01 };

/** The tax that `total` contains, over all rates. */
export function findTax(amounts: Amount[], total: Total): Finding<number> | null {
  const maxTax = total.value * MAX_TAX_SHARE;
  const plausibleAmounts = amounts.filter(({ value }) => value <= maxTax);
  const labeledTaxes = selectDistinct(plausibleAmounts, 'tax');
  const firstTotalIndex = Math.min(...total.occurrences.map(({ row }) => row.index));
  const summary = amounts.filter(({ role, row }) => role !== 'item' || row.index > firstTotalIndex);
  const grossTax = findTaxesByGross(summary).get(total.value);
  const alternatives = [
    selectDistinct(plausibleAmounts, 'taxTotal').slice(0, 1),
    // One of three or more tax rows can be the sum of the others.
    labeledTaxes.filter(
      tax => labeledTaxes.length > 2 && 2 * tax.value === sumValues(labeledTaxes),
    ),
    grossTax ? [grossTax] : [],
    removeRepeats(summary.filter(amount => isTaxAtPrintedRate(amount, summary))),
    labeledTaxes,
  ];
  return createFinding(
    alternatives.find(parts => parts.length > 0 && sumValues(parts) <= maxTax) ?? [],
  );
}

/** Whether the amount's row prints a rate, and a net or gross amount with this tax at that rate. */
function isTaxAtPrintedRate(tax: Amount, amounts: Amount[]): boolean {
  const rate = Number(/(\d{1,2}([.,]\d+)?) ?%/.exec(tax.row.text)?.[1]?.replace(',', '.'));
  const tolerance = Math.max(TAX_TOLERANCE.absolute, TAX_TOLERANCE.relative * tax.value);
  return (
    tax.value > 0 &&
    ['tax', 'net', 'item'].includes(tax.role) &&
    amounts.some(
      ({ row, value }) =>
        row === tax.row &&
        value > tax.value &&
        [100, 100 + rate].some(base => Math.abs((value * rate) / base - tax.value) <= tolerance),
    )
  );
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

/** The smallest amount of each row with `role`: a larger one is what the charge is based on. */
function selectDistinct(amounts: Amount[], role: AmountRole): Amount[] {
  const charges = amounts.filter(
    amount => amount.role === role && amount.isPrice && amount.value > 0,
  );
  return removeRepeats(
    charges.filter(
      ({ row, value }) => !charges.some(other => other.row === row && other.value < value),
    ),
  );
}

/** A summary repeats amounts, so equal values count once unless their rows are adjacent. */
function removeRepeats(amounts: Amount[]): Amount[] {
  return amounts.filter(
    ({ row, value }) =>
      !amounts.some(other => other.value === value && other.row.index < row.index - 1),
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
