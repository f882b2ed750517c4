import Big from 'big.js';
import { serializeAmount } from '../money/minorUnits';
import { findAmounts, type Amount } from './amounts/findAmounts';
import { findNumberTokens } from './amounts/findNumberTokens';
import { detectNumberFormat, UNIT } from './amounts/numberFormat';
import { findReceiptCurrency } from './currency/findReceiptCurrency';
import { rankCountries } from './currency/rankCountries';
import { findDate } from './date/findDate';
import { buildRows } from './layout/buildRows';
import { createRow, getSpanCorners, type ReceiptRow } from './layout/ReceiptRow';
import { findCategory } from './merchant/findCategory';
import { findMerchant } from './merchant/findMerchant';
import {
  RECEIPT_FIELDS,
  type Finding,
  type ParsedReceipt,
  type ReceiptContext,
} from './ParsedReceipt';
import type { TextBox } from './TextRecognizer';
import { detectRefund } from './total/detectRefund';
import { findTax, findTip } from './total/findCharges';
import { findTotal } from './total/findTotal';

/** Bounds on the work for a picture of dense text. A metre of receipt has about 600 words. */
const MAX_BOX_COUNT = 2000;
const MAX_BOX_TEXT_LENGTH = 120;
const MAX_ROW_BOX_COUNT = 24;
const MAX_NUMBER_COUNT = 1000;

/** Reads an expense from the text boxes of any engine. `total` is null when there is no receipt. */
export function parseReceipt(boxes: TextBox[], context: ReceiptContext): ParsedReceipt {
  const rows = readRows(boxes);
  const normalizedText = rows.map(row => row.text).join('\n');
  const countries = rankCountries(normalizedText, context.countryCode);
  const date = findDate(rows, countries[0]?.countryCode ?? null, context);

  // The currency decides how numbers are read, and the mark at the total decides the currency.
  const tokens = rows.flatMap(findNumberTokens).slice(-MAX_NUMBER_COUNT);
  const evidence = { rows, tokens, countries, date: date?.value ?? null };
  const likelyCurrency = findReceiptCurrency(evidence)?.value ?? null;
  const amounts = findAmounts(rows, tokens, detectNumberFormat(tokens, likelyCurrency));
  const total = findTotal(amounts, likelyCurrency);
  const currency = findReceiptCurrency(evidence, total?.occurrences);

  const refund = total && detectRefund(rows, total);
  const formatValue = (value: number): string =>
    serializeAmount(new Big(refund?.value ? -value : value).div(UNIT), currency?.value ?? '');
  const formatFinding = (finding: Finding<number> | null): Finding<string> | null =>
    finding && { ...finding, value: formatValue(finding.value) };
  const merchant = findMerchant(rows, amounts);
  const findings = {
    total: formatFinding(
      total && { ...total, isCertain: total.isCertain && Boolean(refund?.isCertain) },
    ),
    currency,
    date,
    merchant,
    tax: formatFinding(total && findTax(amounts, total)),
    tip: formatFinding(total && findTip(amounts, total)),
  };
  return {
    total: findings.total?.value ?? null,
    currency: currency?.value ?? null,
    date: date?.value ?? null,
    merchant: merchant?.value ?? null,
    tax: findings.tax?.value ?? null,
    tip: findings.tip?.value ?? null,
    category: findCategory(merchant?.value ?? '', normalizedText),
    // Many receipts have no tax or tip, so their absence is not a doubt.
    uncertainFields: RECEIPT_FIELDS.filter(
      field => !(findings[field]?.isCertain ?? (field === 'tax' || field === 'tip')),
    ),
    sources: Object.fromEntries(RECEIPT_FIELDS.map(field => [field, findings[field]?.corners])),
    amounts: amounts.filter(isSelectable).flatMap(amount => {
      const corners = getSpanCorners(amount.row, amount);
      return corners ? [{ value: formatValue(amount.value), corners }] : [];
    }),
    text: rows.map(row => row.cells.map(cell => cell.box.text).join(' ')).join('\n'),
  };
}

function readRows(boxes: TextBox[]): ReceiptRow[] {
  const usableBoxes = boxes
    .filter(
      ({ text, corners }) => text.trim() && corners.every(({ x, y }) => Number.isFinite(x + y)),
    )
    .slice(0, MAX_BOX_COUNT)
    .map(box => ({ ...box, text: box.text.slice(0, MAX_BOX_TEXT_LENGTH) }));
  return buildRows(usableBoxes).map((rowBoxes, index) =>
    createRow(rowBoxes.slice(0, MAX_ROW_BOX_COUNT), index),
  );
}

function isSelectable({ isPrice, value, role }: Amount): boolean {
  return value > 0 && (isPrice ? role !== 'unrelated' : role === 'total' || role === 'due');
}
