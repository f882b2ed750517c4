import { isTotalRole, type AmountRole } from '../amounts/createLabelClassifier';
import type { Amount } from '../amounts/findAmounts';
import {
  findTaxesByGross,
  listNetPayments,
  listPriceColumn,
  sumSignedValues,
} from './arithmeticChecks';

const ADJUSTMENT_ROLES: AmountRole[] = [
  'tax',
  'taxTotal',
  'service',
  'tip',
  'discount',
  'rounding',
];
const SUMMARY_ROLES: AmountRole[] = ['due', 'total', 'subtotal', 'net', 'cash', 'payment'];

/** What the total should be, printed or not. A value is listed once for each method that gives it. */
export function listComputedTotals(amounts: Amount[]): number[] {
  const column = listPriceColumn(amounts);
  const summaryRowIndex =
    column.find(({ role }) => SUMMARY_ROLES.includes(role))?.row.index ?? Infinity;
  const items = column.filter(({ row }) => row.index < summaryRowIndex);
  const summary = amounts.filter(({ row }) => row.index >= summaryRowIndex);
  const adjustedSubtotals = column.flatMap((base, index) => {
    const following = column.slice(index + 1);
    const endIndex = following.findIndex(({ role }) => !ADJUSTMENT_ROLES.includes(role));
    return (['subtotal', 'net'].includes(base.role) || isTotalRole(base.role)) && endIndex > 0
      ? [base.value + sumSignedValues(following.slice(0, endIndex))]
      : [];
  });
  return [
    listNetPayments(amounts),
    [sumSignedValues(items)],
    // These two can add the same pair of printed amounts, so they count as one method.
    [...adjustedSubtotals, ...findTaxesByGross(summary).keys()],
  ].flatMap(values => [...new Set(values)].filter(value => value > 0));
}
