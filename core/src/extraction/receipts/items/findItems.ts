import type { NumberFormat } from '../../printed/numberFormat';
import type { Amount } from '../amounts/findAmounts';
import { getSpanConfidence, type ReceiptRow } from '../layout/ReceiptRow';
import { listPriceColumn } from '../total/arithmeticChecks';
import { differsByOneDigit, type Total } from '../total/findTotal';
import { describeItems, type DescribedItem, type Item } from './describeItems';
import { getSignedValue, listItemLines, type ItemLine, type LineReading } from './listItemLines';
import { reconcileLines } from './reconcileLines';

export interface Itemization {
  items: DescribedItem[];
  /** The sum of the discounts among and below the items, in thousandths. */
  discount: number;
  /** The items, less their discounts, add up to a sum that the receipt prints or implies. */
  isReconciled: boolean;
}

export interface ItemEvidence {
  rows: ReceiptRow[];
  amounts: Amount[];
  total: Total;
  format: NumberFormat;
  /** In thousandths. */
  tax: number;
}

/** A smaller sum is that of one department or one seat. */
const MIN_SUBTOTAL_SHARE = 0.68;
const MAX_SUM_COUNT = 6;
const MAX_LINE_COUNT = 250;
const MAX_ADJUSTMENT_COUNT = 5;
const MAX_MISREAD_CONFIDENCE = 0.97;

/** The rows above the first sum that they can be made to add up to. */
export function findItems({ rows, amounts, total, format, tax }: ItemEvidence): Itemization {
  const lines = listItemLines(amounts, total, format).slice(0, MAX_LINE_COUNT);
  const endIndexes = lines.flatMap(({ isSum }, index) => (isSum ? [index] : []));
  const listSums = (endIndex: number): number[] =>
    listExpectedSums(lines.slice(endIndex), total.value, tax);
  const listItems = (readings: LineReading[]): Item[] =>
    lines.flatMap(({ amount: { row } }, index) =>
      readings[index]?.kind === 'item' ? [{ row, value: readings[index].value }] : [],
    );
  const createItemization = (
    readings: LineReading[],
    isReconciled: boolean,
    items = listItems(readings),
  ): Itemization => ({
    items: describeItems(items, rows, format),
    discount: sumDiscounts(readings, lines.slice(readings.length), total.value),
    isReconciled,
  });
  let likeliestEndIndex: number | undefined;
  for (const endIndex of [...endIndexes.slice(0, MAX_SUM_COUNT), Math.max(0, lines.length - 1)]) {
    const itemLines = lines.slice(0, endIndex);
    const readings = reconcileLines(itemLines, listSums(endIndex));
    const repairedReadings = readings ?? repairMisreadItem(itemLines, listSums(endIndex));
    if (repairedReadings) {
      return createItemization(repairedReadings, readings !== null);
    }
    if (listItems(listLikeliestReadings(itemLines)).length > 0) {
      const { role, value = 0 } = lines[endIndex]?.amount ?? {};
      const isFinalSum = value >= MIN_SUBTOTAL_SHARE * total.value;
      likeliestEndIndex ??= isFinalSum ? endIndex : undefined;
      if (isFinalSum && role !== 'item') {
        break;
      }
    }
  }
  const endIndex = likeliestEndIndex ?? Math.max(0, lines.length - 1);
  const readings = listLikeliestReadings(lines.slice(0, endIndex));
  const items = addIllegibleItem(
    listItems(readings),
    rows.slice(0, lines[endIndex]?.amount.row.index),
    getDifference(readings, listSums(endIndex)),
  );
  return createItemization(readings, false, items);
}

function getDifference(readings: LineReading[], [expectedSum = 0]: number[]): number {
  return readings.reduce((rest, reading) => rest - getSignedValue(reading), expectedSum);
}

/** Gives what is missing from the sum to the one row among the items that has no legible price. */
function addIllegibleItem(items: Item[], rows: ReceiptRow[], difference: number): Item[] {
  const [row, ...otherRows] = rows
    .slice(items[0]?.row.index ?? rows.length)
    .filter(other => /\p{L}{3}/u.test(other.text) && !items.some(item => item.row === other));
  return row && otherRows.length === 0 && difference > 0 && !/\d[.,]\d\d/.test(row.text)
    ? [...items, { row, value: difference }].sort(
        (upper, lower) => upper.row.index - lower.row.index,
      )
    : items;
}

function listLikeliestReadings(lines: ItemLine[]): LineReading[] {
  return lines.map(({ readings }) => readings[0]);
}

/** The printed subtotals, and the total without any choice of the adjustments that precede it. */
function listExpectedSums(summary: ItemLine[], totalValue: number, tax: number): number[] {
  const column = listPriceColumn(summary.map(({ amount }) => amount));
  const subtotals = column
    .filter(({ role }) => ['subtotal', 'total', 'due'].includes(role))
    .map(({ value }) => value)
    .filter(value => value >= MIN_SUBTOTAL_SHARE * totalValue);
  const unadjustedTotals = column
    .slice(1)
    .filter(({ value }) => 2 * value < totalValue)
    .slice(0, MAX_ADJUSTMENT_COUNT)
    .reduce(
      (sums, { value, role, isNegative }) =>
        sums.flatMap(sum => [sum, isNegative || role === 'discount' ? sum + value : sum - value]),
      [totalValue],
    )
    .filter(value => value >= MIN_SUBTOTAL_SHARE * totalValue);
  return [...subtotals, ...unadjustedTotals, totalValue - tax];
}

/** Corrects the least legible item, if one wrong digit in it explains the whole difference. */
function repairMisreadItem(lines: ItemLine[], expectedSums: number[]): LineReading[] | null {
  const readings = listLikeliestReadings(lines);
  const difference = getDifference(readings, expectedSums);
  const getConfidence = ({ amount }: ItemLine): number => getSpanConfidence(amount.row, amount);
  const [suspect, ...otherSuspects] = lines
    .filter(
      ({ readings: [{ kind, value }] }) =>
        kind === 'item' && value + difference > 0 && differsByOneDigit(value, value + difference),
    )
    .sort((first, second) => getConfidence(first) - getConfidence(second));
  if (!suspect || (otherSuspects.length > 0 && getConfidence(suspect) > MAX_MISREAD_CONFIDENCE)) {
    return null;
  }
  return readings.map(reading =>
    reading === suspect.readings[0] ? { ...reading, value: reading.value + difference } : reading,
  );
}

/** A discount below the items can be a summary of those among them. */
function sumDiscounts(readings: LineReading[], summary: ItemLine[], totalValue: number): number {
  const sumValues = (list: LineReading[]): number =>
    list.filter(({ kind }) => kind === 'discount').reduce((sum, { value }) => sum + value, 0);
  const totalIndex = summary.findIndex(({ amount }) => amount.value === totalValue);
  const lineDiscount = sumValues(readings);
  const billDiscount = sumValues(listLikeliestReadings(summary.slice(0, Math.max(0, totalIndex))));
  return billDiscount === lineDiscount ? lineDiscount : lineDiscount + billDiscount;
}
